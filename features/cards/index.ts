export { CardDigest, CardPlayButton } from './components/CardDigest';
export { EmptyDeck } from './components/EmptyDeck';
export { openEditor, type EditorParams } from './editorRoute';
export * from './hooks/useDeckQuery';
