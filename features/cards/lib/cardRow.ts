import type { LanguageTag } from '@/lib/i18n/languages';
import { searchKeys, toneKey } from '@/lib/romanization';
import { fold, glossPieces } from '@/lib/text';
import type { Card } from './schemas';

export type CardRow = Omit<Card, 'tags' | 'glossLang' | 'glossFromDictionary'> & {
  tags: string;
  glossLang: LanguageTag | null;
  glossFromDictionary: number;
  searchKeys: string;
  searchText: string;
};

/** A term a line, so that one substring test finds a whole term, or the start of one. */
export const asLines = (terms: string[]) => `\n${[...new Set(terms)].join('\n')}\n`;

/** Marked off so that no plain key is mistaken for it. */
export const toneTerm = (tones: string) => `=${tones}`;

export function toCardRow(card: Card): CardRow {
  return {
    id: card.id,
    hanzi: card.hanzi,
    romanTailo: card.romanTailo,
    gloss: card.gloss,
    glossLang: card.glossLang ?? null,
    glossFromDictionary: card.glossFromDictionary ? 1 : 0,
    notes: card.notes,
    tags: JSON.stringify(card.tags),
    dictEntryId: card.dictEntryId,
    userAudioPath: card.userAudioPath,
    createdAt: card.createdAt,
    updatedAt: card.updatedAt,
    source: card.source,
    searchKeys: asLines([...searchKeys(card.romanTailo), toneTerm(toneKey(card.romanTailo))]),
    searchText: asLines([fold(card.hanzi), fold(card.gloss), ...glossPieces(card.gloss)]),
  };
}

export function fromCardRow(row: CardRow): Card {
  const { tags, glossLang, glossFromDictionary, searchKeys, searchText, ...fields } = row;
  return {
    ...fields,
    tags: JSON.parse(tags),
    ...(glossLang ? { glossLang } : {}),
    ...(glossFromDictionary ? { glossFromDictionary: true } : {}),
  };
}
