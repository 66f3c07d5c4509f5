import type { Sql } from './database';
import type { SqlValue } from './driver';

/** One way for a search to match: a query for one column, its best rows first. */
export type Tier = [query: string, ...params: SqlValue[]];

/** Goes down the tiers and stops once it has enough, so that a broad search never scans. */
export async function firstMatches<Match>(sql: Sql, tiers: Tier[], limit: number) {
  const matches = new Set<Match>();
  for (const [query, ...params] of tiers) {
    for (const match of await sql.column<Match>(`${query} LIMIT ?`, [...params, limit]))
      matches.add(match);
    if (matches.size >= limit) break;
  }
  return [...matches].slice(0, limit);
}
