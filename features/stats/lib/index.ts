import { CARD_STATES, logTable, readStreak, scheduleTable } from '@/features/cards/lib';
import { dayAfter, localDay, startOfDayAfter } from '@/lib/calendar';
import type { Sql } from '@/lib/database';

const DAYS_SHOWN = 30;

const total = (rows: { count: number }[]) => rows.reduce((sum, row) => sum + row.count, 0);

export type Stats = Awaited<ReturnType<typeof readStats>>;

/** Drill grades are practice, and count in none of these. */
export async function readStats(sql: Sql, now: Date) {
  const grades = await logTable.gradeCounts(sql, dayAfter(now, 1 - DAYS_SHOWN), localDay(now));
  const reviewCount = total(grades);
  const recalled = total(grades.filter(({ grade }) => grade === 'good' || grade === 'easy'));

  const days = Array.from({ length: DAYS_SHOWN }, (_, index) => {
    const day = startOfDayAfter(now, index + 1 - DAYS_SHOWN);
    const name = localDay(day);
    return { day, count: total(grades.filter((row) => row.localDay === name)) };
  });
  const states = await Promise.all(
    CARD_STATES.map(async (state) => ({
      state,
      count: await scheduleTable.countInState(sql, state),
    })),
  );

  return {
    states,
    cardCount: total(states),
    days,
    reviewCount,
    retention: reviewCount === 0 ? 0 : recalled / reviewCount,
    streak: await readStreak(sql, now),
  };
}
