import fc from 'fast-check';
import { expect, test } from 'vitest';

import { normalisePhone } from '../../providers/phone';
import { BadInput } from '../bad-input';
import { readWholeNumber } from '../sheets/cell-readers';
import { instantOf, readDateCell } from '../sheets/date-readers';
import { guardFormula, unguardFormula } from '../sheets/formula-guard';

test.each([
  ['02-123-4567', '+6621234567'],
  ['21234567', '+6621234567'],
  ['812345678', '+66812345678'],
  ['66812345678', '+66812345678'],
  ['812345678.0', '+66812345678'],
  ['(+66) 81 234 5678', '+66812345678'],
  ['+66 (0)2 123 4567', '+6621234567'],
  ['โทร. ๐๕๓–๒๑๓๒๗๐ ต่อ ๑๒', '+6653213270;ext=12'],
  ['+6621234567;ext=5', '+6621234567;ext=5'],
  ['0 2123 4567-9', '+6621234567'],
  ['02 123 4567-70 ต่อ 3', '+6621234567;ext=3'],
  ['053-213270, 081-234-5678 ต่อ 9', '+6653213270'],
  ['053 213 270 / 081 234 5678', '+6653213270'],
  ['081-234-5678 (หมอเอ)', '+66812345678'],
  ['081-234-567', undefined],
  ['08-1234-56-78-9-0', undefined],
  ['8.12E+08', undefined],
  ['1669', undefined],
  ['call us', undefined],
])('the phone %s is stored as %s', (written, stored) => {
  expect(normalisePhone(written)).toBe(stored);
});

test.each([
  ['13/4/2570', '2027-04-13T23:59:00+07:00'],
  ['13 เม.ย. 2570 เวลา 9.30 น.', '2027-04-13T09:30:00+07:00'],
  ['2027-04-13 12:05 AM', '2027-04-13T00:05:00+07:00'],
  ['13.04.2027', '2027-04-13T23:59:00+07:00'],
  ['2027-04-13T02:00:00.000Z', '2027-04-13T09:00:00+07:00'],
])('%s is the instant %s', (written, instant) => {
  expect(instantOf('23:59')(written)).toBe(Date.parse(instant));
});

test('unclear numbers, dates and times are refused', () => {
  expect(['1,200', '๑๒๐๐', '1200.0'].map(readWholeNumber)).toEqual([1200, 1200, 1200]);
  for (const text of ['1.200', '1,5', '-3']) expect(() => readWholeNumber(text)).toThrow(BadInput);
  for (const text of ['1970-04-13', '13/4/70', '46125']) expect(() => readDateCell(text)).toThrow(BadInput);
  expect(() => instantOf('00:00')('2027-04-13 25:00')).toThrow(BadInput);
});

test('guarded text never starts a formula, and comes back as it was', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."'=+-@a ") }), (text) => {
      expect(guardFormula(text)).not.toMatch(/^[=+\-@]/);
      expect(unguardFormula(guardFormula(text))).toBe(text);
    }),
  );
});
