import { firstMatches, type Sql, type SqlValue, type Tier } from '@/lib/database';
import type { LanguageTag } from '@/lib/i18n/languages';
import { toneKey } from '@/lib/romanization';
import type { SearchQuery } from '@/lib/searchQuery';
import { foldWord, hasHanzi } from '@/lib/text';
import { coreWordsMeaning } from './coreWords';
import type { DictEntry } from './entry';

type TermKind = 'readings' | 'keys' | 'meanings' | 'coreMeanings';

const termIs = (kind: TermKind, term: string): Tier => [
  'SELECT rank FROM terms WHERE kind = ? AND term = ? ORDER BY rank',
  kind,
  term,
];

/** Words whose own spelling or first reading it is come before those that have it as a variant. */
const formIs = (kind: 'spellings' | 'tones', term: string): Tier => [
  `SELECT rank FROM terms JOIN entries USING (rank) WHERE kind = ? AND term = ?
   ORDER BY entry ->> 'isAppendix', place > 0, rank`,
  kind,
  term,
];

// Keys hold only a to z, so none has a wildcard.
const keyStartsWith = (key: string): Tier => [
  `SELECT DISTINCT rank FROM terms WHERE kind = 'keys' AND term GLOB ? ORDER BY rank`,
  `${key}*`,
];

const textHolds = (table: 'spellings' | 'mandarin', text: string): Tier => [
  `SELECT rank FROM ${table} WHERE instr(text, ?) ORDER BY rank`,
  text,
];

// The start of a word leads, so "eating" comes before "weather".
const englishHolds = (text: string): Tier => [
  `SELECT rank FROM english WHERE instr(text, ?) ORDER BY NOT instr(' ' || text, ?), rank`,
  text,
  ` ${text}`,
];

const oneOf = (ids: string[]): Tier => [
  'SELECT rank FROM entries WHERE id IN (SELECT value FROM json_each(?)) ORDER BY rank',
  JSON.stringify(ids),
];

function tiersFor({ text, reading }: SearchQuery, lang: LanguageTag): Tier[] {
  const core = coreWordsMeaning(text, lang);
  const everydayMeaning = [oneOf(core.whole), termIs('coreMeanings', text)];

  if (!reading) {
    return [
      formIs('spellings', text),
      ...everydayMeaning,
      termIs('meanings', text),
      textHolds('spellings', text),
      oneOf(core.part),
      hasHanzi(text) ? textHolds('mandarin', text) : englishHolds(text),
    ];
  }
  return [
    ...(reading.tones ? [formIs('tones', reading.tones)] : []),
    ...everydayMeaning,
    termIs('readings', reading.tailo),
    termIs('keys', reading.typed),
    termIs('meanings', text),
    keyStartsWith(reading.typed),
    oneOf(core.part),
    englishHolds(text),
    ...reading.keys.filter((key) => key !== reading.typed).map(keyStartsWith),
  ];
}

async function readEntries(sql: Sql, query: string, params: SqlValue[]): Promise<DictEntry[]> {
  return (await sql.column<string>(query, params)).map((json) => JSON.parse(json));
}

export async function searchEntries(
  sql: Sql,
  query: SearchQuery,
  lang: LanguageTag,
  limit: number,
) {
  const ranks = await firstMatches(sql, tiersFor(query, lang), limit);
  return readEntries(
    sql,
    'SELECT entry FROM json_each(?) AS found JOIN entries ON rank = found.value ORDER BY found.key',
    [JSON.stringify(ranks)],
  );
}

export async function entryById(sql: Sql, id: string) {
  const [entry] = await readEntries(sql, 'SELECT entry FROM entries WHERE id = ?', [id]);
  return entry ?? null;
}

/** A main entry beats a surname, and a headword beats another word's variant: 酸 is not 痠. */
export async function entryForWord(sql: Sql, hanzi: string, reading: string) {
  const [entry] = await readEntries(
    sql,
    `SELECT entry FROM terms AS spelling JOIN terms AS tone USING (rank) JOIN entries USING (rank)
     WHERE spelling.kind = 'spellings' AND spelling.term = ? AND tone.kind = 'tones' AND tone.term = ?
     ORDER BY entry ->> 'isAppendix', spelling.place > 0, tone.place > 0, rank LIMIT 1`,
    [foldWord(hanzi), toneKey(reading)],
  );
  return entry ?? null;
}
