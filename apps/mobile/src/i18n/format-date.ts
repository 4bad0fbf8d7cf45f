import { bangkokMinute, MINUTE_MS } from '@petcare/domain/hours/bangkok-clock';
import type { Language } from '@petcare/domain/language';
import dayjs from 'dayjs';
import 'dayjs/locale/th';
import buddhistEra from 'dayjs/plugin/buddhistEra';
import utc from 'dayjs/plugin/utc';

dayjs.extend(buddhistEra);
dayjs.extend(utc);

const PATTERNS = {
  date: { en: 'D MMM YYYY', th: 'D MMM BBBB' },
  dayMonth: { en: 'D MMM', th: 'D MMM' },
  weekdayDate: { en: 'ddd D MMM YYYY', th: 'dd D MMM BBBB' },
  time: { en: 'HH:mm', th: 'HH:mm น.' },
  dateTime: { en: 'D MMM YYYY, HH:mm', th: 'D MMM BBBB HH:mm น.' },
};

type DateStyle = keyof typeof PATTERNS;

/** An instant (epoch ms or ISO) in the device's zone, or a plain `YYYY-MM-DD` date. Thai years are พ.ศ. */
export function formatDate(language: Language, when: number | string, style: DateStyle = 'date'): string {
  return dayjs(when).locale(language).format(PATTERNS[style][language]);
}

/** An instant as Bangkok's clocks show it, wherever the device is. */
export function formatBangkokDate(
  language: Language,
  when: number | string,
  style: DateStyle = 'date',
): string {
  const wallClock = dayjs.utc(bangkokMinute(dayjs.utc(when).valueOf()) * MINUTE_MS);
  return wallClock.locale(language).format(PATTERNS[style][language]);
}

const WEEKDAY_PATTERNS = { long: { en: 'dddd', th: 'dddd' }, short: { en: 'ddd', th: 'dd' } };

/** Weekday 0 is Sunday. */
export function formatWeekday(
  language: Language,
  weekday: number,
  length: 'long' | 'short' = 'long',
): string {
  return dayjs(0).day(weekday).locale(language).format(WEEKDAY_PATTERNS[length][language]);
}
