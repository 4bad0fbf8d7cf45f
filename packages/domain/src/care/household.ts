import type { CareItem, CareRecord, Home, Pet, WeightEntry } from './records';

/** One owner's records, by kind. */
export interface Household {
  home: Home;
  pets: Pet[];
  items: CareItem[];
  weights: WeightEntry[];
}

export function householdOf(records: Iterable<CareRecord>): Household {
  const household: Household = {
    home: { kind: 'home', id: 'home', name: '', stamp: 0 },
    pets: [],
    items: [],
    weights: [],
  };
  for (const record of records) {
    if (record.kind === 'home') household.home = record;
    else if (record.kind === 'pet') household.pets.push(record);
    else if (record.kind === 'item') household.items.push(record);
    else household.weights.push(record);
  }
  return household;
}

/** What the owner sees: nothing deleted or withdrawn, and the newest pet first. */
export function visiblePart({ home, pets, items, weights }: Household): Household {
  const livePets = pets
    .filter((pet) => pet.deletedAt === null)
    .sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1));
  const petIds = new Set(livePets.map((pet) => pet.id));
  return {
    home,
    pets: livePets,
    items: items.filter(
      (item) => petIds.has(item.petId) && item.deletedAt === null && item.status !== 'withdrawn',
    ),
    weights: weights.filter((weight) => petIds.has(weight.petId)),
  };
}
