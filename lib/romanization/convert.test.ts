import fc from 'fast-check';
import { isRomanization, toPoj, toTailo } from '.';

const PAIRS = [
  ['tsuí', 'chúi'],
  ['khuài', 'khoài'],
  ['puànn', 'pòaⁿ'],
  ['gue̍h', 'goe̍h'],
  ['huē', 'hōe'],
  ['hiannh', 'hiaⁿh'],
  ['tsa̋ng', 'chăng'],
  ['pǐnn', 'pǐⁿ'],
  ['nn̄g', 'nn̄g'],
  ['thôo-tāu', 'thô͘-tāu'],
  ['li̍k-sú', 'le̍k-sú'],
  ['tsîng', 'chêng'],
  ['kiû', 'kiû'],
  ['m̄', 'm̄'],
  ['Ooh', 'O͘h'],
  ['TSHÙ', 'CHHÙ'],
  ['SIANN', 'SIAⁿ'],
  ['TĀU-ÔO', 'TĀU-Ô͘'],
  ['Tsia̍h-pá--buē?', 'Chia̍h-pá--bōe?'],
];

it.each(PAIRS)('writes %s as %s in POJ', (tailo, poj) => {
  expect(toPoj(tailo)).toBe(poj);
});

it.each(PAIRS)('reads %s back from %s', (tailo, poj) => {
  expect(toTailo(poj)).toBe(tailo);
});

it.each([
  ['a tone number', 'mng5', 'mn̂g'],
  ['tone numbers with no hyphen', 'thou5tau7', 'thôo-tāu'],
  ['a mark on the wrong vowel', 'poàⁿ', 'puànn'],
  ['the nasal after h', 'hiahⁿ', 'hiannh'],
  ['a capital nasal sign', 'siaᴺ', 'siann'],
  ['N after a small letter', 'siaN', 'siann'],
  ['N among capitals', 'SIAN', 'SIAN'],
  ['a middle dot', 'hō·', 'hōo'],
  ['a dotless i', 'chı̍t', 'tsi̍t'],
  ['a decomposed mark', 'tshu\u0300', 'tshù'],
  ['the dot before the tone mark', 'ho\u0358\u0304', 'hōo'],
])('takes %s', (_what, typed, tailo) => {
  expect(toTailo(typed)).toBe(tailo);
});

it.each([
  'check',
  'Google',
  'iOS',
  'café',
  'A4',
  'mp3',
  'H2O',
  'https://moe.edu.tw/sing',
  'chen@chat.com',
  '2027',
  '臺灣，\n  --',
  'a·b',
])('leaves %j alone', (text) => {
  expect([toPoj(text), toTailo(text)]).toEqual([text, text]);
});

it('converts syllables that stand among Hanzi', () => {
  expect(toPoj('我tsia̍h飯')).toBe('我chia̍h飯');
});

it('tells a romanization from English', () => {
  expect(['li2 ho2', 'hello', '你好'].map(isRomanization)).toEqual([true, false, false]);
});

describe('on random text', () => {
  const RUNS = { seed: 7, numRuns: 1000 };
  const syllable = fc
    .tuple(
      fc.constantFrom('', 'p', 'ph', 'm', 'n', 'ng', 'ts', 'Tsh', 's', 'J', 'kh'),
      fc.constantFrom(
        'a',
        'oo',
        'ooh',
        'ua',
        'uainn',
        'ue',
        'ueh',
        'ui',
        'iu',
        'ing',
        'ik',
        'iannh',
        'ng',
        'iong',
      ),
      fc.constantFrom('', '2', '3', '5', '6', '7', '9'),
    )
    .map((parts) => parts.join(''));
  const scraps = fc.oneof(
    syllable,
    fc.constantFrom('-', ' ', 'N', 'ⁿ', '\u0358', '\u0301', '8'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const anyText = fc.string({ unit: scraps });

  it('comes back from POJ unchanged', () => {
    fc.assert(
      fc.property(fc.array(syllable), (syllables) => {
        const tailo = toTailo(syllables.join('-'));
        expect(toTailo(toPoj(tailo))).toBe(tailo);
      }),
      RUNS,
    );
  });

  it.each([
    ['Tâi-lô', toTailo],
    ['POJ', toPoj],
  ])('changes nothing on a second pass to %s', (_system, convert) => {
    fc.assert(
      fc.property(anyText, (text) => void expect(convert(convert(text))).toBe(convert(text))),
      RUNS,
    );
  });

  it('gives NFC for any text at all', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary' }),
        (text) => void expect(toPoj(text)).toBe(toPoj(text).normalize('NFC')),
      ),
      RUNS,
    );
  });
});
