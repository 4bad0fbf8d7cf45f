import type { Preferences, Session } from '@petcare/domain/accounts/account';
import type { Credentials } from '@petcare/domain/accounts/credentials';
import { and, eq, gt, ne } from 'drizzle-orm';

import { spendAttempt } from '../auth/attempt-limits';
import { hashPassword } from '../auth/passwords';
import { checkSignIn, PER_ADDRESS } from '../auth/sign-in';
import type { ServerContext } from '../core/feature';
import { Refusal } from '../core/refusal';
import { openSession, type Owner } from './sessions';
import { sessions, users } from './tables';
import { createUser } from './users';

export async function signUp(
  context: ServerContext,
  { email, password, language }: Credentials & Preferences,
  ip: string,
): Promise<Session> {
  await spendAttempt(context, PER_ADDRESS, ip);
  const passwordHash = await hashPassword(password);
  const now = context.now();
  return context.database.transaction(async (transaction) => {
    const user = await createUser(transaction, { email, passwordHash, language, createdAt: new Date(now) });
    if (!user) throw new Refusal('EMAIL_TAKEN', 'This e-mail address already has an account.');
    return openSession(transaction, user, now);
  });
}

export async function signIn(context: ServerContext, credentials: Credentials, ip: string): Promise<Session> {
  const [account] = await context.database.select().from(users).where(eq(users.email, credentials.email));
  const checked = await checkSignIn(context, { kind: 'owner', ...credentials, ip, account });
  return context.database.transaction(async (transaction) => {
    // The password may have been retired or replaced while it was being checked.
    const [user] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, checked.id))
      .for('no key update');
    if (user?.passwordHash !== checked.passwordHash) throw new Refusal('WRONG_PASSWORD', 'Wrong password');
    return openSession(transaction, user, context.now());
  });
}

/** Only a session that a code has just opened may do this. It ends the others, which the old password may have opened. */
export async function setPassword(
  context: ServerContext,
  { userId, sessionId }: Owner,
  password: string,
  ip: string,
): Promise<void> {
  await spendAttempt(context, PER_ADDRESS, ip);
  const passwordHash = await hashPassword(password);
  await context.database.transaction(async (transaction) => {
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    const isAllowed = and(
      eq(sessions.id, sessionId),
      gt(sessions.maySetPasswordUntil, new Date(context.now())),
    );
    if (!(await transaction.$count(sessions, isAllowed)))
      throw new Refusal('CODE_NEEDED', 'Sign in with a new code to set a password.');
    await transaction.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.id, sessionId)));
  });
}
