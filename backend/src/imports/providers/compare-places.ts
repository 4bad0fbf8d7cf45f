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

const namesOf = (spot: Spot): ComparableName[] =>
  (spot.names ??= [spot.nameTh, spot.nameEn].flatMap((name) => (name ? comparableName(name) : [])));

function anyNames(a: Spot, b: Spot, test: (x: ComparableName, y: ComparableName) => boolean): boolean {
  for (const x of namesOf(a)) for (const y of namesOf(b)) if (test(x, y)) return true;
  return false;
}

const canBeToldApart = (x: ComparableName, y: ComparableName): boolean =>
  x.own !== '' && y.own !== '' && x.isThai === y.isThai;

export const haveAlikeNames = (a: Spot, b: Spot): boolean =>
  anyNames(a, b, (x, y) => x.whole === y.whole || resemble(x, y));

/** Undefined for two different places. The answer is the same either way round. */
export function comparePlaces(a: Spot, b: Spot): Likeness | undefined {
  const metres = metresBetween(a, b);
  if (metres > REVIEW_RANGE_M) return undefined;
  const sameTrade = a.categories.some((category) => b.categories.includes(category));
  const phonesDiffer = Boolean(a.phone && b.phone && a.phone !== b.phone);

  const namesMatch = (x: ComparableName, y: ComparableName): boolean => {
    // "Animal Hospital" twice says nothing, so only the very same point makes them one.
    if (!x.own && !y.own) return x.whole === y.whole && metres <= ONE_POINT_M && sameTrade && !phonesDiffer;
    if (x.whole === y.whole) return true;
    if (x.own !== y.own || phonesDiffer || (x.species && y.species && x.species !== y.species)) return false;
    // "Happy Pet Shop" beside "Happy Animal Hospital" may be two businesses.
    return sameTrade || (metres <= ONE_BUILDING_M && oneHoldsOther(x.whole, y.whole));
  };
  if (metres <= MERGE_RANGE_M && anyNames(a, b, namesMatch)) return { metres };

  if (anyNames(a, b, resemble)) return { metres, doubt: 'Similar names' };
  if (a.phone && a.phone === b.phone) return { metres, doubt: 'Same phone' };
  if (metres <= ONE_BUILDING_M && sameTrade && !anyNames(a, b, canBeToldApart))
    return { metres, doubt: 'Same category and spot, with names that cannot be compared' };
  return undefined;
}
