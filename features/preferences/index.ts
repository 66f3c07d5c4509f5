export { LanguagePicker } from './components/LanguagePicker';
export { ReadingAidPicker, RomanizationPicker } from './components/ReadingPickers';
export * from './hooks/usePreferences';
