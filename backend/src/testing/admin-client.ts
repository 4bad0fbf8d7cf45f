import type { InjectOptions, LightMyRequestResponse } from 'fastify';

import { newSessionToken } from '../auth/tokens';
import { ADMIN_PATH } from '../admin/guard';
import { admins, adminSessions } from '../admin/tables';
import type { StandIn } from './stand-in';

/** Calls a path under /v1/admin. */
export type AdminClient = (
  method: InjectOptions['method'],
  path: string,
  payload?: InjectOptions['payload'],
  headers?: InjectOptions['headers'],
) => Promise<LightMyRequestResponse>;

const FAR_FUTURE = Date.UTC(2100, 0);

/** A signed-in admin whose session outlasts any setting of the stand-in's clock. */
export async function adminClient(
  { server, database }: StandIn,
  email = 'admin@example.com',
): Promise<AdminClient> {
  const [admin] = await database.insert(admins).values({ email, passwordHash: '' }).returning();
  const { token, tokenHash } = newSessionToken();
  await database
    .insert(adminSessions)
    .values({ tokenHash, adminId: admin!.id, expiresAt: new Date(FAR_FUTURE) });
  return (method, path, payload, headers) =>
    server.inject({
      method,
      url: ADMIN_PATH + path,
      payload,
      headers: { ...headers, authorization: `Bearer ${token}` },
    });
}
