export * from './views/ChoiceScreens';
export { CreditsScreen } from './views/CreditsScreen';
export { EraseScreen } from './views/EraseScreen';
export { SettingsScreen } from './views/SettingsScreen';
