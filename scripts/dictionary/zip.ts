import type { Readable } from 'node:stream';
import yauzl, { type Entry } from 'yauzl';

export type Zip = { names: string[]; open(name: string): Promise<Readable> };

export async function withZip<Result>(file: string, work: (zip: Zip) => Promise<Result>) {
  const zip = await yauzl.openPromise(file, { autoClose: false }).catch((error: Error) => {
    throw new Error(`${file} can't be read: ${error.message}`);
  });
  try {
    const entries = new Map<string, Entry>();
    for await (const entry of zip.eachEntry()) entries.set(entry.fileName, entry);

    return await work({
      names: [...entries.keys()],
      open(name) {
        const entry = entries.get(name);
        if (!entry) throw new Error(`${file} has no ${name}.`);
        return zip.openReadStreamPromise(entry);
      },
    });
  } finally {
    zip.close();
  }
}
