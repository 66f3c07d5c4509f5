import { spellPoj, spellTailo } from './spelling';
import { parseSyllable, type Syllable } from './syllable';

// A middle dot is part of a word only where it stands for the dot of o͘.
const WORD = /(?:[oO][\u0300-\u036f]*·|[\p{Script=Latin}\u0300-\u036f0-9])+/gu;
const COMPOUND = new RegExp(`${WORD.source}(?:-+${WORD.source})*`, 'gu');
// A tone number ends a syllable, so "thou5tau7" is two.
const SYLLABLE = /\D+\d*|\d+/g;
// Web and e-mail addresses, where "moe" and "chat" are not Taiwanese.
const ADDRESS = /((?:https?:\/\/|www\.)[!-~]+|\b[\w.+-]{1,64}@[\w.-]+)/;

type Speller = (syllable: Syllable) => string;

function syllablesOf(word: string): Syllable[] | null {
  const syllables = (word.match(SYLLABLE) ?? []).map(parseSyllable);
  return syllables.every((syllable) => syllable !== null) ? syllables : null;
}

function convertCompound(compound: string, spell: Speller): string {
  // By itself "Ô͘" has one capital. In "TĀU-Ô͘" it is all capitals.
  const isAllCapitals = !/[a-zı]/.test(compound) && /[A-Z]\p{M}*[A-Z]/u.test(compound);
  const spellHere: Speller = (syllable) =>
    spell(isAllCapitals ? { ...syllable, capitals: 'all' } : syllable);
  return compound.replace(WORD, (word) => syllablesOf(word)?.map(spellHere).join('-') ?? word);
}

/** Respells each word that is made of Taiwanese syllables and keeps all other text. */
function convert(text: string, spell: Speller): string {
  const converted = new Map<string, string>();

  function convertOnce(compound: string): string {
    const result = converted.get(compound) ?? convertCompound(compound, spell);
    converted.set(compound, result);
    return result;
  }

  // Splitting on a group puts the addresses at the odd places.
  return text
    .normalize('NFD')
    .split(ADDRESS)
    .map((part, place) => (place % 2 === 1 ? part : part.replace(COMPOUND, convertOnce)))
    .join('')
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
