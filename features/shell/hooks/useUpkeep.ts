import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { checkAndCopyDaily } from '@/features/backup/lib';
import { DECK_KEY } from '@/features/cards';
import { scheduleTable } from '@/features/cards/lib';
import { bestEffort } from '@/lib/async';
import { startOfDayAfter } from '@/lib/calendar';
import type { Database } from '@/lib/database';
import { useServices } from '@/lib/device';

/** Keeps the screens in step with writes and with the calendar, and keeps the daily copy. */
export function useUpkeep(db: Database, onDamage: () => void) {
  const services = useServices();
  const queries = useQueryClient();
  const reportDamage = useEffectEvent(onDamage);

  useEffect(() => {
    const refreshScreens = () => void queries.invalidateQueries({ queryKey: [DECK_KEY] });
    let midnight: ReturnType<typeof setTimeout>;

    async function catchUp() {
      const now = services.clock.now();
      clearTimeout(midnight);
      midnight = setTimeout(catchUp, startOfDayAfter(now, 1).getTime() - now.getTime());
      refreshScreens();
      await bestEffort(() => db.transaction(scheduleTable.followTimeZone));
      if ((await checkAndCopyDaily(services)).isDamaged) reportDamage();
    }

    void catchUp();
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void catchUp();
    });
    const stopRefreshing = db.on('commit', refreshScreens);
    const stopWatching = db.on('damage', () => reportDamage());
    return () => {
      clearTimeout(midnight);
      foreground.remove();
      stopRefreshing();
      stopWatching();
    };
  }, [db, services, queries]);
}
