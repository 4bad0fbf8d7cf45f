import { eq } from 'drizzle-orm';

import type { Database } from '../../database/database';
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
  });
}

/** Removes all fictional content. Returns how many places went. */
export async function removeSamples(transaction: Database): Promise<number> {
  const removed = await transaction
    .delete(providers)
    .where(eq(providers.sample, true))
    .returning({ id: providers.id });
  return removed.length;
}
