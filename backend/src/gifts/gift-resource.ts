import { giftFactsSchema } from '@petcare/domain/gifts/gift';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';

import { editableResource } from '../admin/resource-routes';
import { Refusal } from '../core/refusal';
import type { Database } from '../database/database';
import { providers } from '../providers/tables';
import { giftColumns, linkedProviders, linkProviders } from './save-gift';
import { gifts } from './tables';

const SAMPLES_ONLY = 'A fictional gift can name fictional places only. Add a new gift for real ones.';

async function keepSamplesApart(transaction: Database, giftId: string, providerIds: string[]): Promise<void> {
  const isSample = await transaction.$count(gifts, and(eq(gifts.id, giftId), eq(gifts.sample, true)));
  const realPlaces = and(inArray(providers.id, providerIds), eq(providers.sample, false));
  if (isSample && (await transaction.$count(providers, realPlaces)))
    throw new Refusal('BAD_REQUEST', SAMPLES_ONLY, { providerIds: SAMPLES_ONLY });
}

export const giftResource = editableResource({
  name: 'gifts',
  table: gifts,
  fields: { ...getTableColumns(gifts), providerIds: linkedProviders('id') },
  input: giftFactsSchema,
  label: ({ titleTh, titleEn }) => titleTh || titleEn,
  sortable: ['endAt', 'startAt', 'titleTh', 'titleEn', 'claimedCount', 'totalStock'],
  search: [gifts.ref, gifts.titleTh, gifts.titleEn],
  deletable: true,
  toColumns: giftColumns,
  async saveRelated(transaction, id, { providerIds }) {
    await keepSamplesApart(transaction, id, providerIds);
    await linkProviders(transaction, id, providerIds);
  },
  constraints: {
    gift_claims_gift_id_gifts_id_fk: [
      'totalStock',
      'Owners have claimed this gift. To stop it, set its stock to 0 or bring its end forward.',
    ],
    gift_providers_provider_id_providers_id_fk: ['providerIds', 'One of these places no longer exists.'],
  },
});
