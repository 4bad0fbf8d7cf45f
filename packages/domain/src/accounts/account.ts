import { z } from 'zod';

import { LANGUAGES } from '../language';

export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  language: z.enum(LANGUAGES),
  newsOptIn: z.boolean(),
});

export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = z.object({ token: z.string(), user: accountSchema });

export type Session = z.infer<typeof sessionSchema>;
