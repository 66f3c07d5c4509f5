import { z } from 'zod';
import { cardFieldsSchema } from '@/features/cards/lib';
import type { Preferences } from '@/features/preferences/lib';
import type { AiRequest } from '@/lib/device';
import { LANGUAGES } from '@/lib/i18n/languages';
import { AiError } from './failures';

const MAX_DRAFTS = 20;
const MAX_ENTRIES = 5;
const EARLIER_MESSAGES = 10;

export type LanguageSettings = Pick<Preferences, 'nativeLang' | 'readingAid' | 'romanization'>;
type Turn = AiRequest['turns'][number];

export type Attachment =
  { kind: 'photo'; uri: string } | { kind: 'voice'; uri: string; seconds: number };

/** A request, and how to read its answer. The notice shows the learner this same request. */
export type AiTask<Answer> = {
  request: Omit<AiRequest, 'media'>;
  attachment?: Attachment;
  read(json: string): Answer;
};

const wordSchema = cardFieldsSchema.pick({ hanzi: true, romanTailo: true, gloss: true });
export type AiWord = z.infer<typeof wordSchema>;

const entrySchema = wordSchema.extend({
  example: wordSchema.extend({ hanzi: wordSchema.shape.gloss }),
});
export type AiEntry = z.infer<typeof entrySchema>;

/** Bounds can make the service refuse a schema, so they are only enforced here. */
function wireSchema(schema: z.ZodType): object {
  const { $schema, ...rest } = z.toJSONSchema(schema, {
    io: 'input',
    override: ({ jsonSchema }) => delete jsonSchema.minLength,
  });
  return rest;
}

function task<Schema extends z.ZodType, Answer>(
  request: Omit<AiRequest, 'answerSchema'>,
  schema: Schema,
  pick: (answer: z.infer<Schema>) => Answer,
): AiTask<Answer> {
  return {
    request: { ...request, answerSchema: wireSchema(schema) },
    read(json) {
      try {
        return pick(schema.parse(JSON.parse(json)));
      } catch {
        throw new AiError('unreadable');
      }
    },
  };
}

// What the learner types goes only into turns, never into an instruction.
function introduction({ nativeLang }: LanguageSettings): string {
  const language = LANGUAGES.find(({ tag }) => tag === nativeLang)?.name;
  return `You help a learner of Taiwanese (Tâi-gí, Taiwanese Hokkien, not Mandarin).
Write Taiwanese in the Hanzi that Taiwan's Ministry of Education recommends.
Write every gloss and explanation in the learner's language: ${language} (${nativeLang}).
Never invent a word: leave out what you are unsure of.`;
}

const WORD_FIELDS = `Give each word's hanzi, its romanTailo (Tâi-lô with tone marks and hyphens) and a short gloss.`;

export function lookupTask(query: string, settings: LanguageSettings) {
  const instruction = `${introduction(settings)}
The learner sends a word or phrase in any language or romanization. List up to ${MAX_ENTRIES} Taiwanese words for it, the best first.
${WORD_FIELDS} Add a short example sentence with the same three fields.`;
  return task(
    { feature: 'dictionary', instruction, turns: [{ role: 'user', text: query }] },
    z.object({ entries: z.array(entrySchema) }),
    ({ entries }) => entries.slice(0, MAX_ENTRIES),
  );
}

export function draftsTask(
  source: string | Attachment,
  settings: LanguageSettings,
): AiTask<AiWord[]> {
  const instruction = `${introduction(settings)}
The learner sends a topic, a photo or a voice note. List up to ${MAX_DRAFTS} everyday Taiwanese words for flashcards on that topic, on what the photo shows, or on what is said.
${WORD_FIELDS}`;
  const isTopic = typeof source === 'string';
  const drafts = task(
    { feature: 'generate', instruction, turns: [{ role: 'user', text: isTopic ? source : '' }] },
    z.object({ cards: z.array(wordSchema) }),
    ({ cards }) => {
      const distinct = new Map(cards.map((card) => [`${card.hanzi} ${card.romanTailo}`, card]));
      return [...distinct.values()].slice(0, MAX_DRAFTS);
    },
  );
  return { ...drafts, attachment: isTopic ? undefined : source };
}

/** The service wants turns that start with the learner and alternate. */
function alternating(messages: Turn[]): Turn[] {
  const turns: Turn[] = [];
  for (const { role, text } of messages) {
    const last = turns.at(-1);
    if (last?.role === role) last.text += `\n\n${text}`;
    else if (last || role === 'user') turns.push({ role, text });
  }
  return turns;
}

export function questionTask(question: string, earlier: Turn[], settings: LanguageSettings) {
  const system = settings.romanization === 'poj' ? 'Pe̍h-ōe-jī (POJ)' : 'Tâi-lô';
  const aid =
    settings.readingAid === 'none'
      ? ''
      : `Follow any Mandarin word that you cite with its ${settings.readingAid}.`;
  const instruction = `${introduction(settings)}
Answer questions on grammar and usage briefly, in markdown, with examples and without images or tables.
Follow each Taiwanese word or example with its reading in ${system}. ${aid}`;
  const turns = alternating([
    ...earlier.slice(-EARLIER_MESSAGES),
    { role: 'user', text: question },
  ]);
  return task(
    { feature: 'teacher', instruction, turns },
    z.object({ answer: z.string().trim().min(1) }),
    ({ answer }) => answer,
  );
}
