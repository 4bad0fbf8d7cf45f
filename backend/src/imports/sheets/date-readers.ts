import { plainDigits } from '@petcare/domain/text/plain-digits';
import { readDate } from '@petcare/domain/text/read-date';

import { BadInput, quoted } from '../bad-input';
import type { CellReader } from './sheet-kind';

const DATE_THEN_TIME =
  /^(?<date>.{8,40}?)(?:T|,? (?:เวลา )?)(?<hour>\d\d?)[:.](?<minute>\d\d)(?<seconds>:\d\d(?:\.\d+)?)? ?(?:น\.?|(?<half>[ap])m)?(?<zone>Z|[+-]\d\d:\d\d)?$/i;

const timeParts = (text: string): Record<string, string | undefined> =>
  DATE_THEN_TIME.exec(plainDigits(text).replace(/\s+/g, ' '))?.groups ?? {};

/** `YYYY-MM-DD`. A year of 2400 or more is Buddhist, and a time after the date is left out. */
export const readDateCell: CellReader<string> = (text) => {
  const reading = readDate((timeParts(text).date ?? text).slice(0, 60));
  if ('problem' in reading) throw new BadInput(reading.problem);
  // A spreadsheet makes 1970 of the short Buddhist year 70.
  if (!/^2[01]/.test(reading.date)) throw new BadInput(`${quoted(text)} is not in the years 2000 to 2199`);
  return reading.date;
};

/** Epoch milliseconds, on Bangkok's clock unless the cell names a zone. A date alone takes `timeOfBareDate`. */
export function instantOf(timeOfBareDate: string): CellReader<number> {
  return (text) => {
    const { hour, minute, seconds = '', half, zone = '+07:00' } = timeParts(text);
    const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
    const time = hour ? `${String(hours).padStart(2, '0')}:${minute}${seconds}` : timeOfBareDate;
    const instant = Date.parse(`${readDateCell(text)}T${time}${zone}`);
    if (Number.isNaN(instant)) throw new BadInput(`${quoted(text)} has no time such as 18:30`);
    return instant;
  };
}
