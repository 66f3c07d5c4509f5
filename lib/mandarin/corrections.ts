import { hasHanzi } from '../text';
import { POLYPHONES } from './polyphones';
import { type Character, wordsAround, wordSet } from './words';

// Traditional forms that settle a reading which Simplified leaves open: 髮 and 發 are both 发.
const BY_FORM: Record<string, string> = {
  髮: 'fà',
  發: 'fā',
  臟: 'zàng',
  髒: 'zāng',
  幹: 'gàn',
  隻: 'zhī',
  鬥: 'dòu',
  捲: 'juǎn',
  捨: 'shě',
  麴: 'qū',
  搧: 'shān',
  噁: 'ě',
  噹: 'dāng',
  蔔: 'bo',
};

// The likeliest reading outside any known word, where pinyin-pro picks a rarer one.
const OUTSIDE_WORDS: Record<string, string> = {
  了: 'le',
  为: 'wéi',
  只: 'zhǐ',
  谁: 'shéi',
  斗: 'dǒu',
  供: 'gōng',
  咳: 'ké',
  帖: 'tiě',
  簿: 'bù',
  嚣: 'xiāo',
  杉: 'shān',
  似: 'sì',
  啦: 'la',
};

// A gloss of one character means the verb: 教 is "teach", not "religion".
const AS_A_GLOSS: Record<string, string> = { 教: 'jiāo', 切: 'qiē', 盛: 'chéng', 钻: 'zuān' };

const WHEN_DOUBLED: Record<string, string> = { 谢: 'xie', 太: 'tai', 嫂: 'sao' };

const LISTED = new Map(
  Object.entries(POLYPHONES).map(([hanzi, readings]) => [
    hanzi,
    Object.entries(readings).map(([syllable, list]) => ({ syllable, words: wordSet(list) })),
  ]),
);

/** The reading of the character at `index`, where we know better than pinyin-pro. */
export function correctedSyllable(characters: readonly Character[], index: number) {
  const character = characters[index];
  if (!character?.syllable) return undefined;

  const known = BY_FORM[character.written] ?? inListedWord(characters, index);
  if (known || character.isInWord) return known;
  return byNeighbours(characters, index) ?? OUTSIDE_WORDS[character.simplified];
}

function inListedWord(characters: readonly Character[], index: number) {
  const readings = LISTED.get(characters[index]?.simplified ?? '');
  if (!readings) return undefined;

  for (const { word } of wordsAround(characters, index)) {
    const reading = readings.find(({ words }) => words.has(word));
    if (reading) return reading.syllable;
  }
  return undefined;
}

function byNeighbours(characters: readonly Character[], index: number) {
  const at = (offset: number) => characters[index + offset]?.simplified ?? '';
  if (!hasHanzi(at(-1) + at(1))) return AS_A_GLOSS[at(0)];
  if (at(-1) === at(0)) return WHEN_DOUBLED[at(0)];

  // 袋子, 跑得快, 慢慢地: these follow too many words to list, so their exceptions are listed.
  if (at(0) === '子' && hasHanzi(at(-1))) return 'zi';
  if (at(0) === '得' && hasHanzi(at(-1)) && hasHanzi(at(1))) return 'de';
  if (at(0) === '地' && hasHanzi(at(-1)) && at(-1) === at(-2)) return 'de';
  return undefined;
}
