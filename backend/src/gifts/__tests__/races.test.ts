import { randomUUID } from 'node:crypto';

import { BANGKOK } from '@petcare/domain/geo/position';
import { DAY_MS } from '@petcare/domain/hours/bangkok-clock';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { sessions, users } from '../../accounts/tables';
import { newSessionToken } from '../../auth/tokens';
import { connect } from '../../database/connect';
import type { Connection } from '../../database/database';
import { providers } from '../../providers/tables';
import { addGift } from '../../testing/add-gift';
import { newPostgresDatabase } from '../../testing/empty-database';
import { type ServerProcess, spawnServer } from '../../testing/petcare-process';
import { giftClaims, gifts } from '../tables';

// The embedded database has one connection, so nothing can race on it.
describe.skipIf(!process.env.TEST_POSTGRES_URL)('two API processes on one PostgreSQL', () => {
  let connection: Connection;
  let servers: ServerProcess[] = [];
  let tokens: string[];
  let places: { id: string }[];

  beforeAll(async () => {
    const DATABASE_URL = await newPostgresDatabase(process.env.TEST_POSTGRES_URL!);
    connection = await connect({ DATABASE_URL, DATA_DIR: '' });
    const { database } = connection;
    const owners = Array.from({ length: 200 }, () => ({ userId: randomUUID(), ...newSessionToken() }));
    await database
      .insert(users)
      .values(
        owners.map(({ userId }) => ({ id: userId, email: `${userId}@example.com`, createdAt: new Date() })),
      );
    await database
      .insert(sessions)
      .values(owners.map((owner) => ({ ...owner, expiresAt: new Date(Date.now() + DAY_MS) })));
    tokens = owners.map(({ token }) => token);
    places = await database
      .insert(providers)
      .values(['A', 'B'].map((nameEn) => ({ nameEn, categories: ['shop' as const], ...BANGKOK })))
      .returning();
    servers = await Promise.all([spawnServer({ DATABASE_URL }), spawnServer({ DATABASE_URL })]);
  });

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await connection.close();
  });

  async function post(turn: number, path: string, token: string, body = {}, key: string = randomUUID()) {
    const response = await fetch(servers[turn % 2].url + path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        'idempotency-key': key,
      },
      body: JSON.stringify(body),
    });
    const answer = (await response.json()) as { id: string; code: string };
    return { answer, outcome: response.ok ? 'ok' : answer.code };
  }

  const race = <Result>(size: number, send: (turn: number) => Promise<Result>) =>
    Promise.all(Array.from({ length: size }, (_, turn) => send(turn)));

  function tally(replies: { outcome: string }[]) {
    const counts: Record<string, number> = {};
    for (const { outcome } of replies) counts[outcome] = (counts[outcome] ?? 0) + 1;
    return counts;
  }

  async function expectTaken(giftId: string, units: number) {
    const [gift] = await connection.database.select().from(gifts).where(eq(gifts.id, giftId));
    expect(gift.claimedCount).toBe(units);
    expect(await connection.database.$count(giftClaims, eq(giftClaims.giftId, giftId))).toBe(units);
  }

  it('gives a stock of 10 to exactly 10 of 200 owners', async () => {
    const { id } = await addGift(connection, places, { totalStock: 10 });
    const replies = await race(200, (turn) => post(turn, `/v1/gifts/${id}/claims`, tokens[turn]));
    expect(tally(replies)).toEqual({ ok: 10, OUT_OF_STOCK: 190 });
    await expectTaken(id, 10);
  });

  it('gives one owner who claims 50 times the limit and no more', async () => {
    const { id } = await addGift(connection, places, { perUserLimit: 3 });
    const replies = await race(50, (turn) => post(turn, `/v1/gifts/${id}/claims`, tokens[0]));
    expect(tally(replies)).toEqual({ ok: 3, ALREADY_CLAIMED: 47 });
    await expectTaken(id, 3);
  });

  it('gives racing retries of one claim the same result', async () => {
    const { id } = await addGift(connection, places, { perUserLimit: 9 });
    const replies = await race(20, (turn) => post(turn, `/v1/gifts/${id}/claims`, tokens[0], {}, 'one key'));
    expect(replies).toEqual(Array(20).fill({ ...replies[0], outcome: 'ok' }));
    await expectTaken(id, 1);
  });

  it('lets one of two racing redemptions through', async () => {
    const { id } = await addGift(connection, places);
    for (const token of tokens.slice(0, 20)) {
      const { answer: claim } = await post(0, `/v1/gifts/${id}/claims`, token);
      const replies = await race(2, (turn) =>
        post(turn, `/v1/claims/${claim.id}/redemption`, token, {
          providerId: places[turn].id,
          position: BANGKOK,
        }),
      );
      expect(tally(replies)).toEqual({ ok: 1, ALREADY_REDEEMED: 1 });
      const [stored] = await connection.database.select().from(giftClaims).where(eq(giftClaims.id, claim.id));
      expect(stored.redeemedProviderId).toBe(places[replies.findIndex(({ outcome }) => outcome === 'ok')].id);
    }
  });
});
