import { fullKeys, hasTone, tailoKey, toneKey, typedKey } from './romanization';
import { foldWord } from './text';

/** What was typed, in the forms that the deck and the dictionary are indexed by. */
export type SearchQuery = {
  /** Folded, to match Hanzi and glosses. */
  text: string;
  /** Null when the text can't be a romanization. */
  reading: { typed: string; tailo: string; tones: string | null; keys: string[] } | null;
};

const MAX_QUERY_LENGTH = 500;
const NON_LATIN_LETTER = /(?!\p{Script=Latin})\p{L}/u;

/** Gives null when there is nothing to look for: only spaces and punctuation. */
export function parseQuery(input: string): SearchQuery | null {
  const typed = input.slice(0, MAX_QUERY_LENGTH);
  const text = foldWord(typed);
  if (!/[^\p{P}\p{C}\s]/u.test(text)) return null;
  if (NON_LATIN_LETTER.test(text) || !typedKey(typed)) return { text, reading: null };

  const tones = hasTone(typed) ? toneKey(typed) : null;
  return {
    text,
    reading: { typed: typedKey(typed), tailo: tailoKey(typed), tones, keys: fullKeys(typed) },
  };
}
