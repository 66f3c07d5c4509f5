import type { TFunction } from 'i18next';
import { dayAfter, localDay } from '../calendar';

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'narrow' },
  day: { month: 'short', day: 'numeric' },
  moment: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
} as const;

// Making a formatter costs far more than using one, and a list asks for one in every row.
const formatters: Record<string, Intl.DateTimeFormat> = {};

/** Numbers and dates as one language writes them. */
export function formatsFor(language: string, t: TFunction) {
  const inStyle = (style: keyof typeof DATE_STYLES) => (date: Date | string) => {
    const key = `${language} ${style}`;
    formatters[key] ??= new Intl.DateTimeFormat(language, DATE_STYLES[style]);
    return formatters[key].format(new Date(date));
  };
  const time = inStyle('time');
  const day = inStyle('day');

  return {
    number: (value: number) => t('common.number', { value }),
    percent: (share: number) => new Intl.NumberFormat(language, { style: 'percent' }).format(share),
    time,
    day,
    weekday: inStyle('weekday'),
    moment: inStyle('moment'),
    /** A time to come: its hour if it is today, "Tomorrow", or its date. */
    upcoming(date: string, now: Date): string {
      if (localDay(date) === localDay(now)) return time(date);
      return localDay(date) === dayAfter(now, 1) ? t('time.tomorrow') : day(date);
    },
  };
}
