import { insertRows, scanRows, type Sql } from '@/lib/database';
import type { SearchQuery } from '@/lib/searchQuery';
import { asLines, fromCardRow, toCardRow, toneTerm, type CardRow } from './cardRow';
import type { Card, Schedule } from './schemas';
import { hasTag } from './tagTable';

export const put = (sql: Sql, cards: Card[]) =>
  insertRows(sql, 'INSERT OR REPLACE INTO cards', cards.map(toCardRow));

export const remove = (sql: Sql, id: string) => sql.run('DELETE FROM cards WHERE id = ?', [id]);

export const count = (sql: Sql) => sql.number('SELECT count(*) FROM cards');

export async function get(sql: Sql, id: string): Promise<Card | null> {
  const [row] = await sql.all<CardRow>('SELECT * FROM cards WHERE id = ?', [id]);
  return row ? fromCardRow(row) : null;
}

export const scan = (sql: Sql, visit: (cards: Card[]) => Promise<void>) =>
  scanRows<CardRow>(sql, 'cards', (rows) => visit(rows.map(fromCardRow)));

export const recordingNames = (sql: Sql) =>
  sql.column<string>('SELECT userAudioPath FROM cards WHERE userAudioPath IS NOT NULL');

export type CardWord = Pick<Card, 'id' | 'hanzi' | 'romanTailo' | 'dictEntryId'>;

export const withHanziOrEntry = (sql: Sql, hanzi: string[], entryIds: string[]) =>
  sql.all<CardWord>(
    `SELECT id, hanzi, romanTailo, dictEntryId FROM cards
     WHERE hanzi IN (SELECT value FROM json_each(?))
        OR dictEntryId IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(hanzi), JSON.stringify(entryIds)],
  );

export type DeckOrder = 'due' | 'created';
export type ListedCard = Pick<Schedule, 'state' | 'dueAt'> & { card: Card };

/** The soonest due first, or the newest first. */
export async function page(
  sql: Sql,
  options: { order: DeckOrder; tag: string | null; offset: number; limit: number },
): Promise<ListedCard[]> {
  const [table, id, order] =
    options.order === 'due'
      ? ['schedules', 'cardId', 'dueAt, cardId']
      : ['cards', 'id', 'createdAt DESC, id DESC'];
  const tagged = hasTag(id, options.tag);

  const rows = await sql.all<CardRow & Omit<ListedCard, 'card'>>(
    `SELECT cards.*, state, dueAt FROM cards JOIN schedules ON cardId = id
     WHERE id IN (
       SELECT ${id} FROM ${table} WHERE ${tagged.condition} ORDER BY ${order} LIMIT ? OFFSET ?
     )
     ORDER BY ${order}`,
    [...tagged.params, options.limit, options.offset],
  );
  return rows.map(({ state, dueAt, ...row }) => ({ card: fromCardRow(row), state, dueAt }));
}

/**
 * Exact matches lead, the typed tone first. A card also matches through its dictionary entry,
 * which knows its other readings, its Simplified form and its gloss in today's language.
 */
export async function search(
  sql: Sql,
  { text, reading }: SearchQuery,
  matchingEntryIds: string[],
  limit: number,
): Promise<Card[]> {
  const keyStarts = reading?.keys.map((key) => `\n${key}`) ?? [];
  const rows = await sql.all<CardRow>(
    `SELECT cards.* FROM (
       SELECT rowid AS position,
              CASE WHEN instr(searchKeys, ?) THEN 0
                   WHEN instr(searchKeys, ?) OR instr(searchText, ?) THEN 1
                   ELSE 2 END AS distance
       FROM cards INDEXED BY cards_for_search
       WHERE ${keyStarts.map(() => 'instr(searchKeys, ?) OR ').join('')}
             instr(searchText, ?) OR dictEntryId IN (SELECT value FROM json_each(?))
       ORDER BY distance, position LIMIT ?
     ) JOIN cards ON cards.rowid = position ORDER BY distance, position`,
    [
      reading?.tones ? asLines([toneTerm(reading.tones)]) : null,
      reading ? asLines([reading.tailo]) : null,
      asLines([text]),
      ...keyStarts,
      text,
      JSON.stringify(matchingEntryIds),
      limit,
    ],
  );
  return rows.map(fromCardRow);
}
