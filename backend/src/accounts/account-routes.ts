import { accountSchema, deletionSchema, preferencesSchema } from '@petcare/domain/accounts/account';
import { signUpSchema } from '@petcare/domain/accounts/credentials';
import { eq } from 'drizzle-orm';

import { signInNeeded } from '../auth/tokens';
import type { Feature } from '../core/feature';
import { setPassword } from './password-sign-in';
import { ownerOf, requireOwner } from './require-owner';
import { sessions, users } from './tables';
import { deleteUser, type User } from './users';

export const accountRoutes: Feature = async (server, context) => {
  const { database } = context;
  server.addHook('onRequest', requireOwner(context));

  async function readUser(userId: string): Promise<User> {
    const [user] = await database.select().from(users).where(eq(users.id, userId));
    if (!user) throw signInNeeded();
    return user;
  }

  server.get(
    '/v1/me',
    { schema: { summary: 'The signed-in user', response: { 200: accountSchema } } },
    (request) => readUser(ownerOf(request).userId),
  );

  server.patch(
    '/v1/me',
    {
      schema: {
        summary: 'Change the language or the news opt-in',
        body: preferencesSchema,
        response: { 200: accountSchema },
      },
    },
    async (request) => {
      const { userId } = ownerOf(request);
      if (Object.keys(request.body).length)
        await database.update(users).set(request.body).where(eq(users.id, userId));
      return readUser(userId);
    },
  );

  server.put(
    '/v1/me/password',
    {
      schema: {
        summary: 'Set a password, just after signing in with a code',
        body: signUpSchema.pick({ password: true }),
      },
    },
    async (request, reply) => {
      await setPassword(context, ownerOf(request), request.body.password, request.ip);
      return reply.code(204).send();
    },
  );

  server.delete(
    '/v1/me',
    { schema: { summary: 'Delete the account and all that it owns', body: deletionSchema } },
    async (request, reply) => {
      await deleteUser(database, ownerOf(request).userId);
      return reply.code(204).send();
    },
  );

  server.post('/v1/auth/sign-out', { schema: { summary: 'End this session' } }, async (request, reply) => {
    await database.delete(sessions).where(eq(sessions.id, ownerOf(request).sessionId));
    return reply.code(204).send();
  });
};
