import { insertRows, scanRows, type Sql } from '@/lib/database';
import type { Grade, ReviewLog } from './schemas';

type LogRow = Omit<ReviewLog, 'drill' | 'wasNew'> & { drill: number; wasNew: number };

const toRow = (log: ReviewLog): LogRow => ({
  ...log,
  drill: Number(log.drill),
  wasNew: Number(log.wasNew),
});

const fromRow = (row: LogRow): ReviewLog => ({
  ...row,
  drill: row.drill === 1,
  wasNew: row.wasNew === 1,
});

/** A log that is there already stays as it is. */
export const add = (sql: Sql, logs: ReviewLog[]) =>
  insertRows(sql, 'INSERT OR IGNORE INTO review_logs', logs.map(toRow));

export const remove = (sql: Sql, id: string) =>
  sql.run('DELETE FROM review_logs WHERE id = ?', [id]);

export const count = (sql: Sql) => sql.number('SELECT count(*) FROM review_logs');

export const scan = (sql: Sql, visit: (logs: ReviewLog[]) => Promise<void>) =>
  scanRows<LogRow>(sql, 'review_logs', (rows) => visit(rows.map(fromRow)));

export const countNewCards = (sql: Sql, firstDay: string, lastDay: string) =>
  sql.number(
    'SELECT count(*) FROM review_logs WHERE drill = 0 AND localDay BETWEEN ? AND ? AND wasNew',
    [firstDay, lastDay],
  );

export const gradeCounts = (sql: Sql, firstDay: string, lastDay: string) =>
  sql.all<{ localDay: string; grade: Grade; count: number }>(
    `SELECT localDay, grade, count(*) AS count FROM review_logs
     WHERE drill = 0 AND localDay BETWEEN ? AND ? GROUP BY localDay, grade`,
    [firstDay, lastDay],
  );

/** How many days in a row, ending on `lastDay`, have a review. */
export const daysInARow = (sql: Sql, lastDay: string) =>
  sql.number(
    `WITH RECURSIVE run (day) AS (
       SELECT ?
       UNION ALL
       SELECT date(day, '-1 day') FROM run
       WHERE EXISTS (SELECT 1 FROM review_logs WHERE drill = 0 AND localDay = day)
     )
     SELECT count(*) - 1 FROM run`,
    [lastDay],
  );
