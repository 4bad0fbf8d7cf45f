import { z } from 'zod';

import { textSchema } from '../text-schema';

export const DEVICE_PLATFORMS = ['ios', 'android'] as const;
export const MAX_DEVICE_TOKEN_LENGTH = 512;

export const deviceSchema = z.object({
  token: textSchema(MAX_DEVICE_TOKEN_LENGTH, 1),
  platform: z.enum(DEVICE_PLATFORMS),
});

export type Device = z.infer<typeof deviceSchema>;
