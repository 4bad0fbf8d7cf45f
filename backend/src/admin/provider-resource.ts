import { COVERED_FACTS } from '@petcare/domain/admin/coverage';
import { CATEGORIES, PROVIDER_TEXT_LIMITS } from '@petcare/domain/directory/provider';
import { textSchema } from '@petcare/domain/text-schema';
import { arrayContains, eq, inArray, not, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { ServerContext } from '../core/feature';
import { providers } from '../providers/tables';
import { hasFact, provinceName } from './coverage';
import { PROVIDER_EDITING } from './provider-changes';
import { searchProviders } from './provider-search';
import { editableResource } from './resource-routes';

/** One province may be on file under several spellings. */
async function inProvince(name: string, { database }: ServerContext): Promise<SQL> {
  const onFile = await database.selectDistinct({ text: providers.province }).from(providers);
  const spellings = onFile
    .map(({ text }) => text)
    .filter((text) => provinceName(text) === provinceName(name));
  return inArray(providers.province, spellings);
}

export const providerResource = editableResource({
  ...PROVIDER_EDITING,
  sortAs: {
    nameTh: sql`coalesce(nullif(${providers.nameTh}, ''), ${providers.nameEn})`,
    checkedOn: sql`coalesce(${providers.checkedOn}, '-infinity')`,
  },
  search: searchProviders,
  filters: {
    category: z
      .enum(CATEGORIES)
      .transform((category) =>
        category === 'h24' ? eq(providers.is24h, true) : arrayContains(providers.categories, [category]),
      ),
    province: textSchema(PROVIDER_TEXT_LIMITS.area).transform(
      (name) => (context: ServerContext) => inProvince(name, context),
    ),
    missing: z.enum(COVERED_FACTS).transform(
      (fact) =>
        ({ now }: ServerContext) =>
          not(hasFact(now())[fact]),
    ),
    shown: z.enum(['active', 'inactive']).transform((shown) => eq(providers.active, shown === 'active')),
  },
});
