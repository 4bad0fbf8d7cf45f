import { randomUUID } from 'node:crypto';

import type { InboxPage } from '@petcare/domain/inbox/message';
import type { InjectOptions } from 'fastify';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { adminClient } from '../../testing/admin-client';
import { signUpOwner, type TestOwner } from '../../testing/sign-up-owner';
import { type StandIn, startStandIn } from '../../testing/stand-in';
import { deviceTokens, messageReads, messages } from '../tables';

const NOW = Date.now();

let standIn: StandIn;
let owner: TestOwner;

beforeAll(async () => {
  standIn = await startStandIn();
  owner = await signUpOwner(standIn);
});
beforeEach(async () => {
  standIn.setNow(NOW);
  await standIn.database.delete(messages);
  await standIn.database.delete(deviceTokens);
});
afterAll(() => standIn.close());

const call = (
  method: InjectOptions['method'],
  url: string,
  { headers }: { headers: object } = owner,
  payload?: object,
) => standIn.server.inject({ method, url, headers: { ...headers }, payload });

const publish = (...instants: number[]) =>
  standIn.database
    .insert(messages)
    .values(
      instants.map((at) => ({
        kind: 'news' as const,
        titleEn: 'Hello',
        bodyTh: 'สวัสดี',
        publishedAt: new Date(at),
      })),
    )
    .returning();

it('pages newest first through equal times, with no gap or repeat when a message arrives meanwhile', async () => {
  const stored = await publish(...Array.from({ length: 23 }, (_, index) => NOW - 1 - (index % 3)));
  const seen: string[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: InboxPage = (
      await call('GET', `/v1/messages?limit=4${cursor && `&cursor=${cursor}`}`)
    ).json();
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
    await publish(NOW);
  }
  stored.sort((a, b) => +b.publishedAt - +a.publishedAt || (a.id < b.id ? 1 : -1));
  expect(seen).toEqual(stored.map(({ id }) => id));
});

it('hides a message in every way until its time', async () => {
  const admin = await adminClient(standIn);
  const facts = {
    kind: 'event',
    titleTh: 'งาน',
    titleEn: '',
    bodyTh: '',
    bodyEn: 'Soon',
    publishedAt: new Date(NOW + 1).toISOString(),
  };
  const { id } = (await admin('POST', '/messages', facts)).json();
  expect((await call('GET', '/v1/messages')).json()).toEqual({ items: [], nextCursor: null, unread: 0 });
  expect((await call('GET', `/v1/messages/${id}`)).statusCode).toBe(404);
  expect((await call('PUT', `/v1/messages/${id}/read`)).statusCode).toBe(404);
  standIn.setNow(NOW + 1);
  expect((await call('GET', `/v1/messages/${id}`)).json()).toEqual({
    ...facts,
    id,
    read: false,
    sample: false,
  });
});

it('keeps read marks for each owner, and marking twice changes nothing', async () => {
  const other = await signUpOwner(standIn);
  const [first] = await publish(NOW, NOW - 1);
  for (let time = 0; time < 2; time++)
    expect((await call('PUT', `/v1/messages/${first.id}/read`)).json()).toEqual({ unread: 1 });
  expect((await call('GET', '/v1/messages')).json()).toMatchObject({
    items: [{ read: true }, { read: false }],
    unread: 1,
  });
  expect((await call('GET', '/v1/messages', other)).json()).toMatchObject({
    items: [{ read: false }, { read: false }],
    unread: 2,
  });
});

it('refuses guests and bad pages', async () => {
  const id = randomUUID();
  const routes = [
    ['GET', '/v1/messages'],
    ['GET', `/v1/messages/${id}`],
    ['PUT', `/v1/messages/${id}/read`],
    ['PUT', '/v1/me/device'],
    ['DELETE', '/v1/me/device'],
  ] as const;
  for (const [method, url] of routes) expect((await call(method, url, { headers: {} })).statusCode).toBe(401);
  for (const query of ['limit=0', 'limit=101', 'cursor=x', 'cursor=1_x', `cursor=${'9'.repeat(16)}_${id}`])
    expect((await call('GET', `/v1/messages?${query}`)).statusCode).toBe(400);
  for (const time of ['9'.repeat(13), `-${'9'.repeat(13)}`])
    expect((await call('GET', `/v1/messages?cursor=${time}_${id}`)).statusCode).toBe(200);
});

it('keeps one token for a session, gives it to whoever has the phone now, and drops it on sign-out', async () => {
  const next = await signUpOwner(standIn);
  const stored = () => standIn.database.select().from(deviceTokens);
  for (const token of ['old', 'new']) await call('PUT', '/v1/me/device', owner, { token, platform: 'ios' });
  await call('DELETE', '/v1/me/device', next);
  expect(await stored()).toMatchObject([{ token: 'new', userId: owner.user.id }]);
  await call('DELETE', '/v1/me/device');
  expect(await stored()).toEqual([]);

  for (const holder of [owner, next])
    await call('PUT', '/v1/me/device', holder, { token: 'new', platform: 'android' });
  expect(await stored()).toMatchObject([{ userId: next.user.id, platform: 'android' }]);
  await call('POST', '/v1/auth/sign-out', next);
  expect(await stored()).toEqual([]);
});

it("removes a deleted account's tokens and read marks", async () => {
  const leaver = await signUpOwner(standIn);
  const [message] = await publish(NOW);
  await call('PUT', `/v1/messages/${message.id}/read`, leaver);
  await call('PUT', '/v1/me/device', leaver, { token: 'leaving', platform: 'ios' });
  const counts = async () => [
    await standIn.database.$count(messageReads),
    await standIn.database.$count(deviceTokens),
  ];
  expect(await counts()).toEqual([1, 1]);
  await call('DELETE', '/v1/me', leaver, { confirm: 'DELETE' });
  expect(await counts()).toEqual([0, 0]);
});
