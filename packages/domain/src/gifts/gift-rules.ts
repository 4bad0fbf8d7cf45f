import { metresBetween, type Position } from '../geo/position';
import type { Species } from '../care/records';
import type { Claim, ClaimStatus } from './claim';
import type { Gift } from './gift';

const REDEMPTION_RANGE_M = 1000;

export type ClaimRefusal = 'ALREADY_CLAIMED' | 'NOT_IN_WINDOW' | 'WRONG_SPECIES' | 'OUT_OF_STOCK';

interface Claimant {
  /** Redeemed and expired claims count too. */
  claimCount: number;
  /** The species of the pet named in the claim, or of all the owner's pets when none is named. */
  petSpecies: Species[];
}

/** Why a gift cannot be claimed. Where several reasons hold, the first in this order is given. */
export function claimRefusal(
  gift: Pick<Gift, 'perUserLimit' | 'startAt' | 'endAt' | 'species' | 'stock'>,
  { claimCount, petSpecies }: Claimant,
  now: number,
): ClaimRefusal | undefined {
  if (claimCount >= gift.perUserLimit) return 'ALREADY_CLAIMED';
  if (now < Date.parse(gift.startAt) || now > Date.parse(gift.endAt)) return 'NOT_IN_WINDOW';
  if (gift.species.length > 0 && !petSpecies.some((species) => gift.species.includes(species)))
    return 'WRONG_SPECIES';
  return gift.stock === 0 ? 'OUT_OF_STOCK' : undefined;
}

/** Worked out on reading, so that extending a gift revives its claims. */
export function claimStatus(
  { redeemedAt, gift }: { redeemedAt: string | null; gift: Pick<Gift, 'endAt'> },
  now: number,
): ClaimStatus {
  if (redeemedAt) return 'redeemed';
  return now > Date.parse(gift.endAt) ? 'expired' : 'claimed';
}

/** A gift that has run out stays listed for those who claimed it, so that Claim can tell them so. */
export const offeredGifts = (gifts: Gift[], claims: Pick<Claim, 'giftId'>[]): Gift[] =>
  gifts.filter(({ id, stock }) => stock !== 0 || claims.some(({ giftId }) => giftId === id));

export const isCloseEnoughToRedeem = (owner: Position | undefined, place: Position): boolean =>
  owner !== undefined && metresBetween(owner, place) <= REDEMPTION_RANGE_M;
