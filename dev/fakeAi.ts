import { AiError, type AiFailure } from '@/features/ai/lib';
import { coreGloss, coreWords } from '@/features/dictionary/lib';
import type { AiRequest, AiService } from '@/lib/device';
import { LANGUAGE_TAGS } from '@/lib/i18n/languages';

/** The only key that the fake accepts. */
export const FAKE_AI_KEY = 'kiti-fake-key';

const INVENTED_WORD = { hanzi: '雲車', romanTailo: 'hûn-tshia', gloss: 'cable car' };
const EXAMPLE = {
  hanzi: '這間厝真大間。',
  romanTailo: 'Tsit king tshù tsin tuā-king.',
  gloss: 'This house is big.',
};
const LESSON = `**毋 (m̄)** refuses, and **無 (bô)** says that something is absent.

- 我毋去 *Guá m̄ khì*: I won't go.
- 我無去 *Guá bô khì*: I didn't go.`;

function cannedAnswer({ feature, instruction }: AiRequest): object {
  if (feature === 'teacher') return { answer: LESSON };

  const lang = LANGUAGE_TAGS.find((tag) => instruction.includes(`(${tag})`)) ?? 'en';
  const words = coreWords()
    .filter((word) => word.topic === 'home')
    .map(({ id, hanzi, tailo }) => ({
      hanzi,
      romanTailo: tailo,
      gloss: coreGloss(id, lang)?.text,
    }));

  if (feature === 'generate') return { cards: [...words.slice(0, 19), INVENTED_WORD] };
  return { entries: [words[0], INVENTED_WORD].map((word) => ({ ...word, example: EXAMPLE })) };
}

export type FakeAi = ReturnType<typeof createFakeAi>;

export function createFakeAi({ delayMs = 0 } = {}) {
  let failure: AiFailure | null = null;

  const ask: AiService = async (request, key) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (key !== FAKE_AI_KEY) throw new AiError('keyRejected');
    if (failure === 'unreadable') return '{"surprise": true}';
    if (failure) throw new AiError(failure);
    return JSON.stringify(cannedAnswer(request));
  };

  return {
    ask,
    /** Every request fails in this way until it is called with null. */
    failWith(next: AiFailure | null) {
      failure = next;
    },
  };
}
