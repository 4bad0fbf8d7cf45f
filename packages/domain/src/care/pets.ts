import { localDate } from './dates';
import { derivedId } from './derived-id';
import type { PetFields } from './forms';
import type { CareRecord, Pet, WeightEntry } from './records';
import { edited, type WriteTime } from './stamps';

/** The pet as saved, and today's weight entry if its weight changed. A second weighing in a day replaces the first. */
export function savedPet(
  id: string,
  fields: PetFields,
  before: { pet: Pet | undefined; weights: WeightEntry[] },
  time: WriteTime,
): CareRecord[] {
  const pet: Pet = before.pet
    ? edited(before.pet, { ...fields, deletedAt: null }, time)
    : { ...fields, kind: 'pet', id, createdAt: time.now, deletedAt: null, stamp: time.serverNow };
  const kg = pet.weightKg;
  if (kg === null || kg === before.pet?.weightKg) return [pet];

  const date = localDate(time.now);
  const weightId = derivedId(id, `weight ${date}`);
  const earlier = before.weights.find((weight) => weight.id === weightId);
  return [
    pet,
    edited(earlier ?? { kind: 'weight', id: weightId, petId: id, date, kg, stamp: 0 }, { kg }, time),
  ];
}

/** Newest first. */
export function weightHistory(weights: WeightEntry[], petId: string): WeightEntry[] {
  return weights.filter((weight) => weight.petId === petId).sort((a, b) => b.date.localeCompare(a.date));
}
