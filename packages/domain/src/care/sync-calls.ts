import { z } from 'zod';

import { recordSchema } from './records';
import { templateStepSchema } from './templates';

/** Small enough to get through a weak signal within the app's timeout. */
export const PUSH_BATCH = 100;
export const PULL_PAGE = 500;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const PHOTO_SIDE_PIXELS = 720;

export const pullReplySchema = z.object({
  records: z.array(recordSchema),
  epoch: z.uuid().meta({
    description:
      'Changes when the database has gone back in time. The pull then starts over, and the device should push what the server lacks.',
  }),
  cursor: z.int().meta({ description: 'Pass it, with the epoch, to the next pull.' }),
  more: z.boolean(),
  now: z.int().meta({ description: "The server's clock, in epoch milliseconds like every instant here." }),
});

export const pushReplySchema = z.object({
  results: z
    .array(
      z.union([
        z.object({ stored: recordSchema }),
        z.object({ refused: z.enum(['BAD_REQUEST', 'NOT_FOUND', 'ACCOUNT_FULL']), message: z.string() }),
      ]),
    )
    .meta({ description: 'One for each record sent, in order: the version that won, or a refusal.' }),
});

export const templatesReplySchema = z.object({ steps: z.array(templateStepSchema) });

export const photoSchema = z.object({ base64: z.base64() });

export type PullReply = z.infer<typeof pullReplySchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
