import { expect, test } from 'vitest';

import { localDate } from '../dates';
import { householdOf, visiblePart } from '../household';
import { canUndo, editedItem, markedDone, skipped, undone } from '../items';
import { savedPet } from '../pets';
import { type CareItem, type Pet, recordSchema } from '../records';
import { answered, pastVaccines, scheduled } from '../schedule';
import { BUILT_IN_STEPS } from '../templates';
import { dueSoon, isOpen, itemTitle } from '../timeline';
import { applied, at, fieldsDue, inEachZone, itemDue, PET, timeAt } from './samples';

const TODAY = '2027-01-06';
const TIME = timeAt(`${TODAY}T12:00`);
const DONE = { date: TODAY, notes: '' };
const scheduleOf = (pet: Pet, items: CareItem[] = []) => scheduled(pet, BUILT_IN_STEPS, items, TIME.now);
const step = (items: CareItem[], id: string) => items.findLast((item) => item.templateStepId === id)!;
const ADULT = { ...PET, birthDate: '2021-03-10' };

inEachZone(() => {
  test.for(['00:30', '23:59'])('a dog of 8 weeks has its first vaccine due today, at %s', (time) => {
    const items = scheduled(PET, BUILT_IN_STEPS, [], at(`${TODAY}T${time}`));
    expect(dueSoon(items)[0]).toMatchObject({ templateStepId: 'core-8w', dueAt: at(TODAY) });
    expect(step(items, 'rabies-yearly')).toMatchObject({
      dueAt: at('2027-11-10'),
      repeatUnit: 'year',
      repeatEvery: 1,
    });
    for (const item of items) expect(recordSchema.parse(item)).toEqual(item);
  });
});

test("an adult's vaccines are overdue, and its parasite care starts today", () => {
  const items = scheduleOf(ADULT);
  expect(pastVaccines(items, PET.id, TIME.now)).toHaveLength(8);
  expect(step(items, 'deworming').dueAt).toBe(at(TODAY));
});

test('the checklist records only what was given, and counts boosters from the last one', () => {
  const items = scheduleOf(ADULT);
  const [core, rabies] = [step(items, 'core-8w'), step(items, 'rabies-yearly')];
  expect(answered(core, { id: core.id, given: true }, [], TIME)).toMatchObject([
    { status: 'done', doneAt: core.dueAt },
  ]);
  expect(answered(core, { id: core.id, given: false }, [], TIME)).toMatchObject([
    { status: 'skipped', doneAt: null },
  ]);
  expect(answered(rabies, { id: rabies.id, given: true, lastGivenOn: '2026-08-20' }, [], TIME)).toMatchObject(
    [
      { status: 'done', dueAt: at('2026-08-20'), doneAt: at('2026-08-20') },
      { status: 'open', dueAt: at('2027-08-20') },
    ],
  );
});

test('regenerating moves open template items and nothing else', () => {
  const cat: Pet = { ...PET, species: 'cat' };
  let items = [...scheduleOf(cat), itemDue(at(TODAY))];
  expect(scheduleOf(cat, items)).toEqual([]);
  items = applied(items, [
    ...markedDone(step(items, 'core-8w'), DONE, [], TIME),
    ...skipped(step(items, 'core-12w'), [], TIME),
    ...markedDone(step(items, 'rabies-yearly'), DONE, [], TIME),
  ]);
  const changes = scheduleOf({ ...PET, birthDate: '2026-11-18' }, items);
  expect(
    changes.map((item) => `${item.templateStepId} ${item.deletedAt ? 'removed' : localDate(item.dueAt)}`),
  ).toEqual([
    'core-16w 2027-03-10',
    'core-26w 2027-05-19',
    'rabies-12w 2027-02-10',
    'rabies-16w 2027-03-10',
    'booster-yearly 2027-11-17',
    'deworming 2027-01-13',
    'flea-tick 2027-01-13',
    'leukaemia-8w removed',
    'leukaemia-12w removed',
  ]);
});

test('undo withdraws the next repeat for 24 hours, and doing it again brings back one', () => {
  const series = markedDone(itemDue(at('2027-01-05')), DONE, [], TIME);
  const done = series[0]!;
  expect(markedDone(done, DONE, series, TIME)).toEqual([]);
  expect(canUndo(done, series, at('2027-01-07T12:01'))).toBe(false);
  expect(canUndo(done, applied(series, skipped(series[1]!, series, TIME)), TIME.now)).toBe(false);
  const reopened = applied(series, undone(done, series, timeAt('2027-01-07T11:59')));
  expect(visiblePart(householdOf([PET, ...reopened])).items).toMatchObject([
    { id: done.id, status: 'open', doneAt: null },
  ]);
  const moved = editedItem(reopened[0]!, fieldsDue(at('2027-01-09')), TIME);
  const again = applied(reopened, markedDone(moved, DONE, reopened, TIME));
  expect(again.filter(isOpen)).toMatchObject([{ id: series[1]!.id, dueAt: at('2027-02-09') }]);
});

test("changing only the time of February's item keeps the series on the 31st", () => {
  const [, february] = skipped(itemDue(at('2027-01-31')), [], TIME);
  const later = editedItem(february!, fieldsDue(at('2027-02-28T17:00')), TIME);
  expect(skipped(later, [], TIME)[1]!.dueAt).toBe(at('2027-03-31T17:00'));
});

test("an item keeps both of its template's titles until it is renamed", () => {
  const item = step(scheduleOf(PET), 'deworming');
  const titled = (title: string) => editedItem(item, fieldsDue(item.dueAt, { title }), TIME);
  expect(itemTitle(titled('Deworming'), 'th')).toBe('ถ่ายพยาธิ');
  expect(itemTitle(titled('ยาเม็ด'), 'en')).toBe('ยาเม็ด');
});

test('the weight history has an entry for each day on which the weight changed', () => {
  let household = householdOf([]);
  for (const [day, weightKg] of [
    ['01', 40],
    ['01', 4],
    ['02', 4],
    ['03', 4.2],
    ['04', null],
  ] as const) {
    const { pets, weights } = household;
    const saved = savedPet(PET.id, { ...PET, weightKg }, { pet: pets[0], weights }, timeAt(`2027-01-${day}`));
    household = householdOf(new Map([...weights, ...saved].map((record) => [record.id, record])).values());
  }
  expect(household.weights).toMatchObject([
    { date: '2027-01-01', kg: 4 },
    { date: '2027-01-03', kg: 4.2 },
  ]);
  expect(visiblePart({ ...household, pets: [{ ...PET, deletedAt: 1 }] }).weights).toEqual([]);
});
