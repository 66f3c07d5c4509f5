export { HomeScreen } from './views/HomeScreen';
