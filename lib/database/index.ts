export { isDamage, openDatabase, withDatabase, type Database, type Sql } from './database';
export type { DatabaseFolder, SqlDriver, SqlValue } from './driver';
export { removeDatabase, renameDatabase } from './files';
export { migrate, MIGRATIONS, schemaVersion } from './migrations';
export { insertRows, scanRows } from './rows';
export { firstMatches, type Tier } from './tiers';
