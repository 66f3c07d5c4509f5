import fc from 'fast-check';
import { GRADES } from '@/features/cards/lib';
import { at } from '@/test/phone';
import { nextSchedule } from './scheduler';

const NOW = at('2027-03-01 22:00');
const NEW = {
  cardId: 'c',
  state: 'new',
  ease: 2.5,
  intervalDays: 0,
  dueAt: NOW.toISOString(),
  reps: 0,
  lapses: 0,
  failedToday: false,
};
const FAILED = { ...NEW, state: 'relearning', failedToday: true };
const inReview = (intervalDays, ease = 2.5) => ({ ...NEW, state: 'review', intervalDays, ease });
const passingIntervals = (schedule) =>
  ['hard', 'good', 'easy'].map((grade) => nextSchedule(schedule, grade, NOW).intervalDays);

it('makes a card graded Good at 22:00 due from midnight', () => {
  expect(nextSchedule(NEW, 'good', NOW)).toMatchObject({
    state: 'review',
    dueAt: '2027-03-01T16:00:00.000Z',
  });
});

it('brings a failed card back in 10 minutes, with a lapse and less ease', () => {
  expect(nextSchedule(inReview(30), 'again', NOW)).toEqual({
    cardId: 'c',
    state: 'relearning',
    ease: 2.3,
    intervalDays: 0,
    dueAt: '2027-03-01T14:10:00.000Z',
    reps: 1,
    lapses: 1,
    failedToday: true,
  });
});

it('brings a new card back in 15 minutes after Hard, as learning', () => {
  expect(nextSchedule(NEW, 'hard', NOW)).toMatchObject({
    state: 'learning',
    dueAt: '2027-03-01T14:15:00.000Z',
  });
});

it('keeps a failed card relearning after Hard', () => {
  expect(nextSchedule(FAILED, 'hard', NOW).state).toBe('relearning');
});

it('remembers the failure when the card passes later that day', () => {
  expect(nextSchedule(FAILED, 'good', NOW).failedToday).toBe(true);
});

it.each([NEW, FAILED])('starts a $state card at 1 day for Good and 4 for Easy', (schedule) => {
  expect(passingIntervals(schedule)).toEqual([0, 1, 4]);
});

it.each([
  [1, 2.5, [1, 3, 4]],
  [1, 1.3, [1, 2, 3]],
  [10, 2.5, [12, 25, 33]],
  [25, 2.3, [30, 58, 75]],
  [310, 2.5, [365, 365, 365]],
])('grows %i days at ease %d to %j', (days, ease, intervals) => {
  expect(passingIntervals(inReview(days, ease))).toEqual(intervals);
});

it.each([
  ['hard', 2.3, 2.15],
  ['good', 2.3, 2.3],
  ['easy', 2.3, 2.45],
  ['again', 1.4, 1.3],
])('moves ease after %s from %d to %d', (grade, before, after) => {
  expect(nextSchedule(inReview(10, before), grade, NOW).ease).toBe(after);
});

it.each([
  ['a 23-hour day', 'Europe/Berlin', '2027-03-28 00:30', '2027-03-28T22:00:00.000Z'],
  ['a 25-hour day', 'Europe/Berlin', '2027-10-31 00:30', '2027-10-31T23:00:00.000Z'],
  [
    'the eve of a day with no midnight',
    'America/Santiago',
    '2027-09-04 23:30',
    '2027-09-05T04:00:00.000Z',
  ],
  ['a day with no midnight', 'America/Santiago', '2027-09-05 12:00', '2027-09-06T03:00:00.000Z'],
])('makes a card due when the next day starts, on %s', (_day, zone, time, dueAt) => {
  setTimeZone(zone);

  expect(nextSchedule(NEW, 'good', at(time)).dueAt).toBe(dueAt);
});

describe('after any run of grades', () => {
  const anySchedule = fc
    .array(fc.constantFrom(...GRADES), { maxLength: 40, size: 'max' })
    .map((grades) => grades.reduce((schedule, grade) => nextSchedule(schedule, grade, NOW), NEW));
  const always = (check) => fc.assert(fc.property(anySchedule, check), { seed: 3, numRuns: 500 });

  it('ease is 1.3 or more', () =>
    always(({ ease }) => void expect(ease).toBeGreaterThanOrEqual(1.3)));

  it('ease has two decimals', () =>
    always(({ ease }) => void expect(String(ease)).toMatch(/^\d+(\.\d\d?)?$/)));

  it('the interval is a year at most', () =>
    always(({ intervalDays }) => void expect(intervalDays).toBeLessThanOrEqual(365)));

  it('a better grade gives longer, up to the cap', () =>
    always((schedule) => {
      const [hard, good, easy] = passingIntervals(schedule);
      expect(good).toBeGreaterThanOrEqual(Math.min(hard + 1, 365));
      expect(easy).toBeGreaterThanOrEqual(Math.min(good + 1, 365));
    }));

  it('Good grows the interval until the cap', () =>
    always((schedule) => {
      expect(nextSchedule(schedule, 'good', NOW).intervalDays).toBeGreaterThanOrEqual(
        Math.min(schedule.intervalDays + 1, 365),
      );
    }));
});
