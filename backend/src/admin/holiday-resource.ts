import { holidayInputSchema } from '@petcare/domain/admin/holiday-input';

import type { Feature } from '../core/feature';
import { holidays } from '../providers/tables';
import { editableResource } from './resource-routes';

const holidayRoutes = editableResource({
  name: 'holidays',
  table: holidays,
  input: holidayInputSchema,
  label: ({ nameEn }) => nameEn,
  sortable: ['date', 'nameTh', 'nameEn'],
  search: [holidays.date, holidays.nameTh, holidays.nameEn],
  deletable: true,
  constraints: { holidays_date_unique: ['date', 'There is already a holiday on this date.'] },
});

export const holidayResource: Feature = async (server, context) => {
  // The console reads the calendar back at once from the map's memory, which otherwise lags by a moment.
  server.addHook('onSend', async ({ method }, reply) => {
    if (method !== 'GET' && reply.statusCode < 400) await server.catchUpDirectory();
  });
  await holidayRoutes(server, context);
};
