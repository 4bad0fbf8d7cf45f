import { isDeepStrictEqual } from 'node:util';

import { UNKNOWN_FACTS } from '@petcare/domain/admin/provider-input';

import type { providers } from '../../providers/tables';
import { joinCredits, verdictOf } from './combine-facts';
import { agree, isEdited, pickGroups, statedGroups, states, withoutBlanks } from './fact-groups';
import { isMadeRef, type Listing, type PlaceFacts, type StatedFacts } from './listing';
import { guessArea } from './place-area';

export type Place = typeof providers.$inferSelect;

export interface PlaceState {
  place: Place;
  listings: Listing[];
}

export type Statement = Omit<Listing, 'turn'>;

export const blankPlace = (id: string, ref: string, { lat, lng }: PlaceFacts): Place => ({
  ...UNKNOWN_FACTS,
  id,
  ref,
  lat,
  lng,
  sample: false,
  editedFields: [],
  revision: 1,
});

/** What is known of a stored place, without its guesses. */
export const knownFacts = (place: Place): StatedFacts =>
  withoutBlanks(place.districtGuessed ? { ...place, district: '', province: '' } : place);

/** A place that was made by hand has no listing, and is trusted as a sheet's row is. */
export const listingsOrOwn = (place: Place, listings: Listing[]): Listing[] =>
  listings.length > 0 ? listings : [{ origin: 'sheet', ref: place.ref, facts: knownFacts(place), turn: 0 }];

function withListing({ place, listings }: PlaceState, { origin, ref, facts }: Statement): Listing[] {
  const earlier = listings.find((listing) => listing.ref === ref && listing.origin === origin);
  const earlierFacts = earlier?.facts ?? {};
  // An exported sheet repeats what open data said. Adopting that would shut out the open data's later updates.
  const isEcho = origin === 'sheet' && listings.some((listing) => listing.ref === ref);
  const news = statedGroups(facts).filter((group) =>
    states(earlierFacts, group)
      ? !agree(facts, earlierFacts, group)
      : !(isEcho && agree(facts, place, group)),
  );
  if (news.length === 0) return listings;
  const turn = Math.max(0, ...listings.map((listing) => listing.turn)) + 1;
  const others = listings.filter((listing) => listing !== earlier);
  return [...others, { origin, ref, facts: { ...earlierFacts, ...pickGroups(facts, news) }, turn }];
}

function withArea(place: Place, verdict: StatedFacts): Place {
  if (isEdited(place.editedFields, 'district')) return place;
  const keepsProvince = verdict.province || isEdited(place.editedFields, 'province');
  const guess = (): Pick<Place, 'district' | 'province'> =>
    guessArea(place, keepsProvince ? place.province : '');
  if (!verdict.district && (place.districtGuessed || !place.district))
    return { ...place, ...guess(), districtGuessed: true };
  return { ...place, districtGuessed: false, province: place.province || guess().province };
}

/**
 * Takes in one row. A field changes only where the listings' verdict on it changes, and never where an admin
 * set it, so a file that is imported again undoes nothing. The parts that did not change keep their identity.
 */
export function afterStatement(state: PlaceState, statement: Statement): PlaceState {
  const { place } = state;
  const listings = withListing(state, statement);
  if (listings === state.listings) return state;
  const [before, after] = [verdictOf(state.listings), verdictOf(listings)];
  after.source = joinCredits([place.source, after.source]);
  const changed = statedGroups(after).filter(
    (group) =>
      !agree(before, after, group) && !agree(place, after, group) && !isEdited(place.editedFields, group),
  );
  const ref = isMadeRef(place.ref) && !isMadeRef(statement.ref) ? statement.ref : place.ref;
  const next = withArea({ ...place, ...pickGroups(after, changed), ref }, after);
  return { place: isDeepStrictEqual(next, place) ? place : next, listings };
}
