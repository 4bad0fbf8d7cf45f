import { holidaySchema } from '../hours/holidays';
import { readDate } from '../text/read-date';
import { textSchema } from '../text-schema';

/** Takes a date as people write it, so that a Buddhist year is not stored as one that never comes. */
export const holidayInputSchema = holidaySchema.extend({
  date: textSchema(40, 1)
    .transform((written) => {
      const reading = readDate(written);
      return 'date' in reading ? reading.date : written;
    })
    .pipe(holidaySchema.shape.date),
});
