/** Counts code points, so that 𠢕 is one character. */
export const characterCount = (text: string) => Array.from(text).length;

export const hasHanzi = (text: string) => /\p{Script=Han}/u.test(text);

// Accents of Latin, Greek and Cyrillic, and the vowel points of Hebrew and Arabic. The marks of
// Indic and South-East Asian scripts are letters of the word, and stay.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]|[\u200b-\u200f]/g;
const PLAIN_LETTERS: Record<string, string> = {
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ß: 'ss',
  œ: 'oe',
  ς: 'σ',
  ي: 'ی',
  ك: 'ک',
  '’': "'",
};

/** Text as search compares it: "Nước" and "nuoc" fold alike. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/[đłıßœςيك’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** The folded meanings in a gloss: "to eat; meal (formal)" gives "to eat", "eat" and "meal". */
export function glossPieces(gloss: string): string[] {
  const pieces = fold(gloss)
    .replace(/\([^)]*\)/g, '')
    .split(/[;,、。،؛!?]/)
    .map((piece) => piece.trim())
    .flatMap((piece) => [piece, piece.replace(/^to /, '')]);
  return [...new Set(pieces)].filter(Boolean);
}
