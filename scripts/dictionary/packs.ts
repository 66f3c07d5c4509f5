import fs from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { Clip } from '@/features/dictionary/lib';
import type { Word } from './ministry';
import { withZip } from './zip';

// Metro runs out of file handles on an asset a recording, and Android copies a whole asset to play
// any part of it. So recordings are joined into small packs, common words together.
const PACK_BYTES = 1024 ** 2;

export type Packs = { files: string[]; clips: Map<string, Clip> };

/** Writes the recording of each word, its bytes unchanged, into packs in `folder`. */
export function writePacks(zipFile: string, rankedWords: Word[], folder: string): Promise<Packs> {
  return withZip(zipFile, async (zip) => {
    const pathOfRecording = new Map(zip.names.map((name) => [path.basename(name, '.mp3'), name]));
    const packs: Packs = { files: [], clips: new Map() };
    let offset = PACK_BYTES;
    let file = '';

    for (const word of rankedWords) {
      const pathInZip = pathOfRecording.get(word.recording);
      if (!pathInZip) continue;
      if (offset >= PACK_BYTES) {
        file = `recordings_${packs.files.length}.pack`;
        packs.files.push(file);
        offset = 0;
      }
      const bytes = await buffer(await zip.open(pathInZip));
      fs.appendFileSync(path.join(folder, file), bytes);
      packs.clips.set(word.id, { pack: packs.files.length - 1, offset, length: bytes.length });
      offset += bytes.length;
    }
    return packs;
  });
}
