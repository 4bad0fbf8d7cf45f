import { DAY_MINUTES } from './bangkok-clock';
import { UnclearHours, type WrittenTime } from './hours-words';
import type { Span } from './timetable';

const HOUR = 60;
const NOON = 12 * HOUR;

function minutesOf({ hour, minute = 0, half }: WrittenTime): number {
  if (minute >= HOUR || (half && hour > (half === 'a' ? 12 : 23)))
    throw new UnclearHours('a time is not on the clock');
  return (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * HOUR + minute;
}

/** In "9-5pm" and "1-5pm" the opening time leans on the closing time's half of the day. */
function impliedHalf(from: WrittenTime, to: WrittenTime): WrittenTime['half'] {
  if (from.half || !to.half || from.hour > 12) return from.half;
  const sameHalf = from.hour % 12 < to.hour % 12;
  if (to.half === 'p' && !sameHalf) return 'a';
  if (sameHalf && (to.half === 'a' || from.hour % 12 <= 5)) return to.half;
  throw new UnclearHours('an opening time could be morning or evening');
}

/** Whether the writer may have meant a 12-hour clock, as in "10:00-5:00", "2:00-6:00", "7-11" or "18:00-12:00". */
function mayBeTwelveHour(from: WrittenTime, to: WrittenTime, opens: number, closes: number): boolean {
  if (closes < opens) {
    if (closes < HOUR || closes + NOON <= opens) return closes >= 11 * HOUR;
    return !(to.padded || to.half) || closes > (opens > NOON ? 10 : 4) * HOUR;
  }
  if (to.half) return false;
  if (from.half || to.minute === undefined) return closes < NOON;
  if (!from.padded && from.hour > 0 && opens < (closes < NOON ? 7 : 4) * HOUR) return true;
  return opens >= 7 * HOUR && closes < NOON && closes - opens < 2 * HOUR;
}

/** `exact` is for OSM syntax, whose clock is always the 24-hour one. */
export function readRange(from: WrittenTime, to: WrittenTime, exact: boolean): Span {
  const opens = minutesOf({ ...from, half: impliedHalf(from, to) });
  const written = minutesOf(to);
  if (opens === written) throw new UnclearHours('opening and closing times are the same');
  const closes = written === DAY_MINUTES - 1 ? DAY_MINUTES : written;
  // OSM writes 02:00 on the next day as 26:00.
  if (opens >= DAY_MINUTES || (opens > 0 && closes - opens >= DAY_MINUTES) || closes - opens > DAY_MINUTES) {
    throw new UnclearHours('a time is not on the clock');
  }
  if (!exact && mayBeTwelveHour(from, to, opens, closes)) {
    throw new UnclearHours('a time could be morning or evening; use the 24-hour clock, such as 09:00-17:00');
  }
  return [opens, closes > opens ? closes : closes + DAY_MINUTES];
}
