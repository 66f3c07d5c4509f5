import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { ROOT } from '../paths';
import type { Sources } from './sources';

const STAMP = 'stamp.json';

/** The project's own files that the output is made from. */
const INPUT_FOLDERS = ['data', 'scripts/dictionary', 'lib/romanization'];
const INPUT_FILES = ['lib/text.ts', 'lib/mandarin/simplified.ts'];

function projectHash(): string {
  const inFolders = INPUT_FOLDERS.flatMap((folder) =>
    fs
      .readdirSync(path.join(ROOT, folder), { recursive: true, encoding: 'utf8' })
      .map((name) => path.join(folder, name)),
  );
  const hash = createHash('sha256');
  for (const file of [...inFolders, ...INPUT_FILES].sort()) {
    if (/(?<!\.test)\.(ts|json|tsv)$/.test(file))
      hash.update(fs.readFileSync(path.join(ROOT, file)));
  }
  return hash.digest('hex');
}

function sourcesVersion(sources: Sources): string {
  const stats = Object.values(sources).map((file) => fs.statSync(file));
  return stats.map(({ size, mtimeMs }) => `${size}@${mtimeMs}`).join();
}

/** Marks the output as whole. A build that broke off, or that has only core words, has no stamp. */
export function writeStamp(output: string, sources: Sources) {
  const stamp = { project: projectHash(), sources: sourcesVersion(sources) };
  fs.writeFileSync(path.join(output, STAMP), JSON.stringify(stamp));
}

/** Sources that are no longer at hand don't make the output stale. */
export function isFresh(output: string, sources: Sources): boolean {
  const file = path.join(output, STAMP);
  if (!fs.existsSync(file)) return false;
  const stamp = JSON.parse(fs.readFileSync(file, 'utf8'));
  const areAtHand = Object.values(sources).every((source) => fs.existsSync(source));
  return (
    stamp.project === projectHash() && (!areAtHand || stamp.sources === sourcesVersion(sources))
  );
}
