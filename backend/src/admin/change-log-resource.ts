import { CHANGE_ACTIONS } from '@petcare/domain/admin/changes';
import { textSchema } from '@petcare/domain/text-schema';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { readableResource } from './resource-routes';
import { changeLog } from './tables';

export const changeLogResource = readableResource({
  name: 'changes',
  table: changeLog,
  sortable: ['id'],
  search: [changeLog.label, changeLog.actor],
  filters: {
    resource: textSchema(100).transform((resource) => eq(changeLog.resource, resource)),
    recordId: textSchema(200).transform((id) => eq(changeLog.recordId, id)),
    action: z.enum(CHANGE_ACTIONS).transform((action) => eq(changeLog.action, action)),
  },
});
