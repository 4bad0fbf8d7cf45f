import { signInSchema } from '@petcare/domain/accounts/credentials';
import { eq } from 'drizzle-orm';

import { checkSignIn } from '../auth/sign-in';
import { bearerTokenHash } from '../auth/tokens';
import type { Feature } from '../core/feature';
import { startAdminSession } from './accounts';
import { ADMIN_PATH, authorOf } from './guard';
import { admins, adminSessions } from './tables';

export const adminSessionRoutes: Feature = async (server, context) => {
  const { database, now } = context;

  // Outside the admin path, so that the guard has no exceptions.
  server.post(
    '/v1/auth/admin-sign-in',
    { schema: { summary: 'Sign in to the console', tags: ['admin'], body: signInSchema } },
    async ({ body, ip }) => {
      const [account] = await database.select().from(admins).where(eq(admins.email, body.email));
      const admin = await checkSignIn(context, { kind: 'admin', ...body, ip, account });
      return { token: await startAdminSession(database, admin.id, now()) };
    },
  );

  server.get(`${ADMIN_PATH}/session`, { schema: { summary: 'Who is signed in' } }, async (request) => ({
    email: authorOf(request).actor,
  }));

  server.delete(`${ADMIN_PATH}/session`, { schema: { summary: 'Sign out' } }, async (request, reply) => {
    await database.delete(adminSessions).where(eq(adminSessions.tokenHash, bearerTokenHash(request)));
    return reply.status(204).send();
  });
};
