import { eq } from 'drizzle-orm';

import { signInNeeded } from '../auth/tokens';
import type { Database } from '../database/database';
import { users } from './tables';

/** Makes one user's writes take turns until the transaction ends, and keeps the account from going meanwhile. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) throw signInNeeded();
}
