import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import type { DatabaseFolder } from '@/lib/database';
import type { Files, Folder, Services, TextStore } from '@/lib/device';
import { DICTIONARY_JSON } from './paths';

function folderAt(directory: string): Folder {
  fs.mkdirSync(directory, { recursive: true });
  const uri = (name: string) => path.join(directory, name);
  return {
    uri,
    has: (name) => fs.existsSync(uri(name)),
    sizeOf: (name) => fs.statSync(uri(name)).size,
    list: () => fs.readdirSync(directory),
    writeBytes: (name, bytes) => fs.writeFileSync(uri(name), bytes),
    writeBase64: (name, base64) => fs.writeFileSync(uri(name), base64, 'base64'),
    appendText: (name, text) => fs.appendFileSync(uri(name), text),
    copyIn: async (source, name) => fs.copyFileSync(source, uri(name)),
    remove: (name) => fs.rmSync(uri(name), { force: true }),
  };
}

function databaseFolderAt(directory: string): DatabaseFolder {
  const { uri: pathOf, list, remove } = folderAt(directory);
  return {
    pathOf,
    list,
    remove,
    rename: (from, to) => fs.renameSync(pathOf(from), pathOf(to)),
    async connect(name) {
      const db = new Sqlite(pathOf(name));
      // As on the phone, where foreign keys are off until the app turns them on.
      db.pragma('foreign_keys = OFF');
      return {
        exec: async (script) => void db.exec(script),
        run: async (statement, params) => void db.prepare(statement).run(params),
        all: async <Row>(query: string, params: unknown[]) =>
          db.prepare(query).all(params) as Row[],
        inTransaction: async () => db.inTransaction,
        close: async () => void db.close(),
      };
    },
  };
}

function filesIn(root: string): Files {
  const scratch = folderAt(path.join(root, 'scratch'));
  return {
    recordings: folderAt(path.join(root, 'recordings')),
    scratch,
    async readBytes(uri, offset, length) {
      const file = fs.openSync(uri, 'r');
      const bytes = new Uint8Array(length);
      const count = fs.readSync(file, bytes, 0, length, offset);
      fs.closeSync(file);
      return bytes.subarray(0, count);
    },
    readBase64: async (uri) => fs.readFileSync(uri, 'base64'),
    readText: async (uri) => fs.readFileSync(uri, 'utf8'),
    discard: (uri) => fs.rmSync(uri, { force: true }),
    clearTemporary: () => scratch.list().forEach(scratch.remove),
    freeBytes: () => Infinity,
  };
}

function memoryStore(): TextStore {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

const nothing = async () => {};
const absent = () => Promise.reject(new Error('Node has no such device.'));

/** A phone for tests and benchmarks: real SQLite and real files in `root`, and no devices. */
export function nodeServices(root: string, dictionaryFolder: string): Services {
  return {
    clock: { now: () => new Date() },
    databases: databaseFolderAt(path.join(root, 'databases')),
    databaseCache: databaseFolderAt(path.join(root, 'database-cache')),
    files: filesIn(root),
    settingsStore: memoryStore(),
    secretStore: memoryStore(),
    dictionaryAssets: {
      version: 'node',
      rareHanzi: '𠢕',
      jsonUri: async () => path.join(dictionaryFolder, DICTIONARY_JSON),
      packUri: async (pack) => path.join(dictionaryFolder, `recordings_${pack}.pack`),
      loadFonts: nothing,
    },
    speaker: { play: nothing, stop: nothing },
    microphone: { requestAccess: async () => false, record: absent },
    documents: { pick: async () => null, share: nothing },
    photos: { requestCameraAccess: async () => false, pickFromLibrary: absent, shrink: absent },
    system: {
      locales: () => ['en-US'],
      newId: randomUUID,
      copyText: nothing,
      vibrate: nothing,
      openSettings: nothing,
      openLink: nothing,
    },
    ai: absent,
  };
}
