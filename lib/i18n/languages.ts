export const LANGUAGES = [
  { tag: 'en', name: 'English' },
  { tag: 'zh-Hant', name: '繁體中文' },
  { tag: 'zh-Hans', name: '简体中文' },
  { tag: 'ja', name: '日本語' },
  { tag: 'ko', name: '한국어' },
  { tag: 'vi', name: 'Tiếng Việt' },
  { tag: 'id', name: 'Bahasa Indonesia' },
  { tag: 'ms', name: 'Bahasa Melayu' },
  { tag: 'fil', name: 'Filipino' },
  { tag: 'th', name: 'ไทย' },
  { tag: 'km', name: 'ខ្មែរ' },
  { tag: 'my', name: 'မြန်မာ' },
  { tag: 'hi', name: 'हिन्दी' },
  { tag: 'bn', name: 'বাংলা' },
  { tag: 'ta', name: 'தமிழ்' },
  { tag: 'ur', name: 'اردو' },
  { tag: 'ar', name: 'العربية' },
  { tag: 'fa', name: 'فارسی' },
  { tag: 'he', name: 'עברית' },
  { tag: 'tr', name: 'Türkçe' },
  { tag: 'ru', name: 'Русский' },
  { tag: 'uk', name: 'Українська' },
  { tag: 'pl', name: 'Polski' },
  { tag: 'cs', name: 'Čeština' },
  { tag: 'hu', name: 'Magyar' },
  { tag: 'ro', name: 'Română' },
  { tag: 'el', name: 'Ελληνικά' },
  { tag: 'de', name: 'Deutsch' },
  { tag: 'nl', name: 'Nederlands' },
  { tag: 'sv', name: 'Svenska' },
  { tag: 'fr', name: 'Français' },
  { tag: 'es', name: 'Español' },
  { tag: 'pt', name: 'Português' },
  { tag: 'it', name: 'Italiano' },
] as const;

export type LanguageTag = (typeof LANGUAGES)[number]['tag'];
export const LANGUAGE_TAGS = LANGUAGES.map(({ tag }) => tag);

export const READING_AIDS = ['zhuyin', 'pinyin', 'none'] as const;
export type ReadingAid = (typeof READING_AIDS)[number];

export type Direction = 'ltr' | 'rtl';

export const directionOf = (tag: string): Direction =>
  ['ar', 'fa', 'he', 'ur'].includes(tag) ? 'rtl' : 'ltr';

export const isChinese = (tag: LanguageTag) => tag === 'zh-Hant' || tag === 'zh-Hans';

export function defaultReadingAid(tag: LanguageTag): ReadingAid {
  if (tag === 'zh-Hant') return 'zhuyin';
  return tag === 'zh-Hans' ? 'pinyin' : 'none';
}

const OLD_CODES: Record<string, string> = { iw: 'he', in: 'id', tl: 'fil' };
const TRADITIONAL_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function languageOf(locale: string): LanguageTag | undefined {
  const [code = '', ...subtags] = locale.toLowerCase().split(/[-_#]+/);
  if (code !== 'zh' && code !== 'nan') {
    return LANGUAGE_TAGS.find((tag) => tag === (OLD_CODES[code] ?? code));
  }
  if (subtags.includes('hans')) return 'zh-Hans';
  const isTraditional = code === 'nan' || subtags.some((tag) => TRADITIONAL_SUBTAGS.includes(tag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** The first of the device's locales that the app has, else English. */
export function defaultsForLocales(tags: string[]) {
  const nativeLang = tags.map(languageOf).find(Boolean) ?? 'en';
  return { nativeLang, readingAid: defaultReadingAid(nativeLang) };
}
