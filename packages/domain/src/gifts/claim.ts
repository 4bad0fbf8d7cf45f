import { z } from 'zod';

import { giftSchema } from './gift';

/** Leaves out 0, O, 1 and I, which staff misread at the counter. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const CODE_LENGTH = 8;

export const claimRequestSchema = z.object({ petId: z.uuid().toLowerCase().nullish() });

export const redemptionRequestSchema = z.object({
  providerId: z.uuid().toLowerCase(),
  /** Where the phone is. It is compared with the place and not kept. */
  position: z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) }).optional(),
  confirmedByHand: z.boolean().default(false),
});

export const claimSchema = z.object({
  id: z.uuid(),
  giftId: z.uuid(),
  petId: z.uuid().nullable(),
  code: z.string(),
  status: z.enum(['claimed', 'redeemed', 'expired']),
  claimedAt: z.iso.datetime(),
  redeemedAt: z.iso.datetime().nullable(),
  /** Null before the redemption, and once the place is no longer on file. */
  redeemedProvider: z.object({ id: z.uuid(), nameTh: z.string(), nameEn: z.string() }).nullable(),
  confirmedByHand: z.boolean(),
  gift: giftSchema.pick({ titleTh: true, titleEn: true, endAt: true, sample: true }),
});

export const claimListSchema = z.object({
  items: z.array(claimSchema),
  /** Lets a phone tell when a saved claim expires, even if its own clock is wrong. */
  serverTime: z.iso.datetime(),
});

export type RedemptionRequest = z.input<typeof redemptionRequestSchema>;
export type Claim = z.infer<typeof claimSchema>;
export type ClaimStatus = Claim['status'];
export type ClaimList = z.infer<typeof claimListSchema>;
