import { eq } from 'drizzle-orm';

import type { Database } from '../../database/database';
import { loadSampleGifts, removeSampleGifts } from '../../gifts/sample-gifts';
import { loadSampleMessages, removeSampleMessages } from '../../inbox/sample-messages';
import { providers } from '../tables';
import { samplePlaces } from './sample-places';

/** Fills an empty database with fictional content, all or nothing. */
export async function loadSamples(database: Database, now: number): Promise<void> {
  await database.transaction(async (transaction) => {
    const places = samplePlaces(now).map((place, index) => ({
      ...place,
      ref: `sample-${index + 1}`,
      sample: true,
    }));
    await transaction.insert(providers).values(places);
    await loadSampleGifts(transaction, now);
    await loadSampleMessages(transaction, now);
  });
}

/** Removes all fictional content. Returns how many places went. */
export async function removeSamples(transaction: Database): Promise<number> {
  await removeSampleGifts(transaction);
  await removeSampleMessages(transaction);
  const removed = await transaction
    .delete(providers)
    .where(eq(providers.sample, true))
    .returning({ id: providers.id });
  return removed.length;
}
