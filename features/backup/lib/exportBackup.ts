import { cardTable, logTable, scheduleOn, scheduleTable, type Card } from '@/features/cards/lib';
import type { Preferences } from '@/features/preferences/lib';
import { bestEffort, breathe } from '@/lib/async';
import { localDay } from '@/lib/calendar';
import type { Database, Sql } from '@/lib/database';
import type { Files, Services } from '@/lib/device';
import { BACKUP_VERSION } from './format';
import { refuseIfTooLarge } from './problems';
import type { OnProgress } from './readBackup';

const CHUNK_CHARACTERS = 128 * 1024;
const TYPICAL_RECORD_BYTES = 250;

function base64Bytes({ recordings }: Files, names: string[]): number {
  const present = names.filter(recordings.has);
  return present.reduce((sum, name) => sum + (recordings.sizeOf(name) * 4) / 3, 0);
}

async function withRecording(card: Card, files: Files) {
  const name = card.userAudioPath;
  if (name === null || !files.recordings.has(name)) return { ...card, userAudioPath: null };
  return { ...card, userAudioBase64: await files.readBase64(files.recordings.uri(name)) };
}

/** Writes JSON lists a record a line, holding no more than a chunk of text. */
function createWriter(append: (text: string) => void, onRecords: (written: number) => void) {
  let pending = '';
  let separator = '';
  let written = 0;

  async function flush() {
    append(pending);
    pending = '';
    onRecords(written);
    await breathe();
  }

  return {
    flush,
    text(text: string) {
      pending += text;
      separator = '\n';
    },
    async records(records: object[]) {
      for (const record of records) {
        pending += separator + JSON.stringify(record);
        separator = ',\n';
      }
      written += records.length;
      if (pending.length >= CHUNK_CHARACTERS) await flush();
    },
  };
}

/** Writes the whole deck to a temporary file, and gives its URI. */
export async function exportBackup(
  db: Database,
  { files, clock }: Services,
  settings: Preferences,
  onProgress: OnProgress,
): Promise<string> {
  const now = clock.now();
  const today = localDay(now);
  const name = `kiti-${today}.json`;

  async function write(sql: Sql) {
    const recordCount = 2 * (await cardTable.count(sql)) + (await logTable.count(sql));
    const recordingBytes = base64Bytes(files, await cardTable.recordingNames(sql));
    refuseIfTooLarge(recordingBytes + recordCount * TYPICAL_RECORD_BYTES, files.freeBytes());

    const out = createWriter(
      (text) => files.scratch.appendText(name, text),
      (written) => onProgress(written / Math.max(1, recordCount)),
    );
    out.text(`{"version":${BACKUP_VERSION},"exportedAt":"${now.toISOString()}",\n`);
    out.text(`"settings":${JSON.stringify(settings)},\n"cards":[`);
    await cardTable.scan(sql, async (cards) => {
      for (const card of cards) await out.records([await withRecording(card, files)]);
    });
    out.text('],\n"schedules":[');
    await scheduleTable.scan(sql, (rows) => out.records(rows.map((row) => scheduleOn(today, row))));
    out.text('],\n"logs":[');
    await logTable.scan(sql, out.records);
    out.text(']}\n');
    await out.flush();
  }

  files.scratch.remove(name);
  try {
    // It only reads. The transaction keeps the three lists in step with one another.
    await db.transaction(write);
    return files.scratch.uri(name);
  } catch (error) {
    await bestEffort(() => files.scratch.remove(name));
    throw error;
  }
}
