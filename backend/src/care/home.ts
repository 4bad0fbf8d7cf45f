import type { Home } from '@petcare/domain/care/records';
import { eq, sql } from 'drizzle-orm';

import { homes } from '../accounts/tables';
import { signInNeeded } from '../auth/tokens';
import type { Database } from '../database/database';

export type HomeRow = typeof homes.$inferSelect;

/**
 * Every write to a home's records holds its row until it commits, so change numbers become visible in
 * order and a cursor can never pass one that is still being committed.
 */
export async function readHome(database: Database, userId: string, lock?: 'lock'): Promise<HomeRow> {
  const query = database.select().from(homes).where(eq(homes.userId, userId));
  const [home] = await (lock ? query.for('no key update') : query);
  // The account was deleted after this request was let in.
  if (!home) throw signInNeeded();
  return home;
}

/** After a restore: makes every phone pull afresh, and send again what the database has lost. */
export async function startNewEpoch(database: Database): Promise<void> {
  await database.update(homes).set({ syncEpoch: sql`gen_random_uuid()` });
}

export const homeRecord = ({ name, nameStamp }: HomeRow): Home => ({
  kind: 'home',
  id: 'home',
  name,
  stamp: nameStamp,
});
