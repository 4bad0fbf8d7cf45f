import type { Gift } from '@petcare/domain/gifts/gift';
import { and, asc, eq, gte, lte, type SQL, sql } from 'drizzle-orm';

import { Refusal } from '../core/refusal';
import type { Database } from '../database/database';
import { providers } from '../providers/tables';
import { giftProviders, gifts } from './tables';

export type GiftRow = typeof gifts.$inferSelect;

export const noSuchGift = (): Refusal => new Refusal('NOT_FOUND', 'There is no such gift.');

export function toGift(row: GiftRow): Omit<Gift, 'providerIds'> {
  return {
    ...row,
    startAt: row.startAt.toISOString(),
    endAt: row.endAt.toISOString(),
    stock: row.totalStock === null ? null : row.totalStock - row.claimedCount,
  };
}

async function startedGifts(database: Database, now: number, condition: SQL): Promise<Gift[]> {
  const rows = await database
    .select({
      gift: gifts,
      providerIds: sql<
        string[]
      >`coalesce(json_agg(${providers.id}) filter (where ${providers.active}), '[]')`,
    })
    .from(gifts)
    .leftJoin(giftProviders, eq(giftProviders.giftId, gifts.id))
    .leftJoin(providers, eq(providers.id, giftProviders.providerId))
    .where(and(lte(gifts.startAt, new Date(now)), condition))
    .groupBy(gifts.id)
    .orderBy(asc(gifts.endAt), asc(gifts.id));
  return rows.map(({ gift, providerIds }) => ({ ...toGift(gift), providerIds }));
}

/** Gifts inside their window that a place in business accepts, the soonest to end first. */
export async function listGifts(database: Database, now: number, providerId?: string): Promise<Gift[]> {
  const running = await startedGifts(database, now, gte(gifts.endAt, new Date(now)));
  return running.filter(({ providerIds }) =>
    providerId ? providerIds.includes(providerId) : providerIds.length > 0,
  );
}

/** A gift that has ended can still be read, for its terms. One that has not started is not yet public. */
export async function readGift(database: Database, now: number, id: string): Promise<Gift> {
  const [gift] = await startedGifts(database, now, eq(gifts.id, id));
  if (!gift) throw noSuchGift();
  return gift;
}
