import type { Database, Sql } from './database';

/**
 * Migration n is at index n - 1, and SQLite's user_version says how many have run. Add to the
 * end, and never change one that has been released. Columns are named as the fields they hold.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE cards (
     id TEXT PRIMARY KEY,
     hanzi TEXT NOT NULL,
     romanTailo TEXT NOT NULL,
     gloss TEXT NOT NULL,
     glossLang TEXT,
     glossFromDictionary INTEGER NOT NULL,
     notes TEXT NOT NULL,
     tags TEXT NOT NULL,
     dictEntryId TEXT,
     userAudioPath TEXT,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL,
     source TEXT NOT NULL,
     searchText TEXT NOT NULL
   ) STRICT;
   CREATE INDEX cards_by_age ON cards (createdAt, id);
   CREATE INDEX cards_by_hanzi ON cards (hanzi);
   CREATE INDEX cards_by_entry ON cards (dictEntryId);
   CREATE INDEX cards_by_text ON cards (searchText);

   CREATE TABLE card_terms (
     kind TEXT NOT NULL,
     term TEXT NOT NULL,
     cardId TEXT NOT NULL REFERENCES cards (id) DEFERRABLE INITIALLY DEFERRED,
     PRIMARY KEY (kind, term, cardId)
   ) STRICT, WITHOUT ROWID;
   CREATE INDEX card_terms_by_card ON card_terms (cardId);

   CREATE TABLE card_tags (
     tagKey TEXT NOT NULL,
     cardId TEXT NOT NULL REFERENCES cards (id) DEFERRABLE INITIALLY DEFERRED,
     tag TEXT NOT NULL,
     PRIMARY KEY (tagKey, cardId)
   ) STRICT, WITHOUT ROWID;
   CREATE INDEX card_tags_by_card ON card_tags (cardId);

   CREATE TABLE schedules (
     cardId TEXT PRIMARY KEY REFERENCES cards (id) DEFERRABLE INITIALLY DEFERRED,
     state TEXT NOT NULL,
     ease REAL NOT NULL,
     intervalDays INTEGER NOT NULL,
     dueAt TEXT NOT NULL,
     reps INTEGER NOT NULL,
     lapses INTEGER NOT NULL,
     failedOn TEXT,
     dueDay TEXT
   ) STRICT;
   CREATE INDEX schedules_in_list ON schedules (state = 'new', dueAt, cardId);
   CREATE INDEX schedules_by_due ON schedules (dueAt, cardId, state, intervalDays);
   CREATE INDEX schedules_by_state ON schedules (state, cardId);
   CREATE INDEX schedules_failed ON schedules (failedOn) WHERE failedOn IS NOT NULL;

   CREATE TABLE review_logs (
     id TEXT PRIMARY KEY,
     cardId TEXT NOT NULL,
     grade TEXT NOT NULL,
     reviewedAt TEXT NOT NULL,
     prevInterval INTEGER NOT NULL,
     newInterval INTEGER NOT NULL,
     drill INTEGER NOT NULL,
     localDay TEXT NOT NULL,
     wasNew INTEGER NOT NULL
   ) STRICT;
   CREATE INDEX review_logs_by_day ON review_logs (drill, localDay, grade, wasNew);

   CREATE TABLE chat_messages (
     id TEXT PRIMARY KEY,
     role TEXT NOT NULL,
     text TEXT NOT NULL,
     createdAt TEXT NOT NULL
   ) STRICT;`,
];

export const schemaVersion = (sql: Sql) => sql.number('PRAGMA user_version');

/** Runs each migration that the database lacks, all or nothing. */
export async function migrate(db: Database, migrations = MIGRATIONS) {
  const pending = migrations.slice(await schemaVersion(db));
  if (pending.length === 0) return;

  await db.transaction(async (sql) => {
    for (const script of pending) await sql.exec(script);
    await sql.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
