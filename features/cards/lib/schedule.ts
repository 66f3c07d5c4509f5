import type { Card, Schedule } from './schemas';

/** Storing the day of the failure, not a flag, is what resets `failedToday` at midnight. */
export type StoredSchedule = Omit<Schedule, 'failedToday'> & { failedOn: string | null };

export function scheduleOn(today: string, { failedOn, ...rest }: StoredSchedule): Schedule {
  return { ...rest, failedToday: failedOn === today };
}

export function storedOn(today: string, { failedToday, ...rest }: Schedule): StoredSchedule {
  return { ...rest, failedOn: failedToday ? today : null };
}

export function firstSchedule(card: Pick<Card, 'id' | 'createdAt'>): StoredSchedule {
  return {
    cardId: card.id,
    state: 'new',
    ease: 2.5,
    intervalDays: 0,
    dueAt: card.createdAt,
    reps: 0,
    lapses: 0,
    failedOn: null,
  };
}
