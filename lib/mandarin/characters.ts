import { OutputFormat, pinyin, segment } from 'pinyin-pro';

import { hasHanzi } from '../text';
import { correctedSyllable } from './corrections';
import { toSimplified } from './simplified';
import type { Character } from './words';

const LONE_SURROGATE = /^[\ud800-\udfff]$/;

/** One item for each code point, with the reading that the regional steps start from. */
export function readCharacters(text: string): Character[] {
  const characters = firstReading(text);
  return characters.map((character, index) => ({
    ...character,
    syllable: correctedSyllable(characters, index) ?? character.syllable,
  }));
}

function firstReading(text: string): Character[] {
  // Half of a surrogate pair, as from a cut emoji, would put pinyin-pro's answer out of step.
  const wellFormed = Array.from(text, (one) => (LONE_SURROGATE.test(one) ? ' ' : one)).join('');

  // pinyin-pro knows its words in Simplified only. 一 and 不 keep the tones that dictionaries
  // print, because its tone sandhi runs across words: 統一發票 would get yì.
  const found = segment(toSimplified(wellFormed), {
    format: OutputFormat.AllArray,
    toneSandhi: false,
  }).flatMap((word) =>
    word.map(({ origin, result }) => ({ origin, result, isInWord: word.length > 1 })),
  );

  return Array.from(text, (written, index) => {
    const { origin = written, result = written, isInWord = false } = found[index] ?? {};
    const syllable = result === origin ? syllableAsWritten(written) : result;
    return { written, simplified: origin, isInWord, syllable };
  });
}

/** pinyin-pro knows some rare Hanzi (蟳, 魟) in their Traditional form only. */
function syllableAsWritten(written: string): string | undefined {
  if (!hasHanzi(written)) return undefined;
  const syllable = pinyin(written);
  return syllable === written ? undefined : syllable;
}
