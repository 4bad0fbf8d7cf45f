import { metresBetween } from '../geo/position';
import type { HolidayCalendar } from '../hours/holidays';
import { statusAt } from '../hours/status';
import { areaTextOf, chipBits, nameTextOf } from './facets';
import { findPlaces, type Hit, type PlaceSource } from './find-places';
import type { NearbyPin, Pin } from './pin';
import type { DirectoryQuery, DirectoryReply } from './query';

// Folding a name costs far more than searching it, and each key press searches the same pins.
const foldedTexts = new WeakMap<Pin, string>();

function foldedTextOf(pin: Pin): string {
  const text = foldedTexts.get(pin) ?? `${nameTextOf(pin)}|${areaTextOf(pin)}`;
  foldedTexts.set(pin, text);
  return text;
}

function listOfPins(pins: readonly Pin[], holidayOn: HolidayCalendar): PlaceSource<Pin> {
  return {
    chipsOf: chipBits,
    hasText: (pin, folded) => foldedTextOf(pin).includes(folded),
    stateOf: (pin, at) => statusAt(pin.timetable, at, holidayOn).state,
    nearest: ({ from, withinM, count, accepts, hasWords, among }) =>
      pins
        .filter((pin) => (!among || among.has(pin.id)) && accepts(pin) && hasWords(pin))
        .map((place) => ({ place, distanceM: metresBetween(from, place) }))
        .filter(({ distanceM }) => distanceM <= withinM)
        .sort((a, b) => a.distanceM - b.distanceM || (a.place.id < b.place.id ? -1 : 1))
        .slice(0, count),
  };
}

const withDistance = ({ place, distanceM }: Hit<Pin>): NearbyPin => ({
  ...place,
  distanceM: Math.round(distanceM),
});

/** Answers a query from saved pins, as the server would if they were all the places there are. */
export function queryPins(
  pins: readonly Pin[],
  query: DirectoryQuery,
  holidayOn: HolidayCalendar,
  giftProviderIds?: ReadonlySet<string>,
): DirectoryReply {
  const { items, truncated, beyond } = findPlaces(listOfPins(pins, holidayOn), query, giftProviderIds);
  return { items: items.map(withDistance), truncated, ...(beyond && { beyond: beyond.map(withDistance) }) };
}

/** The saved pins that the server's reply would have listed if they were still as saved. */
export function unlistedPins(
  saved: readonly Pin[],
  query: DirectoryQuery,
  reply: DirectoryReply,
  holidayOn: HolidayCalendar,
  giftProviderIds?: ReadonlySet<string>,
): Pin[] {
  const listed = [...reply.items, ...(reply.beyond ?? [])];
  const listedIds = new Set(listed.map(({ id }) => id));
  const merged = [...listed, ...saved.filter(({ id }) => !listedIds.has(id))];
  const { items, beyond = [] } = findPlaces(listOfPins(merged, holidayOn), query, giftProviderIds);
  return [...items, ...beyond].map(({ place }) => place).filter(({ id }) => !listedIds.has(id));
}
