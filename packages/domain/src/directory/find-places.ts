import type { Position } from '../geo/position';
import type { OpenState } from '../hours/status';
import { searchWords } from '../text/search-text';
import { categoryBits } from './facets';
import { type DirectoryQuery, MAX_PINS } from './query';

const PINS_BEYOND_RADIUS = 5;

export interface Hit<Place> {
  place: Place;
  distanceM: number;
}

/** One search for the nearest places that pass both of its tests. */
export interface Search<Place> {
  from: Position;
  withinM: number;
  count: number;
  accepts: (place: Place) => boolean;
  /** The costlier test, best left until last. */
  hasWords: (place: Place) => boolean;
  /** What the tests ask for, so that an index can skip places that cannot pass. */
  chips: number;
  words: readonly string[];
  /** The only places to consider. */
  among: ReadonlySet<string> | undefined;
}

/** Places to query: the phone's saved pins, or the server's index. */
export interface PlaceSource<Place> {
  chipsOf: (place: Place) => number;
  hasText: (place: Place, folded: string) => boolean;
  stateOf: (place: Place, at: number) => OpenState;
  /** Nearest first, and by id at one spot. */
  nearest: (search: Search<Place>) => Hit<Place>[];
}

export interface Found<Place> {
  items: Hit<Place>[];
  truncated: boolean;
  beyond?: Hit<Place>[];
}

/** Filters, then sorts, then caps, so that an open hospital is found behind any number of closed ones. */
export function findPlaces<Place>(
  source: PlaceSource<Place>,
  query: DirectoryQuery,
  giftProviderIds: ReadonlySet<string> = new Set(),
): Found<Place> {
  const { categories, status, at, radiusKm, giftId } = query;
  const typed = query.q?.trim();
  const chips = categories?.length ? categoryBits(categories) : 0;
  const among = giftId ? giftProviderIds : undefined;
  const withinM = typed || among || radiusKm === 'any' ? Infinity : radiusKm * 1000;

  const nearest = (words: string[], reach: number, count: number): Hit<Place>[] => {
    const accepts = (place: Place): boolean =>
      (chips === 0 || (source.chipsOf(place) & chips) !== 0) &&
      (!status || source.stateOf(place, at) === status);
    const hasWords = (place: Place): boolean => words.every((word) => source.hasText(place, word));
    return source.nearest({ from: query, withinM: reach, count, accepts, hasWords, chips, words, among });
  };

  // The whole phrase comes first: word by word, "Bang Na" would match "Watthana, Bangkok".
  const words = typed ? searchWords(typed) : [];
  if (typed && words.length === 0) return { items: [], truncated: false };
  let hits = nearest(typed ? [words.join('')] : [], withinM, MAX_PINS + 1);
  if (hits.length === 0 && words.length > 1) hits = nearest(words, withinM, MAX_PINS + 1);

  if (hits.length === 0 && withinM < Infinity)
    return { items: [], truncated: false, beyond: nearest([], Infinity, PINS_BEYOND_RADIUS) };
  return { items: hits.slice(0, MAX_PINS), truncated: hits.length > MAX_PINS };
}
