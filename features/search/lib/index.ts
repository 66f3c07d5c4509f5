import { cardIdsFor, cardTable, type Card } from '@/features/cards/lib';
import type { DictEntry, Dictionary } from '@/features/dictionary/lib';
import type { Sql } from '@/lib/database';
import type { LanguageTag } from '@/lib/i18n/languages';
import { parseQuery } from '@/lib/searchQuery';

export const RESULTS_A_PAGE = 30;

/** `dictionary` is null while it is being prepared. The learner's cards don't wait for it. */
export type SearchSources = { db: Sql; dictionary: Dictionary | null; lang: LanguageTag };
export type FoundEntry = { entry: DictEntry; isInDeck: boolean };

export async function searchDictionary(
  { db, dictionary, lang }: SearchSources,
  typed: string,
  limit: number,
): Promise<FoundEntry[]> {
  const query = parseQuery(typed);
  if (!query || !dictionary) return [];

  const entries = await dictionary.search(query, lang, limit);
  const cardIds = await cardIdsFor(
    db,
    entries.map(({ id, hanzi, tailo }) => ({ dictEntryId: id, hanzi, romanTailo: tailo })),
  );
  return entries.map((entry, index) => ({ entry, isInDeck: Boolean(cardIds[index]?.length) }));
}

export async function searchEverything(
  sources: SearchSources,
  typed: string,
  limit = RESULTS_A_PAGE,
): Promise<{ cards: Card[]; entries: FoundEntry[] }> {
  const query = parseQuery(typed);
  const entries = await searchDictionary(sources, typed, limit);
  const entryIds = entries.map(({ entry }) => entry.id);
  const cards = query ? await cardTable.search(sources.db, query, entryIds, limit) : [];
  return { cards, entries };
}
