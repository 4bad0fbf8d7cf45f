import { createHash } from 'node:crypto';

import type { ProviderFacts } from '@petcare/domain/directory/provider';

/** From the most trusted to the least. */
export const ORIGINS = ['sheet', 'osm', 'overture'] as const;

export type Origin = (typeof ORIGINS)[number];

/** What a row says. A fact that it leaves blank is absent. */
export type StatedFacts = Partial<Omit<ProviderFacts, 'districtGuessed'>>;

export type PlaceFacts = StatedFacts & Pick<ProviderFacts, 'categories' | 'lat' | 'lng'>;

/** One row of a file. */
export interface IncomingPlace {
  origin: Origin;
  ref?: string;
  facts: PlaceFacts;
}

/** What one row, under one ref, last said about a place. */
export interface Listing {
  origin: Origin;
  ref: string;
  facts: StatedFacts;
  /** Higher for the place's listing that changed more recently. */
  turn: number;
}

const MADE_REF_PREFIX = 'auto-';

export const isMadeRef = (ref: string): boolean => ref.startsWith(MADE_REF_PREFIX);

/** Gives each row without a ref one made from its name and position, so that the same file finds it again. */
export function refMaker(): (place: IncomingPlace) => string {
  const uses = new Map<string, number>();
  return ({ ref, facts: { nameTh, nameEn, lat, lng } }) => {
    if (ref) return ref;
    const identity = JSON.stringify([nameTh ?? nameEn, lat.toFixed(5), lng.toFixed(5)]);
    const made = MADE_REF_PREFIX + createHash('sha256').update(identity).digest('hex').slice(0, 16);
    const use = (uses.get(made) ?? 0) + 1;
    uses.set(made, use);
    return use === 1 ? made : `${made}-${use}`;
  };
}

export const placeName = ({ nameTh, nameEn }: StatedFacts): string => nameTh || nameEn || '';
