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
  臺: '台',
  '’': "'",
};

/** Text as search compares it: "Nước" and "nuoc" fold alike. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/[đłıßœςيك臺’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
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

/** A folded word or query, without the punctuation around it: "多謝。" is 多謝. */
export const foldWord = (text: string) => fold(text).replace(/^[\p{P} ]+|[\p{P} ]+$/gu, '');

/** Cuts text to a width in Latin letters, of which a Hanzi under its reading takes three. */
export function shortened(text: string, width: number): string {
  const limit = hasHanzi(text) ? width / 3 : width;
  const characters = Array.from(text);
  return characters.length <= limit ? text : `${characters.slice(0, limit).join('')}…`;
}
