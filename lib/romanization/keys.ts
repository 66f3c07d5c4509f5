import { isRomanization, toPoj, toTailo } from './convert';
import { respell, spellOutSigns, TONE_SIGNS } from './syllable';

/** Full-width letters become ASCII. NFKC on the whole text would also turn ⁿ into n. */
const narrow = (text: string) => text.replace(/[！-～]+/g, (wide) => wide.normalize('NFKC'));
const distinct = (keys: string[]) => [...new Set(keys)].filter(Boolean);
const withoutTones = (text: string) => text.normalize('NFD').replace(TONE_SIGNS, '');
const lettersOf = (text: string) => text.toLowerCase().replace(/[^a-z]/g, '');

/** The letters as they were typed, without tones, hyphens or spaces. */
export function typedKey(text: string): string {
  return lettersOf(spellOutSigns(withoutTones(narrow(text))));
}

/** The letters of the text's Tâi-lô spelling. */
export function tailoKey(text: string): string {
  return typedKey(toTailo(narrow(text)));
}

/** The same for every spelling of one reading, and different if a tone differs: āu-ji̍t, āu--ji̍t. */
export function toneKey(text: string): string {
  return toTailo(narrow(text))
    .toLowerCase()
    .replace(/(--)|[^\p{L}\p{M}]/gu, '$1');
}

export function hasTone(text: string): boolean {
  return narrow(text).normalize('NFD').search(TONE_SIGNS) >= 0;
}

function pojKeys(text: string, dottedOs: string[], nasals: string[]): string[] {
  const poj = withoutTones(toPoj(narrow(text))).toLowerCase();
  return dottedOs.flatMap((o) =>
    nasals.map((n) => lettersOf(poj.replace(/o\u0358/g, o).replace(/ⁿ/g, n))),
  );
}

/** The toneless spellings of a text: in Tâi-lô, in POJ and as typed. A query needs no more. */
export function fullKeys(text: string): string[] {
  const typed = typedKey(text);
  const keys = [tailoKey(text), ...pojKeys(text, ['oo'], ['nn']), typed];
  // Letters that don't part into syllables may still mix the systems, or end halfway through "ch".
  if (!isRomanization(narrow(text))) keys.push(respell(typed.replace(/c$/, 'ch')));
  return distinct(keys);
}

/**
 * The full keys, and those of people who can't type o͘ and ⁿ. A query finds a word when one of its
 * keys starts one of the word's. Words are keyed in both systems because a query with no hyphens
 * can't be converted: "sekai" is sè-kài, not sik-ai.
 */
export function searchKeys(text: string): string[] {
  return distinct([...fullKeys(text), ...pojKeys(text, ['oo', 'o', 'ou'], ['nn', 'n', ''])]);
}
