import type { DictEntry } from '@/features/dictionary/lib';
import { toSimplified } from '@/lib/mandarin';

const TONE_NUMBERS: Record<string, number> = {
  '\u0301': 2,
  '\u0300': 3,
  '\u0302': 5,
  '\u030c': 6,
  '\u0304': 7,
  '\u030d': 8,
  '\u030b': 9,
};

function withToneNumbers(tailo: string): string {
  return tailo.normalize('NFD').replace(/[a-z\p{M}]+/giu, (syllable) => {
    const mark = /\p{M}/u.exec(syllable)?.[0] ?? '';
    const letters = syllable.replace(mark, '');
    return letters + (TONE_NUMBERS[mark] ?? (/[ptkh]$/.test(letters) ? 4 : 1));
  });
}

const bareLetters = (reading: string) =>
  reading
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');

/** The ways that people type a word, made without the app's own search keys. */
export const SPELLINGS: Record<string, (entry: DictEntry) => string> = {
  'Tâi-lô': (entry) => entry.tailo,
  POJ: (entry) => entry.poj,
  'tone numbers': (entry) => withToneNumbers(entry.tailo),
  'bare Tâi-lô': (entry) => bareLetters(entry.tailo),
  'bare POJ': (entry) => bareLetters(entry.poj),
  Hanzi: (entry) => entry.hanzi,
  Simplified: (entry) => toSimplified(entry.hanzi),
};
