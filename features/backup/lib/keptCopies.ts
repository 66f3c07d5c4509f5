import { bestEffort, createJobQueue } from '@/lib/async';
import { localDay } from '@/lib/calendar';
import { removeDatabase, withDatabase, type DatabaseFolder, type Sql } from '@/lib/database';
import type { Services } from '@/lib/device';
import { UNFINISHED_COPY } from './names';

const DAILY_COPIES = 7;
const SAFETY_COPIES = 3;
const COPY_NAME = /^copy-(\d+)-(daily|import|restore|migration)-(\d+)\.db$/;

type CopyReason = 'daily' | 'import' | 'restore' | 'migration';
/** `serial` orders copies even where the clock has been set back. */
export type KeptCopy = { name: string; serial: number; reason: CopyReason; madeAt: Date };

/** The daily copy runs in the background. An import, a restore or an erase waits for it here. */
export const oneCopyAtATime = createJobQueue();

/** The newest first. */
export function keptCopies(databases: DatabaseFolder): KeptCopy[] {
  const copies = databases.list().flatMap((name) => {
    const [, serial, reason, time] = COPY_NAME.exec(name) ?? [];
    if (!reason) return [];
    const madeAt = new Date(Number(time));
    return { name, serial: Number(serial), reason: reason as CopyReason, madeAt };
  });
  return copies.sort((a, b) => b.serial - a.serial);
}

/** The file gets its name only once it is whole. */
export async function copyDatabase(source: Sql, folder: DatabaseFolder, name: string) {
  removeDatabase(folder, UNFINISHED_COPY);
  try {
    await source.run('VACUUM INTO ?', [folder.pathOf(UNFINISHED_COPY)]);
    removeDatabase(folder, name);
    folder.rename(UNFINISHED_COPY, name);
  } finally {
    removeDatabase(folder, UNFINISHED_COPY);
  }
}

/** Gives the copy's name, or null for an empty deck, whose copy would push out a useful one. */
async function keepCopy(db: Sql, { databases, clock }: Services, reason: CopyReason) {
  const hasContent = await db.number(
    'SELECT EXISTS (SELECT 1 FROM cards) OR EXISTS (SELECT 1 FROM review_logs)',
  );
  if (!hasContent) return null;

  const serial = (keptCopies(databases)[0]?.serial ?? 0) + 1;
  const name = `copy-${serial}-${reason}-${clock.now().getTime()}.db`;
  await copyDatabase(db, databases, name);
  // A chat that the learner clears must not live on in a copy.
  await withDatabase(databases, name, (copy) => copy.exec('DELETE FROM chat_messages'));
  return name;
}

function removeOldCopies(databases: DatabaseFolder) {
  const copies = keptCopies(databases);
  const old = [
    ...copies.filter((copy) => copy.reason === 'daily').slice(DAILY_COPIES),
    ...copies.filter((copy) => copy.reason !== 'daily').slice(SAFETY_COPIES),
  ];
  for (const copy of old) removeDatabase(databases, copy.name);
}

/** Keeps a copy from before `change`. If the change fails, that copy pushes out no older one. */
export async function withKeptCopy<Result>(
  db: Sql,
  services: Services,
  reason: Exclude<CopyReason, 'daily'>,
  change: () => Promise<Result>,
): Promise<Result> {
  const name = await oneCopyAtATime(() => keepCopy(db, services, reason));
  try {
    const result = await change();
    await bestEffort(() => removeOldCopies(services.databases));
    return result;
  } catch (error) {
    if (name) await bestEffort(() => removeDatabase(services.databases, name));
    throw error;
  }
}

export function hasTodaysCopy({ databases, clock }: Services): boolean {
  const today = localDay(clock.now());
  return keptCopies(databases).some(
    (copy) => copy.reason === 'daily' && localDay(copy.madeAt) === today,
  );
}

export async function keepDailyCopy(db: Sql, services: Services) {
  await keepCopy(db, services, 'daily');
  removeOldCopies(services.databases);
}
