import { and, eq, or } from 'drizzle-orm';

import { moveCareLinks } from '../../care/provider-links';
import { Refusal } from '../../core/refusal';
import { moveReportLinks } from '../../corrections/provider-links';
import type { Database } from '../../database/database';
import { moveGiftLinks } from '../../gifts/provider-links';
import { providers } from '../../providers/tables';
import { duplicatePairs } from '../tables';
import { lockPlaces } from './apply-places';
import { combineFacts } from './combine-facts';
import {
  agree,
  FACT_GROUPS,
  type FactGroup,
  isEdited,
  pickGroups,
  statedGroups,
  states,
} from './fact-groups';
import { knownFacts, type Place } from './place-state';
import { type Doubt, loadStates, queueForReview, saveListings, savePlaces } from './place-store';

type Pair = typeof duplicatePairs.$inferSelect;

/** Each points one feature's rows at the kept place, before the dropped one is deleted. */
const LINK_MOVERS: ((transaction: Database, droppedId: string, keptId: string) => Promise<void>)[] = [
  moveCareLinks,
  moveGiftLinks,
  moveReportLinks,
];

const isWaiting = eq(duplicatePairs.keptBoth, false);

const alreadySettled = (): Refusal => new Refusal('NOT_FOUND', 'This pair has already been settled.');

/** The kept place's values win, and the dropped one fills its gaps, save those that an admin made. */
function mergedPlace(kept: Place, dropped: Place): Place {
  const all = combineFacts([knownFacts(kept), knownFacts(dropped)]);
  const wasCleared = (group: FactGroup): boolean =>
    isEdited(kept.editedFields, group) && !states(kept, group);
  const gained = statedGroups(all).filter((group) => !agree(kept, all, group) && !wasCleared(group));
  const gainedEdits = gained.filter((group) => isEdited(dropped.editedFields, group));
  return {
    ...kept,
    ...pickGroups(all, gained),
    districtGuessed: kept.districtGuessed && !all.district,
    editedFields: [...new Set([...kept.editedFields, ...gainedEdits.flatMap((group) => FACT_GROUPS[group])])],
  };
}

/** Makes one place of a pair. The dropped place's refs name the kept one from then on. */
export async function mergePair(
  transaction: Database,
  pairId: string,
  keepId: string,
): Promise<{ before: Place; after: Place; dropped: Place }> {
  await lockPlaces(transaction);
  const [pair] = await transaction
    .delete(duplicatePairs)
    .where(and(eq(duplicatePairs.id, pairId), isWaiting))
    .returning();
  if (!pair) throw alreadySettled();
  const stored = await loadStates(transaction, [pair.firstId, pair.secondId]);
  const dropId = keepId === pair.firstId ? pair.secondId : pair.firstId;
  const [kept, dropped] = [stored.get(keepId), stored.get(dropId)];
  if (!kept || !dropped) throw new Refusal('BAD_REQUEST', 'The place to keep is not one of this pair.');

  const place = mergedPlace(kept.place, dropped.place);
  await savePlaces(transaction, [place]);
  await saveListings(transaction, [{ place, listings: [...kept.listings, ...dropped.listings] }]);
  for (const moveLinks of LINK_MOVERS) await moveLinks(transaction, dropId, keepId);
  const inherited = await transaction
    .select()
    .from(duplicatePairs)
    .where(and(isWaiting, or(eq(duplicatePairs.firstId, dropId), eq(duplicatePairs.secondId, dropId))));
  await queueForReview(
    transaction,
    inherited.map(({ firstId, secondId, reason }): Doubt => ({
      ids: [keepId, firstId === dropId ? secondId : firstId],
      reason,
    })),
  );
  await transaction.delete(providers).where(eq(providers.id, dropId));
  return { before: kept.place, after: place, dropped: dropped.place };
}

/** Settles a pair as two different places. No import asks about it again. */
export async function keepBoth(transaction: Database, pairId: string): Promise<Pair> {
  const [pair] = await transaction
    .update(duplicatePairs)
    .set({ keptBoth: true })
    .where(and(eq(duplicatePairs.id, pairId), isWaiting))
    .returning();
  if (!pair) throw alreadySettled();
  return pair;
}
