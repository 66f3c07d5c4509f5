import type { z } from 'zod';
import {
  firstSchedule,
  logTable,
  scheduleSchema,
  scheduleTable,
  storedOn,
  writeCards,
  type Card,
  type ReviewLog,
} from '@/features/cards/lib';
import { newRecordingName } from '@/features/audio/lib';
import { localDay } from '@/lib/calendar';
import type { Sql } from '@/lib/database';
import type { Services } from '@/lib/device';
import { backupCardSchema, backupLogSchema } from './format';
import { BackupError } from './problems';
import type { RawRecord } from './scanner';

function refuse({ list, position }: Omit<RawRecord, 'value'>, field: string): never {
  throw new BackupError({ kind: 'badRecord', list, position, field });
}

function check<Schema extends z.ZodType>(schema: Schema, record: RawRecord): z.infer<Schema> {
  const result = schema.safeParse(record.value);
  if (result.success) return result.data;
  return refuse(record, String(result.error.issues[0]?.path[0] ?? record.list));
}

/** Checks a backup's records and writes them to an empty deck. `recordings` gains each new file. */
export function createStager(sql: Sql, services: Services, recordings: string[]) {
  const today = localDay(services.clock.now());
  const createdAtOfCard = new Map<string, string>();
  const positionOfSchedule = new Map<string, number>();

  function readCard(record: RawRecord): Card {
    const { userAudioBase64, ...card } = check(backupCardSchema, record);
    if (createdAtOfCard.has(card.id)) refuse(record, 'id');
    createdAtOfCard.set(card.id, card.createdAt);
    if (!userAudioBase64) return { ...card, userAudioPath: null };

    // The file's own name for a recording is never used, so it can't point anywhere.
    const name = newRecordingName(services);
    recordings.push(name);
    services.files.recordings.writeBase64(name, userAudioBase64);
    return { ...card, userAudioPath: name };
  }

  function readSchedule(record: RawRecord) {
    const schedule = check(scheduleSchema, record);
    if (positionOfSchedule.has(schedule.cardId)) refuse(record, 'cardId');
    positionOfSchedule.set(schedule.cardId, record.position);
    return storedOn(today, schedule);
  }

  function readLog(record: RawRecord): ReviewLog {
    const log = check(backupLogSchema, record);
    return { ...log, localDay: log.localDay ?? localDay(log.reviewedAt), wasNew: !!log.wasNew };
  }

  return {
    async add(records: RawRecord[]) {
      const from = (list: RawRecord['list']) => records.filter((record) => record.list === list);
      await writeCards(sql, from('cards').map(readCard));
      await scheduleTable.put(sql, from('schedules').map(readSchedule));
      await logTable.add(sql, from('logs').map(readLog));
    },

    /** Pairs cards with schedules. A card that has none starts as new. */
    async finish(exportedAt: string) {
      for (const [cardId, position] of positionOfSchedule) {
        if (!createdAtOfCard.has(cardId)) refuse({ list: 'schedules', position }, 'cardId');
      }
      const missing = [...createdAtOfCard]
        .filter(([id]) => !positionOfSchedule.has(id))
        .map(([id, createdAt]) => firstSchedule({ id, createdAt }));
      await scheduleTable.put(sql, missing);
      if (localDay(exportedAt) !== today) await scheduleTable.clearFailures(sql);
    },
  };
}
