import type { Claim, RedemptionRequest } from '@petcare/domain/gifts/claim';
import { isCloseEnoughToRedeem } from '@petcare/domain/gifts/gift-rules';
import { and, eq } from 'drizzle-orm';

import { lockUser } from '../accounts/lock-user';
import type { ServerContext } from '../core/feature';
import { Refusal } from '../core/refusal';
import { providers } from '../providers/tables';
import { readClaims } from './read-claims';
import { giftClaims, giftProviders } from './tables';

export function redeemClaim(
  { database, now }: ServerContext,
  userId: string,
  claimId: string,
  { providerId, position, confirmedByHand }: RedemptionRequest,
): Promise<Claim> {
  const thisClaim = eq(giftClaims.id, claimId);
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const redeemedAt = now();
    const [claim] = await readClaims(transaction, userId, redeemedAt, thisClaim);
    if (!claim) throw new Refusal('NOT_FOUND', 'There is no such claim.');
    // The same place again is a retry.
    if (claim.redeemedProvider?.id === providerId) return claim;
    if (claim.status === 'redeemed')
      throw new Refusal('ALREADY_REDEEMED', 'Already redeemed at another place');
    if (claim.status === 'expired') throw new Refusal('CLAIM_EXPIRED', 'This claim has expired.');

    const [place] = await transaction
      .select({ lat: providers.lat, lng: providers.lng })
      .from(providers)
      .innerJoin(giftProviders, eq(giftProviders.providerId, providers.id))
      .where(
        and(eq(providers.id, providerId), eq(providers.active, true), eq(giftProviders.giftId, claim.giftId)),
      )
      .for('key share', { of: providers });
    if (!place) throw new Refusal('NOT_ACCEPTED_HERE', 'This place does not accept this gift.');
    const isThere = isCloseEnoughToRedeem(position, place);
    if (!isThere && !confirmedByHand)
      throw new Refusal('TOO_FAR', 'Give a position within 1 km of the place, or confirm by hand.');

    await transaction
      .update(giftClaims)
      .set({ redeemedAt: new Date(redeemedAt), redeemedProviderId: providerId, confirmedByHand: !isThere })
      .where(thisClaim);
    const [redeemed] = await readClaims(transaction, userId, redeemedAt, thisClaim);
    return redeemed!;
  });
}
