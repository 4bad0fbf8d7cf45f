import fc from 'fast-check';
import { expect, test } from 'vitest';

import { householdOf } from '../household';
import { ITEM_STATUSES, REMIND_OFFSETS } from '../records';
import { reminderPlan } from '../reminder-plan';
import { edited, merge } from '../stamps';
import { dueSoon, inDueOrder } from '../timeline';
import { itemDue, PET } from './samples';

const HOUR = 3_600_000;

const versions = fc
  .record({
    title: fc.constantFrom('a', 'b'),
    status: fc.constantFrom(...ITEM_STATUSES),
    stamp: fc.nat(2),
    statusStamp: fc.nat(2),
  })
  .map((changes) => ({ ...itemDue(0), ...changes }));

test('merging gives one result in any order, however often', () => {
  fc.assert(
    fc.property(versions, versions, versions, (a, b, c) => {
      const result = merge(merge(a, b), c);
      expect(merge(merge(c, a), merge(b, a))).toEqual(result);
      expect(result.stamp).toBe(Math.max(a.stamp, b.stamp, c.stamp));
    }),
  );
});

test('an edit beats the version it edits, even on a slow clock', () => {
  const pet = { ...PET, stamp: 5000 };
  expect(merge(pet, edited(pet, { name: 'A' }, { serverNow: 10 }))).toMatchObject({ name: 'A' });
});

test('Due soon is the first five of all open items in order', () => {
  const item = fc.tuple(fc.nat(150), fc.constantFrom('vaccine', 'grooming'));
  fc.assert(
    fc.property(fc.array(item, { maxLength: 40, size: 'max' }), (drawn) => {
      const items = drawn.map(([hour, type], index) => itemDue(hour * HOUR, { type }, index));
      expect(dueSoon(items)).toEqual(inDueOrder(items).slice(0, 5));
    }),
  );
});

test('the plan is the first 60 reminders that walking forward through time meets', () => {
  const item = fc.tuple(fc.integer({ min: -20, max: 200 }), fc.constantFrom(...REMIND_OFFSETS), fc.nat(4));
  fc.assert(
    fc.property(fc.array(item, { maxLength: 150, size: 'max' }), (drawn) => {
      const items = drawn.map(([hour, remindOffsetMin, roll], index) => ({
        ...itemDue(hour * HOUR, { remindOffsetMin }, index),
        status: roll === 0 ? ('skipped' as const) : ('open' as const),
      }));
      const met = new Map<string, number>();
      for (let time = HOUR; time <= 200 * HOUR; time += HOUR)
        for (const { id, status, dueAt, remindOffsetMin } of items)
          if (status === 'open' && !met.has(id) && [dueAt, dueAt - remindOffsetMin * 60_000].includes(time))
            met.set(id, time);
      const plan = reminderPlan(householdOf([PET, ...items]), 0);
      expect(plan.map(({ item: { id }, at }) => [id, at])).toEqual([...met].slice(0, 60));
    }),
    { numRuns: 40 },
  );
});
