import type { Report } from '@petcare/domain/corrections/report';

import { callApi } from './http-client';

export const sendReport = (report: Report): Promise<void> =>
  callApi('/v1/reports', { method: 'POST', body: report });
