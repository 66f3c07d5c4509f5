import { keepPreviousData } from '@tanstack/react-query';
import { useDeckQuery } from '@/features/cards';
import { useDictionary, useDictionaryReady } from '@/features/dictionary';
import { usePreferences } from '@/features/preferences';
import { findWords, type SearchOptions } from '../lib';

/** Each text is a query of its own, so a slow answer can never replace a newer one. */
export function useSearch(typed: string, options: SearchOptions) {
  const { nativeLang: lang } = usePreferences();
  const dictionary = useDictionary();
  const isReady = useDictionaryReady().isSuccess;

  return useDeckQuery(
    ['search', typed, lang, options, isReady],
    (db) => findWords({ db, dictionary: isReady ? dictionary : null, lang }, typed, options),
    { placeholderData: keepPreviousData },
  );
}
