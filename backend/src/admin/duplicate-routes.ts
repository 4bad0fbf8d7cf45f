import { contentChanges } from '@petcare/domain/admin/changes';
import { eq, inArray } from 'drizzle-orm';
import { z } from 'zod';

import type { Feature } from '../core/feature';
import { duplicatePairs } from '../imports/tables';
import { providers } from '../providers/tables';
import { logChange } from './change-log';
import { ADMIN_PATH, authorOf } from './guard';
import { PROVIDER_EDITING } from './provider-changes';
import { readableResource } from './resource-routes';

const PAIR_PATH = `${ADMIN_PATH}/duplicates/:id`;
const params = z.object({ id: z.guid() });

const pairList = readableResource({
  name: 'duplicates',
  table: duplicatePairs,
  sortable: ['id'],
  filters: { keptBoth: z.stringbool().transform((kept) => eq(duplicatePairs.keptBoth, kept)) },
});

export const duplicateRoutes: Feature = async (server, context) => {
  const { database } = context;
  const { label } = PROVIDER_EDITING;
  await pairList(server, context);

  server.post(
    `${PAIR_PATH}/merge`,
    {
      schema: {
        summary: 'Make one place of a pair',
        params,
        body: z.object({ keepId: z.guid().toLowerCase() }),
      },
    },
    async (request) => {
      const { mergePair } = await import('../imports/providers/review-pairs');
      return database.transaction(async (transaction) => {
        const { before, after, dropped } = await mergePair(
          transaction,
          request.params.id,
          request.body.keepId,
        );
        const log = (
          action: 'delete' | 'merge',
          place: typeof after,
          from: object,
          to: object,
        ): Promise<void> =>
          logChange(transaction, authorOf(request), {
            action,
            resource: 'providers',
            recordId: place.id,
            label: label(place),
            changes: contentChanges(from, to),
          });
        await log('delete', dropped, dropped, {});
        await log('merge', after, before, { ...after, mergedWith: label(dropped) });
        return { id: after.id };
      });
    },
  );

  server.post(
    `${PAIR_PATH}/keep-both`,
    { schema: { summary: 'Settle a pair as two places', params } },
    async (request) => {
      const { keepBoth } = await import('../imports/providers/review-pairs');
      return database.transaction(async (transaction) => {
        const pair = await keepBoth(transaction, request.params.id);
        const places = await transaction
          .select()
          .from(providers)
          .where(inArray(providers.id, [pair.firstId, pair.secondId]));
        await logChange(transaction, authorOf(request), {
          action: 'dismiss',
          resource: 'duplicates',
          recordId: pair.id,
          label: places.map(label).join(' / '),
        });
        return pair;
      });
    },
  );
};
