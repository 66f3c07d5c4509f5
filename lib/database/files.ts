import type { DatabaseFolder } from './driver';

// The main file is last, so a journal is never left behind for a new database to take as its own.
const SUFFIXES = ['-wal', '-shm', '-journal', ''];

function suffixesPresent(folder: DatabaseFolder, name: string): string[] {
  const files = folder.list();
  return SUFFIXES.filter((suffix) => files.includes(name + suffix));
}

/** Removes a closed database with its journals. */
export function removeDatabase(folder: DatabaseFolder, name: string) {
  for (const suffix of suffixesPresent(folder, name)) folder.remove(name + suffix);
}

/** Renames a closed database with its journals. */
export function renameDatabase(folder: DatabaseFolder, from: string, to: string) {
  for (const suffix of suffixesPresent(folder, from)) folder.rename(from + suffix, to + suffix);
}
