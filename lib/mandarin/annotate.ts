import type { LanguageTag, ReadingAid } from '../i18n/languages';
import { characterCount, hasHanzi } from '../text';
import { readCharacters } from './characters';
import { withMainlandNeutralTones, withTaiwanNeutralTones } from './neutralTones';
import { withTaiwanReadings } from './taiwan';
import { toZhuyin } from './zhuyin';

export type Piece = { text: string; reading?: string };

const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;

function splitAtHanzi(text: string): Piece[] {
  const pieces: string[] = [];
  let otherText = '';
  for (const character of text) {
    if (hasHanzi(character)) {
      pieces.push(otherText, character);
      otherText = '';
    } else {
      otherText += character;
    }
  }
  return [...pieces, otherText].filter(Boolean).map((piece) => ({ text: piece }));
}

function readFor(text: string, nativeLang: LanguageTag) {
  const characters = readCharacters(text);
  return nativeLang === 'zh-Hans'
    ? withMainlandNeutralTones(characters)
    : withTaiwanReadings(withTaiwanNeutralTones(characters));
}

/** A piece for each Hanzi and for each run of other text. The pieces join back to the text. */
export function annotate(text: string, aid: ReadingAid, nativeLang: LanguageTag): Piece[] {
  const pieces = splitAtHanzi(text);
  if (aid === 'none' || !hasHanzi(text) || KANA.test(text)) return pieces;

  const characters = readFor(text, nativeLang);
  let position = 0;
  for (const piece of pieces) {
    const syllable = characters[position]?.syllable;
    if (syllable) piece.reading = aid === 'zhuyin' ? toZhuyin(syllable) : syllable;
    position += characterCount(piece.text);
  }
  return pieces;
}
