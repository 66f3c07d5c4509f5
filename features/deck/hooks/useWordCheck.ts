import { keepPreviousData } from '@tanstack/react-query';
import { useDeckQuery } from '@/features/cards';
import { areInDeck } from '@/features/cards/lib';
import { useDictionary } from '@/features/dictionary';
import type { Draft } from '../lib/draft';
import { entryIdFor } from '../lib/saveDraft';

/** The entry that the draft's word is, and whether another card has that word. */
export function useWordCheck({ hanzi, romanTailo, link }: Draft, ownId: string | undefined) {
  const dictionary = useDictionary();
  const { data } = useDeckQuery(
    ['word', hanzi, romanTailo, link, ownId],
    async (db) => {
      const entryId = await entryIdFor({ hanzi, romanTailo, link }, dictionary);
      const word = { hanzi: hanzi.trim(), romanTailo, dictEntryId: null };
      const [isDuplicate = false] = await areInDeck(db, [word], ownId);
      return { entry: entryId ? await dictionary.entry(entryId) : null, isDuplicate };
    },
    { placeholderData: keepPreviousData },
  );
  return data ?? { entry: null, isDuplicate: false };
}
