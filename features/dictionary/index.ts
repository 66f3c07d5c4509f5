export { GlossLanguage } from './components/GlossLanguage';
export { GlossText, WordLine } from './components/WordText';
export * from './hooks/useDictionary';
