import type { Sql } from './database';
import type { SqlValue } from './driver';

// On a phone each statement costs three native calls, however many rows it holds.
const ROWS_PER_STATEMENT = 400;

/** Runs a statement such as `INSERT INTO cards` for rows whose keys are the column names. */
export async function insertRows(sql: Sql, insert: string, rows: Record<string, SqlValue>[]) {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join()})`;

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await sql.run(
      `${insert} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}

/** Hands a whole table to `visit`, a batch at a time, in the order that it was written. */
export async function scanRows<Row>(
  sql: Sql,
  table: string,
  visit: (rows: Row[]) => Promise<void>,
) {
  let lastPosition = 0;
  while (true) {
    const rows = await sql.all<{ position: number }>(
      `SELECT rowid AS position, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
      [lastPosition, ROWS_PER_STATEMENT],
    );
    const last = rows.at(-1);
    if (!last) return;
    lastPosition = last.position;
    await visit(rows.map(({ position, ...row }) => row as Row));
  }
}
