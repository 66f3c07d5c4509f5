import { cardTable, logTable, readStreak, scheduleTable } from '@/features/cards/lib';
import { dayAfter, localDay, startOfDayAfter } from '@/lib/calendar';
import type { Sql } from '@/lib/database';

// New cards dated ahead of today count as today's, so that setting the clock back earns no more.
// Beyond this the clock was plainly wrong, and they must not hold up new cards until then.
const CLOCK_SLACK_DAYS = 30;
const FORECAST_DAYS = 7;

export async function newCardAllowance(sql: Sql, now: Date, newPerDay: number) {
  const seen = await logTable.countNewCards(sql, localDay(now), dayAfter(now, CLOCK_SLACK_DAYS));
  return Math.max(0, newPerDay - seen);
}

export type Today = Awaited<ReturnType<typeof readToday>>;

/** What Review and Retest would serve now. */
export async function readToday(sql: Sql, now: Date, newPerDay: number) {
  const unseen = await scheduleTable.countInState(sql, 'new');
  const newCount = Math.min(unseen, await newCardAllowance(sql, now, newPerDay));
  return {
    cardCount: await cardTable.count(sql),
    dueCount: await scheduleTable.countDueBy(sql, now),
    newCount,
    heldBackCount: unseen - newCount,
    retestCount: (await scheduleTable.idsFailedOn(sql, localDay(now))).length,
    dueTags: await scheduleTable.dueCountsByTag(sql, now),
    nextDueAt: await scheduleTable.nextDueAfter(sql, now),
    streak: await readStreak(sql, now),
  };
}

/** How many cards come due on each of the next seven days, from tomorrow. */
export async function readForecast(sql: Sql, now: Date) {
  const dueByEndOf = (days: number) =>
    scheduleTable.countDueBy(sql, new Date(startOfDayAfter(now, days + 1).getTime() - 1));

  const forecast: { day: Date; count: number }[] = [];
  let dueBefore = await dueByEndOf(0);
  for (let days = 1; days <= FORECAST_DAYS; days++) {
    const due = await dueByEndOf(days);
    forecast.push({ day: startOfDayAfter(now, days), count: due - dueBefore });
    dueBefore = due;
  }
  return forecast;
}
