export { CommonWordsScreen } from './views/CommonWordsScreen';
export { DeckScreen } from './views/DeckScreen';
export { EditorScreen } from './views/EditorScreen';
