import { randomUUID } from 'node:crypto';

import { IMPORT_KINDS } from '@petcare/domain/imports/report';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { pets } from '../../care/tables';
import { readSettings } from '../../core/settings';
import { createServer } from '../../http/create-server';
import { addGift } from '../../testing/add-gift';
import { addProviders } from '../../testing/add-providers';
import { signUpOwner } from '../../testing/sign-up-owner';
import { type StandIn, startStandIn } from '../../testing/stand-in';
import { removeAdmin, saveAdmin } from '../accounts';
import { admins, adminSessions } from '../tables';

const HOUR = 3_600_000;
const ADMIN = { email: 'malee@example.com', password: 'a long enough password' };
const adminRoutes: { method: InjectOptions['method']; url: string }[] = [];
let standIn: StandIn;
let withExtraRoute: FastifyInstance;

const signIn = (payload: object) =>
  standIn.server.inject({ method: 'POST', url: '/v1/auth/admin-sign-in', payload });
const newToken = async () => (await signIn(ADMIN)).json().token;
const bearer = (token: string) => ({ authorization: `Bearer ${token}` });
const statusWith = async (token: string, url = '/v1/admin/session') =>
  (await standIn.server.inject({ url, headers: bearer(token) })).statusCode;

beforeAll(async () => {
  standIn = await startStandIn();
  await saveAdmin(standIn.database, ADMIN);
  const context = {
    database: standIn.database,
    settings: readSettings({ LOG_LEVEL: 'error' }),
    now: Date.now,
  };
  withExtraRoute = await createServer(context, (server) =>
    server.addHook('onRoute', ({ method, url }) => {
      if (url.startsWith('/v1/admin'))
        for (const one of [method].flat()) adminRoutes.push({ method: one as 'GET', url });
    }),
  );
  withExtraRoute.get('/v1/admin/added-without-a-thought', async () => 'secret');
});
afterAll(async () => {
  await withExtraRoute.close();
  await standIn.close();
});

test('every admin route refuses a guest, an owner and a made-up token', async () => {
  const owner = await signUpOwner(standIn);
  expect(adminRoutes.length).toBeGreaterThan(25);
  for (const headers of [{}, owner.headers, bearer('made-up')])
    for (const { method, url } of adminRoutes) {
      const reply = await withExtraRoute.inject({ method, url: url.replace(/:\w+/g, randomUUID()), headers });
      expect(reply.statusCode, `${method} ${url}`).toBe(401);
    }
  expect((await withExtraRoute.inject('/v1/%61dmin/holidays')).statusCode).toBe(401);
});

test("an owner's password opens no console, and an admin's token no owner's data", async () => {
  const { user, password } = await signUpOwner(standIn);
  expect((await signIn({ email: user.email, password })).json().code).toBe('WRONG_PASSWORD');
  expect(await statusWith(await newToken(), '/v1/me')).toBe(401);
});

/** Keeps a pet, claims a gift for it and reports a place. Gives what is private in that. */
async function useTheApp({ user, headers }: Awaited<ReturnType<typeof signUpOwner>>) {
  const pet = {
    id: randomUUID(),
    name: 'Private Pet',
    breed: '',
    notes: 'Private notes',
    birthDate: '2025-01-01',
  };
  await standIn.database.insert(pets).values({
    ...pet,
    userId: user.id,
    species: 'cat',
    sex: 'f',
    birthEstimated: false,
    createdAt: 0,
    stamp: 1,
    version: 1,
  });
  const places = await addProviders(standIn, [{}]);
  const gift = await addGift(standIn, places);
  const post = (url: string, payload: object) =>
    standIn.server.inject({
      method: 'POST',
      url,
      payload,
      headers: { ...headers, 'idempotency-key': randomUUID() },
    });
  const claim = await post(`/v1/gifts/${gift.id}/claims`, { petId: pet.id });
  const report = await post('/v1/reports', { kind: 'closed', providerId: places[0]!.id, note: '' });
  expect([claim.json().code, report.statusCode]).toEqual([expect.stringMatching(/^[A-Z0-9]{8}$/), 204]);
  return [pet.id, pet.name, pet.notes, claim.json().code];
}

test("nothing that an admin can read holds an owner's details, or any secret", async () => {
  const owner = await signUpOwner(standIn);
  const secrets = await useTheApp(owner);
  const token = await newToken();
  const [stored] = await standIn.database.select().from(adminSessions);
  const lists = adminRoutes.filter(({ method, url }) => method === 'GET' && !url.includes(':'));
  const urls = [...lists.map(({ url }) => url), ...IMPORT_KINDS.map((kind) => `/v1/admin/exports/${kind}`)];
  for (const url of urls) {
    const { statusCode, body } = await withExtraRoute.inject({ url, headers: bearer(token) });
    expect(statusCode, url).toBe(200);
    for (const secret of [...secrets, owner.user.email, owner.user.id, '$argon2', stored!.tokenHash])
      expect(body, url).not.toContain(secret);
  }
});

test('a session is stored as a hash, and ends at sign-out or after twelve hours', async () => {
  const start = Date.now();
  standIn.setNow(start);
  const [leaving, staying] = [await newToken(), await newToken()];
  expect(JSON.stringify(await standIn.database.select().from(adminSessions))).not.toContain(staying);
  await standIn.server.inject({ method: 'DELETE', url: '/v1/admin/session', headers: bearer(leaving) });
  standIn.setNow(start + 12 * HOUR - 1);
  expect([await statusWith(leaving), await statusWith(staying)]).toEqual([401, 200]);
  standIn.setNow(start + 12 * HOUR);
  expect(await statusWith(staying)).toBe(401);
  standIn.resetSwitches();
});

test('a new password lifts a lock and ends old sessions, and removal ends all', async () => {
  const old = await newToken();
  for (let tries = 0; tries < 10; tries++) await signIn({ ...ADMIN, password: 'guess' });
  expect((await signIn(ADMIN)).json().code).toBe('RATE_LIMITED');

  const renewed = { ...ADMIN, password: 'another long password' };
  expect(await saveAdmin(standIn.database, renewed)).toBe('reset');
  expect([await statusWith(old), (await signIn(ADMIN)).statusCode]).toEqual([401, 401]);
  const { token } = (await signIn({ ...renewed, email: ' Malee@Example.com' })).json();
  expect(await statusWith(token)).toBe(200);

  await removeAdmin(standIn.database, ADMIN.email);
  expect([await statusWith(token), await standIn.database.$count(admins)]).toEqual([401, 0]);
});
