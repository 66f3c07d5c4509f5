import { annotate } from './annotate';
import { POLYPHONES } from './polyphones';
import { ADDED_CHARACTERS, ADDED_WORDS } from './taiwanAdditions';
import notes from './taiwanReadings.json';
import { toZhuyin } from './zhuyin';

const SYMBOLS = '(?=[ㄅ-ㄩ])[ㄅ-ㄙ]?[ㄧㄨㄩ]?[ㄚ-ㄦ]?';
const SYLLABLE = new RegExp(`^(˙${SYMBOLS}|${SYMBOLS}[ˊˇˋ]?)$`);
const invalid = (spellings: string[]) => spellings.filter((spelling) => !SYLLABLE.test(spelling));

it.each([
  ['mā', 'ㄇㄚ'],
  ['má', 'ㄇㄚˊ'],
  ['mǎ', 'ㄇㄚˇ'],
  ['mà', 'ㄇㄚˋ'],
  ['ma', '˙ㄇㄚ'],
  ['shì', 'ㄕˋ'],
  ['nǚ', 'ㄋㄩˇ'],
  ['lüè', 'ㄌㄩㄝˋ'],
  ['qù', 'ㄑㄩˋ'],
  ['xióng', 'ㄒㄩㄥˊ'],
  ['èr', 'ㄦˋ'],
  ['er', '˙ㄦ'],
  ['yō', 'ㄧㄛ'],
  ['yái', 'ㄧㄞˊ'],
  ['ǹg', 'ㄣˋ'],
  ['ḿ', 'ㄇˊ'],
])('spells %s as %s', (syllable, expected) => {
  expect(toZhuyin(syllable)).toBe(expected);
});

it.each(['zh-Hant', 'zh-Hans'] as const)('spells every common Hanzi for a %s reader', (tag) => {
  const hanzi = Array.from({ length: 0xa000 - 0x3400 }, (_, i) => String.fromCharCode(0x3400 + i));
  const pieces = hanzi.flatMap((one) => annotate(one, 'zhuyin', tag));

  expect(invalid(pieces.flatMap(({ reading }) => reading ?? []))).toEqual([]);
});

it('spells every syllable in our tables', () => {
  const syllables = [
    ...Object.values(POLYPHONES).flatMap(Object.keys),
    ...Object.values({ ...notes.characters, ...ADDED_CHARACTERS }).flatMap<string>(Object.values),
    ...Object.values({ ...notes.words, ...ADDED_WORDS }).flatMap((word) => word.split(' ')),
  ];

  expect(invalid(syllables.map(toZhuyin))).toEqual([]);
});
