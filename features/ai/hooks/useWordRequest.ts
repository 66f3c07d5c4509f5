import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabase } from '@/features/cards';
import { useDictionary } from '@/features/dictionary';
import { useAction } from '@/shared/hooks';
import type { AiTask, AiWord } from '../lib/tasks';
import { verifyWords, type Verified } from '../lib/verify';
import { useAiGate } from './useAiGate';

/** Asks the AI for words, and checks them against the dictionary and the deck. */
export function useWordRequest<Word extends AiWord>() {
  const { t } = useTranslation();
  const db = useDatabase();
  const dictionary = useDictionary();
  const gate = useAiGate();
  const [words, setWords] = useState<Verified<Word>[] | null>(null);

  const { run } = useAction(async (task: AiTask<Word[]>) => {
    const answer = await gate.ask(task, async () => setWords(null));
    if (answer) setWords(await verifyWords(db, dictionary, answer));
  }, t('common.failed'));

  return { gate, words, request: run, clear: () => setWords(null) };
}
