import { useDeckQuery } from '@/features/cards';
import { usePreferences } from '@/features/preferences';
import { useServices } from '@/lib/device';
import { readToday, type Today } from '../lib';

const DAY_MS = 86_400_000;

/** Today's counts, read again at the moment that the next card comes due. */
export function useToday() {
  const { clock } = useServices();
  const { newPerDay } = usePreferences();

  return useDeckQuery<Today>(['today', newPerDay], (db) => readToday(db, clock.now(), newPerDay), {
    refetchInterval({ state }) {
      if (!state.data?.nextDueAt) return false;
      const wait = Date.parse(state.data.nextDueAt) - clock.now().getTime();
      return Math.min(Math.max(wait, 100), DAY_MS);
    },
  });
}
