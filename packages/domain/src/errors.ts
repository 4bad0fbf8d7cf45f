import { z } from 'zod';

/** Every code that the API refuses with, and its HTTP status. */
export const REFUSAL_STATUS = {
  BAD_REQUEST: 400,
  SIGN_IN_NEEDED: 401,
  WRONG_PASSWORD: 401,
  WRONG_CODE: 401,
  CODE_NEEDED: 403,
  CODES_OFF: 403,
  EMAIL_TAKEN: 409,
  NOT_FOUND: 404,
  EDIT_CONFLICT: 409,
  ALREADY_EXISTS: 409,
  IN_USE: 409,
  ALREADY_CLAIMED: 409,
  NOT_IN_WINDOW: 409,
  WRONG_SPECIES: 409,
  OUT_OF_STOCK: 409,
  UNKNOWN_PET: 404,
  KEY_REUSED: 409,
  ALREADY_REDEEMED: 409,
  CLAIM_EXPIRED: 409,
  NOT_ACCEPTED_HERE: 409,
  TOO_FAR: 409,
  TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const refusalSchema = z.object({
  code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
  message: z.string(),
  traceId: z.string(),
  /** What is wrong with each named input. */
  fields: z.record(z.string(), z.string()).optional(),
});

export type RefusalBody = z.infer<typeof refusalSchema>;
