import { messageFactsSchema } from '@petcare/domain/inbox/message';

import { editableResource } from '../admin/resource-routes';
import { messages } from './tables';

export const messageResource = editableResource({
  name: 'messages',
  table: messages,
  input: messageFactsSchema,
  label: ({ titleTh, titleEn }) => titleTh || titleEn,
  sortable: ['publishedAt', 'kind', 'titleTh', 'titleEn'],
  search: [messages.ref, messages.titleTh, messages.titleEn],
  deletable: true,
  toColumns: (facts) => ({ ...facts, publishedAt: new Date(facts.publishedAt) }),
});
