import { inArray } from 'drizzle-orm';

import type { Database } from '../../database/database';
import { providers } from '../../providers/tables';
import { upsertRows } from '../bulk-rows';
import { duplicatePairs, listings } from '../tables';
import type { Listing } from './listing';
import { listingsOrOwn, type Place, type PlaceState } from './place-state';

export interface Doubt {
  ids: [string, string];
  reason: string;
}

export async function loadStates(database: Database, ids: string[]): Promise<Map<string, PlaceState>> {
  if (ids.length === 0) return new Map();
  const byPlace = new Map(ids.map((id): [string, Listing[]] => [id, []]));
  const stored = await database.select().from(listings).where(inArray(listings.providerId, ids));
  for (const { providerId, ...listing } of stored) byPlace.get(providerId)?.push(listing);
  const places = await database.select().from(providers).where(inArray(providers.id, ids));
  return new Map(
    places.map((place) => [place.id, { place, listings: listingsOrOwn(place, byPlace.get(place.id) ?? []) }]),
  );
}

export const savePlaces = (database: Database, places: Place[]): Promise<void> =>
  upsertRows(database, providers, ['id'], places);

export const saveListings = (database: Database, states: PlaceState[]): Promise<void> =>
  upsertRows(
    database,
    listings,
    ['ref', 'origin'],
    states.flatMap((state) => state.listings.map((listing) => ({ ...listing, providerId: state.place.id }))),
  );

/** Returns how many pairs are new. A pair that an admin has kept apart stays settled. */
export async function queueForReview(database: Database, doubts: Doubt[]): Promise<number> {
  if (doubts.length === 0) return 0;
  const pairs = doubts.map(({ ids, reason }) => {
    const [firstId, secondId] = ids.toSorted() as Doubt['ids'];
    return { firstId, secondId, reason };
  });
  const added = await database
    .insert(duplicatePairs)
    .values(pairs)
    .onConflictDoNothing()
    .returning({ id: duplicatePairs.id });
  return added.length;
}
