import { afterEach, beforeEach, describe, vi } from 'vitest';

import type { ItemFields } from '../forms';
import { newItem } from '../items';
import type { CareItem, Pet } from '../records';

export const idOf = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

/** A wall-clock time in the zone under test. */
export const at = (local: string) => new Date(local.includes('T') ? local : `${local}T09:00`).getTime();

export const timeAt = (local: string) => ({ now: at(local), serverNow: at(local) });

export const PET: Pet = {
  kind: 'pet',
  id: idOf(1),
  name: 'Mali',
  species: 'dog',
  breed: '',
  sex: 'f',
  birthDate: '2026-11-11',
  birthEstimated: false,
  photoId: null,
  weightKg: null,
  notes: '',
  createdAt: 1,
  deletedAt: null,
  stamp: 1,
};

export const fieldsDue = (dueAt: number, changes: Partial<ItemFields> = {}) =>
  ({
    type: 'grooming',
    title: 'Bath',
    dueAt,
    repeatUnit: 'month',
    repeatEvery: 1,
    remindOffsetMin: 0,
    providerId: null,
    ...changes,
  }) as ItemFields;

export const itemDue = (dueAt: number, changes: Partial<ItemFields> = {}, id = 2) =>
  newItem(idOf(id), PET.id, fieldsDue(dueAt, changes), { now: 1, serverNow: 1 });

export const applied = (items: CareItem[], changes: CareItem[]) => [
  ...new Map([...items, ...changes].map((item) => [item.id, item])).values(),
];

/** Santiago's clocks skip midnight, and Lord Howe's move by half an hour. */
export function inEachZone(tests: () => void) {
  describe.each(['Asia/Bangkok', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati'])(
    'in %s',
    (zone) => {
      beforeEach(() => void vi.stubEnv('TZ', zone));
      afterEach(() => void vi.unstubAllEnvs());
      tests();
    },
  );
}
