import { eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { reports } from './tables';

/** When two places are merged, reports on either are about the kept one. */
export async function moveReportLinks(
  transaction: Database,
  droppedId: string,
  keptId: string,
): Promise<void> {
  await transaction.update(reports).set({ providerId: keptId }).where(eq(reports.providerId, droppedId));
}
