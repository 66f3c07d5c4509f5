import fc from 'fast-check';

import type { LanguageTag, ReadingAid } from '../i18n/languages';
import { annotate } from '.';

const readings = (text: string, aid: ReadingAid, nativeLang: LanguageTag) =>
  annotate(text, aid, nativeLang)
    .flatMap(({ reading }) => reading ?? [])
    .join(' ');

describe('pieces', () => {
  it('makes a piece of each Hanzi and of each run of other text', () => {
    expect(annotate('去 ATM 🏧、銀行。', 'pinyin', 'en')).toStrictEqual([
      { text: '去', reading: 'qù' },
      { text: ' ATM 🏧、' },
      { text: '銀', reading: 'yín' },
      { text: '行', reading: 'háng' },
      { text: '。' },
    ]);
  });

  it('gives an astral Hanzi with no known reading a piece without one', () => {
    expect(annotate('𪜶𠢕人', 'zhuyin', 'zh-Hant')).toStrictEqual([
      { text: '𪜶' },
      { text: '𠢕' },
      { text: '人', reading: 'ㄖㄣˊ' },
    ]);
  });

  it('gives no readings with the aid off', () => {
    expect(annotate('銀行!', 'none', 'zh-Hant')).toStrictEqual([
      { text: '銀' },
      { text: '行' },
      { text: '!' },
    ]);
  });

  it.each(['銀行へ行く', '缶ビール', '缶ﾋﾞｰﾙ'])('gives the Japanese %s no readings', (text) => {
    expect(readings(text, 'pinyin', 'zh-Hant')).toBe('');
  });

  it("doesn't take a middle dot for kana", () => {
    expect(readings('山・海', 'pinyin', 'zh-Hant')).toBe('shān hǎi');
  });

  it('gives no pieces for no text', () => {
    expect(annotate('', 'zhuyin', 'zh-Hant')).toEqual([]);
  });

  it('keeps half of a cut emoji, and the readings after it', () => {
    expect(annotate('a\udc00山海', 'pinyin', 'en')).toStrictEqual([
      { text: 'a\udc00' },
      { text: '山', reading: 'shān' },
      { text: '海', reading: 'hǎi' },
    ]);
  });

  const awkward = fc.constantFrom(
    '髮',
    '子',
    '𪜶',
    '\uf90a',
    '\ud800',
    '\udc00',
    '\u{e0100}',
    ' ',
    '\n',
  );
  const anyText = fc.string({
    unit: fc.oneof(awkward, fc.string({ unit: 'binary-ascii', minLength: 1, maxLength: 1 })),
  });

  it('joins back to any text', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const pieces = annotate(text, 'zhuyin', 'zh-Hant');

        expect(pieces.map((piece) => piece.text).join('')).toBe(text);
      }),
    );
  });

  it('keeps a reading over its own Hanzi after any text', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(annotate(`${text}銀行`, 'pinyin', 'en').at(-1)).toEqual({
          text: '行',
          reading: 'háng',
        });
      }),
    );
  });
});

describe.each(['zh-Hant', 'zh-Hans'] as const)('words, for a %s reader', (nativeLang) => {
  it.each([
    ['銀行', 'yín háng'],
    ['音樂', 'yīn yuè'],
    ['睡覺', 'shuì jiào'],
    ['長大', 'zhǎng dà'],
    ['什麼', 'shén me'],
    ['房子', 'fáng zi'],
    ['袋子', 'dài zi'],
    ['電子', 'diàn zǐ'],
    ['謝謝', 'xiè xie'],
    ['媽媽', 'mā ma'],
    ['跑得快', 'pǎo de kuài'],
    ['取得同意', 'qǔ dé tóng yì'],
    ['慢慢地', 'màn màn de'],
    ['東西', 'dōng xi'],
    ['東西南北', 'dōng xī nán běi'],
    ['心臟', 'xīn zàng'],
    ['心脏', 'xīn zàng'],
    ['髒', 'zāng'],
    ['教', 'jiāo'],
    ['教室', 'jiào shì'],
    ['引申為', 'yǐn shēn wéi'],
    ['因為', 'yīn wèi'],
    ['種植', 'zhòng zhí'],
    ['一種植物', 'yī zhǒng zhí wù'],
    ['有空', 'yǒu kòng'],
    ['沒有空氣', 'méi yǒu kōng qì'],
    ['这么显著', 'zhè me xiǎn zhù'],
    ['紅蟳', 'hóng xún'],
  ])('reads %s as %s', (text, expected) => {
    expect(readings(text, 'pinyin', nativeLang)).toBe(expected);
  });

  it('gives 一 and 不 their dictionary tones', () => {
    expect(readings('不是一樣', 'pinyin', nativeLang)).toBe('bù shì yī yàng');
  });
});

