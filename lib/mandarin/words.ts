export type Character = {
  written: string;
  /** Word lists are in Simplified, so that one list serves text in either script. */
  simplified: string;
  /** Whether pinyin-pro found it in a word that it knows. */
  isInWord: boolean;
  /** Pinyin with its tone mark. */
  syllable: string | undefined;
};

const LONGEST_WORD = 4;

export const wordSet = (list: string) => new Set(list.trim().split(/\s+/));

/**
 * Every stretch of the text that could be a word holding the character at `index`, with the
 * character's place in it. The likeliest come first: the longest, then the leftmost.
 */
export function wordsAround(characters: readonly Character[], index: number) {
  const words: { word: string; place: number }[] = [];
  for (let length = LONGEST_WORD; length > 1; length--) {
    const lastStart = Math.min(index, characters.length - length);
    for (let start = Math.max(0, index - length + 1); start <= lastStart; start++) {
      let word = '';
      for (let i = start; i < start + length; i++) word += characters[i]?.simplified;
      words.push({ word, place: index - start });
    }
  }
  return words;
}
