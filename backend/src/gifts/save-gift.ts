import type { GiftFacts } from '@petcare/domain/gifts/gift';
import { and, eq, notInArray, type SQL, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import type { Database } from '../database/database';
import { providers } from '../providers/tables';
import type { GiftRow } from './read-gifts';
import { giftProviders, gifts } from './tables';

/** For a query on gifts: the ids or refs of the places that accept each, in business or not, in order. */
export const linkedProviders = (column: 'id' | 'ref'): SQL<string[]> =>
  sql`to_json(array${new QueryBuilder()
    .select({ value: providers[column] })
    .from(giftProviders)
    .innerJoin(providers, eq(providers.id, giftProviders.providerId))
    .where(eq(giftProviders.giftId, gifts.id))
    .orderBy(providers[column])})`;

/** `before` must be locked. A total below what has been claimed leaves nothing, and takes no claim back. */
export function giftColumns(
  { providerIds: _linked, ...facts }: GiftFacts,
  before?: Pick<GiftRow, 'claimedCount'>,
): Omit<typeof gifts.$inferInsert, 'id'> {
  return {
    ...facts,
    startAt: new Date(facts.startAt),
    endAt: new Date(facts.endAt),
    totalStock: facts.totalStock === null ? null : Math.max(facts.totalStock, before?.claimedCount ?? 0),
  };
}

export async function linkProviders(
  transaction: Database,
  giftId: string,
  providerIds: string[],
): Promise<void> {
  await transaction
    .delete(giftProviders)
    .where(and(eq(giftProviders.giftId, giftId), notInArray(giftProviders.providerId, providerIds)));
  await transaction
    .insert(giftProviders)
    .values(providerIds.map((providerId) => ({ giftId, providerId })))
    .onConflictDoNothing();
}
