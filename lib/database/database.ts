import { createJobQueue, type JobQueue } from '../async';
import type { DatabaseFolder, SqlDriver, SqlValue } from './driver';

/** Runs statements, either on a database or inside one of its transactions. */
export type Sql = {
  exec(script: string): Promise<void>;
  run(statement: string, params?: SqlValue[]): Promise<void>;
  all<Row>(query: string, params?: SqlValue[]): Promise<Row[]>;
  /** The first column of every row. */
  column<Value>(query: string, params?: SqlValue[]): Promise<Value[]>;
  /** The number that a query gives, such as a count. */
  number(query: string, params?: SqlValue[]): Promise<number>;
};

type DatabaseEvent = 'commit' | 'damage';

export type Database = Sql & {
  /** Other callers wait until `work` is done, so inside it use only the `sql` that it is given. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  on(event: DatabaseEvent, listener: () => void): () => void;
  close(): Promise<void>;
};

// Android gives SQLite no folder for temporary files, hence temp_store.
const PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA cache_size = -16000;
  PRAGMA foreign_keys = ON;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;`;

export function isDamage(error: unknown): boolean {
  return /disk image is malformed|malformed database schema|is not a database/.test(String(error));
}

function sqlOver(driver: SqlDriver, schedule: JobQueue): Sql {
  const all = <Row>(query: string, params: SqlValue[] = []) =>
    schedule(() => driver.all<Row>(query, params));
  const column = async <Value>(query: string, params?: SqlValue[]) =>
    (await all<object>(query, params)).map((row) => Object.values(row)[0] as Value);

  return {
    exec: (script) => schedule(() => driver.exec(script)),
    run: (statement, params = []) => schedule(() => driver.run(statement, params)),
    all,
    column,
    number: async (query, params) => (await column<number>(query, params))[0] ?? 0,
  };
}

/** One connection with one queue, so that no query lands inside another caller's transaction. */
export async function openDatabase(folder: DatabaseFolder, name: string): Promise<Database> {
  const driver = await folder.connect(name);
  try {
    await driver.exec(PRAGMAS);
  } catch (error) {
    await driver.close();
    throw error;
  }

  const listeners = { commit: new Set<() => void>(), damage: new Set<() => void>() };
  const emit = (event: DatabaseEvent) => listeners[event].forEach((listener) => listener());

  const queue = createJobQueue();
  const enqueue: JobQueue = (job) =>
    queue(job).catch((error) => {
      if (isDamage(error)) emit('damage');
      throw error;
    });

  async function transact<Result>(work: (sql: Sql) => Promise<Result>) {
    await driver.exec('BEGIN IMMEDIATE');
    try {
      const result = await work(sqlOver(driver, (job) => job()));
      await driver.exec('COMMIT');
      emit('commit');
      return result;
    } catch (error) {
      // On a full disk SQLite has rolled back already, and a second ROLLBACK would hide the cause.
      if (await driver.inTransaction()) await driver.exec('ROLLBACK');
      throw error;
    }
  }

  return {
    ...sqlOver(driver, enqueue),
    transaction: (work) => enqueue(() => transact(work)),
    on(event, listener) {
      listeners[event].add(listener);
      return () => listeners[event].delete(listener);
    },
    close: () => enqueue(() => driver.close()),
  };
}

/** Opens a database for the length of `work`. */
export async function withDatabase<Result>(
  folder: DatabaseFolder,
  name: string,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = await openDatabase(folder, name);
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}
