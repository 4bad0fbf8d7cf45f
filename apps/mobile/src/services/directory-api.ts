import { type Provider, providerSchema } from '@petcare/domain/directory/provider';
import {
  type DirectoryQuery,
  type DirectoryReply,
  directoryReplySchema,
  holidaysReplySchema,
  queryParameters,
} from '@petcare/domain/directory/query';
import type { Holiday } from '@petcare/domain/hours/holidays';
import type { z } from 'zod';

import { callApi } from './http-client';

// What is saved outlives the call, so it is checked first.
const checkedBy = <Answer>(
  schema: z.ZodType<Answer>,
): { isPublic: true; read: (response: Response) => Promise<Answer> } => ({
  isPublic: true,
  read: async (response) => schema.parse(await response.json()),
});

export const fetchPins = (query: DirectoryQuery, signal: AbortSignal): Promise<DirectoryReply> =>
  callApi('/v1/providers', { query: queryParameters(query), signal, ...checkedBy(directoryReplySchema) });

export const fetchWholePlace = (id: string, signal: AbortSignal): Promise<Provider> =>
  callApi(`/v1/providers/${id}`, { signal, ...checkedBy(providerSchema) });

export const fetchHolidays = async (): Promise<Holiday[]> =>
  (await callApi('/v1/holidays', checkedBy(holidaysReplySchema))).items;
