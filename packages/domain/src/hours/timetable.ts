import { z } from 'zod';

import { DAY_MINUTES, dayOfDate, minutesOfTime } from './bangkok-clock';
import type { OpeningHours, TimeRange } from './opening-hours';

/** Opening hours in the compact form that is sent with each pin. Times are minutes from the day's start. */
export const timetableSchema = z.object({
  /** `[weekdays, opens, closes]` in order of opening. Bit 0 of `weekdays` is Sunday; `closes` may pass 1440. */
  week: z.array(z.tuple([z.int(), z.int(), z.int()])).optional(),
  is24h: z.literal(true).optional(),
  closedOnHolidays: z.literal(true).optional(),
  /** `[opens, closes]` ranges by date, counted in days since 1970-01-01. */
  special: z.record(z.string(), z.array(z.tuple([z.int(), z.int()]))).optional(),
});

export type Timetable = z.infer<typeof timetableSchema>;
export type Span = [opens: number, closes: number];

function spanOf({ open, close }: TimeRange): Span {
  const opens = minutesOfTime(open);
  const closes = close === '23:59' ? DAY_MINUTES : minutesOfTime(close);
  return [opens, closes > opens ? closes : closes + DAY_MINUTES];
}

export function toTimetable({ hours, is24h, closedOnHolidays, specialHours }: OpeningHours): Timetable {
  const timetable: Timetable = {};
  if (is24h) {
    timetable.is24h = true;
  } else if (hours.length > 0) {
    const week: NonNullable<Timetable['week']> = [];
    for (const range of hours) {
      const [opens, closes] = spanOf(range);
      const same = week.find((row) => row[1] === opens && row[2] === closes);
      if (same) same[0] |= 1 << range.weekday;
      else week.push([1 << range.weekday, opens, closes]);
    }
    timetable.week = week.sort((a, b) => a[1] - b[1] || a[2] - b[2]);
  }
  if (closedOnHolidays) timetable.closedOnHolidays = true;
  if (specialHours.length > 0) {
    timetable.special = Object.fromEntries(
      specialHours.map(({ date, ranges }) => [
        dayOfDate(date),
        ranges.map(spanOf).sort((a, b) => a[0] - b[0]),
      ]),
    );
  }
  return timetable;
}

/** The usual ranges that open on a weekday, in order, or `undefined` when the hours are unknown. */
export function usualSpans({ is24h, week }: Timetable, weekday: number): Span[] | undefined {
  if (is24h) return [[0, DAY_MINUTES]];
  if (!week) return undefined;
  const spans: Span[] = [];
  for (const row of week) if (row[0] & (1 << weekday)) spans.push([row[1], row[2]]);
  return spans;
}
