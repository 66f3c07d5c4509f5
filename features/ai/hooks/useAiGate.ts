import { useEffect, useRef, useState } from 'react';
import { usePreferencesStore } from '@/features/preferences';
import { useServices } from '@/lib/device';
import { AiError, type AiFailure } from '../lib/failures';
import type { AiTask } from '../lib/tasks';

const MIME_TYPES = { photo: 'image/jpeg', voice: 'audio/m4a' };

export type ConsentQuestion = { task: AiTask<unknown>; answer(accepted: boolean): void };
export type AiGate = ReturnType<typeof useAiGate>;

/** The only way to the AI. It holds each request to consent, and cancels it when the screen closes. */
export function useAiGate() {
  const { ai, files } = useServices();
  const store = usePreferencesStore();
  const [question, setQuestion] = useState<ConsentQuestion | null>(null);
  const [failure, setFailure] = useState<AiFailure | null>(null);
  const [isSending, setSending] = useState(false);
  const inFlight = useRef<AbortController | null>(null);
  useEffect(() => () => inFlight.current?.abort(), []);

  async function hasConsent(task: AiTask<unknown>): Promise<boolean> {
    const { preferences, update } = store.getState();
    const { feature } = task.request;
    if (preferences.aiConsent[feature]) return true;

    const accepted = await new Promise<boolean>((answer) => setQuestion({ task, answer }));
    setQuestion(null);
    if (accepted) await update({ aiConsent: { ...preferences.aiConsent, [feature]: true } });
    return accepted;
  }

  async function send<Answer>({ request, attachment, read }: AiTask<Answer>, signal: AbortSignal) {
    const key = await store.getState().readAiKey();
    if (!key) throw new AiError('keyRejected');
    const media = attachment && {
      mimeType: MIME_TYPES[attachment.kind],
      base64: await files.readBase64(attachment.uri),
    };
    return signal.aborted ? null : read(await ai({ ...request, media }, key, signal));
  }

  /** Gives null if the request was declined, cancelled or failed. `failure` then says why. */
  async function ask<Answer>(task: AiTask<Answer>, onConsent?: () => Promise<void>) {
    const request = new AbortController();
    inFlight.current = request;
    if (!(await hasConsent(task))) return null;

    setFailure(null);
    setSending(true);
    try {
      await onConsent?.();
      return await send(task, request.signal);
    } catch (error) {
      if (request.signal.aborted) return null;
      if (!(error instanceof AiError)) throw error;
      setFailure(error.failure);
      return null;
    } finally {
      setSending(false);
    }
  }

  return { ask, question, failure, isSending };
}
