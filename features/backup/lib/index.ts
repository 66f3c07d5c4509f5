export { eraseStorage } from './erase';
export { exportBackup } from './exportBackup';
export { stageImport } from './importBackup';
export { openDeck, recreateDeck, type OpenedDeck } from './openDeck';
export type { ReadableCopy } from './restore';
export { checkAndCopyDaily, removeLeftovers, sweepRecordings } from './upkeep';
