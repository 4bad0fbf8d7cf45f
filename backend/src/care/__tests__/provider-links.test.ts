import { expect, onTestFinished, test } from 'vitest';

import { mergePair } from '../../imports/providers/review-pairs';
import { duplicatePairs } from '../../imports/tables';
import { addProviders } from '../../testing/add-providers';
import { itemRecord, petRecord } from '../../testing/care-records';
import { signUpOwner } from '../../testing/sign-up-owner';
import { startStandIn } from '../../testing/stand-in';
import { pullChanges } from '../pull';
import { pushChanges } from '../push';

test('a care item follows its place into a merge, and phones pull the change', async () => {
  const standIn = await startStandIn();
  onTestFinished(standIn.close);
  const { database } = standIn;
  const [keptId, droppedId] = (await addProviders(standIn, [{}, {}])).map(({ id }) => id).sort();
  const { user } = await signUpOwner(standIn);
  const pet = petRecord();
  const item = itemRecord(pet, { providerId: droppedId });
  await pushChanges(database, user.id, [pet, item, itemRecord(pet)], Date.now());
  const seen = await pullChanges(database, user.id, { cursor: 0 });

  const [pair] = await database
    .insert(duplicatePairs)
    .values({ firstId: keptId, secondId: droppedId, reason: 'test' })
    .returning();
  await database.transaction((transaction) => mergePair(transaction, pair.id, keptId));

  const { records } = await pullChanges(database, user.id, seen);
  expect(records).toEqual([{ ...item, providerId: keptId, stamp: item.stamp + 1 }]);
});
