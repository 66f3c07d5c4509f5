import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFolder } from '@/lib/database';
import { expoSqlDriver } from '@/lib/device/phone/databases';

const POOL_SIZE = 24;

/**
 * In a browser expo-sqlite keeps databases in a pool of six files, too few for our kept copies.
 * It takes on every file that it finds in its folder, so the pool is enlarged before it starts.
 */
async function startSqlite() {
  const storage = await navigator.storage.getDirectory();
  const pool = await storage.getDirectoryHandle('expo-sqlite', { create: true });
  for (let slot = 0; slot < POOL_SIZE; slot++)
    await pool.getFileHandle(`slot-${slot}`, { create: true });
}

let started: Promise<void> | undefined;

/** The pool can't list or rename, so localStorage maps each of our names to a file in it. */
export function browserDatabaseFolder(folder: string): DatabaseFolder {
  const keyOf = (name: string) => `${folder}/${name}`;

  function pathOf(name: string): string {
    const path = localStorage.getItem(keyOf(name)) ?? crypto.randomUUID();
    localStorage.setItem(keyOf(name), path);
    return path;
  }

  return {
    pathOf,
    async connect(name) {
      await (started ??= startSqlite());
      return expoSqlDriver(await openDatabaseAsync(pathOf(name), { useNewConnection: true }));
    },
    list: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(keyOf('')))
        .map((key) => key.slice(keyOf('').length)),
    rename(from, to) {
      localStorage.setItem(keyOf(to), pathOf(from));
      localStorage.removeItem(keyOf(from));
    },
    remove(name) {
      void deleteDatabaseAsync(pathOf(name));
      localStorage.removeItem(keyOf(name));
    },
  };
}
