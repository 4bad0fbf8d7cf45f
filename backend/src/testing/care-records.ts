import { randomUUID } from 'node:crypto';

import type { ItemFields, PetFields } from '@petcare/domain/care/forms';
import { newItem } from '@petcare/domain/care/items';
import type { CareItem, Pet } from '@petcare/domain/care/records';

export const PET_FIELDS: PetFields = {
  name: 'มะลิ',
  species: 'dog',
  breed: 'Bangkaew',
  sex: 'f',
  birthDate: '2026-11-11',
  birthEstimated: false,
  photoId: null,
  weightKg: null,
  notes: '',
};

export const ITEM_FIELDS: ItemFields = {
  type: 'grooming',
  title: 'Bath',
  dueAt: Date.parse('2027-01-31T02:00:00Z'),
  repeatUnit: 'month',
  repeatEvery: 1,
  remindOffsetMin: 0,
  providerId: null,
};

export function petRecord(changes: Partial<Pet> = {}): Pet {
  return {
    ...PET_FIELDS,
    kind: 'pet',
    id: randomUUID(),
    createdAt: 1,
    deletedAt: null,
    stamp: 1,
    ...changes,
  };
}

export function itemRecord(pet: Pet, changes: Partial<CareItem> = {}): CareItem {
  return { ...newItem(randomUUID(), pet.id, ITEM_FIELDS, { now: 1, serverNow: 1 }), ...changes };
}
