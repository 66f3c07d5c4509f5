import { cardTable } from '@/features/cards/lib';
import { bestEffort } from '@/lib/async';
import { migrate, removeDatabase, withDatabase, type Database } from '@/lib/database';
import type { Services } from '@/lib/device';
import { lossFromReplacing, replaceDeck, withIncoming } from './incomingDeck';
import { copyDatabase, keptCopies, withKeptCopy, type KeptCopy } from './keptCopies';
import { INCOMING_DECK } from './names';

export type ReadableCopy = KeptCopy & { cardCount: number };

/** The kept copies that still open, the newest first. */
export async function readableCopies({ databases }: Services): Promise<ReadableCopy[]> {
  const readable: ReadableCopy[] = [];
  for (const copy of keptCopies(databases)) {
    const cardCount = await withDatabase(databases, copy.name, cardTable.count).catch(() => null);
    if (cardCount !== null) readable.push({ ...copy, cardCount });
  }
  return readable;
}

export const lossFromRestoring = (db: Database, { databases }: Services, copy: KeptCopy) =>
  withIncoming(db, databases.pathOf(copy.name), () => lossFromReplacing(db));

/** Replaces the deck with a kept copy, which itself stays as it is. */
export async function restoreCopy(db: Database, services: Services, copy: KeptCopy) {
  const { databases, databaseCache } = services;
  try {
    await withDatabase(databases, copy.name, (kept) =>
      copyDatabase(kept, databaseCache, INCOMING_DECK),
    );
    await withDatabase(databaseCache, INCOMING_DECK, migrate);
    await withKeptCopy(db, services, 'restore', () =>
      withIncoming(db, databaseCache.pathOf(INCOMING_DECK), () => db.transaction(replaceDeck)),
    );
  } finally {
    await bestEffort(() => removeDatabase(databaseCache, INCOMING_DECK));
  }
}
