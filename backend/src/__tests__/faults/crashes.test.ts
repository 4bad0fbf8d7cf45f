import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { PullReply } from '@petcare/domain/care/sync-calls';
import { describe, expect, onTestFinished, test } from 'vitest';

import { itemRecord, petRecord } from '../../testing/care-records';
import { startLocalPostgres } from '../../testing/local-postgres';
import { spawnServer } from '../../testing/petcare-process';

const ROUNDS = [1, 2, 3, 4];
const KILLS = 5;
const WRITERS = 3;
const PAUSE_MS = 20;

/** An owner who keeps adding care items, and remembers which of them the server acknowledged. */
async function startOwner(serverUrl: () => string) {
  let token = '';
  const call = (path: string, body?: object) =>
    fetch(serverUrl() + path, {
      method: body ? 'POST' : 'GET',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
  const account = { email: 'owner@example.com', password: 'a long walk', language: 'en' };
  ({ token } = (await (await call('/v1/auth/sign-up', account)).json()) as { token: string });
  const pet = petRecord();
  await call('/v1/care/changes', { records: [pet] });
  const acknowledged: string[] = [];

  return {
    acknowledged,
    async write() {
      const item = itemRecord(pet);
      const reply = await call('/v1/care/changes', { records: [item] });
      const { results } = (await reply.json()) as { results?: { stored?: object }[] };
      if (results?.[0]?.stored) acknowledged.push(item.id);
      return reply.status;
    },
    async lostWrites() {
      const lost = new Set(acknowledged);
      let page: PullReply | undefined;
      do {
        const from = page ? `?epoch=${page.epoch}&cursor=${page.cursor}` : '';
        page = (await (await call(`/v1/care/changes${from}`)).json()) as PullReply;
        for (const { id } of page.records) lost.delete(id);
      } while (page.more);
      return [...lost];
    },
  };
}

describe.runIf(process.env.FAULT_TESTS)('crashes', { timeout: 600_000 }, () => {
  test.for(ROUNDS)(`round %i: ${KILLS} kills during writes lose no acknowledged write`, async (round) => {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'petcare-kills-'));
    let server = await spawnServer({ DATA_DIR });
    onTestFinished(async () => {
      await server.stop();
      await rm(DATA_DIR, { recursive: true });
    });
    const owner = await startOwner(() => server.url);
    const writeUntilCut = async () => {
      while (await owner.write().catch(() => 0));
    };

    for (let kill = 0; kill < KILLS; kill++) {
      expect(await owner.write()).toBe(200);
      const writing = Promise.all(Array.from({ length: WRITERS }, writeUntilCut));
      await sleep(100 * round + kill * 7);
      await server.stop('SIGKILL');
      await writing;
      server = await spawnServer({ DATA_DIR });
    }
    expect(owner.acknowledged.length).toBeGreaterThan(KILLS);
    expect(await owner.lostWrites()).toEqual([]);
    console.log(`${owner.acknowledged.length} writes acknowledged`);
  });

  test('while PostgreSQL restarts the map answers, and afterwards writes recover', async () => {
    const postgres = await startLocalPostgres();
    const server = await spawnServer({ DATABASE_URL: postgres.url });
    onTestFinished(async () => {
      await server.stop('SIGKILL');
      postgres.remove();
    });
    const owner = await startOwner(() => server.url);
    const readMap = async () => {
      const reply = await fetch(`${server.url}/v1/providers?lat=13.75&lng=100.5`);
      await reply.arrayBuffer();
      return reply.status;
    };
    let loading = true;
    const repeat = async (request: () => Promise<number>) => {
      const statuses = [];
      for (; loading; await sleep(PAUSE_MS)) statuses.push(await request());
      return statuses;
    };

    const load = Promise.all([
      repeat(readMap),
      ...Array.from({ length: WRITERS }, () => repeat(owner.write)),
    ]);
    await sleep(1000);
    postgres.crash();
    await sleep(2000);
    postgres.start();
    await sleep(1000);
    loading = false;
    const [map, ...writes] = await load;

    expect(new Set(map)).toEqual(new Set([200]));
    expect(new Set(writes.flat())).toEqual(new Set([200, 503]));
    expect(await owner.write()).toBe(200);
    expect(await owner.lostWrites()).toEqual([]);
    console.log(`${map.length} map replies, ${owner.acknowledged.length} writes acknowledged`);
  });
});
