import { z } from 'zod';

import { THAILAND_BOUNDS } from '../geo/position';
import { openingHoursSchema } from '../hours/opening-hours';
import { textSchema } from '../text-schema';

export const CATEGORIES = [
  'hospital',
  'specialist',
  'h24',
  'emergency',
  'blood',
  'grooming',
  'boarding',
  'shop',
  'pool',
  'cafe',
  'restaurant',
  'mall',
] as const;

export type Category = (typeof CATEGORIES)[number];

export const PROVIDER_TEXT_LIMITS = {
  name: 200,
  address: 300,
  area: 100,
  hoursText: 500,
  source: 300,
} as const;

/** E.164, then an optional `;ext=12` as in a `tel:` link. The semicolon is escaped for drizzle-kit's sake. */
export const PHONE_PATTERN = '^\\+[1-9][0-9]{5,14}(\\u003bext=[0-9]{1,8})?$';

const { south, north, west, east } = THAILAND_BOUNDS;
const limits = PROVIDER_TEXT_LIMITS;

/** What an import or an admin says about a place. Unknown text is empty. */
export const providerFactsSchema = openingHoursSchema.extend({
  nameTh: textSchema(limits.name),
  nameEn: textSchema(limits.name),
  categories: z.array(z.enum(CATEGORIES)).min(1).max(CATEGORIES.length),
  lat: z.number().min(south).max(north),
  lng: z.number().min(west).max(east),
  address: textSchema(limits.address),
  district: textSchema(limits.area),
  province: textSchema(limits.area),
  /** The district was worked out from the position, so screens say "near …". */
  districtGuessed: z.boolean(),
  phone: z.string().regex(new RegExp(PHONE_PATTERN)).nullable(),
  /** Hours as they were written, kept when they could not be understood. */
  hoursText: textSchema(limits.hoursText),
  checkedOn: z.iso.date().nullable(),
  source: textSchema(limits.source),
  active: z.boolean(),
});

export const providerSchema = providerFactsSchema.extend({
  id: z.guid(),
  /** A fictional place from the sample directory. */
  sample: z.boolean(),
});

export type ProviderFacts = z.infer<typeof providerFactsSchema>;
export type Provider = z.infer<typeof providerSchema>;
