import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { openDeck } from '@/features/backup/lib';
import type { DictEntry } from '@/features/dictionary/lib';
import { nodeServices } from './nodeServices';
import { DICTIONARY_JSON, GENERATED } from './paths';

export const readBuiltEntries = (): DictEntry[] =>
  JSON.parse(fs.readFileSync(path.join(GENERATED, DICTIONARY_JSON), 'utf8'));

/** An empty deck beside the real dictionary, in a folder that goes when the script ends. */
export async function openWorkbench() {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'kiti-'));
  process.on('exit', () => fs.rmSync(root, { recursive: true, force: true }));

  const services = nodeServices(root, GENERATED);
  const deck = await openDeck(services);
  if (deck.status !== 'ready') throw new Error(`A new deck is ${deck.status}.`);
  return { services, db: deck.db };
}

export type Workbench = Awaited<ReturnType<typeof openWorkbench>>;
