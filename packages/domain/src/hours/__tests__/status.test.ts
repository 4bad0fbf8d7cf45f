import fc from 'fast-check';
import OsmHours from 'opening_hours';
import { describe, expect, test } from 'vitest';

import { dateOfDay, DAY_MS, MINUTE_MS, timeOfMinutes } from '../bangkok-clock';
import { holidayCalendar } from '../holidays';
import { statusAt } from '../status';
import { toTimetable } from '../timetable';

// The oracle reads the process's own zone.
process.env.TZ = 'Asia/Bangkok';

const songkran = { date: '04-13', nameTh: 'วันสงกรานต์', nameEn: 'Songkran' };
const holidayOn = holidayCalendar([
  songkran,
  { date: '2027-02-21', nameTh: 'วันมาฆบูชา', nameEn: 'Makha Bucha' },
]);
const at = (text) => Date.parse(`${text}+07:00`);
const daily = (open, close) => [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, open, close }));
const timetable = (facts) =>
  toTimetable({ hours: [], is24h: false, closedOnHolidays: false, specialHours: [], ...facts });
const status = (facts, time) => statusAt(timetable(facts), at(time), holidayOn);

// 2027-01-04 is a Monday.
describe('weekly hours', () => {
  test.each([
    ['08:59', 'closed', '2027-01-04T09:00', false],
    ['09:00', 'open', '2027-01-04T18:00', false],
    ['16:59', 'open', '2027-01-04T18:00', false],
    ['17:00', 'open', '2027-01-04T18:00', true],
    ['18:00', 'closed', '2027-01-05T09:00', false],
  ])('09:00-18:00 at %s is %s', (time, state, change, closesSoon) => {
    expect(status({ hours: daily('09:00', '18:00') }, `2027-01-04T${time}`)).toEqual({
      state,
      changesAt: at(change),
      closesSoon,
    });
  });

  test('an overnight range belongs to the day it opens', () => {
    const hours = [{ weekday: 1, open: '20:00', close: '02:00' }];
    expect(status({ hours }, '2027-01-04T01:00').state).toBe('closed');
    expect(status({ hours }, '2027-01-05T01:00').state).toBe('open');
  });

  test.each(['24:00', '00:00', '23:59'])('a close of %s is midnight, and joins the next range', (close) => {
    const hours = [
      { weekday: 6, open: '09:00', close },
      { weekday: 0, open: '00:00', close: '03:00' },
    ];
    expect(status({ hours }, '2027-01-09T23:59')).toMatchObject({
      state: 'open',
      changesAt: at('2027-01-10T03:00'),
    });
  });

  test('no ranges is unknown, and the 24-hour flag wins over ranges', () => {
    expect(status({}, '2027-01-04T12:00')).toEqual({ state: 'unknown', closesSoon: false });
    expect(status({ is24h: true, hours: daily('09:00', '10:00') }, '2027-01-04T02:00')).toEqual({
      state: 'open',
      closesSoon: false,
    });
  });
});

describe('special days', () => {
  test('a dated closure shuts a 24-hour place', () => {
    const facts = { is24h: true, specialHours: [{ date: '2027-01-05', ranges: [] }] };
    expect(status(facts, '2027-01-04T23:30')).toMatchObject({ state: 'open', closesSoon: true });
    expect(status(facts, '2027-01-05T02:00')).toMatchObject({
      state: 'closed',
      changesAt: at('2027-01-06T00:00'),
    });
  });

  test('a holiday is named, and shuts only the places that close on holidays', () => {
    const hours = daily('09:00', '18:00');
    expect(status({ hours }, '2031-04-13T10:00')).toMatchObject({ state: 'open', holiday: songkran });
    expect(status({ hours, closedOnHolidays: true }, '2027-02-21T10:00').state).toBe('closed');
    expect(status({ hours, closedOnHolidays: true }, '2028-02-21T10:00').state).toBe('open');
  });

  test('an exception outranks the holiday', () => {
    const specialHours = [{ date: '2027-04-13', ranges: [{ open: '10:00', close: '12:00' }] }];
    expect(status({ closedOnHolidays: true, specialHours }, '2027-04-13T10:00')).toMatchObject({
      state: 'open',
      holiday: undefined,
    });
  });

  test('a closure of a place with unknown hours promises no opening time', () => {
    const facts = { specialHours: [{ date: '2027-01-05', ranges: [] }] };
    expect(status(facts, '2027-01-05T10:00')).toEqual({ state: 'closed', closesSoon: false });
    expect(status(facts, '2027-01-06T10:00').state).toBe('unknown');
  });
});

