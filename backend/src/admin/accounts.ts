import type { Credentials } from '@petcare/domain/accounts/credentials';
import { MINUTE_MS } from '@petcare/domain/hours/bangkok-clock';
import { eq, lte } from 'drizzle-orm';

import { forgetAttempts } from '../auth/attempt-limits';
import { hashPassword } from '../auth/passwords';
import { PER_ACCOUNT } from '../auth/sign-in';
import { newSessionToken } from '../auth/tokens';
import type { Database } from '../database/database';
import { admins, adminSessions } from './tables';

const SESSION_MS = 12 * 60 * MINUTE_MS;

/** Makes an admin, or gives an existing one a new password, which signs them out and lifts any lock. */
export async function saveAdmin(
  database: Database,
  { email, password }: Credentials,
): Promise<'added' | 'reset'> {
  const passwordHash = await hashPassword(password);
  return database.transaction(async (transaction) => {
    await forgetAttempts(transaction, PER_ACCOUNT.admin, email);
    const [known] = await transaction
      .update(admins)
      .set({ passwordHash })
      .where(eq(admins.email, email))
      .returning();
    if (known) await transaction.delete(adminSessions).where(eq(adminSessions.adminId, known.id));
    else await transaction.insert(admins).values({ email, passwordHash });
    return known ? 'reset' : 'added';
  });
}

/** Says whether there was such an admin. Their sessions go with them. */
export async function removeAdmin(database: Database, email: string): Promise<boolean> {
  return (await database.delete(admins).where(eq(admins.email, email)).returning()).length > 0;
}

export async function startAdminSession(database: Database, adminId: string, now: number): Promise<string> {
  const { token, tokenHash } = newSessionToken();
  await database.delete(adminSessions).where(lte(adminSessions.expiresAt, new Date(now)));
  await database.insert(adminSessions).values({ tokenHash, adminId, expiresAt: new Date(now + SESSION_MS) });
  return token;
}
