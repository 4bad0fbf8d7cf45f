import { expect, test } from 'vitest';

import { readDate } from '../read-date';

test.each([
  '2027-04-13',
  '2570-04-13',
  '2027/4/13',
  '13/04/2570',
  '๑๓/๔/๒๕๗๐',
  '13.4.2027',
  '4/13/2027',
  '13 เม.ย. 2570',
  '13 เมษายน พ.ศ. 2570',
  '13-Apr-2027',
  'April 13, 2027',
  '2027 Apr 13',
])('%s is 13 April 2027', (text) => expect(readDate(text)).toEqual({ date: '2027-04-13' }));

test('a Buddhist year puts the day first, and its leap days are the Gregorian ones', () => {
  expect(readDate('1/2/2570')).toEqual({ date: '2027-02-01' });
  expect(readDate('29/2/2567')).toEqual({ date: '2024-02-29' });
});

test.each([
  ['1/2/2027', 'day or the month first'],
  ['31/2/2567', 'not a day on the calendar'],
  ['13/04/70', 'not a date'],
  ['soon', 'not a date'],
])('%s is refused', (text, cause) =>
  expect(readDate(text)).toEqual({ problem: expect.stringContaining(cause) }),
);
