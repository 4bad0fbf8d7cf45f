import { randomUUID } from 'node:crypto';

import { PULL_PAGE, type PullReply } from '@petcare/domain/care/sync-calls';
import { between, eq } from 'drizzle-orm';

import { homes } from '../accounts/tables';
import type { Database } from '../database/database';
import { homeRecord, readHome } from './home';
import { readRecords } from './stored-records';

/** The next page of what has changed since a cursor. */
export async function pullChanges(
  database: Database,
  userId: string,
  from: { epoch?: string; cursor: number },
): Promise<Omit<PullReply, 'now'>> {
  const home = await readHome(database, userId);
  let epoch = home.syncEpoch;
  if (from.epoch === epoch && from.cursor > home.lastVersion) {
    // The device has seen writes that the database has lost. A new epoch tells the user's other devices too.
    epoch = randomUUID();
    await database.update(homes).set({ syncEpoch: epoch }).where(eq(homes.userId, userId));
  }
  const after = from.epoch === epoch ? from.cursor : 0;
  if (after === home.lastVersion) return { records: [], epoch, cursor: after, more: false };

  // The tables are read one after another. A write that commits in between is above `lastVersion`, for the next pull.
  const changed = await readRecords(
    database,
    userId,
    (table) => between(table.version, after + 1, home.lastVersion),
    PULL_PAGE + 1,
  );
  const page = changed.slice(0, PULL_PAGE);
  const more = changed.length > PULL_PAGE;
  const records = page.map(({ record }) => record);
  if (home.nameVersion > after) records.push(homeRecord(home));
  return { records, epoch, cursor: more ? page.at(-1)!.version : home.lastVersion, more };
}
