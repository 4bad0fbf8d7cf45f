import { recordIdSchema } from '@petcare/domain/care/records';
import {
  MAX_PHOTO_BYTES,
  photoSchema,
  pullReplySchema,
  PUSH_BATCH,
  pushReplySchema,
  templatesReplySchema,
} from '@petcare/domain/care/sync-calls';
import { z } from 'zod';

import { ownerOf, requireOwner } from '../accounts/require-owner';
import type { Feature } from '../core/feature';
import { readPhoto, storePhoto } from './photos';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { templateSteps } from './tables';

const PUSH_BYTES = 1024 * 1024;

export const careRoutes: Feature = async (server, context) => {
  const { database, now } = context;
  server.addHook('onRequest', requireOwner(context));

  server.get(
    '/v1/care/changes',
    {
      schema: {
        summary: "Pull the home's records that changed after a cursor",
        querystring: z.object({
          epoch: z.uuid().optional(),
          cursor: z.coerce.number().int().min(0).default(0),
        }),
        response: { 200: pullReplySchema },
      },
    },
    async (request) => ({
      ...(await pullChanges(database, ownerOf(request).userId, request.query)),
      now: now(),
    }),
  );

  server.post(
    '/v1/care/changes',
    {
      bodyLimit: PUSH_BYTES,
      schema: {
        summary: 'Push records, shaped as a pull gives them; the last write wins',
        // Each record is checked by itself, so that a bad one is refused alone.
        body: z.object({ records: z.array(z.unknown()).max(PUSH_BATCH) }),
        response: { 200: pushReplySchema },
      },
    },
    async (request) => ({
      results: await pushChanges(database, ownerOf(request).userId, request.body.records, now()),
    }),
  );

  const params = z.object({ id: recordIdSchema });

  server.put(
    '/v1/care/photos/:id',
    {
      bodyLimit: MAX_PHOTO_BYTES * 1.5,
      schema: { summary: "Store a pet's photo", params, body: photoSchema },
    },
    async (request, reply) => {
      const key = { userId: ownerOf(request).userId, id: request.params.id };
      await storePhoto(database, key, Buffer.from(request.body.base64, 'base64'), now());
      return reply.status(204).send();
    },
  );

  server.get(
    '/v1/care/photos/:id',
    { schema: { summary: "Read a pet's photo, as JPEG", params, response: { 200: photoSchema } } },
    async (request) => {
      const jpeg = await readPhoto(database, { userId: ownerOf(request).userId, id: request.params.id });
      return { base64: jpeg.toString('base64') };
    },
  );

  server.get(
    '/v1/care/templates',
    { schema: { summary: 'The steps of the vaccine templates', response: { 200: templatesReplySchema } } },
    async () => ({ steps: await database.select().from(templateSteps).orderBy(templateSteps.ageWeeks) }),
  );
};
