import type { Pin } from '@petcare/domain/directory/pin';
import {
  bangkokDay,
  bangkokMinute,
  DAY_MINUTES,
  DAY_MS,
  timeOfMinutes,
  weekdayOfDay,
} from '@petcare/domain/hours/bangkok-clock';
import type { HolidayCalendar } from '@petcare/domain/hours/holidays';
import { statusAt } from '@petcare/domain/hours/status';
import { inLanguage, type Language } from '@petcare/domain/language';
import type { TFunction } from 'i18next';

import type { Tone } from '@/design/colors';
import type { IconName } from '@/design/icon-symbols';

import { formatBangkokDate, formatWeekday } from './format-date';
import { dotted } from './place-words';

/** When a status is judged: now, or at the time chosen under "Open at…". */
export interface StatusClock {
  now: number;
  at: number;
  holidayOn: HolidayCalendar;
}

interface StatusWords {
  text: string;
  tone: Tone;
  icon: IconName;
  holiday: string | undefined;
}

/** A Bangkok time, with as much of its date as a reader on the day of `now` needs. */
export function describeMoment(language: Language, instant: number, now: number): string {
  const day = bangkokDay(instant);
  const time = timeOfMinutes(bangkokMinute(instant) - day * DAY_MINUTES);
  const daysAhead = day - bangkokDay(now);
  if (daysAhead === 0) return time;
  if (daysAhead < 7) return `${formatWeekday(language, weekdayOfDay(day), 'short')} ${time}`;
  return `${formatBangkokDate(language, instant, daysAhead < 180 ? 'dayMonth' : 'date')} ${time}`;
}

/** Within a day, "closes 03:00" can only mean one time, and midnight is the 24:00 of the week's table. */
function describeClosing(language: Language, closes: number, { at, now }: StatusClock): string {
  if (closes - at >= DAY_MS) return describeMoment(language, closes, now);
  return timeOfMinutes(bangkokMinute(closes) - bangkokDay(at) * DAY_MINUTES);
}

/** The one source of status words, for rows, cards and pages alike. */
export function describeStatus(
  t: TFunction,
  language: Language,
  { timetable }: Pin,
  clock: StatusClock,
): StatusWords {
  const { now, at, holidayOn } = clock;
  const { state, changesAt, closesSoon, holiday: holidayToday } = statusAt(timetable, at, holidayOn);
  const isNow = at === now;
  const mayDiffer = isNow ? 'mayDiffer' : 'mayDifferThen';
  const holiday =
    holidayToday &&
    dotted(
      t(`places.status.${timetable.closedOnHolidays ? 'holidayClosure' : mayDiffer}`),
      inLanguage(language, holidayToday.nameTh, holidayToday.nameEn),
    );

  if (state === 'unknown')
    return { text: t('places.status.unknown'), tone: 'neutral', icon: 'help', holiday };
  if (state === 'closed') {
    const opens = changesAt && t('places.status.opens', { when: describeMoment(language, changesAt, now) });
    return { text: dotted(t('places.status.closed'), opens || ''), tone: 'error', icon: 'close', holiday };
  }
  const closes = changesAt && describeClosing(language, changesAt, clock);

  // A plain "Open" would be read as open now.
  const open = isNow
    ? t('places.status.open')
    : t('places.status.openThen', { when: describeMoment(language, at, now) });
  if (closesSoon && isNow)
    return {
      text: dotted(open, t('places.status.closesSoon', { when: closes })),
      tone: 'warning',
      icon: 'clock',
      holiday,
    };
  const next = closes ? t('places.status.closes', { when: closes }) : t('places.status.allDay');
  return { text: dotted(open, next), tone: 'success', icon: 'check', holiday };
}
