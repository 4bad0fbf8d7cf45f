import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import OsmHours from 'opening_hours';
import { describe, expect, test } from 'vitest';

import { DAY_MS, timeOfMinutes } from '../bangkok-clock';
import { openingHoursSchema } from '../opening-hours';
import { readHours } from '../read-hours';
import { readSpecialHours, writeSpecialHours } from '../special-hours-text';
import { statusAt } from '../status';
import { toTimetable } from '../timetable';
import { writeHours } from '../write-hours';

process.env.TZ = 'Asia/Bangkok';

const lines = (path) => readFileSync(path, 'utf8').trimEnd().split('\n');
const meaning = (text) => {
  const reading = readHours(text);
  return reading.understood ? writeHours(reading) : 'unknown';
};

/** Compares each half hour of a week with the reference implementation of OSM's syntax. */
function expectSameWeek(reading, osm) {
  const [oracle, timetable] = [new OsmHours(osm), toTimetable({ ...reading, specialHours: [] })];
  const moments = Array.from(
    { length: 7 * 48 },
    (_, step) => Date.parse('2027-01-04') + (step * DAY_MS) / 48,
  );
  expect(moments.map((moment) => statusAt(timetable, moment, () => undefined).state === 'open')).toEqual(
    moments.map((moment) => oracle.getState(new Date(moment))),
  );
}

function expectValidOrRefused(text) {
  const reading = readHours(text);
  if (!reading.understood) return expect(reading.reason).not.toBe('');
  openingHoursSchema.parse({ ...reading, specialHours: [] });
  expect(readHours(writeHours(reading))).toEqual(reading);
}

test.each(
  lines(new URL('fixtures/hours.tsv', import.meta.url))
    .slice(1)
    .map((line) => line.split('\t')),
)('%s means %s', (text, means) => {
  const reading = readHours(text);
  expect(reading.understood).toBe(means !== 'unknown');
  if (!reading.understood) return;
  const [osm, holidays] = means.split(', and ');
  expectSameWeek(reading, osm);
  expect([reading.is24h, reading.closedOnHolidays]).toEqual([osm === '24/7', holidays !== undefined]);
});

test.each([
  ['9.00-18.00 น. จันทร์-ศุกร์, 10.00-14.00 น. เสาร์', 'Mo-Fr 09:00-18:00; Sa 10:00-14:00'],
  ['จ-ศ 9.00-18.00 พักเที่ยง 12.00-13.00', 'Mo-Fr 09:00-12:00,13:00-18:00'],
  ['เปิดทุกวันจันทร์-เสาร์ 9.00-18.00', 'Mo-Sa 09:00-18:00'],
  ['ทุกวัน จันทร์-ศุกร์ 9.00-18.00', 'Mo-Fr 09:00-18:00'],
  ['หยุดวันจันทร์ เปิดอังคาร-อาทิตย์ 9.00-18.00', 'Tu-Su 09:00-18:00'],
  ['10.00-20.00 หยุดวันอาทิตย์และวันหยุดนักขัตฤกษ์', 'Mo-Sa 10:00-20:00; PH off'],
  ['ทุกวัน 18.00 ถึงเที่ยงคืน', 'Mo-Su 18:00-24:00'],
  ['จันทร์-ศุกร์\n9.00-18.00\nเสาร์อาทิตย์\n10.00-16.00', 'Mo-Fr 09:00-18:00; Sa-Su 10:00-16:00'],
  ['Daily 9:00-20:00, Sun 9:00-12:00', 'Mo-Sa 09:00-20:00; Su 09:00-12:00'],
  ['Mon-Fri: 9-5pm | Sat: 1-5pm | Sun: Closed', 'Mo-Fr 09:00-17:00; Sa 13:00-17:00'],
  ['Mo-Fr 08:00-12:00, We 14:00-18:00', 'Mo-Tu,Th-Fr 08:00-12:00; We 08:00-12:00,14:00-18:00'],
  ['Mo-Fr 08:00-12:00; We 14:00-18:00', 'Mo-Tu,Th-Fr 08:00-12:00; We 14:00-18:00'],
  ['Fr 18:00-26:00', 'Fr 18:00-02:00'],
  ['24/7; Su off', 'Mo-Sa 00:00-24:00'],
  ['Mo-Su,PH 09:00-18:00', 'Mo-Su 09:00-18:00'],
])('%j is read as %s', (text, osm) => expect(meaning(text)).toBe(osm));

