import { bestEffort } from '@/lib/async';
import type { Database } from '@/lib/database';
import type { Services } from '@/lib/device';
import type { LanguageTag } from '@/lib/i18n/languages';
import type { SearchQuery } from '@/lib/searchQuery';
import { openIndex, removeIndexes } from './indexCache';
import { entryById, entryForWord, searchEntries } from './queries';

export type Dictionary = ReturnType<typeof createDictionary>;

/** The bundled dictionary. Each call waits for the index, which the first one builds. */
export function createDictionary(services: Services) {
  let index: Promise<Database> | null = null;

  async function attempt<Result>(query: (db: Database) => Promise<Result>) {
    const opening = (index ??= openIndex(services));
    try {
      return await query(await opening);
    } catch (error) {
      if (index === opening) {
        index = null;
        removeIndexes(services);
        await bestEffort(async () => (await opening).close());
      }
      throw error;
    }
  }

  // The system may clear the cache at any time, so a failure is worth one fresh index.
  const read = <Result>(query: (db: Database) => Promise<Result>) =>
    attempt(query).catch(() => attempt(query));

  return {
    prepare: () => read(async () => true),
    entry: (id: string) => read((db) => entryById(db, id)),
    entryFor: (hanzi: string, reading: string) => read((db) => entryForWord(db, hanzi, reading)),
    search: (query: SearchQuery, lang: LanguageTag, limit: number) =>
      read((db) => searchEntries(db, query, lang, limit)),
  };
}
