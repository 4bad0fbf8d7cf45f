import { z } from 'zod';

import { instantSchema } from '../instant-schema';
import { SPECIES } from '../care/records';
import { textSchema } from '../text-schema';

export const GIFT_LIMITS = {
  title: 120,
  terms: 4000,
  perUser: 99,
  stock: 10_000_000,
  providers: 2000,
} as const;

const giftFields = z.object({
  titleTh: textSchema(GIFT_LIMITS.title),
  titleEn: textSchema(GIFT_LIMITS.title),
  termsTh: textSchema(GIFT_LIMITS.terms),
  termsEn: textSchema(GIFT_LIMITS.terms),
  /** Empty means any owner, with or without a pet. */
  species: z.array(z.enum(SPECIES)).max(SPECIES.length),
  startAt: instantSchema,
  /** The last instant at which it can be claimed or redeemed. */
  endAt: instantSchema,
  perUserLimit: z.int().min(1).max(GIFT_LIMITS.perUser),
});

/** What an import or an admin says about a gift. */
export const giftFactsSchema = giftFields
  .extend({
    /** Claimed units count towards it, so saving it again puts none back. Null is unlimited. */
    totalStock: z.int().min(0).max(GIFT_LIMITS.stock).nullable(),
    providerIds: z.array(z.uuid()).min(1, 'Name a place that accepts it').max(GIFT_LIMITS.providers),
  })
  .refine(({ titleTh, titleEn }) => titleTh || titleEn, {
    path: ['titleTh'],
    error: 'Give a title in Thai or English',
  })
  .refine(({ startAt, endAt }) => !(Date.parse(endAt) <= Date.parse(startAt)), {
    path: ['endAt'],
    error: 'The end must come after the start',
  });

export const giftSchema = giftFields.extend({
  id: z.uuid(),
  /** Units left. Null is unlimited. */
  stock: z.int().nullable(),
  /** The places that accept it and are in business. */
  providerIds: z.array(z.uuid()),
  /** A fictional gift from the sample content. */
  sample: z.boolean(),
});

export const giftListSchema = z.object({ items: z.array(giftSchema) });

export type GiftFacts = z.infer<typeof giftFactsSchema>;
export type Gift = z.infer<typeof giftSchema>;
