import fs from 'node:fs';
import path from 'node:path';
import { Presets, SingleBar } from 'cli-progress';
import { withZip } from './zip';

export const MINISTRY_URL = 'https://sutian.moe.edu.tw/media/senn';
const STALL_MS = 20_000;

export type Sources = { spreadsheet: string; recordings: string };

export class DownloadError extends Error {}

export const sourcesIn = (folder: string): Sources => ({
  spreadsheet: path.resolve(folder, 'kautian.ods'),
  recordings: path.resolve(folder, 'sutiau-mp3.zip'),
});

async function save(url: string, file: string) {
  const stalled = new AbortController();
  const watchdog = setTimeout(() => stalled.abort(), STALL_MS);
  const format = `${path.basename(url)} {bar} {percentage}%`;
  const bar = new SingleBar({ format }, Presets.shades_classic);
  try {
    const response = await fetch(url, { signal: stalled.signal });
    if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);
    bar.start(Number(response.headers.get('content-length')), 0);
    fs.writeFileSync(file, '');
    for await (const chunk of response.body) {
      fs.appendFileSync(file, chunk);
      bar.increment(chunk.length);
      watchdog.refresh();
    }
  } finally {
    clearTimeout(watchdog);
    bar.stop();
  }
}

async function downloadOnce(url: string, file: string) {
  if (fs.existsSync(file)) return;
  const partial = `${file}.partial`;
  try {
    await save(url, partial);
    // Both files are zips, and a zip's index is at its end, so one that was cut short won't open.
    await withZip(partial, async () => {});
    fs.renameSync(partial, file);
  } catch (error) {
    fs.rmSync(partial, { force: true });
    throw new DownloadError(`Couldn't download ${url} (${(error as Error).message}).`);
  }
}

/** Downloads whichever of the ministry's two files `cache` doesn't have yet. */
export async function downloadSources(baseUrl: string, cache: string): Promise<Sources> {
  const sources = sourcesIn(cache);
  fs.mkdirSync(cache, { recursive: true });
  await downloadOnce(`${baseUrl}/ods/kautian.ods`, sources.spreadsheet);
  await downloadOnce(`${baseUrl}/sutiau-mp3.zip`, sources.recordings);
  return sources;
}
