import { dayAfter, localDay } from '@/lib/calendar';
import type { Sql } from '@/lib/database';
import { daysInARow } from './logTable';

/** A streak that reached yesterday lasts until today is over. */
export async function readStreak(sql: Sql, now: Date): Promise<number> {
  return (await daysInARow(sql, localDay(now))) || daysInARow(sql, dayAfter(now, -1));
}
