import { createHash, randomBytes } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import { Refusal } from '../core/refusal';

export const sha256 = (text: string): string => createHash('sha256').update(text).digest('hex');

/** The client gets `token`. Only `tokenHash` is stored, so a copy of the database signs no one in. */
export function newSessionToken(): { token: string; tokenHash: string } {
  const token = randomBytes(32).toString('base64url');
  return { token, tokenHash: sha256(token) };
}

export const signInNeeded = (): Refusal => new Refusal('SIGN_IN_NEEDED', 'Sign in to do this.');

/** The hash to look a request's session up by. Refuses a request that has no bearer token. */
export function bearerTokenHash({ headers }: FastifyRequest): string {
  const [, token] = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '') ?? [];
  if (!token) throw signInNeeded();
  return sha256(token);
}
