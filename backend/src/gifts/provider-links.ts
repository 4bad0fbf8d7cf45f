import { eq, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { giftClaims, giftProviders } from './tables';

export async function providersAccepting(database: Database, giftId: string): Promise<Set<string>> {
  const links = await database
    .select({ id: giftProviders.providerId })
    .from(giftProviders)
    .where(eq(giftProviders.giftId, giftId));
  return new Set(links.map(({ id }) => id));
}

/** When two places are merged, the kept one accepts the other's gifts and takes over its redemptions. */
export async function moveGiftLinks(transaction: Database, droppedId: string, keptId: string): Promise<void> {
  const inherited = transaction
    .select({ giftId: giftProviders.giftId, providerId: sql<string>`${keptId}::uuid`.as('provider_id') })
    .from(giftProviders)
    .where(eq(giftProviders.providerId, droppedId));
  await transaction.insert(giftProviders).select(inherited).onConflictDoNothing();
  await transaction
    .update(giftClaims)
    .set({ redeemedProviderId: keptId })
    .where(eq(giftClaims.redeemedProviderId, droppedId));
}
