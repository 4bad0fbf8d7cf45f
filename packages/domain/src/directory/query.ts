import { z } from 'zod';

import type { Position } from '../geo/position';
import { holidaySchema } from '../hours/holidays';
import { textSchema } from '../text-schema';
import { MAX_SEARCH_LENGTH } from '../text/search-text';
import { nearbyPinSchema } from './pin';
import { CATEGORIES, type Category } from './provider';

export const RADII_KM = [2, 5, 10, 25] as const;
export const DEFAULT_RADIUS_KM = 10;
export const MAX_PINS = 200;

export type RadiusKm = (typeof RADII_KM)[number];

/** A place must be in any of the categories, and pass each of the other filters. */
export interface DirectoryQuery extends Position {
  /** Text and gift searches ignore it. */
  radiusKm: RadiusKm | 'any';
  categories?: readonly Category[];
  status?: 'open' | 'unknown';
  /** The instant at which `status` is judged. */
  at: number;
  q?: string;
  giftId?: string;
}

/** The emergency list is this query for open places, then for those with unknown hours. */
export function emergencyQuery(
  { lat, lng }: Position,
  status: 'open' | 'unknown',
  at: number,
): DirectoryQuery {
  return { lat, lng, radiusKm: 'any', categories: ['hospital', 'emergency'], status, at };
}

const degrees = (limit: number): z.ZodType<number, string> =>
  z
    .string('Give a number of degrees')
    .regex(/^-?\d+(\.\d+)?(e-\d+)?$/, 'Give a number of degrees')
    .transform(Number)
    .pipe(z.number().min(-limit).max(limit));

const isCategory = (word: string): word is Category => CATEGORIES.includes(word as Category);

/** Reads a query from an address. Without `at`, the server uses its own clock. */
export const queryParametersSchema = z.object({
  lat: degrees(90),
  lng: degrees(180),
  radiusKm: z
    .enum([...RADII_KM.map(String), 'any'])
    .transform((radius) => (radius === 'any' ? radius : (Number(radius) as RadiusKm)))
    .default(DEFAULT_RADIUS_KM),
  categories: z
    .string()
    .max(200)
    .transform((list) => list.split(',').filter(Boolean) as Category[])
    .refine((words) => words.every(isCategory), `Choose from ${CATEGORIES.join(', ')}`)
    .optional(),
  status: z.enum(['open', 'unknown']).optional(),
  at: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
  q: textSchema(MAX_SEARCH_LENGTH).optional(),
  giftId: z.guid().optional(),
});

/** Writes a query as the parameters of `GET /v1/providers`. */
export function queryParameters(query: DirectoryQuery): Record<string, string> {
  const { lat, lng, radiusKm, categories, status, at, q, giftId } = query;
  return {
    lat: String(lat),
    lng: String(lng),
    radiusKm: String(radiusKm),
    ...(categories?.length && { categories: categories.join(',') }),
    ...(status && { status, at: new Date(at).toISOString() }),
    ...(q && { q }),
    ...(giftId && { giftId }),
  };
}

export const directoryReplySchema = z.object({
  /** Nearest first. */
  items: z.array(nearbyPinSchema),
  /** More places matched than a reply holds. */
  truncated: z.boolean(),
  /** The nearest few outside the radius, given only when there is nothing inside it. */
  beyond: z.array(nearbyPinSchema).optional(),
  /** The directory still holds fictional places. */
  samples: z.literal(true).optional(),
});

export const holidaysReplySchema = z.object({ items: z.array(holidaySchema) });

export type DirectoryReply = z.infer<typeof directoryReplySchema>;
