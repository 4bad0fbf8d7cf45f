import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE, type CodeSession } from '@petcare/domain/accounts/sign-in-code';
import { DAY_MINUTES, MINUTE_MS } from '@petcare/domain/hours/bangkok-clock';
import type { Language } from '@petcare/domain/language';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { forgetAttempts, spendAttempt, type AttemptLimit } from '../auth/attempt-limits';
import { hashPassword, passwordMatches } from '../auth/passwords';
import { PER_ACCOUNT, PER_ADDRESS } from '../auth/sign-in';
import { sha256 } from '../auth/tokens';
import type { ServerContext } from '../core/feature';
import { Refusal } from '../core/refusal';
import type { Database } from '../database/database';
import type { SendCode } from './code-mail';
import { openSession } from './sessions';
import { sessions, signInCodes, users } from './tables';
import { createUser } from './users';

/** Per e-mail address, shortest first, so that an impatient tap does not use up the longer ones. */
const SEND_LIMITS: AttemptLimit[] = [
  { name: 'code-resend', max: 1, windowMinutes: SIGN_IN_CODE.resendSeconds / 60 },
  { name: 'code-burst', max: 5, windowMinutes: 15 },
  { name: 'code-day', max: 15, windowMinutes: DAY_MINUTES },
];

const NEW_PASSWORD_WINDOW_MS = 30 * MINUTE_MS;

interface CodeRequest {
  email: string;
  language: Language;
  ip: string;
}

const wrongCode = (): Refusal => new Refusal('WRONG_CODE', 'The code is wrong or has expired.');

/** Never looks at the accounts, so its answer cannot tell who has one. A new code replaces the last. */
export async function issueCode(
  context: ServerContext,
  { email, language, ip }: CodeRequest,
  send: SendCode,
): Promise<void> {
  const { database } = context;
  await spendAttempt(context, PER_ADDRESS, ip);
  for (const limit of SEND_LIMITS) await spendAttempt(context, limit, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, '0');
  const now = context.now();
  const issued = {
    // A million values fall at once to a fast hash.
    codeHash: await hashPassword(code),
    triesLeft: SIGN_IN_CODE.tries,
    expiresAt: new Date(now + SIGN_IN_CODE.validMinutes * MINUTE_MS),
  };
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, new Date(now)));
  await database
    .insert(signInCodes)
    .values({ emailHash: sha256(email), ...issued })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: issued });
  await send(email, code, language);
}

/** The try is taken before the comparison, so that parallel guesses cannot share one. */
async function checkCode({ database, now }: ServerContext, email: string, code: string): Promise<string> {
  const [issued] = await database
    .update(signInCodes)
    .set({ triesLeft: sql`${signInCodes.triesLeft} - 1` })
    .where(
      and(
        eq(signInCodes.emailHash, sha256(email)),
        gt(signInCodes.triesLeft, 0),
        gt(signInCodes.expiresAt, new Date(now())),
      ),
    )
    .returning();
  if (!issued || !(await passwordMatches(code, issued.codeHash))) throw wrongCode();
  return issued.codeHash;
}

/** Whoever chose the password never proved that the address is theirs, so they lose the account. */
async function retireUnprovenPassword(transaction: Database, email: string): Promise<boolean> {
  const [user] = await transaction
    .update(users)
    .set({ emailVerified: true, passwordHash: null })
    .where(and(eq(users.email, email), eq(users.emailVerified, false)))
    .returning();
  if (user) await transaction.delete(sessions).where(eq(sessions.userId, user.id));
  return !!user;
}

/** Signs in, making the account if the address has none. */
export async function signInWithCode(
  context: ServerContext,
  { email, language, ip, code }: CodeRequest & { code: string },
): Promise<CodeSession> {
  await spendAttempt(context, PER_ADDRESS, ip);
  const codeHash = await checkCode(context, email, code);
  const now = context.now();
  const session = await context.database.transaction(async (transaction) => {
    const [used] = await transaction
      .delete(signInCodes)
      .where(and(eq(signInCodes.emailHash, sha256(email)), eq(signInCodes.codeHash, codeHash)))
      .returning();
    if (!used) throw wrongCode();

    await createUser(transaction, { email, language, emailVerified: true, createdAt: new Date(now) });
    const passwordRetired = await retireUnprovenPassword(transaction, email);
    const [user] = await transaction.select().from(users).where(eq(users.email, email)).for('no key update');
    if (!user) throw wrongCode();
    return {
      ...(await openSession(transaction, user, now, new Date(now + NEW_PASSWORD_WINDOW_MS))),
      passwordRetired,
    };
  });
  await forgetAttempts(context.database, PER_ACCOUNT.owner, email);
  return session;
}
