import { z } from 'zod';
import {
  defaultReadingAid,
  defaultsForLocales,
  LANGUAGE_TAGS,
  READING_AIDS,
  type LanguageTag,
} from '@/lib/i18n/languages';

export const ROMANIZATIONS = ['tailo', 'poj'] as const;
export const REVIEW_FRONTS = ['word', 'listening', 'meaning'] as const;
export const MAX_NEW_PER_DAY = 100;

const preferencesSchema = z.object({
  nativeLang: z.enum(LANGUAGE_TAGS),
  readingAid: z.enum(READING_AIDS),
  /** Until the learner picks an aid, it follows the language. */
  readingAidPicked: z.boolean(),
  romanization: z.enum(ROMANIZATIONS),
  newPerDay: z.int().min(0).max(MAX_NEW_PER_DAY),
  reviewFront: z.enum(REVIEW_FRONTS),
  aiConsent: z.object({ dictionary: z.boolean(), teacher: z.boolean(), generate: z.boolean() }),
  onboarded: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** The settings that belong to a deck rather than to a person. */
export const studySettingsSchema = preferencesSchema
  .pick({ romanization: true, newPerDay: true, reviewFront: true })
  .partial();
export type StudySettings = z.infer<typeof studySettingsSchema>;

export const NO_AI_CONSENT = { dictionary: false, teacher: false, generate: false };

export function defaultPreferences(locales: string[]): Preferences {
  return {
    ...defaultsForLocales(locales),
    readingAidPicked: false,
    romanization: 'tailo',
    newPerDay: 10,
    reviewFront: 'word',
    aiConsent: NO_AI_CONSENT,
    onboarded: false,
  };
}

function fieldsOf(json: string): Record<string, unknown> {
  try {
    return { ...JSON.parse(json) };
  } catch {
    return {};
  }
}

/** A stored field that can't be read falls back by itself, and the others stand. */
export function parsePreferences(json: string, defaults: Preferences): Preferences {
  const stored = fieldsOf(json);
  const readable = Object.entries(preferencesSchema.shape)
    .filter(([name, schema]) => schema.safeParse(stored[name]).success)
    .map(([name]) => [name, stored[name]]);
  return preferencesSchema.parse({ ...defaults, ...Object.fromEntries(readable) });
}

export function languageChange(current: Preferences, nativeLang: LanguageTag) {
  const readingAid = current.readingAidPicked ? current.readingAid : defaultReadingAid(nativeLang);
  return { nativeLang, readingAid };
}
