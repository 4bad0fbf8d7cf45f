import type { Session } from '@petcare/domain/accounts/account';
import { DAY_MS } from '@petcare/domain/hours/bangkok-clock';
import { and, desc, eq, gt, notInArray } from 'drizzle-orm';

import { newSessionToken } from '../auth/tokens';
import type { Database } from '../database/database';
import { sessions } from './tables';
import type { User } from './users';

/** Longer than the gap between yearly vaccines, so that a reminder never leads to a sign-in form. */
const IDLE_LIMIT_MS = 400 * DAY_MS;
const MAX_SESSIONS_PER_USER = 50;

export interface Owner {
  userId: string;
  sessionId: string;
}

export async function openSession(
  transaction: Database,
  user: User,
  now: number,
  maySetPasswordUntil?: Date,
): Promise<Session> {
  const ofUser = eq(sessions.userId, user.id);
  const lastUsed = transaction
    .select({ id: sessions.id })
    .from(sessions)
    .where(ofUser)
    .orderBy(desc(sessions.expiresAt))
    .limit(MAX_SESSIONS_PER_USER - 1);
  await transaction.delete(sessions).where(and(ofUser, notInArray(sessions.id, lastUsed)));

  const { token, tokenHash } = newSessionToken();
  await transaction
    .insert(sessions)
    .values({ userId: user.id, tokenHash, expiresAt: new Date(now + IDLE_LIMIT_MS), maySetPasswordUntil });
  const { id, email, language, newsOptIn } = user;
  return { token, user: { id, email, language, newsOptIn } };
}

/** Finds a live session and extends it, with at most one write a day. */
export async function resumeSession(
  database: Database,
  tokenHash: string,
  now: number,
): Promise<Owner | undefined> {
  const [session] = await database
    .select()
    .from(sessions)
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, new Date(now))));
  if (!session) return undefined;
  const extended = now + IDLE_LIMIT_MS;
  if (extended - session.expiresAt.getTime() > DAY_MS)
    await database
      .update(sessions)
      .set({ expiresAt: new Date(extended) })
      .where(eq(sessions.id, session.id));
  return { userId: session.userId, sessionId: session.id };
}
