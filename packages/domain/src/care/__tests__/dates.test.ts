import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { ageOf } from '../age';
import { localDate, localTime } from '../dates';
import { itemFormSchema, itemFormValues, petFormSchema, petFormValues } from '../forms';
import { markedDone, skippedMissed } from '../items';
import { nextDueAt } from '../repeats';
import { at, inEachZone, itemDue, PET, timeAt } from './samples';

const DAY = 86_400_000;
const iso = (utc: number) => new Date(utc).toISOString().slice(0, 10);
const dates = fc.integer({ min: 18_000, max: 22_000 }).map((day) => iso(day * DAY));
const monthEnds = fc.tuple(fc.nat(60), fc.nat(3)).map(([month, back]) => iso(Date.UTC(2023, month, -back)));

/** Walks the calendar a day at a time. */
function monthlyAnniversaries(from: string, days: number) {
  const wanted = Number(from.slice(8));
  return Array.from({ length: days }, (_, index) => Date.parse(from) + (index + 1) * DAY)
    .filter((day) => {
      const [date, isLast] = [new Date(day).getUTCDate(), new Date(day + DAY).getUTCDate() === 1];
      return date === wanted || (isLast && date < wanted);
    })
    .map(iso);
}

inEachZone(() => {
  test('age counts the monthly anniversaries that have passed', () => {
    fc.assert(
      fc.property(
        fc.oneof(dates, monthEnds),
        fc.nat(900),
        fc.constantFrom('01:30', '23:59'),
        (born, days, time) => {
          const { years, months, weeks } = ageOf(born, at(`${iso(Date.parse(born) + days * DAY)}T${time}`));
          expect([years * 12 + months, weeks]).toEqual([
            monthlyAnniversaries(born, days).length,
            Math.floor(days / 7),
          ]);
        },
      ),
    );
  });

  test('repeats keep their day and time, however late they are done', () => {
    const units = fc.constantFrom('day', 'week', 'month', 'year');
    fc.assert(
      fc.property(fc.oneof(dates, monthEnds), units, fc.integer({ min: 1, max: 3 }), (first, unit, every) => {
        const anniversaries = monthlyAnniversaries(first, { day: 0, week: 0, month: 500, year: 5600 }[unit]);
        const expected = (count: number) =>
          unit === 'day' || unit === 'week'
            ? iso(Date.parse(first) + count * (unit === 'day' ? 1 : 7) * DAY)
            : anniversaries[count * (unit === 'year' ? 12 : 1) - 1]!;
        const start = itemDue(at(first), { repeatUnit: unit, repeatEvery: every });
        let item = start;
        for (let turn = 1; turn <= 5; turn += 1) {
          item = markedDone(item, { date: '2040-01-01', notes: '' }, [], timeAt('2040-01-01'))[1]!;
          expect([localDate(item.dueAt), localTime(item.dueAt)]).toEqual([expected(turn * every), '09:00']);
        }
        const [, caughtUp] = skippedMissed(start, [], timeAt(`${expected(4 * every)}T09:01`));
        expect(caughtUp!.dueAt).toBe(item.dueAt);
      }),
      { numRuns: 50 },
    );
  });

  test('saving the form again does not move an estimated birth date', () => {
    fc.assert(
      fc.property(dates, fc.nat(20), fc.nat(11), fc.nat(900), (today, years, months, later) => {
        const typed = { name: 'Mali', birthEstimated: true, ageYears: `${years}`, ageMonths: `${months}` };
        const saved = petFormSchema(at(today)).parse({ ...petFormValues(undefined, at(today)), ...typed });
        expect(saved.birthDate).toMatch(/-01$/);
        expect(ageOf(saved.birthDate, at(today))).toMatchObject({ years, months });
        const reopened = at(today) + later * DAY;
        expect(petFormSchema(reopened + DAY).parse(petFormValues({ ...PET, ...saved }, reopened))).toEqual(
          saved,
        );
      }),
    );
  });
});

test('a series worked out abroad loses no month on coming home', () => {
  vi.stubEnv('TZ', 'Asia/Bangkok');
  const item = itemDue(at('2027-01-31'));
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const abroad = nextDueAt(item)!;
  vi.stubEnv('TZ', 'Asia/Bangkok');
  expect(nextDueAt({ ...item, dueAt: abroad })).toBe(at('2027-03-31'));
  vi.unstubAllEnvs();
});

const NOW = at('2027-01-06T00:30');
const petForm = (changes: object) => petFormSchema(NOW).safeParse({ ...petFormValues(PET, NOW), ...changes });

test.for([
  ['29/2/2567', '2024-02-29'],
  ['๒๕๖๗-๐๒-๒๙', '2024-02-29'],
  ['2027-01-06', '2027-01-06'],
  ['31/2/2567', undefined],
  ['2027-01-07', undefined],
  ['7/1/2570', undefined],
  ['0202-01-01', undefined],
  ['', undefined],
])('the birth date %s reads as %s', ([birthDate, stored]) => {
  expect(petForm({ birthDate }).data?.birthDate).toBe(stored);
});

test('the pet form reads typed weights, and names every bad field at once', () => {
  expect(['4,5', '๔.๕', ' '].map((weightKg) => petForm({ weightKg }).data?.weightKg)).toEqual([
    4.5,
    4.5,
    null,
  ]);
  const fieldsOf = (changes: object) =>
    petForm(changes)
      .error?.issues.map(({ path }) => path[0])
      .sort();
  expect(fieldsOf({ name: ' ', weightKg: '1e2', birthDate: '2030-01-01' })).toEqual([
    'birthDate',
    'name',
    'weightKg',
  ]);
  expect(fieldsOf({ birthEstimated: true, ageYears: '', ageMonths: '' })).toEqual(['ageYears']);
});

test('the item form checks the interval only when the item repeats', () => {
  const form = { ...itemFormValues(undefined, 'en', NOW), title: 'Bath', repeatEvery: '0' };
  expect(itemFormSchema.parse(form)).toMatchObject({ dueAt: at('2027-01-06'), repeatEvery: 1 });
  expect(itemFormSchema.safeParse({ ...form, repeatUnit: 'day' }).error?.issues[0]?.path).toEqual([
    'repeatEvery',
  ]);
});
