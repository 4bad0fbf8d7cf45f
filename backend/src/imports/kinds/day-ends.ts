import { bangkokMinute, MINUTE_MS } from '@petcare/domain/hours/bangkok-clock';

export const START_OF_DAY = '00:00';
export const END_OF_DAY = '23:59:59.999';

/** An instant on Bangkok's clock, as briefly as `instantOf(timeOfBareDate)` reads it back. */
export function writeInstant(instant: Date, timeOfBareDate: string): string {
  const wallClock = bangkokMinute(instant.getTime()) * MINUTE_MS + (instant.getTime() % MINUTE_MS);
  const [date = '', time = ''] = new Date(wallClock)
    .toISOString()
    .replace(/(:00)?\.000Z$|Z$/, '')
    .split('T');
  return time === timeOfBareDate ? date : `${date} ${time}`;
}
