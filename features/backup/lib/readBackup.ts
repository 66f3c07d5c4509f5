import { breathe } from '@/lib/async';
import type { Sql } from '@/lib/database';
import type { Services } from '@/lib/device';
import { BackupError } from './problems';
import { createScanner } from './scanner';
import { createStager } from './stager';

const CHUNK_BYTES = 128 * 1024;

export type OnProgress = (share: number) => void;

/** Streams a backup file into the empty deck behind `sql`, and gives its study settings. */
export async function readBackup(
  sql: Sql,
  services: Services,
  job: { uri: string; size: number; recordings: string[]; onProgress: OnProgress },
) {
  const scanner = createScanner();
  const stager = createStager(sql, services, job.recordings);
  let badRecord: BackupError | null = null;
  let offset = 0;

  while (true) {
    const chunk = await services.files.readBytes(job.uri, offset, CHUNK_BYTES);
    if (chunk.length === 0) break;
    offset += chunk.length;

    const records = scanner.write(chunk);
    try {
      if (!badRecord) await stager.add(records);
    } catch (error) {
      if (!(error instanceof BackupError) || scanner.hasVersion()) throw error;
      // The version comes later in this file, and a newer one would be the real cause.
      badRecord = error;
    }
    job.onProgress(offset / job.size);
    await breathe();
  }

  const outline = scanner.end();
  if (badRecord) throw badRecord;
  await stager.finish(outline.exportedAt);
  return outline.settings;
}
