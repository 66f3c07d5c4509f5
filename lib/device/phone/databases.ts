import { File, type Directory } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { DatabaseFolder, SqlDriver } from '../../database';
import { ensured, namesIn, removeIfThere } from './files';

export function expoSqlDriver(db: SQLiteDatabase): SqlDriver {
  return {
    exec: (script) => db.execAsync(script),
    async run(statement, params) {
      await db.runAsync(statement, params);
    },
    all: (query, params) => db.getAllAsync(query, params),
    inTransaction: () => db.isInTransactionAsync(),
    close: () => db.closeAsync(),
  };
}

export function databaseFolderAt(directory: Directory): DatabaseFolder {
  return {
    async connect(name) {
      const options = { useNewConnection: true };
      return expoSqlDriver(await openDatabaseAsync(name, options, ensured(directory).uri));
    },
    pathOf: (name) =>
      decodeURIComponent(new File(ensured(directory), name).uri.replace(/^file:\/\//, '')),
    list: () => namesIn(directory),
    rename: (from, to) => new File(directory, from).rename(to),
    remove: (name) => removeIfThere(new File(directory, name)),
  };
}
