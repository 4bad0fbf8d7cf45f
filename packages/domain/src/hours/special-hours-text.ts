import { plainDigits } from '../text/plain-digits';
import { readDate } from '../text/read-date';
import { dateOfDay, dayOfDate } from './bangkok-clock';
import { splitWords, UnclearHours } from './hours-words';
import { MAX_SPECIAL_DAYS, type SpecialDay, type TimeRange } from './opening-hours';
import { readHours } from './read-hours';

export type SpecialHoursReading =
  { understood: true; specialHours: SpecialDay[] } | { understood: false; reason: string };

const DATE = String.raw`\d{4}(?:[-/.]\d\d?[-/.]| [a-z]{3} )\d\d?|\d\d?(?:[-/.]\d\d?[-/.]|[- ]?[^\d\s-]+[- ]?)\d{4}`;
const ENTRY = new RegExp(String.raw`^(${DATE})(?:\s*(?:\.\.|[-–]|ถึง|to)\s*(${DATE}))?[\s:]+(.+)$`, 'i');

function readDay(text: string): number {
  const reading = readDate(text);
  if ('problem' in reading) throw new UnclearHours(reading.problem);
  return dayOfDate(reading.date);
}

function readRanges(text: string): TimeRange[] {
  const words = splitWords(text.toLowerCase());
  if (words.length === 1 && words[0]?.kind === 'x') return [];
  if (words.some(({ days }) => days))
    throw new UnclearHours(`"${text}" names weekdays; give only the times, or "closed"`);
  const reading = readHours(text);
  if (!reading.understood) throw new UnclearHours(reading.reason);
  if (reading.is24h) return [{ open: '00:00', close: '24:00' }];
  return reading.hours.filter(({ weekday }) => weekday === 0).map(({ open, close }) => ({ open, close }));
}

function readEntries(text: string): SpecialDay[] {
  const byDay = new Map<number, TimeRange[]>();
  for (const entry of plainDigits(text)
    .split(/[;|\n]|,\s*(?=\d{4}-)/)
    .map((part) => part.trim())
    .filter(Boolean)) {
    const [, from = '', to = from, hours] = ENTRY.exec(entry) ?? [];
    if (!hours)
      throw new UnclearHours(`"${entry}" is not like "2027-04-13 closed" or "2027-04-14 10:00-14:00"`);
    const [first, last, ranges] = [readDay(from), readDay(to), readRanges(hours)];
    if (last < first) throw new UnclearHours(`"${entry}" ends before it starts`);
    for (let day = first; day <= last; day++) {
      if (byDay.has(day)) throw new UnclearHours(`${dateOfDay(day)} is listed twice`);
      if (byDay.set(day, ranges).size > MAX_SPECIAL_DAYS)
        throw new UnclearHours(`there are over ${MAX_SPECIAL_DAYS} dates`);
    }
  }
  return [...byDay].sort(([a], [b]) => a - b).map(([day, ranges]) => ({ date: dateOfDay(day), ranges }));
}

/** Reads dated exceptions such as "2027-04-13..2027-04-15 closed; 2027-12-31 09:00-12:00". */
export function readSpecialHours(text: string): SpecialHoursReading {
  try {
    return { understood: true, specialHours: readEntries(text) };
  } catch (error) {
    if (error instanceof UnclearHours) return { understood: false, reason: error.message };
    throw error;
  }
}

export const writeSpecialHours = (days: readonly SpecialDay[]): string =>
  days
    .map(
      ({ date, ranges }) =>
        `${date} ${ranges.map(({ open, close }) => `${open}-${close === '00:00' ? '24:00' : close}`).join(',') || 'closed'}`,
    )
    .join('; ');
