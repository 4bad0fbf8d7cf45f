import type { DataProvider, GetListParams, Identifier } from 'react-admin';

import { callAdmin } from './call-api';

const MAX_PAGE_SIZE = 100;

const recordPath = (resource: string, id: Identifier): string => `${resource}/${encodeURIComponent(id)}`;

async function list(
  resource: string,
  { pagination, sort, filter }: GetListParams,
): Promise<{ data: never[]; total: number }> {
  const query = { ...filter, ...pagination, sort: sort?.field, order: sort?.order };
  const { items, total } = await callAdmin<{ items: never[]; total: number }>(resource, { query });
  return { data: items, total };
}

// Each change names the revision that it was made from, which a list of ids cannot.
const oneAtATime = (): Promise<never> => Promise.reject(new Error('Change one record at a time.'));

export const dataProvider: DataProvider = {
  getList: list,
  getManyReference: (resource, { target, id, filter, ...paging }) =>
    list(resource, { ...paging, filter: { ...filter, [target]: id } }),
  getMany: async (resource, { ids }) => {
    const data: never[] = [];
    for (let start = 0; start < ids.length; start += MAX_PAGE_SIZE) {
      const filter = { ids: ids.slice(start, start + MAX_PAGE_SIZE) };
      data.push(...(await list(resource, { filter, pagination: { page: 1, perPage: MAX_PAGE_SIZE } })).data);
    }
    return { data };
  },
  getOne: async (resource, { id }) => ({ data: await callAdmin(recordPath(resource, id)) }),
  create: async (resource, { data }) => ({ data: await callAdmin(resource, { method: 'POST', body: data }) }),
  update: async (resource, { id, data }) => ({
    data: await callAdmin(recordPath(resource, id), { method: 'PUT', body: data }),
  }),
  delete: async (resource, { id, previousData }) => ({
    data: await callAdmin(recordPath(resource, id), {
      method: 'DELETE',
      body: { revision: previousData?.revision },
    }),
  }),
  getCoverage: async () => ({ data: await callAdmin('coverage') }),
  updateMany: oneAtATime,
  deleteMany: oneAtATime,
};
