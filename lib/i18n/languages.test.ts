import { defaultsForLocales, LANGUAGES } from './languages';

it('has 34 languages', () => {
  expect(new Set(LANGUAGES.map(({ tag }) => tag)).size).toBe(34);
});

it.each([
  ['zh-TW', 'zh-Hant', 'zhuyin'],
  ['zh-HK', 'zh-Hant', 'zhuyin'],
  ['zh_MO', 'zh-Hant', 'zhuyin'],
  ['nan', 'zh-Hant', 'zhuyin'],
  ['zh-Hant-CN', 'zh-Hant', 'zhuyin'],
  ['zh', 'zh-Hans', 'pinyin'],
  ['zh-CN', 'zh-Hans', 'pinyin'],
  ['zh-SG', 'zh-Hans', 'pinyin'],
  ['zh-Hans-TW', 'zh-Hans', 'pinyin'],
  ['iw-IL', 'he', 'none'],
  ['in', 'id', 'none'],
  ['tl-PH', 'fil', 'none'],
  ['pt-BR', 'pt', 'none'],
  ['en-TW', 'en', 'none'],
  ['fi-FI', 'en', 'none'],
])('starts a phone set to %s in %s with %s', (locale, nativeLang, readingAid) => {
  expect(defaultsForLocales([locale])).toEqual({ nativeLang, readingAid });
});

it('takes the first locale that it has', () => {
  expect(defaultsForLocales(['fi', 'sv', 'de']).nativeLang).toBe('sv');
});
