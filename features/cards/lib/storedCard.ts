import type { LanguageTag } from '@/lib/i18n/languages';
import { fold } from '@/lib/text';
import type { Card } from './schemas';

export type StoredCard = Omit<Card, 'tags' | 'glossLang' | 'glossFromDictionary'> & {
  tags: string;
  glossLang: LanguageTag | null;
  glossFromDictionary: number;
  searchText: string;
};

export function toStoredCard(card: Card): StoredCard {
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
    searchText: `${fold(card.hanzi)}\n${fold(card.gloss)}`,
  };
}

export function fromStoredCard(row: StoredCard): Card {
  const { tags, glossLang, glossFromDictionary, searchText, ...fields } = row;
  return {
    ...fields,
    tags: JSON.parse(tags),
    ...(glossLang ? { glossLang } : {}),
    ...(glossFromDictionary ? { glossFromDictionary: true } : {}),
  };
}
