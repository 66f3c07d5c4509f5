import { spellPoj, spellTailo } from './spelling';
import { parseSyllable, type Syllable } from './syllable';

// A middle dot is part of a word only where it stands for the dot of o͘.
const WORD = /(?:[oO][\u0300-\u036f]*·|[\p{Script=Latin}\u0300-\u036f0-9])+/gu;
// A tone number ends a syllable, so "thou5tau7" is two.
const SYLLABLE = /\D+\d*|\d+/g;

function syllablesOf(word: string): Syllable[] | null {
  const syllables = (word.match(SYLLABLE) ?? []).map(parseSyllable);
  return syllables.every((syllable) => syllable !== null) ? syllables : null;
}

/** Respells each word that is made of Taiwanese syllables and keeps all other text. */
function convert(text: string, spell: (syllable: Syllable) => string): string {
  const converted = new Map<string, string>();

  function convertWord(word: string): string {
    const result = syllablesOf(word)?.map(spell).join('-') ?? word;
    converted.set(word, result);
    return result;
  }

  return text
    .normalize('NFD')
    .replace(WORD, (word) => converted.get(word) ?? convertWord(word))
    .normalize('NFC');
}

/** Canonical Tâi-lô, from either system, with tone marks or tone numbers. */
export function toTailo(text: string): string {
  return convert(text, spellTailo);
}

/** POJ, from either system, with tone marks or tone numbers. */
export function toPoj(text: string): string {
  return convert(text, spellPoj);
}

/** Whether the text has words in Latin letters, and all of them are Taiwanese. */
export function isRomanization(text: string): boolean {
  const words = text.normalize('NFD').match(WORD) ?? [];
  return words.length > 0 && words.every((word) => syllablesOf(word) !== null);
}
