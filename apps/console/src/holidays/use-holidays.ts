import type { Holiday } from '@petcare/domain/hours/holidays';
import { useQuery } from '@tanstack/react-query';

import { requestApi } from '../api/call-api';

/** Every holiday, as the app gets them, or `undefined` until they arrive. */
export function useHolidays(): Holiday[] | undefined {
  return useQuery({
    // React-admin refreshes whatever is under this key when a holiday is deleted.
    queryKey: ['holidays', 'getList', 'all'],
    queryFn: async (): Promise<Holiday[]> => (await (await requestApi('holidays')).json()).items,
  }).data;
}
