import { holidayInputSchema } from '@petcare/domain/admin/holiday-input';

import { holidays } from '../providers/tables';
import { editableResource } from './resource-routes';

export const holidayResource = editableResource({
  name: 'holidays',
  table: holidays,
  input: holidayInputSchema,
  label: ({ nameEn }) => nameEn,
  sortable: ['date', 'nameTh', 'nameEn'],
  search: [holidays.date, holidays.nameTh, holidays.nameEn],
  deletable: true,
  constraints: { holidays_date_unique: ['date', 'There is already a holiday on this date.'] },
});
