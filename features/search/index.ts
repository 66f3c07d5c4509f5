export { EntryPicker } from './components/EntryPicker';
export { useSearch } from './hooks/useSearch';
export { SearchScreen } from './views/SearchScreen';
