import { areInDeck, cardTable, type Card } from '@/features/cards/lib';
import type { DictEntry, Dictionary } from '@/features/dictionary/lib';
import type { Sql } from '@/lib/database';
import type { LanguageTag } from '@/lib/i18n/languages';
import { parseQuery, type SearchQuery } from '@/lib/searchQuery';

export const RESULTS_A_PAGE = 30;

/** `dictionary` is null while it is being prepared. The learner's cards don't wait for it. */
export type SearchSources = { db: Sql; dictionary: Dictionary | null; lang: LanguageTag };
export type SearchOptions = { limit: number; withCards: boolean };
export type FoundEntry = { entry: DictEntry; isInDeck: boolean };

async function searchDictionary(
  { db, dictionary, lang }: SearchSources,
  query: SearchQuery,
  limit: number,
): Promise<FoundEntry[]> {
  if (!dictionary) return [];

  const entries = await dictionary.search(query, lang, limit);
  const inDeck = await areInDeck(
    db,
    entries.map(({ id, hanzi, tailo }) => ({ dictEntryId: id, hanzi, romanTailo: tailo })),
  );
  return entries.map((entry, index) => ({ entry, isInDeck: Boolean(inDeck[index]) }));
}

export async function findWords(
  sources: SearchSources,
  typed: string,
  { limit, withCards }: SearchOptions = { limit: RESULTS_A_PAGE, withCards: true },
): Promise<{ cards: Card[]; entries: FoundEntry[] }> {
  const query = parseQuery(typed);
  if (!query) return { cards: [], entries: [] };

  const entries = await searchDictionary(sources, query, limit);
  if (!withCards) return { cards: [], entries };

  const entryIds = entries.map(({ entry }) => entry.id);
  return { cards: await cardTable.search(sources.db, query, entryIds, limit), entries };
}
