import type { MapLink } from '@petcare/domain/directory/map-link';
import type { NearbyPin } from '@petcare/domain/directory/pin';
import type { DirectoryQuery } from '@petcare/domain/directory/query';

import type { StatusClock } from '@/i18n/describe-status';
import { useWhereabouts } from '@/stores/whereabouts-store';

import { useNow } from './use-now';
import { type Origin, useOrigin } from './use-origin';
import { type PlaceResults, useHolidays, usePlaces, useStandbyPlaces } from './use-places';

export interface MapSearch {
  link: MapLink;
  origin: Origin;
  clock: StatusClock;
  /** A text or gift search, which ignores the radius. */
  countrywide: boolean;
  results: PlaceResults;
  /** Under Open now, the places that might be open since their hours are unknown. */
  toCheck: NearbyPin[];
  /** More of those match than `toCheck` holds. */
  toCheckCut: boolean;
}

const NO_PINS: NearbyPin[] = [];

/** What the Map screen's link finds at this minute. */
export function useMapSearch(link: MapLink): MapSearch {
  const { categories, open, radiusKm, q, giftId } = link;
  const now = useNow();
  const holidayOn = useHolidays();
  const origin = useOrigin(link.around);
  const userPosition = useWhereabouts((state) => state.position);
  // A chosen time that has passed means now.
  const at = typeof open === 'number' ? Math.max(open, now) : now;

  const area: DirectoryQuery = { lat: origin.position.lat, lng: origin.position.lng, radiusKm, at: now };
  const query: DirectoryQuery = { ...area, categories, q, giftId, at };
  const results = usePlaces(open ? { ...query, status: 'open' } : query, now);
  const unknown = usePlaces(open ? { ...query, status: 'unknown' } : undefined, now);

  const countrywide = !!q || !!giftId;
  const isFiltered = countrywide || !!open || categories.length > 0;
  const isUnplaced = origin.kind === 'bangkok' && origin.locating === 'locating';
  useStandbyPlaces(
    isUnplaced ? undefined : (userPosition ?? origin.position),
    isFiltered ? area : undefined,
    now,
  );

  return {
    link,
    origin,
    clock: { now, at, holidayOn },
    countrywide,
    results,
    toCheck: unknown.beyond ? NO_PINS : unknown.pins,
    toCheckCut: unknown.cut,
  };
}
