import { randomUUID } from 'node:crypto';

import type { Session } from '@petcare/domain/accounts/account';
import type { Language } from '@petcare/domain/language';

import type { StandIn } from './stand-in';

export interface TestOwner extends Session {
  password: string;
  headers: { authorization: string };
}

/** A new owner, signed up through the real route. */
export async function signUpOwner(
  { server }: Pick<StandIn, 'server'>,
  language: Language = 'en',
): Promise<TestOwner> {
  const payload = {
    email: `owner-${randomUUID().slice(0, 8)}@example.com`,
    password: 'a long walk',
    language,
  };
  const reply = await server.inject({ method: 'POST', url: '/v1/auth/sign-up', payload });
  if (reply.statusCode !== 200) throw new Error(`Sign-up failed: ${reply.body}`);
  const session = reply.json<Session>();
  return { ...session, password: payload.password, headers: { authorization: `Bearer ${session.token}` } };
}
