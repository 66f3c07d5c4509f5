import { z } from 'zod';
import { AiError, type AiFailure } from './failures';

const finishedSchema = z.object({
  finishReason: z.literal('STOP'),
  content: z.object({
    parts: z.array(z.object({ text: z.string().optional(), thought: z.boolean().optional() })),
  }),
});
const answerSchema = z.object({ candidates: z.tuple([finishedSchema], z.unknown()) });

const detailSchema = z.object({
  reason: z.string().optional(),
  violations: z.array(z.object({ quotaId: z.string().default('') })).default([]),
});
const errorSchema = z.object({
  error: z.object({ message: z.string().default(''), details: z.array(detailSchema).default([]) }),
});

function failureOf(status: number, body: unknown): AiFailure {
  const { message = '', details = [] } = errorSchema.safeParse(body).data?.error ?? {};

  if (message.startsWith('User location is not supported')) return 'region';
  if (details.some(({ reason }) => reason === 'API_KEY_INVALID')) return 'keyRejected';
  if (status === 401 || status === 403) return 'keyRejected';
  if (status === 402) return 'noQuota';
  if (status === 404) return 'modelRetired';
  if (status === 429) {
    if (/limit: 0\b/.test(message)) return 'noQuota';
    const quotas = details.flatMap(({ violations }) => violations);
    return quotas.some(({ quotaId }) => quotaId.includes('PerDay')) ? 'dailyQuota' : 'rateLimited';
  }
  return status >= 500 ? 'serverFault' : 'refused';
}

/** The text of a finished answer. Any other reply is an `AiError`. */
export function answerIn(status: number, body: unknown): string {
  if (status !== 200) throw new AiError(failureOf(status, body));

  const answer = answerSchema.safeParse(body);
  if (!answer.success) throw new AiError('unreadable');
  return answer.data.candidates[0].content.parts
    .filter((part) => !part.thought)
    .map((part) => part.text ?? '')
    .join('');
}
