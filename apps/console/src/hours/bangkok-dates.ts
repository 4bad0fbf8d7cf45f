import { bangkokDay, dateOfDay } from '@petcare/domain/hours/bangkok-clock';
import { gregorianYear } from '@petcare/domain/text/read-date';

const inBangkok = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('en-GB', { timeZone: 'Asia/Bangkok', ...options });

const DATE = inBangkok({ dateStyle: 'medium' });
const DATE_AND_TIME = inBangkok({ dateStyle: 'medium', timeStyle: 'short' });
const WEEKDAY_AND_TIME = inBangkok({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
});

export const dateText = (date: string): string => DATE.format(new Date(date));
export const instantText = (instant: string): string => DATE_AND_TIME.format(new Date(instant));
export const weekdayTimeText = (instant: number): string => WEEKDAY_AND_TIME.format(instant);

export const bangkokToday = (): string => dateOfDay(bangkokDay(Date.now()));

/** A date field's value, with a Buddhist year made Gregorian. */
export const inGregorian = (date: string): string =>
  date.replace(/^\d{4}(?=-)/, (year) => String(gregorianYear(Number(year))).padStart(4, '0'));
