import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const DATE = 'YYYY-MM-DD';

/** The time of day at which scheduled care falls due. */
export const CARE_TIME = '09:00';

/** The plain date of an instant, in the device's zone. */
export const localDate = (instant: number): string => dayjs(instant).format(DATE);

export const localTime = (instant: number): string => dayjs(instant).format('HH:mm');

export const localInstant = (date: string, time: string): number => dayjs(`${date}T${time}`).valueOf();

/** Calendar arithmetic, free of any zone. A month after the 31st is the last day of a shorter month. */
export const addToDate = (date: string, amount: number, unit: 'week' | 'month'): string =>
  dayjs.utc(date).add(amount, unit).format(DATE);

export const weeksBetween = (from: string, to: string): number => dayjs.utc(to).diff(dayjs.utc(from), 'week');
