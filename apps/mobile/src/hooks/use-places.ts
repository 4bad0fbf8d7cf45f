import type { NearbyPin } from '@petcare/domain/directory/pin';
import type { DirectoryQuery } from '@petcare/domain/directory/query';
import { querySaved, standbyQueries } from '@petcare/domain/directory/saved-places';
import type { Position } from '@petcare/domain/geo/position';
import { holidayCalendar, type HolidayCalendar } from '@petcare/domain/hours/holidays';
import { useMemo } from 'react';

import { loadPlaces, useSavedPlaces } from '@/stores/saved-places-store';

import { type Renewal, useRenewal } from './use-renewal';

export interface PlaceResults extends Renewal {
  /** Nearest first. */
  pins: NearbyPin[];
  /** There is nothing inside the radius, so `pins` are the nearest few outside it. */
  beyond: boolean;
  /** More places match than `pins` holds. */
  cut: boolean;
}

function useServerReply(query: DirectoryQuery | undefined, now: number): Renewal & { cut: boolean } {
  // The passing of a minute renews a query; it does not make it another one.
  const followsClock = query?.at === now;
  const { answer, ...renewal } = useRenewal(
    JSON.stringify({ ...query, at: followsClock ? 'now' : query?.at }),
    async (signal) => query && (await loadPlaces(query, signal)).truncated,
    { now, everyMinute: followsClock && query.status === 'open' },
  );
  return { ...renewal, cut: !!answer };
}

/** Answers at once from the saved places, which the server's reply then brings up to date. */
export function usePlaces(query: DirectoryQuery | undefined, now: number): PlaceResults {
  const saved = useSavedPlaces((state) => state.saved);
  const { cut, ...renewal } = useServerReply(query, now);
  // Callers build the query anew on each render.
  const queryText = JSON.stringify(query);
  const found = useMemo(() => {
    if (!queryText) return { pins: [], beyond: false, truncated: false };
    const { items, beyond = [], truncated } = querySaved(saved, JSON.parse(queryText));
    return { pins: beyond.length > 0 ? beyond : items, beyond: beyond.length > 0, truncated };
  }, [saved, queryText]);
  return { ...renewal, pins: found.pins, beyond: found.beyond, cut: cut || found.truncated };
}

// About a kilometre, so that walking about does not load the same hospitals again.
const coarse = (degrees: number): number => Math.round(degrees * 100) / 100;

/** Saves what no filter asked for and a lost signal would need: the emergency places, and the whole area. */
export function useStandbyPlaces(
  emergencyFrom: Position | undefined,
  area: DirectoryQuery | undefined,
  now: number,
): void {
  const [openTonight, nearest] = emergencyFrom
    ? standbyQueries({ from: { lat: coarse(emergencyFrom.lat), lng: coarse(emergencyFrom.lng) }, now })
    : [];
  useServerReply(openTonight, now);
  useServerReply(nearest, now);
  useServerReply(area, now);
}

export function useHolidays(): HolidayCalendar {
  const holidays = useSavedPlaces((state) => state.saved.holidays);
  return useMemo(() => holidayCalendar(holidays), [holidays]);
}
