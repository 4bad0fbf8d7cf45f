import { DAY_MS } from '@petcare/domain/hours/bangkok-clock';

import type { Database } from '../database/database';
import type { GiftRow } from '../gifts/read-gifts';
import { linkProviders } from '../gifts/save-gift';
import { gifts } from '../gifts/tables';

/** Stores a gift that by default runs from yesterday until tomorrow, once per owner, with no limit of stock. */
export async function addGift(
  { database }: { database: Database },
  places: { id: string }[],
  columns: Partial<typeof gifts.$inferInsert> = {},
): Promise<GiftRow> {
  const window = { startAt: new Date(Date.now() - DAY_MS), endAt: new Date(Date.now() + DAY_MS) };
  const [gift] = await database
    .insert(gifts)
    .values({ titleEn: 'Free bath', ...window, ...columns })
    .returning();
  await linkProviders(
    database,
    gift!.id,
    places.map(({ id }) => id),
  );
  return gift!;
}
