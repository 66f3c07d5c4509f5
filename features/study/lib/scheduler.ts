import { MIN_EASE, type Grade, type Schedule } from '@/features/cards/lib';
import { startOfDayAfter } from '@/lib/calendar';

const MAX_INTERVAL_DAYS = 365;
const FIRST_INTERVAL_DAYS = { again: 0, hard: 0, good: 1, easy: 4 };
const AGAIN_MINUTES = 10;
const HARD_MINUTES = 15;

// Factors are in hundredths, so that halves are exact: 25 days at 2.3 is 57.5, not 57.499….
const HARD_FACTOR = 120;
const EASY_BONUS = 130;
const EASE_CHANGE = { again: -20, hard: -15, good: 0, easy: 15 };

const hundredths = (ease: number) => Math.round(ease * 100);

/** The interval in days for each grade. Each passing grade beats the one below, up to the cap. */
function intervalsFor({ intervalDays, ease }: Schedule): Record<Grade, number> {
  if (intervalDays === 0) return FIRST_INTERVAL_DAYS;

  const grown = intervalDays * hundredths(ease);
  const hard = Math.round((intervalDays * HARD_FACTOR) / 100);
  const good = Math.max(Math.round(grown / 100), hard + 1);
  const easy = Math.max(Math.round((grown * EASY_BONUS) / 10_000), good + 1);
  const capped = (days: number) => Math.min(days, MAX_INTERVAL_DAYS);
  return { again: 0, hard: capped(hard), good: capped(good), easy: capped(easy) };
}

function stateAfter(state: Schedule['state'], grade: Grade, intervalDays: number) {
  if (grade === 'again') return 'relearning';
  if (intervalDays > 0) return 'review';
  return state === 'new' ? 'learning' : state;
}

function dueAfter(grade: Grade, intervalDays: number, now: Date): Date {
  if (intervalDays > 0) return startOfDayAfter(now, intervalDays);
  const minutes = grade === 'again' ? AGAIN_MINUTES : HARD_MINUTES;
  return new Date(now.getTime() + minutes * 60_000);
}

/** The schedule after a grade. A grade button's label comes from this same call. */
export function nextSchedule(schedule: Schedule, grade: Grade, now: Date): Schedule {
  const intervalDays = intervalsFor(schedule)[grade];
  const failed = grade === 'again';
  return {
    cardId: schedule.cardId,
    state: stateAfter(schedule.state, grade, intervalDays),
    ease: Math.max(MIN_EASE, (hundredths(schedule.ease) + EASE_CHANGE[grade]) / 100),
    intervalDays,
    dueAt: dueAfter(grade, intervalDays, now).toISOString(),
    reps: schedule.reps + 1,
    lapses: schedule.lapses + (failed ? 1 : 0),
    failedToday: schedule.failedToday || failed,
  };
}
