import { skipToken, useQuery } from '@tanstack/react-query';
import { usePreferences } from '@/features/preferences';
import { requiredContext } from '@/lib/requiredContext';
import { toPoj, toTailo } from '@/lib/romanization';
import { shownGloss, type Dictionary, type StoredGloss } from '../lib';

export const [DictionaryProvider, useDictionary] = requiredContext<Dictionary>('Dictionary');

/** Pending while the dictionary is being indexed. */
export function useDictionaryReady() {
  const { prepare } = useDictionary();
  return useQuery({ queryKey: ['dictionary', 'ready'], queryFn: prepare, staleTime: Infinity });
}

export function useEntry(id: string | null) {
  const dictionary = useDictionary();
  return useQuery({
    queryKey: ['dictionary', 'entry', id],
    queryFn: id === null ? skipToken : () => dictionary.entry(id),
    staleTime: Infinity,
  });
}

export function useShownGloss(stored: StoredGloss) {
  const { nativeLang } = usePreferences();
  const entry = useEntry(stored.glossFromDictionary ? stored.dictEntryId : null).data;
  return shownGloss(stored, entry ?? null, nativeLang);
}

/** Gives a function that writes Tâi-lô in the system that the learner has chosen. */
export function useSpelling() {
  const { romanization } = usePreferences();
  return (tailo: string) => (romanization === 'poj' ? toPoj(tailo) : tailo);
}

/** A card with its romanization in place of Hanzi shows that once, in the chosen system. */
export function useShownWord(hanzi: string, tailo: string) {
  const reading = useSpelling()(tailo);
  return toTailo(hanzi) === tailo
    ? { headword: reading, reading: '' }
    : { headword: hanzi, reading };
}