describe('Taiwan and the mainland', () => {
  describe.each([
    ['垃圾', 'lè sè', 'lā jī'],
    ['星期', 'xīng qí', 'xīng qī'],
    ['企業', 'qì yè', 'qǐ yè'],
    ['頭髮', 'tóu fǎ', 'tóu fa'],
    ['头发', 'tóu fǎ', 'tóu fa'],
    ['理髮', 'lǐ fǎ', 'lǐ fà'],
    ['危險', 'wéi xiǎn', 'wēi xiǎn'],
    ['研究', 'yán jiù', 'yán jiū'],
    ['品質', 'pǐn zhí', 'pǐn zhì'],
    ['休息', 'xiū xí', 'xiū xi'],
    ['微笑', 'wéi xiào', 'wēi xiào'],
    ['法國', 'fà guó', 'fǎ guó'],
    ['蝸牛', 'guā niú', 'wō niú'],
    ['攻擊', 'gōng jí', 'gōng jī'],
    ['暫時', 'zhàn shí', 'zàn shí'],
    ['認識', 'rèn shì', 'rèn shi'],
    ['朋友', 'péng yǒu', 'péng you'],
    ['喜歡', 'xǐ huān', 'xǐ huan'],
    ['高麗菜', 'gāo lì cài', 'gāo lí cài'],
    ['紅麴', 'hóng qú', 'hóng qū'],
  ])('%s', (text, taiwan, mainland) => {
    it(`is ${taiwan} for a Traditional reader`, () => {
      expect(readings(text, 'pinyin', 'zh-Hant')).toBe(taiwan);
    });

    it(`is ${mainland} for a Simplified reader`, () => {
      expect(readings(text, 'pinyin', 'zh-Hans')).toBe(mainland);
    });
  });

  it("gives readers of other languages Taiwan's readings", () => {
    expect(readings('垃圾', 'pinyin', 'de')).toBe('lè sè');
  });

  it.each([
    ['發燒', 'fā shāo'],
    ['辦法', 'bàn fǎ'],
    ['和平', 'hé píng'],
    ['從來', 'cóng lái'],
    ['看著', 'kàn zhe'],
    ['應該', 'yīng gāi'],
    ['澎湖', 'péng hú'],
    ['臺南', 'tái nán'],
    ['名稱', 'míng chēng'],
    ['彎曲', 'wān qū'],
    ['其中用', 'qí zhōng yòng'],
    ['大口吃', 'dà kǒu chī'],
  ])('keeps notes on other readings out of %s', (text, expected) => {
    expect(readings(text, 'pinyin', 'zh-Hant')).toBe(expected);
  });

  it.each([
    ['房子', 'ㄈㄤˊ ˙ㄗ'],
    ['垃圾', 'ㄌㄜˋ ㄙㄜˋ'],
    ['星期', 'ㄒㄧㄥ ㄑㄧˊ'],
    ['企業', 'ㄑㄧˋ ㄧㄝˋ'],
    ['頭髮', 'ㄊㄡˊ ㄈㄚˇ'],
  ])('writes %s in zhuyin as %s', (text, expected) => {
    expect(readings(text, 'zhuyin', 'zh-Hant')).toBe(expected);
  });
});
