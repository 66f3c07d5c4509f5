import { cardTable } from '@/features/cards/lib';
import type { StudySettings } from '@/features/preferences/lib';
import { bestEffort } from '@/lib/async';
import { migrate, removeDatabase, withDatabase, type Database, type Sql } from '@/lib/database';
import type { PickedFile, Services } from '@/lib/device';
import {
  countClashes,
  lossFromReplacing,
  replaceDeck,
  withIncoming,
  type ImportCounts,
  type Loss,
} from './incomingDeck';
import { withKeptCopy } from './keptCopies';
import { mergeDeck } from './mergeDeck';
import { INCOMING_DECK } from './names';
import { refuseIfTooLarge } from './problems';
import { readBackup, type OnProgress } from './readBackup';

const PICKED_FILE = 'picked.json';

export type ImportChoice = 'merge' | 'replace';

/** A backup that has been read and checked. The deck is untouched until `apply`. */
export type StagedImport = {
  clashCount: number;
  lossIfReplaced: Loss;
  /** `settings` are those that should follow the deck, if any. */
  apply(choice: ImportChoice): Promise<{ counts: ImportCounts; settings: StudySettings }>;
  discard(): Promise<void>;
};

async function stage(
  services: Services,
  picked: PickedFile,
  recordings: string[],
  onProgress: OnProgress,
) {
  const { databaseCache, files } = services;
  refuseIfTooLarge(picked.size, files.freeBytes());
  // Android may hand over a stream from another app, which can't be read a part at a time.
  await files.scratch.copyIn(picked.uri, PICKED_FILE);
  const file = { uri: files.scratch.uri(PICKED_FILE), size: files.scratch.sizeOf(PICKED_FILE) };

  removeDatabase(databaseCache, INCOMING_DECK);
  return withDatabase(databaseCache, INCOMING_DECK, async (incoming) => {
    await migrate(incoming);
    return incoming.transaction((sql) =>
      readBackup(sql, services, { ...file, recordings, onProgress }),
    );
  });
}

/**
 * Reads a backup into a database of its own, and its recordings into files with new names. The
 * deck then changes in one transaction, so a failure at any point leaves it whole.
 */
export async function stageImport(
  db: Database,
  services: Services,
  picked: PickedFile,
  onProgress: OnProgress,
): Promise<StagedImport> {
  const { databaseCache, files } = services;
  const withStaged = <Result>(work: () => Promise<Result>) =>
    withIncoming(db, databaseCache.pathOf(INCOMING_DECK), work);
  const recordings: string[] = [];

  const discard = () =>
    bestEffort(async () => {
      files.scratch.remove(PICKED_FILE);
      removeDatabase(databaseCache, INCOMING_DECK);
      const inUse = new Set(await cardTable.recordingNames(db));
      for (const name of recordings) if (!inUse.has(name)) files.recordings.remove(name);
    });

  async function apply(choice: ImportChoice, settings: StudySettings) {
    const takesSettings = choice === 'replace' || (await cardTable.count(db)) === 0;
    const change = (sql: Sql) =>
      choice === 'replace' ? replaceDeck(sql) : mergeDeck(sql, files.recordings);
    const counts = await withKeptCopy(db, services, 'import', () =>
      withStaged(() => db.transaction(change)),
    );
    return { counts, settings: takesSettings ? settings : {} };
  }

  try {
    const settings = await stage(services, picked, recordings, onProgress);
    return await withStaged(async () => ({
      clashCount: await countClashes(db),
      lossIfReplaced: await lossFromReplacing(db),
      apply: (choice: ImportChoice) => apply(choice, settings).finally(discard),
      discard,
    }));
  } catch (error) {
    await discard();
    throw error;
  } finally {
    await bestEffort(picked.release);
  }
}
