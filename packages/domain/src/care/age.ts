import { addToDate, localDate, weeksBetween } from './dates';

/** Show `weeks` only while `years` and `months` are both 0. */
export interface Age {
  years: number;
  months: number;
  weeks: number;
}

const monthNumber = (date: string): number => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

/** Whole calendar months. A birth on the 31st completes a month on the last day of a shorter one. */
export function ageOf(birthDate: string, now: number): Age {
  const today = localDate(now);
  // A pet born today in Bangkok is not yet born on a phone further west.
  if (birthDate > today) return { years: 0, months: 0, weeks: 0 };
  const begun = monthNumber(today) - monthNumber(birthDate);
  const months = addToDate(birthDate, begun, 'month') > today ? begun - 1 : begun;
  return { years: Math.floor(months / 12), months: months % 12, weeks: weeksBetween(birthDate, today) };
}

/** The 1st of the month in which a pet of this age was born. */
export function estimatedBirthDate(years: number, months: number, now: number): string {
  return addToDate(`${localDate(now).slice(0, 8)}01`, -(years * 12 + months), 'month');
}