const range = fc
  .tuple(fc.integer({ min: 0, max: 47 }), fc.integer({ min: 1, max: 47 }))
  .map(([start, length]) => ({
    open: timeOfMinutes(start * 30),
    close: timeOfMinutes((start + length) * 30),
  }));
const week = fc.array(
  fc.tuple(fc.integer({ min: 0, max: 6 }), range).map(([weekday, times]) => ({ weekday, ...times })),
  { minLength: 1, maxLength: 14, size: 'max' },
);
const START = at('2027-04-08T00:00');
const instant = fc
  .tuple(fc.integer({ min: 0, max: 7 * 48 }), fc.constantFrom(0, -1, 1, 754_321))
  .map(([halfHours, nudge]) => START + halfHours * 30 * MINUTE_MS + nudge);

test('status and next change agree with opening_hours on random weeks', () => {
  fc.assert(
    fc.property(week, instant, (hours, now) => {
      // One oracle for each range, since in one value a later rule would cut an earlier overnight range.
      const oracles = hours.map(
        ({ weekday, open, close }) =>
          new OsmHours(`${['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'][weekday]} ${open}-${close}`),
      );
      const isOpen = (time) => oracles.some((oracle) => oracle.getState(new Date(time)));
      const edges = oracles.flatMap((oracle) =>
        oracle
          .getOpenIntervals(new Date(now), new Date(now + 9 * DAY_MS))
          .flatMap(([from, to]) => [+from, +to]),
      );
      const changesAt = edges.sort((a, b) => a - b).find((edge) => isOpen(edge) !== isOpen(now));
      expect(statusAt(timetable({ hours }), now, holidayOn)).toMatchObject({
        state: isOpen(now) ? 'open' : 'closed',
        changesAt,
      });
    }),
    { numRuns: 200 },
  );
});

test('exceptions and holidays agree with a list of every opening', () => {
  const firstDay = Math.ceil(START / DAY_MS);
  const specialDays = fc.uniqueArray(
    fc.record({
      date: fc.integer({ min: -1, max: 8 }).map((day) => dateOfDay(firstDay + day)),
      ranges: fc.array(range, { maxLength: 2 }),
    }),
    { selector: ({ date }) => date },
  );
  const places = fc.record({
    hours: week,
    is24h: fc.boolean(),
    closedOnHolidays: fc.boolean(),
    specialHours: specialDays,
  });
  fc.assert(
    fc.property(places, instant, (place, now) => {
      const openings = Array.from({ length: 40 }, (_, day) => dateOfDay(firstDay + day - 2)).flatMap(
        (date) => {
          const usual = place.is24h
            ? [{ open: '00:00', close: '24:00' }]
            : place.hours.filter(({ weekday }) => weekday === new Date(date).getUTCDay());
          const ranges =
            place.specialHours.find((day) => day.date === date)?.ranges ??
            (place.closedOnHolidays && date === '2027-04-13' ? [] : usual);
          return ranges.map(({ open, close }) => [
            at(`${date}T${open}`),
            at(`${date}T${close}`) + (close <= open ? DAY_MS : 0),
          ]);
        },
      );
      const isOpen = (time) => openings.some(([from, to]) => from <= time && time < to);
      const change = openings
        .flat()
        .sort((a, b) => a - b)
        .find((edge) => edge > now && isOpen(edge) !== isOpen(now));
      const { state, changesAt } = statusAt(timetable(place), now, holidayOn);
      expect(state).toBe(isOpen(now) ? 'open' : 'closed');
      if (state === 'closed' || change < now + 7 * DAY_MS) expect(changesAt).toBe(change);
    }),
    { numRuns: 500 },
  );
});
