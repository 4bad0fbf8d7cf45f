import type { Category } from '@petcare/domain/directory/provider';
import { metresBetween, type Position } from '@petcare/domain/geo/position';

import { type ComparableName, comparableName, oneHoldsOther, resemble } from './place-names';

export interface Spot extends Position {
  nameTh?: string;
  nameEn?: string;
  categories: Category[];
  phone?: string | null;
  /** Filled at first use, since most places have no neighbour to compare with. */
  names?: ComparableName[];
}

/** `doubt` says why an admin should look. Without it, the two are the same place. */
export interface Likeness {
  metres: number;
  doubt?: string;
}

/** Places further apart than this are never compared. */
export const REVIEW_RANGE_M = 300;
const MERGE_RANGE_M = 100;
const ONE_BUILDING_M = 20;
const ONE_POINT_M = 5;

const THAI_LETTER = /[ก-ฮ]/;

function namePairs(a: Spot, b: Spot): [ComparableName, ComparableName][] {
  const namesOf = (spot: Spot): ComparableName[] =>
    (spot.names ??= [spot.nameTh, spot.nameEn].flatMap((name) => (name ? comparableName(name) : [])));
  return namesOf(a).flatMap((x) => namesOf(b).map((y): [ComparableName, ComparableName] => [x, y]));
}

export const haveAlikeNames = (a: Spot, b: Spot): boolean =>
  namePairs(a, b).some(([x, y]) => x.whole === y.whole || resemble(x, y));

/** Undefined for two different places. The answer is the same either way round. */
export function comparePlaces(a: Spot, b: Spot): Likeness | undefined {
  const metres = metresBetween(a, b);
  if (metres > REVIEW_RANGE_M) return undefined;
  const pairs = namePairs(a, b);
  const sameTrade = a.categories.some((category) => b.categories.includes(category));
  const phonesDiffer = Boolean(a.phone && b.phone && a.phone !== b.phone);

  const namesMatch = ([x, y]: [ComparableName, ComparableName]): boolean => {
    // "Animal Hospital" twice says nothing, so only the very same point makes them one.
    if (!x.own && !y.own) return x.whole === y.whole && metres <= ONE_POINT_M && sameTrade && !phonesDiffer;
    if (x.whole === y.whole) return true;
    if (x.own !== y.own || phonesDiffer || (x.species && y.species && x.species !== y.species)) return false;
    // "Happy Pet Shop" beside "Happy Animal Hospital" may be two businesses.
    return sameTrade || (metres <= ONE_BUILDING_M && oneHoldsOther(x.whole, y.whole));
  };
  if (metres <= MERGE_RANGE_M && pairs.some(namesMatch)) return { metres };

  if (pairs.some(([x, y]) => resemble(x, y))) return { metres, doubt: 'Similar names' };
  if (a.phone && a.phone === b.phone) return { metres, doubt: 'Same phone' };
  const namesTellApart = pairs.some(
    ([x, y]) => x.own && y.own && THAI_LETTER.test(x.own) === THAI_LETTER.test(y.own),
  );
  if (metres <= ONE_BUILDING_M && sameTrade && !namesTellApart)
    return { metres, doubt: 'Same category and spot, with names that cannot be compared' };
  return undefined;
}
