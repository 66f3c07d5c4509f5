import dayjs from 'dayjs';

/** The calendar day where the learner is, as YYYY-MM-DD. Such days sort as text. */
export const localDay = (time: Date | string) => dayjs(time).format('YYYY-MM-DD');

/** The first instant of the day that is `days` after the given time or day. */
export function startOfDayAfter(time: Date | string, days: number): Date {
  // Where clocks skip midnight a day starts at 01:00, and adding days would carry that hour along.
  return dayjs(time).startOf('day').add(days, 'day').startOf('day').toDate();
}

export const dayAfter = (time: Date | string, days: number) =>
  localDay(startOfDayAfter(time, days));
