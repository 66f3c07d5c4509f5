import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../components/Toasts';

/** A job behind a button: a second tap while it runs does nothing, and a failure is shown. */
export function useAction<Args extends unknown[]>(
  job: (...args: Args) => Promise<unknown>,
  failureMessage?: string,
) {
  const { t } = useTranslation();
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    try {
      await job(...args);
    } catch {
      toast(failureMessage ?? t('common.saveFailed'));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
