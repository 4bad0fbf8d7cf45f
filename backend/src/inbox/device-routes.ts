import { deviceSchema } from '@petcare/domain/inbox/device';
import { eq } from 'drizzle-orm';

import { ownerOf, requireOwner } from '../accounts/require-owner';
import { sessions } from '../accounts/tables';
import { lockUser } from '../accounts/lock-user';
import { signInNeeded } from '../auth/tokens';
import type { Feature } from '../core/feature';
import { deviceTokens } from './tables';

export const deviceRoutes: Feature = async (server, context) => {
  const { database, now } = context;
  server.addHook('onRequest', requireOwner(context));

  const schema = { summary: "Register this session's phone for news", body: deviceSchema };
  server.put('/v1/me/device', { schema }, async (request, reply) => {
    const { userId, sessionId } = ownerOf(request);
    const device = { ...request.body, userId, sessionId, updatedAt: new Date(now()) };
    await database.transaction(async (transaction) => {
      await lockUser(transaction, userId);
      const [session] = await transaction
        .select({ id: sessions.id })
        .from(sessions)
        .where(eq(sessions.id, sessionId))
        .for('key share');
      if (!session) throw signInNeeded();
      await transaction.delete(deviceTokens).where(eq(deviceTokens.sessionId, sessionId));
      // A phone that changed hands keeps its token, which then belongs to the new session alone.
      await transaction
        .insert(deviceTokens)
        .values(device)
        .onConflictDoUpdate({ target: deviceTokens.token, set: device });
    });
    return reply.code(204).send();
  });

  server.delete(
    '/v1/me/device',
    { schema: { summary: "Unregister this session's phone" } },
    async (request, reply) => {
      await database.delete(deviceTokens).where(eq(deviceTokens.sessionId, ownerOf(request).sessionId));
      return reply.code(204).send();
    },
  );
};
