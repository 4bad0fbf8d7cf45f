import type { InboxPage, Message } from '@petcare/domain/inbox/message';

import { callApi } from './http-client';

export const fetchInboxPage = (cursor?: string): Promise<InboxPage> =>
  callApi('/v1/messages', { query: { cursor } });

export const fetchMessage = (id: string, signal: AbortSignal): Promise<Message> =>
  callApi(`/v1/messages/${encodeURIComponent(id)}`, { signal });

export const sendReadMark = (id: string): Promise<Pick<InboxPage, 'unread'>> =>
  callApi(`/v1/messages/${id}/read`, { method: 'PUT' });
