export { retestMode, reviewMode } from './modes';
export { startSitting } from './sitting';
export { readForecast, readToday, type Today } from './today';
