import type { Database } from '@/lib/database';
import type { Services } from '@/lib/device';
import { DECK, UNFINISHED_COPY } from './names';
import { removeLeftovers } from './upkeep';

/** Empties every table, and removes every copy, recording and temporary file. */
export async function eraseStorage(db: Database, services: Services) {
  const { databases, databaseCache, files } = services;

  await db.transaction(async (sql) => {
    const tables = await sql.column<string>(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
    for (const table of tables) await sql.exec(`DELETE FROM ${table}`);
  });
  // Deleted rows linger in the write-ahead log until it is emptied.
  await db.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');

  for (const name of databases.list()) if (!name.startsWith(DECK)) databases.remove(name);
  for (const name of files.recordings.list()) files.recordings.remove(name);
  databaseCache.remove(UNFINISHED_COPY);
  removeLeftovers(services);
}