describe('it refuses to guess', () => {
  const UNCLEAR = {
    'a 12-hour clock': [
      'Mo-Sa 10:00-5:00',
      'Su 1:00-16:00',
      'Mon 9-5',
      'sun 7-11',
      'Sat 9-11pm',
      '18.00-12.00',
      '8.00-8.30',
      'Mon 9am-5am',
    ],
    'seasons and weeks of the month': [
      'Apr-Oct 09:00-18:00',
      'Su[1] 09:00-12:00',
      '9.00-18.00 หยุดวันพุธที่ 2 ของเดือน',
    ],
    conditions: [
      '9.00-20.00 ฉุกเฉิน 24 ชม.',
      'Mo-Fr 09:00-18:00 "call first"',
      'Tu-Sa 18:00+',
      'Mo-Fr 09:00-18:00; PH 10:00-12:00',
    ],
    'a day given twice': [
      'Mo-Fr 08:00-12:00; Mo-Fr 14:00-18:00',
      'Mo-Fr 8:30-12:30; Mo,Tu 14:00-16:00',
      'Mo-Sa 09:00-18:00, Sa 09:00-12:00',
      'Mo-Th 8:30-17:30,13:00-13:45',
    ],
    'days and times that pair two ways': [
      '9:00-18:00 Mo-Fr, Sa 10:00-12:00',
      'Mo Fr 9:00-18:00',
      'We-Mo 11:30-15:00; 16:30-22:00',
      'ปิดวันพุธ 12.00-13.00',
      'Mo-We-Fr 9:00-18:00',
    ],
  };
  for (const [kind, texts] of Object.entries(UNCLEAR))
    test.each(texts)(`${kind}: %s`, (text) => expect(meaning(text)).toBe('unknown'));
});

const range = fc
  .tuple(fc.integer({ min: 0, max: 47 }), fc.integer({ min: 1, max: 47 }))
  .map(([start, length]) => ({
    open: timeOfMinutes(start * 30),
    close: timeOfMinutes((start + length) * 30),
  }));

test('any stored week is written in a form that reads back the same', () => {
  const week = fc.array(
    fc.tuple(fc.integer({ min: 0, max: 6 }), range).map(([weekday, times]) => ({ weekday, ...times })),
    { minLength: 1, maxLength: 6 },
  );
  fc.assert(
    fc.property(week, fc.boolean(), (hours, closedOnHolidays) => {
      const facts = { hours, closedOnHolidays, is24h: false, specialHours: [] };
      expect(toTimetable({ ...readHours(writeHours(facts)), specialHours: [] })).toEqual(toTimetable(facts));
    }),
    { numRuns: 300 },
  );
});

test('fuzzed text is read into valid hours or refused with a reason', () => {
  const piece = fc.oneof(
    {
      weight: 12,
      arbitrary: fc.constantFrom(
        ...'Mo|Mo-Fr|Su|PH|จ.|อา.|ทุกวัน|หยุด|เปิด|off|except|พัก|ปิดรับบัตร|24/7|24 ชม.|9.00-18.00|20:00-02:00|23:59|24:00|00:00|47:00|9am|12pm|๙|-|,|;|\n|น.|2027-04-13|..'.split(
          '|',
        ),
      ),
    },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 3 }) },
  );
  fc.assert(
    fc.property(
      fc.array(piece, { maxLength: 8 }),
      fc.constantFrom('', ' '),
      fc.constantFrom(1, 1, 1, 40),
      (pieces, gap, copies) => {
        const text = (pieces.join(gap) + gap).repeat(copies);
        expectValidOrRefused(text);
        expect(readSpecialHours(text)).toHaveProperty('understood');
      },
    ),
    { numRuns: Number(process.env.FUZZ_RUNS ?? 5000) },
  );
});

test.skipIf(!process.env.REAL_DATA_DIR)('irregular real values are read into valid hours or refused', () => {
  lines(join(process.env.REAL_DATA_DIR, 'osm-irregular-hours.txt')).forEach(expectValidOrRefused);
});

describe('special hours', () => {
  const written = '2027-04-13 closed; 2027-04-14 closed; 2027-12-31 09:00-12:00,20:00-02:00';

  test.each([
    written,
    '2027-12-31 09:00-12:00,20:00-02:00 | 2027-04-13..2027-04-14 off',
    '๑๓/๔/๒๕๗๐ - 14 เม.ย. 2570 หยุด\n31/12/2570: 9.00-12.00, 20.00-02.00 น.',
  ])('%j', (text) => {
    expect(writeSpecialHours(readSpecialHours(text).specialHours)).toBe(written);
  });

  test.each([
    ['2027-04-13', 'is not like'],
    ['2027-02-31 closed', 'not a day on the calendar'],
    ['2027-04-13 closed; 2027-04-13 9.00-12.00', 'listed twice'],
    ['2027-01-01..2099-01-01 closed', 'over 120 dates'],
    ['2027-04-13 Mo 09:00-12:00', 'names weekdays'],
  ])('%s is refused', (text, cause) => expect(readSpecialHours(text).reason).toContain(cause));
});
