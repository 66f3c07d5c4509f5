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
