import { inboxPageSchema, messageSchema, unreadSchema } from '@petcare/domain/inbox/message';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ownerOf, requireOwner } from '../accounts/require-owner';
import { lockUser } from '../accounts/lock-user';
import type { Feature } from '../core/feature';
import { countUnread, cursorSchema, readInboxPage, type Reader, readMessage } from './read-inbox';
import { messageReads } from './tables';

const params = z.object({ id: z.uuid() });

const pageQuery = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});

export const inboxRoutes: Feature = async (server, context) => {
  const { database, now } = context;
  const readerOf = (request: FastifyRequest): Reader => ({ userId: ownerOf(request).userId, now: now() });
  server.addHook('onRequest', requireOwner(context));

  server.get(
    '/v1/messages',
    {
      schema: {
        summary: 'A page of the inbox, newest first',
        querystring: pageQuery,
        response: { 200: inboxPageSchema },
      },
    },
    (request) => readInboxPage(database, readerOf(request), request.query),
  );

  server.get(
    '/v1/messages/:id',
    { schema: { summary: 'One message in full', params, response: { 200: messageSchema } } },
    (request) => readMessage(database, readerOf(request), request.params.id),
  );

  server.put(
    '/v1/messages/:id/read',
    { schema: { summary: 'Mark a message read', params, response: { 200: unreadSchema } } },
    (request) =>
      database.transaction(async (transaction) => {
        const reader = readerOf(request);
        await lockUser(transaction, reader.userId);
        const { id } = await readMessage(transaction, reader, request.params.id);
        await transaction
          .insert(messageReads)
          .values({ userId: reader.userId, messageId: id })
          .onConflictDoNothing();
        return { unread: await countUnread(transaction, reader) };
      }),
  );
};
