import { AUTOMATIC, edited } from '@petcare/domain/care/stamps';
import { eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { MAX_RECORDS, pushChanges } from './push';
import { readRecords } from './stored-records';
import { careItems } from './tables';

/** When two places are merged, care items follow the kept one. It is an ordinary write, so phones pull it. */
export async function moveCareLinks(transaction: Database, droppedId: string, keptId: string): Promise<void> {
  const linked = eq(careItems.providerId, droppedId);
  const owners = await transaction.selectDistinct({ id: careItems.userId }).from(careItems).where(linked);
  for (const { id } of owners) {
    const stored = await readRecords(
      transaction,
      id,
      (_, kind) => (kind === 'item' ? linked : undefined),
      MAX_RECORDS,
    );
    const moved = stored.flatMap(({ record }) =>
      record.kind === 'item' ? edited(record, { providerId: keptId }, AUTOMATIC) : [],
    );
    await pushChanges(transaction, id, moved, AUTOMATIC.serverNow);
  }
}
