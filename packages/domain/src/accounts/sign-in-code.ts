import { z } from 'zod';

import { accountSchema, sessionSchema } from './account';
import { emailSchema } from './credentials';

export const SIGN_IN_CODE = { digits: 6, validMinutes: 5, tries: 5, resendSeconds: 30 } as const;

const CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`);

/** `language` is that of the e-mail, and of the account if this makes one. */
export const codeRequestSchema = z.object({
  email: emailSchema,
  language: accountSchema.shape.language.default('th'),
});

export const codeSignInSchema = codeRequestSchema.extend({
  code: z
    .string()
    .trim()
    .refine((code) => CODE_PATTERN.test(code), {
      error: 'Must be six digits',
      params: { reason: 'sixDigits' },
    }),
});

export const codeSessionSchema = sessionSchema.extend({
  /** The account's password was set before anyone proved that the address is theirs, so it no longer works. */
  passwordRetired: z.boolean(),
});

export type CodeSession = z.infer<typeof codeSessionSchema>;
