import { z } from 'zod';

import { type Area, DISTRICTS, PROVINCES } from '../geo/areas';
import type { Position } from '../geo/position';
import { bangkokMinute, instantOfMinute, MINUTE_MS } from '../hours/bangkok-clock';
import { CATEGORIES, type Category } from './provider';
import { DEFAULT_RADIUS_KM, queryParametersSchema, RADII_KM, type RadiusKm } from './query';

/** Everything about the Map screen that a link can open. */
export interface MapLink {
  categories: Category[];
  /** Only places that are open now, or at this instant. */
  open?: 'now' | number;
  radiusKm: RadiusKm;
  q: string;
  giftId?: string;
  /** Where to look instead of around the user: a district or province, or a spot on the map. */
  around?: Area | Position;
  /** The selected place. */
  place?: string;
  list: boolean;
}

const { lat, lng, q, giftId } = queryParametersSchema.shape;

const bangkokTime = z
  .string()
  .transform((wallClock) => `${wallClock}:00Z`)
  .pipe(z.iso.datetime())
  .transform((wallClock) => instantOfMinute(Date.parse(wallClock) / MINUTE_MS));

const area = z
  .string()
  .transform((code) => [...PROVINCES, ...DISTRICTS].find((known) => String(known.code) === code))
  .refine(Boolean);

const spot = z
  .string()
  .transform((pair) => pair.split(','))
  .pipe(z.tuple([lat, lng]))
  .transform((pair) => ({ lat: pair[0], lng: pair[1] }));

// A parameter that cannot be read is as good as absent, and spoils no other.
const linkSchema = z.object({
  categories: z
    .string()
    .catch('')
    .transform((list) => CATEGORIES.filter((category) => list.split(',').includes(category))),
  open: z.literal('now').or(bangkokTime).optional().catch(undefined),
  radiusKm: z.coerce.number().pipe(z.literal(RADII_KM)).catch(DEFAULT_RADIUS_KM),
  q: q.unwrap().catch(''),
  giftId: giftId.catch(undefined),
  around: area.or(spot).optional().catch(undefined),
  place: z.uuid().toLowerCase().optional().catch(undefined),
  list: z.stringbool().catch(false),
});

export const readMapLink = (parameters: object = {}): MapLink => linkSchema.parse(parameters);

export const isArea = (position: Position): position is Area => 'code' in position;

const writeTime = (instant: number): string =>
  new Date(bangkokMinute(instant) * MINUTE_MS).toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);

const writeCentre = (centre: Position): string =>
  isArea(centre) ? String(centre.code) : `${centre.lat.toFixed(4)},${centre.lng.toFixed(4)}`;

/** Defaults are left out. */
export function writeMapLink(link: MapLink): Partial<Record<keyof MapLink, string>> {
  const parameters = {
    categories: link.categories.join(',') || undefined,
    open: typeof link.open === 'number' ? writeTime(link.open) : link.open,
    radiusKm: link.radiusKm === DEFAULT_RADIUS_KM ? undefined : String(link.radiusKm),
    q: link.q || undefined,
    giftId: link.giftId,
    around: link.around && writeCentre(link.around),
    place: link.place,
    list: link.list ? '1' : undefined,
  };
  return Object.fromEntries(Object.entries(parameters).filter(([, value]) => value !== undefined));
}
