import { z } from 'zod';

import { LANGUAGES } from '../language';

export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  language: z.enum(LANGUAGES),
  newsOptIn: z.boolean(),
});

export type Account = z.infer<typeof accountSchema>;

export const preferencesSchema = accountSchema.pick({ language: true, newsOptIn: true }).partial();

export type Preferences = z.infer<typeof preferencesSchema>;

export const sessionSchema = z.object({ token: z.string(), user: accountSchema });

export type Session = z.infer<typeof sessionSchema>;

/** The same in both languages. */
export const DELETE_WORD = 'DELETE';

export const deletionSchema = z.object({ confirm: z.literal(DELETE_WORD) });
