import { randomInt } from 'node:crypto';

import { type Claim, CODE_ALPHABET, CODE_LENGTH } from '@petcare/domain/gifts/claim';
import { claimRefusal, type ClaimRefusal } from '@petcare/domain/gifts/gift-rules';
import { and, eq, isNull, sql } from 'drizzle-orm';

import { lockUser } from '../accounts/lock-user';
import { pets } from '../care/tables';
import type { ServerContext } from '../core/feature';
import { Refusal } from '../core/refusal';
import type { Database } from '../database/database';
import { readClaims } from './read-claims';
import { noSuchGift, toGift } from './read-gifts';
import { giftClaims, gifts } from './tables';

interface ClaimRequest {
  userId: string;
  giftId: string;
  petId: string | null;
  idempotencyKey?: string;
}

const REFUSAL_WORDS: Record<ClaimRefusal, string> = {
  ALREADY_CLAIMED: 'Already claimed',
  NOT_IN_WINDOW: 'Not in window',
  WRONG_SPECIES: 'This gift is for another kind of pet.',
  OUT_OF_STOCK: 'Out of stock',
};

const newCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

async function firstResult(
  transaction: Database,
  request: ClaimRequest,
  now: number,
): Promise<Claim | undefined> {
  const { userId, giftId, petId, idempotencyKey } = request;
  if (!idempotencyKey) return undefined;
  const [claim] = await readClaims(transaction, userId, now, eq(giftClaims.idempotencyKey, idempotencyKey));
  if (claim && (claim.giftId !== giftId || claim.petId !== petId))
    throw new Refusal('KEY_REUSED', 'This Idempotency-Key was used for another claim.');
  return claim;
}

/** Returns the new claim's id. */
async function insertWithNewCode(
  transaction: Database,
  claim: Omit<typeof giftClaims.$inferInsert, 'code'>,
): Promise<string> {
  const [inserted] = await transaction
    .insert(giftClaims)
    .values({ ...claim, code: newCode() })
    .onConflictDoNothing({ target: giftClaims.code })
    .returning({ id: giftClaims.id });
  return inserted?.id ?? insertWithNewCode(transaction, claim);
}

/** The owner's lock orders their retries and guards their limit; the gift's lock guards its stock. */
export function claimGift({ database, now }: ServerContext, request: ClaimRequest): Promise<Claim> {
  const { userId, giftId, petId } = request;
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const first = await firstResult(transaction, request, now());
    if (first) return first;

    const claimCount = await transaction.$count(
      giftClaims,
      and(eq(giftClaims.giftId, giftId), eq(giftClaims.userId, userId)),
    );
    const ownPets = await transaction
      .selectDistinct({ species: pets.species })
      .from(pets)
      .where(and(eq(pets.userId, userId), isNull(pets.deletedAt), petId ? eq(pets.id, petId) : undefined));
    const [gift] = await transaction.select().from(gifts).where(eq(gifts.id, giftId)).for('no key update');
    if (!gift) throw noSuchGift();

    const claimedAt = now();
    const refusal = claimRefusal(
      toGift(gift),
      { claimCount, petSpecies: ownPets.map(({ species }) => species) },
      claimedAt,
    );
    const isPetUnknown = petId !== null && ownPets.length === 0;
    if (isPetUnknown && refusal !== 'ALREADY_CLAIMED' && refusal !== 'NOT_IN_WINDOW')
      throw new Refusal('UNKNOWN_PET', 'You have no such pet.');
    if (refusal) throw new Refusal(refusal, REFUSAL_WORDS[refusal]);

    await transaction
      .update(gifts)
      .set({ claimedCount: sql`${gifts.claimedCount} + 1` })
      .where(eq(gifts.id, giftId));
    const id = await insertWithNewCode(transaction, {
      ...request,
      ordinal: claimCount + 1,
      claimedAt: new Date(claimedAt),
    });
    const [claim] = await readClaims(transaction, userId, claimedAt, eq(giftClaims.id, id));
    return claim!;
  });
}
