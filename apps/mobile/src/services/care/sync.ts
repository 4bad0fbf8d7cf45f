import type { Household } from '@petcare/domain/care/household';
import { type CareRecord, keyOf } from '@petcare/domain/care/records';
import { bySeries, settleSeries } from '@petcare/domain/care/series';
import {
  pullReplySchema,
  PUSH_BATCH,
  pushReplySchema,
  templatesReplySchema,
} from '@petcare/domain/care/sync-calls';

import { coalesced } from './coalesced';
import type { Replica } from './replica';

/** A call to the API as one user. It rejects unless the server said yes. */
export type Transport = (
  path: string,
  options?: { method?: 'POST' | 'PUT'; query?: Record<string, string | number | undefined>; body?: unknown },
) => Promise<unknown>;

const CHANGES = '/v1/care/changes';

/** Two devices can keep giving each other something to send. What is left waits for the next sync. */
const MAX_ROUNDS = 5;

interface SyncResult {
  /** How many records the server would not take. They stay in the queue and are offered again. */
  refused: number;
}

/** Gives the function that syncs. `onServerRewound` is for re-sending what is not a record. */
export function createSync(
  replica: Replica,
  call: Transport,
  onServerRewound?: () => Promise<void>,
): () => Promise<SyncResult> {
  let settled: Household | undefined;

  async function pull(): Promise<void> {
    for (let more = true; more;) {
      const { epoch, cursor, complete } = replica.progress;
      const page = pullReplySchema.parse(await call(CHANGES, { query: { epoch, cursor } }));
      await replica.setServerTime(page.now);
      if (epoch && epoch !== page.epoch) await Promise.all([replica.queueEverything(), onServerRewound?.()]);
      more = page.more;
      await replica.receive(page.records, {
        epoch: page.epoch,
        cursor: page.cursor,
        complete: complete || !more,
      });
    }
  }

  /** Records merge one by one, which can leave a series with two open items, or none. */
  async function settle(): Promise<void> {
    await replica.write((household) => {
      if (household === settled) return [];
      const changes = [...bySeries(household.items).values()].flatMap(settleSeries);
      if (changes.length === 0) settled = household;
      return changes;
    });
  }

  async function push(records: CareRecord[], refused: Set<string>): Promise<void> {
    // The server refuses an item until it has the pet.
    records.sort((a, b) => Number(b.kind === 'pet') - Number(a.kind === 'pet'));
    for (let start = 0; start < records.length; start += PUSH_BATCH) {
      const batch = records.slice(start, start + PUSH_BATCH);
      const { results } = pushReplySchema.parse(
        await call(CHANGES, { method: 'POST', body: { records: batch } }),
      );
      const accepted = batch.flatMap((sent, index) => {
        const result = results[index];
        if (result && 'stored' in result) return { sent, stored: result.stored };
        refused.add(keyOf(sent));
        return [];
      });
      await replica.acknowledge(accepted);
    }
  }

  return coalesced(async () => {
    const refused = new Set<string>();
    for (let round = 0; round < MAX_ROUNDS; round += 1) {
      await pull();
      await settle();
      const records = replica.unsent().filter((record) => !refused.has(keyOf(record)));
      if (records.length === 0) break;
      await push(records, refused);
    }
    return { refused: refused.size };
  });
}

export async function refreshTemplates(replica: Replica, call: Transport): Promise<void> {
  await replica.saveSteps(templatesReplySchema.parse(await call('/v1/care/templates')).steps);
}
