import { z } from 'zod';
import { LANGUAGE_TAGS } from '@/lib/i18n/languages';
import { toTailo } from '@/lib/romanization';
import { characterCount } from '@/lib/text';
import { uniqueTags } from './tags';

/** In characters. */
export const CARD_LIMITS = { hanzi: 40, romanTailo: 400, gloss: 500, notes: 2000, tags: 100 };

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

export const CARD_STATES = ['new', 'learning', 'review', 'relearning'] as const;
export const MIN_EASE = 1.3;

const id = z.string().min(1).max(100);
const count = z.int().min(0);

// Text that was pasted from a file can bring the file's invisible byte-order mark along.
const pasted = z.string().overwrite((value) => value.replaceAll('\uFEFF', ''));

const text = (limit: number) =>
  pasted.trim().refine((value) => value.length <= limit || characterCount(value) <= limit);

/** Times are stored in UTC, so that they sort as text. */
export const instantSchema = z
  .string()
  .transform((time) => time.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((time) => new Date(time).toISOString());

export const cardSchema = z.object({
  id,
  hanzi: text(CARD_LIMITS.hanzi).min(1),
  romanTailo: pasted.transform(toTailo).pipe(text(CARD_LIMITS.romanTailo)),
  gloss: text(CARD_LIMITS.gloss),
  glossLang: z.enum(LANGUAGE_TAGS).optional(),
  /** Such a gloss is looked up when shown, so that it follows the learner's language. */
  glossFromDictionary: z.boolean().optional(),
  notes: text(CARD_LIMITS.notes),
  tags: z.array(text(CARD_LIMITS.tags)).transform(uniqueTags),
  dictEntryId: id.nullable(),
  /** A file name in the recordings folder. Never a path: iOS moves the app's folder on update. */
  userAudioPath: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  source: z.enum(['manual', 'dictionary', 'ai']),
});
export type Card = z.infer<typeof cardSchema>;

/** What the learner or the AI must give to make a card. */
export const cardFieldsSchema = cardSchema
  .pick({ hanzi: true, romanTailo: true, notes: true, tags: true })
  .extend({ gloss: cardSchema.shape.gloss.min(1) });
export type CardFields = z.infer<typeof cardFieldsSchema>;

export const scheduleSchema = z.object({
  cardId: id,
  state: z.enum(CARD_STATES),
  ease: z.number().min(MIN_EASE),
  intervalDays: count,
  dueAt: instantSchema,
  reps: count,
  lapses: count,
  failedToday: z.boolean(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const reviewLogSchema = z.object({
  id,
  cardId: id,
  grade: z.enum(GRADES),
  reviewedAt: instantSchema,
  prevInterval: count,
  newInterval: count,
  drill: z.boolean(),
  /** The learner's calendar day at the time, which travel doesn't change. */
  localDay: z.iso.date(),
  /** Whether this grade used up one of the day's new cards. */
  wasNew: z.boolean(),
});
export type ReviewLog = z.infer<typeof reviewLogSchema>;
