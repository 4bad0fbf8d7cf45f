import { expect, test } from 'vitest';

import { holidayInputSchema } from '../holiday-input';
import { yearWithoutMovingHolidays } from '../missing-holidays';

const on = (date: string) => ({ date, nameTh: 'วันหยุด', nameEn: 'Holiday' });

test.each([
  ['2027-01-06', undefined],
  ['2027-09-02', undefined],
  ['2027-09-03', '2028'],
  ['2028-12-01', '2028'],
])('with only the moving holidays of 2027, on %s the year to ask for is %s', (today, year) => {
  expect(yearWithoutMovingHolidays([on('04-13'), on('2027-02-21')], Date.parse(`${today}T00:00+07:00`))).toBe(
    year,
  );
});

test.each([
  ['04-13', '04-13'],
  ['2570-02-21', '2027-02-21'],
  ['21 ก.พ. 2570', '2027-02-21'],
  ['2027-02-29', undefined],
  ['13-04', undefined],
])('the holiday date %s is stored as %s', (typed, stored) => {
  expect(holidayInputSchema.safeParse(on(typed)).data?.date).toBe(stored);
});
