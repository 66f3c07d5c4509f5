import type { LanguageTag } from '@/lib/i18n/languages';
import { CORE_GLOSSES } from './coreGlosses';
import type { DictEntry } from './entry';

export type Gloss = { text: string; lang: LanguageTag };

export function coreGloss(entryId: string, lang: LanguageTag): Gloss | null {
  const glosses = CORE_GLOSSES[lang]();
  const text = Object.hasOwn(glosses, entryId) ? glosses[entryId] : undefined;
  return text ? { text, lang } : null;
}

/** The gloss in the learner's language, else English, else Mandarin. */
export function entryGloss(entry: DictEntry, lang: LanguageTag): Gloss {
  const core = coreGloss(entry.id, lang);
  if (core) return core;
  if (lang === 'zh-Hans') return { text: entry.simplifiedGloss, lang };
  if (lang !== 'zh-Hant' && entry.englishGloss) return { text: entry.englishGloss, lang: 'en' };
  return { text: entry.mandarinGloss, lang: 'zh-Hant' };
}

export type StoredGloss = {
  gloss: string;
  glossLang?: LanguageTag;
  glossFromDictionary?: boolean;
  dictEntryId: string | null;
};

/** A gloss from the dictionary follows the learner's language. What they typed stays as it is. */
export function shownGloss(stored: StoredGloss, entry: DictEntry | null, lang: LanguageTag): Gloss {
  const asStored = { text: stored.gloss, lang: stored.glossLang ?? lang };
  if (!stored.glossFromDictionary || stored.dictEntryId === null) return asStored;
  return entry ? entryGloss(entry, lang) : (coreGloss(stored.dictEntryId, lang) ?? asStored);
}
