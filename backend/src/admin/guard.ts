import { and, eq, gt } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { bearerTokenHash, signInNeeded } from '../auth/tokens';
import type { ServerContext } from '../core/feature';
import type { Author } from './change-log';
import { admins, adminSessions } from './tables';

export const ADMIN_PATH = '/v1/admin';

const AUTHOR = 'adminAuthor';

/** The signed-in admin behind a request to an admin route. */
export const authorOf = (request: FastifyRequest): Author => request.getDecorator<Author>(AUTHOR);

/** Puts the session check on every route under the admin path, whoever adds it, before its body is read. */
export function guardAdminRoutes(server: FastifyInstance, { database, now }: ServerContext): void {
  server.decorateRequest(AUTHOR, null);
  server.addHook('onRoute', (route) => {
    if (!route.url.startsWith(ADMIN_PATH)) return;
    route.schema = { tags: ['admin'], ...route.schema };
    route.onRequest = [
      async (request) => {
        const at = new Date(now());
        const [admin] = await database
          .select({ actor: admins.email })
          .from(adminSessions)
          .innerJoin(admins, eq(admins.id, adminSessions.adminId))
          .where(and(eq(adminSessions.tokenHash, bearerTokenHash(request)), gt(adminSessions.expiresAt, at)));
        if (!admin) throw signInNeeded();
        request.setDecorator<Author>(AUTHOR, { ...admin, at });
      },
      ...[route.onRequest ?? []].flat(),
    ];
  });
}
