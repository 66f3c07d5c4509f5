import { openDatabase, schemaVersion, type Database } from '@/lib/database';
import type { Services } from '@/lib/device';

/** Raise this when the tables below change, and phones will index afresh. */
const LAYOUT = 1;
const PREFIX = 'dictionary-';

// An entry's rank is its place in the bundled list, so the most common word has the lowest.
const TABLES = `
  CREATE TEMP TABLE records (rank INTEGER PRIMARY KEY, record TEXT, search TEXT);
  CREATE TABLE entries (rank INTEGER PRIMARY KEY, id TEXT UNIQUE, entry TEXT);
  CREATE TABLE spellings (rank INTEGER PRIMARY KEY, text TEXT);
  CREATE TABLE english (rank INTEGER PRIMARY KEY, text TEXT);
  CREATE TABLE mandarin (rank INTEGER PRIMARY KEY, text TEXT);
  CREATE TABLE terms (
    kind TEXT, term TEXT, rank INTEGER, place INTEGER, PRIMARY KEY (kind, term, rank)
  ) WITHOUT ROWID;`;

const LOAD = `INSERT INTO records SELECT key, value, value -> 'search' FROM json_each(?)`;

const FILL = `
  INSERT INTO entries SELECT rank, record ->> 'id', json_remove(record, '$.search') FROM records;
  INSERT INTO spellings
    SELECT rank, (SELECT group_concat(value, char(10)) FROM json_each(search, '$.spellings'))
    FROM records;
  INSERT INTO english SELECT rank, search ->> 'english' FROM records;
  INSERT INTO mandarin SELECT rank, search ->> 'mandarin' FROM records;
  INSERT INTO terms
    SELECT list.key, term.value, rank, term.key
    FROM records, json_each(search) AS list, json_each(list.value) AS term
    WHERE list.type = 'array'
    ORDER BY 1, 2, 3;
  DROP TABLE records;
  PRAGMA user_version = ${LAYOUT};`;

export function removeIndexes({ databaseCache }: Services) {
  for (const name of databaseCache.list()) {
    if (name.startsWith(PREFIX)) databaseCache.remove(name);
  }
}

/** Opens the disposable index of the bundled dictionary, building it first if it isn't there. */
export async function openIndex(services: Services): Promise<Database> {
  const { databaseCache, dictionaryAssets, files } = services;
  const name = `${PREFIX}${LAYOUT}-${dictionaryAssets.version}.db`;
  if (!databaseCache.list().includes(name)) removeIndexes(services);

  const db = await openDatabase(databaseCache, name);
  try {
    if ((await schemaVersion(db)) === LAYOUT) return db;

    const json = await files.readText(await dictionaryAssets.jsonUri());
    await db.transaction(async (sql) => {
      await sql.exec(TABLES);
      await sql.run(LOAD, [json]);
      await sql.exec(FILL);
    });
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}
