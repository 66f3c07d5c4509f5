import { firstMatches, insertRows, scanRows, type Sql, type Tier } from '@/lib/database';
import type { SearchQuery } from '@/lib/searchQuery';
import { fromStoredCard, toStoredCard, type StoredCard } from './storedCard';
import type { Card, Schedule } from './schemas';
import { hasTag } from './tagTable';
import { termTiers } from './termTable';

export const add = (sql: Sql, cards: Card[]) =>
  insertRows(sql, 'INSERT INTO cards', cards.map(toStoredCard));

export const remove = (sql: Sql, id: string) => sql.run('DELETE FROM cards WHERE id = ?', [id]);

export const count = (sql: Sql) => sql.number('SELECT count(*) FROM cards');

export async function get(sql: Sql, id: string): Promise<Card | null> {
  const [row] = await sql.all<StoredCard>('SELECT * FROM cards WHERE id = ?', [id]);
  return row ? fromStoredCard(row) : null;
}

/** In the order of `ids`. */
export async function getAll(sql: Sql, ids: string[]): Promise<Card[]> {
  const rows = await sql.all<StoredCard>(
    'SELECT cards.* FROM json_each(?) JOIN cards ON cards.id = value ORDER BY key',
    [JSON.stringify(ids)],
  );
  return rows.map(fromStoredCard);
}

export const scan = (sql: Sql, visit: (cards: Card[]) => Promise<void>) =>
  scanRows<StoredCard>(sql, 'cards', (rows) => visit(rows.map(fromStoredCard)));

export const recordingNames = (sql: Sql) =>
  sql.column<string>('SELECT userAudioPath FROM cards WHERE userAudioPath IS NOT NULL');

export type Word = Pick<Card, 'hanzi' | 'romanTailo' | 'dictEntryId'>;

export const withHanziOrEntry = (sql: Sql, hanzi: string[], entryIds: string[], exceptId: string) =>
  sql.all<Word>(
    `SELECT DISTINCT hanzi, romanTailo, dictEntryId FROM cards
     WHERE (hanzi IN (SELECT value FROM json_each(?))
        OR dictEntryId IN (SELECT value FROM json_each(?))) AND id != ?`,
    [JSON.stringify(hanzi), JSON.stringify(entryIds), exceptId],
  );

export type DeckOrder = 'due' | 'created';
export type ListedCard = Pick<Schedule, 'state' | 'dueAt'> & { card: Card };

/** The soonest due first and new cards last, or the newest first. */
export async function page(
  sql: Sql,
  options: { order: DeckOrder; tag: string | null; offset: number; limit: number },
): Promise<ListedCard[]> {
  const [table, id, order] =
    options.order === 'due'
      ? ['schedules', 'cardId', `state = 'new', dueAt, cardId`]
      : ['cards', 'id', 'createdAt DESC, id DESC'];
  const tagged = hasTag(id, options.tag);

  const rows = await sql.all<StoredCard & Omit<ListedCard, 'card'>>(
    `SELECT cards.*, state, dueAt FROM cards JOIN schedules ON cardId = id
     WHERE id IN (
       SELECT ${id} FROM ${table} WHERE ${tagged.condition} ORDER BY ${order} LIMIT ? OFFSET ?
     )
     ORDER BY ${order}`,
    [...tagged.params, options.limit, options.offset],
  );
  return rows.map(({ state, dueAt, ...row }) => ({ card: fromStoredCard(row), state, dueAt }));
}

/**
 * Exact matches lead, the typed tone first. A card also matches through its dictionary entry,
 * which knows its other readings, its Simplified form and its gloss in today's language.
 */
export async function search(
  sql: Sql,
  query: SearchQuery,
  matchingEntryIds: string[],
  limit: number,
) {
  const tiers: Tier[] = [
    ...termTiers(query),
    ['SELECT id FROM cards INDEXED BY cards_by_text WHERE instr(searchText, ?)', query.text],
    [
      'SELECT cards.id FROM json_each(?) CROSS JOIN cards ON dictEntryId = value',
      JSON.stringify(matchingEntryIds),
    ],
  ];
  return getAll(sql, await firstMatches<string>(sql, tiers, limit));
}
