import { bestEffort } from '@/lib/async';
import type { Database, Sql } from '@/lib/database';

// An import and a restore both bring in a second database with the deck's tables. It is attached
// as `incoming`, so that one transaction takes it over whole.

/** Each comes before those that refer to it. */
const DECK_TABLES = ['cards', 'card_tags', 'card_terms', 'schedules', 'review_logs'];

export async function withIncoming<Result>(
  db: Database,
  path: string,
  work: () => Promise<Result>,
) {
  await db.run('ATTACH ? AS incoming', [path]);
  try {
    return await work();
  } finally {
    await bestEffort(() => db.exec('DETACH incoming'));
  }
}

export const countClashes = (sql: Sql) =>
  sql.number('SELECT count(*) FROM incoming.cards JOIN main.cards USING (id)');

export type Loss = { removedCards: number; changedCards: number; reviews: number };

/** What the deck has that replacing it would take away. */
export async function lossFromReplacing(sql: Sql): Promise<Loss> {
  return {
    removedCards: await sql.number(
      'SELECT count(*) FROM main.cards WHERE id NOT IN (SELECT id FROM incoming.cards)',
    ),
    changedCards: await sql.number(
      `SELECT count(*) FROM main.cards AS ours JOIN incoming.cards AS theirs USING (id)
       WHERE ours.updatedAt != theirs.updatedAt`,
    ),
    reviews: await sql.number(
      'SELECT count(*) FROM main.review_logs WHERE id NOT IN (SELECT id FROM incoming.review_logs)',
    ),
  };
}

export type ImportCounts = { added: number; updated: number; kept: number };

export async function replaceDeck(sql: Sql): Promise<ImportCounts> {
  for (const table of [...DECK_TABLES].reverse()) await sql.exec(`DELETE FROM main.${table}`);
  for (const table of DECK_TABLES) {
    await sql.exec(`INSERT INTO main.${table} SELECT * FROM incoming.${table}`);
  }
  return { added: await sql.number('SELECT count(*) FROM main.cards'), updated: 0, kept: 0 };
}

// A schedule's progress is its last review, then its count of reviews for a file with no logs.
// A card that was deleted and came back as new has made none, whatever its old logs say.
const progressIn = (deck: 'main' | 'incoming') => `
  CREATE TEMP TABLE ${deck}_progress (cardId TEXT PRIMARY KEY, reviewedAt TEXT, reps INTEGER);
  INSERT INTO ${deck}_progress SELECT cardId, '', reps FROM ${deck}.schedules;
  UPDATE ${deck}_progress AS progress SET reviewedAt = last.reviewedAt
    FROM (SELECT cardId, max(reviewedAt) AS reviewedAt FROM ${deck}.review_logs NOT INDEXED
          WHERE NOT drill GROUP BY cardId) AS last
    WHERE last.cardId = progress.cardId AND progress.reps > 0;`;

const CHOOSE = `
  CREATE TEMP TABLE newer_cards AS
    SELECT id FROM incoming.cards AS theirs LEFT JOIN main.cards AS ours USING (id)
    WHERE ours.updatedAt IS NULL OR theirs.updatedAt > ours.updatedAt;
  ${progressIn('main')}
  ${progressIn('incoming')}
  CREATE TEMP TABLE later_schedules AS
    SELECT cardId FROM incoming_progress AS theirs LEFT JOIN main_progress AS ours USING (cardId)
    WHERE ours.reps IS NULL OR (theirs.reviewedAt, theirs.reps) > (ours.reviewedAt, ours.reps);`;

const TAKE = `
  INSERT OR REPLACE INTO main.cards
    SELECT * FROM incoming.cards WHERE id IN newer_cards ORDER BY rowid;
  DELETE FROM main.card_tags WHERE cardId IN newer_cards;
  INSERT INTO main.card_tags SELECT * FROM incoming.card_tags WHERE cardId IN newer_cards;
  DELETE FROM main.card_terms WHERE cardId IN newer_cards;
  INSERT INTO main.card_terms SELECT * FROM incoming.card_terms WHERE cardId IN newer_cards;
  INSERT OR REPLACE INTO main.schedules
    SELECT * FROM incoming.schedules WHERE cardId IN later_schedules ORDER BY rowid;
  INSERT OR IGNORE INTO main.review_logs SELECT * FROM incoming.review_logs;
  DROP TABLE newer_cards;
  DROP TABLE later_schedules;
  DROP TABLE main_progress;
  DROP TABLE incoming_progress;`;

/** Content follows the newer edit, a schedule follows the later review, and logs join by id. */
export async function mergeDeck(sql: Sql): Promise<ImportCounts> {
  const before = await sql.number('SELECT count(*) FROM main.cards');
  await sql.exec(CHOOSE);
  const updated = await sql.number(
    'SELECT count(*) FROM main.cards WHERE id IN newer_cards OR id IN later_schedules',
  );
  await sql.exec(TAKE);
  const after = await sql.number('SELECT count(*) FROM main.cards');
  return { added: after - before, updated, kept: before - updated };
}
