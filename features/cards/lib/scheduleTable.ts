import { localDay, startOfDayAfter } from '@/lib/calendar';
import { insertRows, scanRows, type Sql } from '@/lib/database';
import type { StoredSchedule } from './schedule';
import type { Schedule } from './schemas';
import { hasTag, type TagCount } from './tagTable';

const STUDIED = `schedules INDEXED BY schedules_by_due WHERE state != 'new'`;

type ScheduleRow = StoredSchedule & { dueDay: string | null };

/** A card that is due from the start of a day has that day stored too, for `followTimeZone`. */
function toRow(schedule: StoredSchedule): ScheduleRow {
  const startsItsDay =
    schedule.intervalDays > 0 &&
    startOfDayAfter(schedule.dueAt, 0).toISOString() === schedule.dueAt;
  return { ...schedule, dueDay: startsItsDay ? localDay(schedule.dueAt) : null };
}

const fromRow = ({ dueDay, ...schedule }: ScheduleRow): StoredSchedule => schedule;

export const put = (sql: Sql, schedules: StoredSchedule[]) =>
  insertRows(sql, 'INSERT OR REPLACE INTO schedules', schedules.map(toRow));

export const remove = (sql: Sql, cardId: string) =>
  sql.run('DELETE FROM schedules WHERE cardId = ?', [cardId]);

export async function get(sql: Sql, cardId: string): Promise<StoredSchedule | null> {
  const [row] = await sql.all<ScheduleRow>('SELECT * FROM schedules WHERE cardId = ?', [cardId]);
  return row ? fromRow(row) : null;
}

export const scan = (sql: Sql, visit: (schedules: StoredSchedule[]) => Promise<void>) =>
  scanRows<ScheduleRow>(sql, 'schedules', (rows) => visit(rows.map(fromRow)));

export const countInState = (sql: Sql, state: Schedule['state']) =>
  sql.number('SELECT count(*) FROM schedules WHERE state = ?', [state]);

export const countDueBy = (sql: Sql, time: Date) =>
  sql.number(`SELECT count(*) FROM ${STUDIED} AND dueAt <= ?`, [time.toISOString()]);

export const dueCountsByTag = (sql: Sql, now: Date) =>
  sql.all<TagCount>(
    `SELECT tag, count(*) AS count FROM card_tags
     WHERE +cardId IN (SELECT cardId FROM ${STUDIED} AND dueAt <= ?)
     GROUP BY tagKey ORDER BY count DESC, tagKey`,
    [now.toISOString()],
  );

/** The longest overdue first. They come as one JSON text, far cheaper than a row each. */
export async function dueIds(sql: Sql, now: Date, tag: string | null): Promise<string[]> {
  const tagged = hasTag('cardId', tag);
  const [json = '[]'] = await sql.column<string>(
    `SELECT json_group_array(cardId) FROM (
       SELECT cardId FROM ${STUDIED} AND dueAt <= ? AND ${tagged.condition} ORDER BY dueAt
     )`,
    [now.toISOString(), ...tagged.params],
  );
  return JSON.parse(json);
}

export const oldestNewIds = (sql: Sql, limit: number) =>
  sql.column<string>(
    `SELECT id FROM cards WHERE +id IN (SELECT cardId FROM schedules WHERE state = 'new')
     ORDER BY createdAt, id LIMIT ?`,
    [limit],
  );

/** Cards that are minutes from being due, the soonest first. */
export function minutesAway(sql: Sql, now: Date, tag: string | null) {
  const tagged = hasTag('cardId', tag);
  return sql.all<Pick<Schedule, 'cardId' | 'dueAt'>>(
    `SELECT cardId, dueAt FROM ${STUDIED} AND dueAt > ? AND intervalDays = 0
     AND ${tagged.condition} ORDER BY dueAt`,
    [now.toISOString(), ...tagged.params],
  );
}

export async function nextDueAfter(sql: Sql, now: Date): Promise<string | null> {
  const [dueAt] = await sql.column<string>(
    `SELECT dueAt FROM ${STUDIED} AND dueAt > ? ORDER BY dueAt LIMIT 1`,
    [now.toISOString()],
  );
  return dueAt ?? null;
}

export const idsFailedOn = (sql: Sql, day: string) =>
  sql.column<string>('SELECT cardId FROM schedules WHERE failedOn = ?', [day]);

export const clearFailures = (sql: Sql) =>
  sql.run('UPDATE schedules SET failedOn = NULL WHERE failedOn IS NOT NULL');

/** After travel, makes each card due from the start of its day where the learner is now. */
export async function followTimeZone(sql: Sql) {
  const days = await sql.all<{ dueDay: string; dueAt: string }>(
    'SELECT DISTINCT dueDay, dueAt FROM schedules WHERE dueDay IS NOT NULL',
  );
  for (const { dueDay, dueAt } of days) {
    const here = startOfDayAfter(dueDay, 0).toISOString();
    if (here === dueAt) continue;
    await sql.run('UPDATE schedules SET dueAt = ? WHERE dueAt = ? AND dueDay = ?', [
      here,
      dueAt,
      dueDay,
    ]);
  }
}
