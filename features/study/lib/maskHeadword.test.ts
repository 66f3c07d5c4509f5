import { maskHeadword } from './maskHeadword';

it.each([
  ['果子', '水果、果子', 'zh-Hant', '水果、＿＿'],
  ['電話', '打电话', 'zh-Hans', '打＿＿'],
  ['歷史', '歷史。', 'zh-Hant', '歷史。'],
  [
    'ang',
    'husband, as in "Ang and wife"; not angry',
    'en',
    'husband, as in "＿ and wife"; not angry',
  ],
  ['(', 'a bracket', 'en', 'a bracket'],
])('asks for %s, glossed %s', (hanzi, text, lang, masked) => {
  expect(maskHeadword({ text, lang }, hanzi).text).toBe(masked);
});
