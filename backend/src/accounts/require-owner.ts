import type { FastifyReply, FastifyRequest } from 'fastify';

import { bearerTokenHash, signInNeeded } from '../auth/tokens';
import type { ServerContext } from '../core/feature';
import { resumeSession, type Owner } from './sessions';

const owners = new WeakMap<FastifyRequest, Owner>();

/** An `onRequest` hook, for a route or a whole feature. It refuses before any body is read. */
export function requireOwner({
  database,
  now,
}: Pick<ServerContext, 'database' | 'now'>): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  return async (request, reply) => {
    const owner = await resumeSession(database, bearerTokenHash(request), now());
    if (!owner) throw signInNeeded();
    owners.set(request, owner);
    reply.header('cache-control', 'no-store');
  };
}

/** Who sent the request, from its token alone. A route that forgot `requireOwner` refuses everyone. */
export function ownerOf(request: FastifyRequest): Owner {
  const owner = owners.get(request);
  if (!owner) throw signInNeeded();
  return owner;
}
