import { A_LEAP_YEAR, holidaySchema } from '@petcare/domain/hours/holidays';
import { plainDigits } from '@petcare/domain/text/plain-digits';
import { eq } from 'drizzle-orm';

import { holidays } from '../../providers/tables';
import { readDateCell } from '../sheets/date-readers';
import { type CellReader, defineSheet } from '../sheets/sheet-kind';

// Exports add these words, because a spreadsheet would turn a bare 04-13 into a date of the current year.
const EVERY_YEAR = 'every year';
const YEARLY_WORDS = /every year|(ของ)?ทุกปี/i;

const readHolidayDate: CellReader<string> = (written) => {
  const text = plainDigits(written).replace(YEARLY_WORDS, '').trim();
  if (/^\d\d-\d\d$/.test(text)) return text;
  const isDayAndMonthName = /^(\d\d?\D+|\D+\d\d?)$/.test(text);
  return isDayAndMonthName ? readDateCell(`${text} ${A_LEAP_YEAR}`).slice(5) : readDateCell(written);
};

export const holidaySheet = defineSheet({
  columns: {
    date: ['day', 'วันที่', 'วัน'],
    name_th: ['Thai name', 'name Thai', 'ชื่อ', 'ชื่อไทย', 'ชื่อภาษาไทย', 'ชื่อวันหยุด', 'วันหยุด'],
    name_en: ['English name', 'name English', 'name', 'holiday', 'ชื่ออังกฤษ', 'ชื่อภาษาอังกฤษ'],
  },
  requiredColumns: ['date'],

  readRow(row) {
    const [nameTh, nameEn] = [row.text('name_th'), row.text('name_en')];
    const date = row.required('date', readHolidayDate);
    const filled = holidaySchema.parse({ date, nameTh: nameTh || nameEn, nameEn: nameEn || nameTh });
    return { filled, given: { ...(nameTh && { nameTh }), ...(nameEn && { nameEn }) } };
  },

  keyOf: ({ filled }) => filled.date,

  async apply(transaction, rows, run) {
    const known = new Map((await transaction.select().from(holidays)).map((day) => [day.date, day]));
    for await (const slice of run.slices('saving', rows))
      for (const { filled, given } of slice.map(({ value }) => value)) {
        const day = known.get(filled.date);
        const { nameTh, nameEn } = { ...day, ...given };
        if (!day) {
          await transaction.insert(holidays).values(filled);
          run.count('added');
        } else if (nameTh !== day.nameTh || nameEn !== day.nameEn) {
          await transaction.update(holidays).set(given).where(eq(holidays.id, day.id));
          run.count('updated');
        } else run.count('unchanged');
      }
  },

  async exportRows(database) {
    const days = await database.select().from(holidays).orderBy(holidays.date);
    return days.map(({ date, nameTh, nameEn }) => ({
      date: date.length === 'MM-DD'.length ? `${date} ${EVERY_YEAR}` : date,
      name_th: nameTh,
      name_en: nameEn,
    }));
  },
});
