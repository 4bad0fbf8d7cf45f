import { bangkokDay, dateOfDay } from '../hours/bangkok-clock';
import type { Holiday } from '../hours/holidays';

const LOOK_AHEAD_DAYS = 120;

/** This year or the next, if the coming months reach into it and it has no holiday of its own, such as Makha Bucha. */
export function yearWithoutMovingHolidays(holidays: readonly Holiday[], now: number): string | undefined {
  return [0, LOOK_AHEAD_DAYS]
    .map((days) => dateOfDay(bangkokDay(now) + days).slice(0, 4))
    .find((year) => !holidays.some(({ date }) => date.startsWith(year)));
}
