import { cardTable } from '@/features/cards/lib';
import { isDamage, removeDatabase, withDatabase, type Sql } from '@/lib/database';
import type { Services } from '@/lib/device';
import { hasTodaysCopy, keepDailyCopy, keptCopies, oneCopyAtATime } from './keptCopies';
import { DECK, INCOMING_DECK, SET_ASIDE_PREFIX, UNFINISHED_COPY } from './names';
import { isSound } from './openDeck';

/**
 * Once on each day of use, checks the deck and keeps a copy of it. It reads through a connection
 * of its own, so that a review never waits for it. If the disk is full, the next call tries again.
 */
export const checkAndCopyDaily = (services: Services) =>
  oneCopyAtATime(async () => {
    try {
      if (hasTodaysCopy(services)) return { isDamaged: false };
      return await withDatabase(services.databases, DECK, async (reader) => {
        const isDamaged = !(await isSound(reader));
        if (!isDamaged) await keepDailyCopy(reader, services);
        return { isDamaged };
      });
    } catch (error) {
      return { isDamaged: isDamage(error) };
    }
  });

/** Removes what an export, an import or a recording left behind when the app last closed. */
export function removeLeftovers({ files, databaseCache }: Services) {
  files.clearTemporary();
  removeDatabase(databaseCache, INCOMING_DECK);
  removeDatabase(databaseCache, UNFINISHED_COPY);
}

/**
 * Removes the recordings that neither the deck nor a kept copy names. Call it only at start-up:
 * later on, a file may belong to an import under way or to a deletion that can still be undone.
 */
export async function sweepRecordings(db: Sql, { files, databases }: Services) {
  // There is no telling which recordings a damaged deck needs.
  if (databases.list().some((name) => name.startsWith(SET_ASIDE_PREFIX))) return;

  const unneeded = new Set(files.recordings.list());
  if (unneeded.size === 0) return;
  for (const name of await cardTable.recordingNames(db)) unneeded.delete(name);

  for (const copy of keptCopies(databases)) {
    if (unneeded.size === 0) return;
    const needed = await withDatabase(databases, copy.name, cardTable.recordingNames);
    for (const name of needed) unneeded.delete(name);
  }
  for (const name of unneeded) files.recordings.remove(name);
}
