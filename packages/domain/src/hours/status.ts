import { bangkokMinute, DAY_MINUTES, instantOfMinute, weekdayOfDay } from './bangkok-clock';
import type { Holiday, HolidayCalendar } from './holidays';
import { MAX_SPECIAL_DAYS } from './opening-hours';
import { type Span, type Timetable, usualSpans } from './timetable';

export type OpenState = 'open' | 'closed' | 'unknown';

export interface OpenStatus {
  state: OpenState;
  /** When an open place closes or a closed one opens. Absent when it stays open all week, or nobody knows. */
  changesAt: number | undefined;
  closesSoon: boolean;
  /** Today's public holiday, unless a dated exception says what the place does today. */
  holiday: Holiday | undefined;
}

const CLOSES_SOON_MINUTES = 60;
const OPEN_HORIZON_DAYS = 8;
// A place that opens one day a week can have an exception on each of those days.
const CLOSED_HORIZON_DAYS = 7 * MAX_SPECIAL_DAYS + 366;

/** The ranges that open on a day, in order, or `undefined` when its hours are unknown. */
export function spansOnDay(
  timetable: Timetable,
  day: number,
  holidayOn: HolidayCalendar,
): Span[] | undefined {
  const special = timetable.special?.[day];
  if (special) return special;
  if (timetable.closedOnHolidays && holidayOn(day)) return [];
  return usualSpans(timetable, weekdayOfDay(day));
}

/** The state, and the Bangkok minute at which it ends. */
function currentStretch(timetable: Timetable, now: number, holidayOn: HolidayCalendar): [OpenState, number?] {
  const today = Math.floor(now / DAY_MINUTES);
  let openUntil = now;
  // Yesterday's ranges may run past midnight.
  for (let day = today - 1; day <= today + CLOSED_HORIZON_DAYS; day++) {
    const midnight = day * DAY_MINUTES;
    if (openUntil > now && openUntil < midnight) break;
    if (openUntil > now && day > today + OPEN_HORIZON_DAYS) return ['open'];
    const spans = spansOnDay(timetable, day, holidayOn);
    if (!spans && day >= today) {
      if (openUntil > now) break;
      return [day === today ? 'unknown' : 'closed'];
    }
    for (const [opens, closes] of spans ?? []) {
      if (midnight + opens > openUntil)
        return openUntil > now ? ['open', openUntil] : ['closed', midnight + opens];
      openUntil = Math.max(openUntil, midnight + closes);
    }
  }
  return openUntil > now ? ['open', openUntil] : ['closed'];
}

/** A place's status by the Bangkok clock, whatever zone the device is in. */
export function statusAt(timetable: Timetable, instant: number, holidayOn: HolidayCalendar): OpenStatus {
  const now = bangkokMinute(instant);
  const today = Math.floor(now / DAY_MINUTES);
  const [state, ends] = currentStretch(timetable, now, holidayOn);
  return {
    state,
    changesAt: ends === undefined ? undefined : instantOfMinute(ends),
    closesSoon: state === 'open' && ends !== undefined && ends - now <= CLOSES_SOON_MINUTES,
    holiday: timetable.special?.[today] ? undefined : holidayOn(today),
  };
}
