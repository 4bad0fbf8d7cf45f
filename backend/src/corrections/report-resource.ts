import { REPORT_STATUSES, reportDetailsSchema } from '@petcare/domain/corrections/report';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { ADMIN_PATH, authorOf } from '../admin/guard';
import { readRecord, type Resource } from '../admin/resource';
import { readableResource } from '../admin/resource-routes';
import type { Feature } from '../core/feature';
import { acceptReport, rejectReport } from './decide-report';
import { reports } from './tables';

const { id, providerId, details, status, reportedAt } = reports;

const QUEUE: Resource = {
  name: 'reports',
  table: reports,
  // Named one by one, since who reported must never reach the console.
  fields: { id, providerId, details, status, reportedAt },
  sortable: ['reportedAt'],
  filters: { status: z.enum(REPORT_STATUSES).transform((wanted) => eq(status, wanted)) },
};

const params = z.object({ id: z.guid() });

export const reportResource: Feature = async (server, context) => {
  const { database } = context;
  await readableResource(QUEUE)(server, context);

  server.post(
    `${ADMIN_PATH}/reports/:id/accept`,
    {
      schema: {
        summary: 'Apply a report, or the corrected one in the body',
        params,
        body: reportDetailsSchema.nullish(),
      },
    },
    async (request) => {
      await acceptReport(database, authorOf(request), request.params.id, request.body ?? undefined);
      await server.catchUpDirectory();
      return readRecord(database, QUEUE, request.params.id);
    },
  );

  server.post(
    `${ADMIN_PATH}/reports/:id/reject`,
    { schema: { summary: 'Close a report and change nothing', params } },
    async (request) => {
      await rejectReport(database, authorOf(request), request.params.id);
      return readRecord(database, QUEUE, request.params.id);
    },
  );
};
