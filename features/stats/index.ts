export { StatsScreen } from './views/StatsScreen';
