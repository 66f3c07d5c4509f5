import {
  isDamage,
  migrate,
  MIGRATIONS,
  openDatabase,
  renameDatabase,
  schemaVersion,
  withDatabase,
  type Database,
  type Sql,
} from '@/lib/database';
import type { Services } from '@/lib/device';
import { copyDatabase, keptCopies, withKeptCopy, type KeptCopy } from './keptCopies';
import { DECK, SET_ASIDE_PREFIX } from './names';
import { readableCopies, type ReadableCopy } from './restore';

export type OpenedDeck =
  | { status: 'ready'; db: Database }
  | { status: 'newer' }
  | { status: 'damaged'; newestCopy: ReadableCopy | null };

type OpenOptions = {
  /** Reads the whole file for damage, which is too slow for every start. */
  thorough?: boolean;
  migrations?: readonly string[];
};

export async function isSound(sql: Sql): Promise<boolean> {
  const [verdict] = await sql.column<string>('PRAGMA main.quick_check(1)');
  return verdict === 'ok';
}

async function newestSoundCopy(services: Services): Promise<ReadableCopy | null> {
  for (const copy of await readableCopies(services)) {
    if (await withDatabase(services.databases, copy.name, isSound).catch(() => false)) return copy;
  }
  return null;
}

async function prepare(
  db: Database,
  services: Services,
  { thorough = false, migrations = MIGRATIONS }: OpenOptions,
): Promise<OpenedDeck['status']> {
  const version = await schemaVersion(db);
  if (version > migrations.length) return 'newer';

  // Copies are made only of a deck that had something in it, so a blank file has lost it.
  const isBlank = version === 0;
  if (isBlank && keptCopies(services.databases).length > 0) return 'damaged';
  if (thorough && !(await isSound(db))) return 'damaged';

  await db.exec('PRAGMA journal_mode = WAL');
  const upgrade = () => migrate(db, migrations);
  if (isBlank) await upgrade();
  else if (version < migrations.length) await withKeptCopy(db, services, 'migration', upgrade);
  return 'ready';
}

/** Opens the deck and brings it up to date. A damaged file is set aside, never overwritten. */
export async function openDeck(services: Services, options: OpenOptions = {}): Promise<OpenedDeck> {
  let db: Database | undefined;
  let status: OpenedDeck['status'] | undefined;
  try {
    db = await openDatabase(services.databases, DECK);
    status = await prepare(db, services, options);
    if (status === 'ready') return { status, db };
    if (status === 'newer') return { status };
  } catch (error) {
    if (!isDamage(error)) throw error;
  } finally {
    if (status !== 'ready') await db?.close();
  }

  renameDatabase(services.databases, DECK, `${SET_ASIDE_PREFIX}${services.system.newId()}.db`);
  return { status: 'damaged', newestCopy: await newestSoundCopy(services) };
}

/** After damage, makes the deck afresh: from a kept copy, or empty. */
export async function recreateDeck({ databases }: Services, copy: KeptCopy | null) {
  if (copy) await withDatabase(databases, copy.name, (kept) => copyDatabase(kept, databases, DECK));
  else await withDatabase(databases, DECK, migrate);
}
