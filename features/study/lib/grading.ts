import {
  logTable,
  readScheduledCard,
  scheduleOn,
  scheduleTable,
  storedOn,
  type Grade,
  type ScheduledCard,
} from '@/features/cards/lib';
import { localDay } from '@/lib/calendar';
import type { Sql } from '@/lib/database';
import type { SittingMode } from './modes';
import { dealNext, type Queue } from './queue';

/** One grade, with the card and the queue as they were before it. */
export type Answer = ScheduledCard & { queue: Queue; grade: Grade; logId: string; at: Date };

/** `current` is null once the sitting is over. */
export type Dealt = { queue: Queue; current: ScheduledCard | null };

/** Deals the next card, passing over any that has left the deck. */
export async function deal(sql: Sql, from: Queue, now: Date): Promise<Dealt> {
  let queue = dealNext(from, now);
  while (queue.currentId !== null) {
    const current = await readScheduledCard(sql, queue.currentId);
    if (current) return { queue, current };
    queue = dealNext(queue, now);
  }
  return { queue, current: null };
}

/** Writes the schedule and the log, and deals the next card. Call it in a transaction. */
export async function recordAnswer(sql: Sql, mode: SittingMode, answer: Answer) {
  const today = localDay(answer.at);
  const before = scheduleOn(today, answer.schedule);
  const after = mode.applyGrade({ queue: answer.queue, schedule: before }, answer.grade, answer.at);

  await scheduleTable.put(sql, [storedOn(today, after.schedule)]);
  await logTable.add(sql, [
    {
      id: answer.logId,
      cardId: before.cardId,
      grade: answer.grade,
      reviewedAt: answer.at.toISOString(),
      prevInterval: before.intervalDays,
      newInterval: after.schedule.intervalDays,
      drill: mode.drill,
      localDay: today,
      wasNew: before.state === 'new',
    },
  ]);
  return deal(sql, after.queue, answer.at);
}

/** Undoes `recordAnswer`. The log held the new-card allowance, and the schedule held Retest. */
export async function takeBackAnswer(sql: Sql, answer: Answer) {
  await scheduleTable.put(sql, [answer.schedule]);
  await logTable.remove(sql, answer.logId);
  return { queue: answer.queue, current: await readScheduledCard(sql, answer.card.id) };
}
