import words from '@/data/core-words/words.json';
import type { LanguageTag } from '@/lib/i18n/languages';
import type english from '@/lib/i18n/locales/en.json';
import { fold, glossPieces } from '@/lib/text';
import { CORE_GLOSSES } from './coreGlosses';

export type Topic = keyof typeof english.topics;
export type CoreWord = { id: string; hanzi: string; tailo: string; topic: Topic };

export const coreWords = () => words as CoreWord[];

type FoldedGloss = { id: string; text: string; pieces: string[] };
const foldedByLanguage = new Map<LanguageTag, FoldedGloss[]>();

function foldedGlosses(lang: LanguageTag): FoldedGloss[] {
  const folded =
    foldedByLanguage.get(lang) ??
    Object.entries(CORE_GLOSSES[lang]()).map(([id, gloss]) => ({
      id,
      text: fold(gloss),
      pieces: glossPieces(gloss),
    }));
  foldedByLanguage.set(lang, folded);
  return folded;
}

/** The ids of core words whose gloss has `text` as a whole meaning, and as a part of one. */
export function coreWordsMeaning(text: string, lang: LanguageTag) {
  const matches = foldedGlosses(lang).filter((gloss) => gloss.text.includes(text));
  return {
    whole: matches.filter((gloss) => gloss.pieces.includes(text)).map(({ id }) => id),
    part: matches.map(({ id }) => id),
  };
}
