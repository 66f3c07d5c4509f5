import { bestEffort } from '@/lib/async';
import type { Database } from '@/lib/database';
import type { Services } from '@/lib/device';
import { oneCopyAtATime } from './keptCopies';
import { DECK } from './names';
import { removeLeftovers } from './upkeep';

// SQLite overwrites what is deleted, but its write-ahead log holds the old rows until it is emptied.
const EMPTY_THE_LOG = 'PRAGMA wal_checkpoint(TRUNCATE)';

/** Removes every copy, recording and temporary file, which makes room, then empties every table. */
export const eraseStorage = (db: Database, services: Services) =>
  oneCopyAtATime(async () => {
    const { databases, files } = services;
    for (const name of databases.list()) if (!name.startsWith(DECK)) databases.remove(name);
    for (const name of files.recordings.list()) files.recordings.remove(name);
    removeLeftovers(services);

    await db.transaction(async (sql) => {
      const tables = await sql.column<string>(
        `SELECT name FROM sqlite_schema WHERE type = 'table'`,
      );
      for (const table of tables) await sql.exec(`DELETE FROM ${table}`);
    });
    await bestEffort(() => db.exec('VACUUM'));
    await db.exec(EMPTY_THE_LOG);
  });
