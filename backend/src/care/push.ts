import { type CareRecord, keyOf, recordSchema } from '@petcare/domain/care/records';
import { clampStamps, isSameVersion, merge, newestStamp } from '@petcare/domain/care/stamps';
import type { PushReply } from '@petcare/domain/care/sync-calls';
import { eq, inArray } from 'drizzle-orm';

import { homes } from '../accounts/tables';
import type { Database } from '../database/database';
import { homeRecord, readHome } from './home';
import { readRecords, type Versioned, writeRecords } from './stored-records';

/** Pets, weights and care items together, deleted ones included. It only keeps one account from filling the disk. */
export const MAX_RECORDS = 500_000;

type Result = PushReply['results'][number];

/** The stored versions of these records and of their pets. */
async function readAffected(
  transaction: Database,
  userId: string,
  records: CareRecord[],
): Promise<CareRecord[]> {
  const wanted = records.flatMap((record) =>
    'petId' in record ? [record, { kind: 'pet', id: record.petId }] : [record],
  );
  const stored = await readRecords(
    transaction,
    userId,
    (table, kind) => {
      const ids = wanted.filter((record) => record.kind === kind).map(({ id }) => id);
      return ids.length > 0 ? inArray(table.id, ids) : undefined;
    },
    wanted.length,
  );
  return stored.map(({ record }) => record);
}

/** Merges each record with the stored one. A refused record does not stop the others. */
export function pushChanges(
  database: Database,
  userId: string,
  sent: unknown[],
  now: number,
): Promise<Result[]> {
  const parsed = sent.map((record) => recordSchema.safeParse(record));
  return database.transaction(async (transaction) => {
    const home = await readHome(transaction, userId, 'lock');
    const valid = parsed.flatMap(({ data }) => data ?? []);
    const affected = [homeRecord(home), ...(await readAffected(transaction, userId, valid))];
    const current = new Map(affected.map((record) => [keyOf(record), record]));
    const changes = new Map<string, Versioned>();
    let { lastVersion, recordCount } = home;

    const results = parsed.map(({ data: record, error }): Result => {
      if (!record)
        return {
          refused: 'BAD_REQUEST',
          message: `Not valid: ${error.issues[0]?.path.join('.') || 'record'}`,
        };
      if ('petId' in record && !current.has(keyOf({ kind: 'pet', id: record.petId })))
        return { refused: 'NOT_FOUND', message: 'No such pet.' };
      const before = current.get(keyOf(record));
      if (!before && recordCount >= MAX_RECORDS)
        return { refused: 'ACCOUNT_FULL', message: `An account holds at most ${MAX_RECORDS} records.` };

      const clamped = clampStamps(record, now, before ? newestStamp(before) : 0);
      const stored = before ? merge(before, clamped) : clamped;
      if (!before) recordCount += 1;
      if (!before || !isSameVersion(before, stored)) {
        current.set(keyOf(stored), stored);
        changes.set(keyOf(stored), { record: stored, version: ++lastVersion });
      }
      return { stored };
    });
    if (changes.size === 0) return results;

    await writeRecords(transaction, userId, [...changes.values()]);
    const renamed = changes.get(keyOf(homeRecord(home)));
    const name = renamed?.record.kind === 'home' && {
      name: renamed.record.name,
      nameStamp: renamed.record.stamp,
      nameVersion: renamed.version,
    };
    await transaction
      .update(homes)
      .set({ lastVersion, recordCount, ...name })
      .where(eq(homes.userId, userId));
    return results;
  });
}
