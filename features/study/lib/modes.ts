import { scheduleTable, type Grade, type Schedule } from '@/features/cards/lib';
import { localDay } from '@/lib/calendar';
import type { Sql } from '@/lib/database';
import { newQueue, withLast, withReturning, type Queue } from './queue';
import { nextSchedule } from './scheduler';
import { newCardAllowance } from './today';

/** All that differs between Review and Retest. */
export type SittingMode = {
  drill: boolean;
  gather(sql: Sql, now: Date): Promise<Queue>;
  applyGrade(
    before: { queue: Queue; schedule: Schedule },
    grade: Grade,
    now: Date,
  ): { queue: Queue; schedule: Schedule };
};

/** With a tag, only that tag's due cards. Otherwise all due cards, then today's new ones. */
export function reviewMode(newPerDay: number, tag: string | null = null): SittingMode {
  return {
    drill: false,

    async gather(sql, now) {
      const allowance = tag === null ? await newCardAllowance(sql, now, newPerDay) : 0;
      const due = await scheduleTable.dueIds(sql, now, tag);
      const unseen = await scheduleTable.oldestNewIds(sql, allowance);
      return newQueue(due.concat(unseen), await scheduleTable.minutesAway(sql, now, tag));
    },

    applyGrade(before, grade, now) {
      const schedule = nextSchedule(before.schedule, grade, now);
      const isMinutesAway = schedule.intervalDays === 0;
      return {
        schedule,
        queue: isMinutesAway ? withReturning(before.queue, schedule) : before.queue,
      };
    },
  };
}

function shuffled(ids: string[]): string[] {
  return ids
    .map((id) => ({ id, place: Math.random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ id }) => id);
}

/** Practice of today's failed cards. It never moves an ease, an interval or a due date. */
export const retestMode: SittingMode = {
  drill: true,

  async gather(sql, now) {
    return newQueue(shuffled(await scheduleTable.idsFailedOn(sql, localDay(now))));
  },

  applyGrade({ queue, schedule }, grade) {
    return grade === 'good' || grade === 'easy'
      ? { queue, schedule: { ...schedule, failedToday: false } }
      : { queue: withLast(queue, schedule.cardId), schedule };
  },
};
