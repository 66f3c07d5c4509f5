import { insertRows, type Sql } from '@/lib/database';
import type { Card } from './schemas';
import { tagKey } from './tags';

export type TagCount = { tag: string; count: number };

/** A condition that the card in `idColumn` has the tag. With no tag, every card passes. */
export function hasTag(idColumn: string, tag: string | null) {
  if (tag === null) return { condition: 'TRUE', params: [] };
  // The + keeps SQLite walking the caller's index, which is already in the order wanted.
  const condition = `+${idColumn} IN (SELECT cardId FROM card_tags WHERE tagKey = ?)`;
  return { condition, params: [tagKey(tag)] };
}

export const remove = (sql: Sql, cardId: string) =>
  sql.run('DELETE FROM card_tags WHERE cardId = ?', [cardId]);

export const add = (sql: Sql, cards: Card[]) =>
  insertRows(
    sql,
    'INSERT INTO card_tags',
    cards.flatMap(({ id, tags }) => tags.map((tag) => ({ tagKey: tagKey(tag), cardId: id, tag }))),
  );

export const counts = (sql: Sql) =>
  sql.all<TagCount>('SELECT tag, count(*) AS count FROM card_tags GROUP BY tagKey');

export const spellingOf = async (sql: Sql, tag: string) =>
  (
    await sql.column<string>('SELECT tag FROM card_tags WHERE tagKey = ? LIMIT 1', [tagKey(tag)])
  )[0];
