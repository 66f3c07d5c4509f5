import type { TFunction } from 'i18next';
import { dayAfter, localDay } from '../calendar';

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'narrow' },
  day: { month: 'short', day: 'numeric' },
  moment: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
} as const;

/** Numbers and dates as one language writes them. */
export function formatsFor(language: string, t: TFunction) {
  const date = (time: Date | string, style: keyof typeof DATE_STYLES) =>
    new Intl.DateTimeFormat(language, DATE_STYLES[style]).format(new Date(time));

  return {
    number: (value: number) => t('common.number', { value }),
    percent: (share: number) => new Intl.NumberFormat(language, { style: 'percent' }).format(share),
    date,
    /** A time to come: its hour if it is today, "Tomorrow", or its date. */
    upcoming(time: string, now: Date): string {
      if (localDay(time) === localDay(now)) return date(time, 'time');
      return localDay(time) === dayAfter(now, 1) ? t('time.tomorrow') : date(time, 'day');
    },
  };
}
