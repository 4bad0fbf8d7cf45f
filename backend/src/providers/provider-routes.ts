import fastifyCompress from '@fastify/compress';
import { findPlaces } from '@petcare/domain/directory/find-places';
import { providerSchema } from '@petcare/domain/directory/provider';
import {
  directoryReplySchema,
  holidaysReplySchema,
  queryParametersSchema,
} from '@petcare/domain/directory/query';
import { and, eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerContext } from '../core/feature';
import { Refusal } from '../core/refusal';
import { providersAccepting } from '../gifts/provider-links';
import type { LiveDirectory } from './live-directory';
import { copyForReply } from './reply-buffers';
import { providers } from './tables';

type Context = ServerContext & { directory: LiveDirectory };

export const providerRoutes: FastifyPluginAsyncZod<Context> = async (
  server,
  { database, directory, now },
) => {
  await server.register(fastifyCompress, {
    encodings: ['gzip'],
    zlibOptions: { level: 9 },
    globalDecompression: false,
  });
  const tags = ['Providers'];

  server.get(
    '/v1/providers',
    {
      schema: {
        tags,
        summary: 'The nearest places that match',
        querystring: queryParametersSchema,
        response: { 200: directoryReplySchema },
      },
    },
    async ({ query }, reply) => {
      const accepting = query.giftId ? await providersAccepting(database, query.giftId) : undefined;
      const found = findPlaces(directory.places, { ...query, at: query.at ?? now() }, accepting);
      const body = copyForReply(directory.places.toJson(found), reply.raw);
      // Fastify sends a buffer as it is, so the schema above only describes it.
      return reply.type('application/json; charset=utf-8').send(body as never);
    },
  );

  server.get(
    '/v1/providers/:id',
    {
      schema: {
        tags,
        summary: "A place's whole record",
        params: z.object({ id: z.string() }),
        response: { 200: providerSchema },
      },
    },
    async ({ params: { id } }) => {
      const [provider] = providerSchema.shape.id.safeParse(id).success
        ? await database
            .select()
            .from(providers)
            .where(and(eq(providers.id, id), eq(providers.active, true)))
        : [];
      if (!provider) throw new Refusal('NOT_FOUND', 'This place is not in the directory.');
      return provider;
    },
  );

  server.get(
    '/v1/holidays',
    { schema: { tags, summary: 'Public holidays', response: { 200: holidaysReplySchema } } },
    async () => ({ items: directory.holidays }),
  );
};
