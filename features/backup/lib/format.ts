import { z } from 'zod';
import { cardSchema, instantSchema, reviewLogSchema } from '@/features/cards/lib';
import { studySettingsSchema } from '@/features/preferences/lib';

export const BACKUP_VERSION = 1;

/** The file's top level. The lists' records are checked one by one as they stream past. */
export const outlineSchema = z.object({
  cards: z.array(z.unknown()),
  schedules: z.array(z.unknown()),
  logs: z.array(z.unknown()),
  version: z.literal(BACKUP_VERSION),
  exportedAt: instantSchema,
  settings: studySettingsSchema,
});

// A pattern that repeats a group would overflow the stack on megabytes of text.
const base64 = z
  .string()
  .refine((text) => text.length % 4 === 0 && !/[^A-Za-z0-9+/=]|=[^=]|===/.test(text));

export const backupCardSchema = cardSchema.extend({ userAudioBase64: base64.nullish() });

export const backupLogSchema = reviewLogSchema.partial({ localDay: true, wasNew: true });
