import { z } from 'zod';

import { textSchema } from '../text-schema';
import { dateOfDay } from './bangkok-clock';

const isDate = (text: string): boolean => z.iso.date().safeParse(text).success;
export const A_LEAP_YEAR = 2024;

export const holidaySchema = z.object({
  /** `YYYY-MM-DD`, or `MM-DD` for a holiday that falls on that day each year. */
  date: z
    .string()
    .refine(
      (date) => isDate(date) || isDate(`${A_LEAP_YEAR}-${date}`),
      'Write YYYY-MM-DD, or MM-DD for every year',
    ),
  nameTh: textSchema(100, 1),
  nameEn: textSchema(100, 1),
});

export type Holiday = z.infer<typeof holidaySchema>;

/** Finds the holiday on a day, counted since 1970-01-01. */
export type HolidayCalendar = (day: number) => Holiday | undefined;

const REMEMBERED_DAYS = 1000;

export function holidayCalendar(holidays: readonly Holiday[]): HolidayCalendar {
  const byDate = new Map(holidays.map((holiday) => [holiday.date, holiday]));
  // Every place on screen asks about the same few days, and formatting a date costs more than a status.
  const byDay = new Map<number, Holiday | null>();
  return (day) => {
    let holiday = byDay.get(day);
    if (holiday === undefined) {
      if (byDay.size >= REMEMBERED_DAYS) byDay.clear();
      const date = dateOfDay(day);
      holiday = byDate.get(date) ?? byDate.get(date.slice(5)) ?? null;
      byDay.set(day, holiday);
    }
    return holiday ?? undefined;
  };
}
