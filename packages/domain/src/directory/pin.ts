import { z } from 'zod';

import { timetableSchema, toTimetable } from '../hours/timetable';
import { CATEGORIES, type Provider } from './provider';

/** What a list carries of a place: enough to show it, search it, tell its status and call it while offline. */
export const pinSchema = z.object({
  id: z.string(),
  nameTh: z.string(),
  nameEn: z.string(),
  categories: z.array(z.enum(CATEGORIES)),
  lat: z.number(),
  lng: z.number(),
  district: z.string().optional(),
  province: z.string().optional(),
  districtGuessed: z.literal(true).optional(),
  phone: z.string().optional(),
  sample: z.literal(true).optional(),
  timetable: timetableSchema,
});

export const nearbyPinSchema = pinSchema.extend({ distanceM: z.int() });

export type Pin = z.infer<typeof pinSchema>;
export type NearbyPin = z.infer<typeof nearbyPinSchema>;

export type PinFacts = Omit<Provider, 'address' | 'hoursText' | 'checkedOn' | 'source' | 'active'>;

// Further digits do not compress, and mean nothing for a building.
const toAboutAMetre = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;

/** What is empty or false is left undefined, so that it is not sent. */
export function toPin(provider: PinFacts): Pin {
  return {
    id: provider.id,
    nameTh: provider.nameTh,
    nameEn: provider.nameEn,
    categories: provider.categories,
    lat: toAboutAMetre(provider.lat),
    lng: toAboutAMetre(provider.lng),
    district: provider.district || undefined,
    province: provider.province || undefined,
    districtGuessed: provider.districtGuessed || undefined,
    phone: provider.phone ?? undefined,
    sample: provider.sample || undefined,
    timetable: toTimetable(provider),
  };
}
