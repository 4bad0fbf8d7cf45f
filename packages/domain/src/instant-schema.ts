import { z } from 'zod';

const EARLIEST = Date.UTC(2000, 0);
const LATEST = Date.UTC(2200, 0);

/** An ISO instant that an admin sets. The bounds catch a Buddhist year taken for a Gregorian one. */
export const instantSchema = z.iso.datetime({ offset: true, abort: true }).refine((text) => {
  const instant = Date.parse(text);
  return instant >= EARLIEST && instant < LATEST;
}, 'Give a year from 2000 to 2199');
