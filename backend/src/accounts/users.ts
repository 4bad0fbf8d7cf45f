import { eq } from 'drizzle-orm';

import { sha256 } from '../auth/tokens';
import type { Database } from '../database/database';
import { homes, signInCodes, users } from './tables';

export type User = typeof users.$inferSelect;

/** Makes the user and their home, or nothing if the address is taken. Call it in a transaction. */
export async function createUser(
  transaction: Database,
  values: typeof users.$inferInsert,
): Promise<User | undefined> {
  const [user] = await transaction.insert(users).values(values).onConflictDoNothing().returning();
  if (user) await transaction.insert(homes).values({ userId: user.id });
  return user;
}

export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    if (user) await transaction.delete(signInCodes).where(eq(signInCodes.emailHash, sha256(user.email)));
  });
}
