import { insertRows, type Sql, type Tier } from '@/lib/database';
import { searchKeys, toneKey } from '@/lib/romanization';
import type { SearchQuery } from '@/lib/searchQuery';
import { foldWord, glossPieces } from '@/lib/text';
import type { Card } from './schemas';

/** What search finds a card by. */
const termsOf = (card: Card) => ({
  tones: [toneKey(card.romanTailo)],
  keys: searchKeys(card.romanTailo),
  texts: [...new Set([foldWord(card.hanzi), ...glossPieces(card.gloss)])],
});

const rowsOf = (card: Card) =>
  Object.entries(termsOf(card)).flatMap(([kind, terms]) =>
    terms.map((term) => ({ kind, term, cardId: card.id })),
  );

export const add = (sql: Sql, cards: Card[]) =>
  insertRows(sql, 'INSERT INTO card_terms', cards.flatMap(rowsOf));

export const remove = (sql: Sql, cardId: string) =>
  sql.run('DELETE FROM card_terms WHERE cardId = ?', [cardId]);

const termIs = (kind: keyof ReturnType<typeof termsOf>, term: string | null): Tier => [
  'SELECT cardId FROM card_terms WHERE kind = ? AND term = ?',
  kind,
  term,
];

// Keys hold only a to z, so none has a wildcard.
const keyStartsWith = (key: string): Tier => [
  `SELECT DISTINCT cardId FROM card_terms WHERE kind = 'keys' AND term GLOB ?`,
  `${key}*`,
];

export function termTiers({ text, reading }: SearchQuery): Tier[] {
  if (!reading) return [termIs('texts', text)];
  return [
    termIs('tones', reading.tones),
    termIs('keys', reading.tailo),
    termIs('texts', text),
    ...reading.keys.map(keyStartsWith),
  ];
}
