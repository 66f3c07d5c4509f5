import { JSONParser } from '@streamparser/json';
import { BACKUP_VERSION, outlineSchema } from './format';
import { BackupError, type BackupList } from './problems';

const MAX_RECORD_BYTES = 5 * 1024 ** 2;

export type RawRecord = { list: BackupList; position: number; value: unknown };

/** Cuts a stream of bytes into a backup's records, and holds no more than one of them. */
export function createScanner() {
  const outline: Record<string, unknown> = {};
  let records: RawRecord[] = [];
  let looksLikeBackup = false;
  let bytesSinceRecord = 0;

  const parser = new JSONParser({
    paths: ['$.*', '$.cards.*', '$.schedules.*', '$.logs.*'],
    keepStack: false,
  });

  parser.onValue = ({ value, key, parent, stack }) => {
    const list = stack[1]?.key as BackupList | undefined;
    if (list && Array.isArray(parent)) {
      records.push({ list, position: Number(key) + 1, value });
      parent.pop();
    } else if (!list && typeof key === 'string' && Object.hasOwn(outlineSchema.shape, key)) {
      outline[key] = value;
      // Many a JSON file has a version or settings.
      if (key === 'settings' || (key === 'version' && value !== BACKUP_VERSION)) return;
    } else {
      return;
    }
    looksLikeBackup = true;
    bytesSinceRecord = 0;
  };

  function refuseIfNewer() {
    const { version } = outline;
    if (looksLikeBackup && typeof version === 'number' && version > BACKUP_VERSION) {
      throw new BackupError({ kind: 'newer' });
    }
  }

  function refuse(kind: 'malformed' | 'incomplete' | 'recordTooLarge'): never {
    refuseIfNewer();
    throw new BackupError({ kind: looksLikeBackup ? kind : 'notBackup' });
  }

  return {
    /** Gives the records that this chunk completes. */
    write(chunk: Uint8Array): RawRecord[] {
      records = [];
      bytesSinceRecord += chunk.length;
      try {
        parser.write(chunk);
      } catch {
        refuse('malformed');
      }
      if (bytesSinceRecord > MAX_RECORD_BYTES) refuse('recordTooLarge');
      refuseIfNewer();
      return records;
    },

    hasVersion: () => 'version' in outline,

    /** Gives the file's top level, checked. */
    end() {
      if (!looksLikeBackup || !parser.isEnded) refuse('incomplete');
      const checked = outlineSchema.safeParse(outline);
      if (checked.success) return checked.data;
      const field = checked.error.issues[0]?.path.join('.') ?? '';
      throw new BackupError({ kind: 'badField', field });
    },
  };
}
