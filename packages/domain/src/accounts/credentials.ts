import { z } from 'zod';

import { textSchema } from '../text-schema';

export const PASSWORD_LENGTH = { min: 8, max: 128 } as const;

const MAX_EMAIL_LENGTH = 254;

/** Trimmed and in lower case, so that one address is one account however it is typed. */
export const emailSchema = textSchema(MAX_EMAIL_LENGTH, 1)
  .toLowerCase()
  .regex(z.regexes.email, 'Write an e-mail address, such as name@example.com');

export const newPasswordSchema = z.string().min(PASSWORD_LENGTH.min).max(PASSWORD_LENGTH.max);

/** A password too short to be anyone's is just a wrong one. */
export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(PASSWORD_LENGTH.max),
});

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export type Credentials = z.infer<typeof signInSchema>;
