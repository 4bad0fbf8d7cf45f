import type { Claim } from '@petcare/domain/gifts/claim';
import { claimStatus } from '@petcare/domain/gifts/gift-rules';
import { and, desc, eq, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { providers } from '../providers/tables';
import { giftClaims, gifts } from './tables';

/** One owner's claims, newest first. Every read of a claim comes through here, so none can be someone else's. */
export async function readClaims(
  database: Database,
  userId: string,
  now: number,
  condition?: SQL,
): Promise<Claim[]> {
  const rows = await database
    .select({
      claim: giftClaims,
      gift: { titleTh: gifts.titleTh, titleEn: gifts.titleEn, endAt: gifts.endAt, sample: gifts.sample },
      redeemedProvider: { id: providers.id, nameTh: providers.nameTh, nameEn: providers.nameEn },
    })
    .from(giftClaims)
    .innerJoin(gifts, eq(gifts.id, giftClaims.giftId))
    .leftJoin(providers, eq(providers.id, giftClaims.redeemedProviderId))
    .where(and(eq(giftClaims.userId, userId), condition))
    .orderBy(desc(giftClaims.claimedAt), desc(giftClaims.ordinal), desc(giftClaims.id));

  return rows.map(({ claim, gift, redeemedProvider }) => {
    const read = {
      ...claim,
      claimedAt: claim.claimedAt.toISOString(),
      redeemedAt: claim.redeemedAt?.toISOString() ?? null,
      redeemedProvider,
      gift: { ...gift, endAt: gift.endAt.toISOString() },
    };
    return { ...read, status: claimStatus(read, now) };
  });
}
