import { plainDigits } from '@petcare/domain/text/plain-digits';

/** "9", "930" and "9.30" as `HH:mm`. Anything else is left as it is, for the form to point out. */
export function tidyTime(typed: string): string {
  const [, hour, minute = '00'] = /^(\d\d?)(?:[.:]?(\d\d))?$/.exec(plainDigits(typed).trim()) ?? [];
  return hour ? `${hour.padStart(2, '0')}:${minute}` : typed;
}
