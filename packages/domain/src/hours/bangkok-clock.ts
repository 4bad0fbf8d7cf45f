// Thailand has no daylight saving, so its clock is a fixed offset and needs no time zone data.
const OFFSET_MINUTES = 7 * 60;
const THURSDAY = 4;

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 24 * 60;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

/** Whole minutes since 1970-01-01 00:00 on a Bangkok wall clock. */
export const bangkokMinute = (instant: number): number => Math.floor(instant / MINUTE_MS) + OFFSET_MINUTES;

export const instantOfMinute = (minute: number): number => (minute - OFFSET_MINUTES) * MINUTE_MS;

/** Whole days since 1970-01-01 on a Bangkok calendar. */
export const bangkokDay = (instant: number): number => Math.floor(bangkokMinute(instant) / DAY_MINUTES);

/** 0 is Sunday. */
export const weekdayOfDay = (day: number): number => (((day + THURSDAY) % 7) + 7) % 7;

export const dateOfDay = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);

export const dayOfDate = (date: string): number => Date.parse(date) / DAY_MS;

export const minutesOfTime = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** `HH:mm`. Midnight at the end of a day is 24:00, and later minutes start again from 00:01. */
export function timeOfMinutes(minutes: number): string {
  const inDay = minutes > DAY_MINUTES ? minutes % DAY_MINUTES : minutes;
  return [Math.floor(inDay / 60), inDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}
