import axios from 'axios';
import type { AiRequest, AiService } from '@/lib/device';
import { AiError } from './failures';
import { answerIn } from './geminiReply';

const GEMINI_URL = 'https://generativelanguage.googleapis.com';
const MODEL = 'gemini-flash-lite-latest';
const TIMEOUT_MS = 20_000;

function bodyOf({ instruction, turns, media, answerSchema }: AiRequest) {
  const attachment = media
    ? [{ inlineData: { mimeType: media.mimeType, data: media.base64 } }]
    : [];
  return {
    store: false,
    systemInstruction: { parts: [{ text: instruction }] },
    contents: turns.map(({ role, text }, index) => ({
      role,
      parts: [...(text ? [{ text }] : []), ...(index === turns.length - 1 ? attachment : [])],
    })),
    generationConfig: {
      responseMimeType: 'application/json',
      responseJsonSchema: answerSchema,
      thinkingConfig: { thinkingLevel: 'LOW' },
    },
  };
}

export function createGemini({ url = GEMINI_URL, timeoutMs = TIMEOUT_MS } = {}): AiService {
  return async (request, key, signal) => {
    // A phone's own timeout starts again with every byte, so this timer sets the deadline.
    const stop = new AbortController();
    const timer = setTimeout(() => stop.abort(), timeoutMs);
    signal.addEventListener('abort', () => stop.abort());

    const reply = await axios
      .post(`${url}/v1beta/models/${MODEL}:generateContent`, bodyOf(request), {
        headers: { 'x-goog-api-key': key },
        signal: stop.signal,
        validateStatus: null,
      })
      .catch(() => {
        throw new AiError(stop.signal.aborted ? 'timeout' : 'offline');
      })
      .finally(() => clearTimeout(timer));
    return answerIn(reply.status, reply.data);
  };
}
