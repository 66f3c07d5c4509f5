export { useToday } from './hooks/useToday';
export { RetestScreen, ReviewScreen } from './views/ReviewScreen';
