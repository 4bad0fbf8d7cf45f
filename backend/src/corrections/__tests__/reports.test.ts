import { randomUUID } from 'node:crypto';

import { BANGKOK } from '@petcare/domain/geo/position';
import { DAY_MS } from '@petcare/domain/hours/bangkok-clock';
import { writeHours } from '@petcare/domain/hours/write-hours';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { setProviders } from '../../testing/add-providers';
import { type AdminClient, adminClient } from '../../testing/admin-client';
import { signUpOwner, type TestOwner } from '../../testing/sign-up-owner';
import { type StandIn, startStandIn } from '../../testing/stand-in';
import { reports } from '../tables';

let standIn: StandIn;
let admin: AdminClient;
let owner: TestOwner;
let providerId: string;

beforeAll(async () => {
  standIn = await startStandIn();
  admin = await adminClient(standIn);
});
beforeEach(async () => {
  standIn.resetSwitches();
  await standIn.database.delete(reports);
  owner = await signUpOwner(standIn);
  [{ id: providerId }] = await setProviders(standIn, [
    { open: 'Mo-Su 09:00-18:00; PH off', phone: '+6621234567' },
  ]);
});
afterAll(() => standIn.close());

const send = (payload: object, headers: object = owner.headers) =>
  standIn.server.inject({ method: 'POST', url: '/v1/reports', headers: { ...headers }, payload });
const queue = async () => (await admin('GET', '/reports?status=pending')).json().items;
const place = async () => (await admin('GET', `/providers/${providerId}`)).json();

async function report(payload: object): Promise<string> {
  expect((await send(payload)).statusCode).toBe(204);
  return (await queue()).at(-1).id;
}

async function pinsOpenAt(bangkokTime: string) {
  const query = {
    lat: `${BANGKOK.lat}`,
    lng: `${BANGKOK.lng}`,
    status: 'open',
    at: `${bangkokTime}:00+07:00`,
  };
  return (await standIn.server.inject({ url: '/v1/providers', query })).json().items;
}

it('changes the pin once reported hours are accepted, and not before', async () => {
  const id = await report({ kind: 'hours', providerId, hours: 'ทุกวัน 09.00-22.00 น.' });
  expect(await pinsOpenAt('2027-03-10T20:00')).toEqual([]);
  expect((await admin('POST', `/reports/${id}/accept`)).json().status).toBe('accepted');
  expect(await pinsOpenAt('2027-03-10T20:00')).toMatchObject([{ id: providerId }]);
  expect(await place()).toMatchObject({
    closedOnHolidays: true,
    editedFields: expect.arrayContaining(['hours']),
  });
  expect(await queue()).toEqual([]);
});

it('decides a report once, even when two admins answer together', async () => {
  const id = await report({
    kind: 'missing',
    name: 'ร้านใหม่',
    categories: ['shop'],
    ...BANGKOK,
    phone: '081-234-5678',
    hours: '10:00-20:00',
  });
  const replies = await Promise.all([1, 2].map(() => admin('POST', `/reports/${id}/accept`)));
  expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  expect((await admin('POST', `/reports/${id}/reject`)).statusCode).toBe(409);
  expect(await pinsOpenAt('2027-03-10T19:00')).toMatchObject([{ nameTh: 'ร้านใหม่', phone: '+66812345678' }]);
});

it('accepts hours or a phone that are not understood only once they are corrected', async () => {
  const before = await place();
  const hours = await report({ kind: 'hours', providerId, hours: 'most evenings' });
  const phone = await report({ kind: 'phone', providerId, phone: '12' });
  expect((await admin('POST', `/reports/${hours}/accept`)).json().fields).toHaveProperty('hours');
  expect((await admin('POST', `/reports/${phone}/accept`)).json().fields).toHaveProperty('phone');
  expect((await admin('POST', `/reports/${phone}/accept`, { kind: 'closed' })).statusCode).toBe(400);
  expect(await place()).toEqual(before);

  await admin('POST', `/reports/${hours}/accept`, { kind: 'hours', hours: 'Mo-Fr 17:00-21:00' });
  await admin('POST', `/reports/${phone}/accept`, { kind: 'phone', phone: '02 765 4321' });
  expect(writeHours(await place())).toBe('Mo-Fr 17:00-21:00; PH off');
  expect((await place()).phone).toBe('+6627654321');
});

it('hides a closed business when accepted, and changes nothing when rejected', async () => {
  await admin('POST', `/reports/${await report({ kind: 'closed', providerId })}/reject`);
  expect(await pinsOpenAt('2027-03-10T12:00')).toHaveLength(1);
  await admin('POST', `/reports/${await report({ kind: 'closed', providerId })}/accept`);
  expect(await pinsOpenAt('2027-03-10T12:00')).toEqual([]);
  expect((await send({ kind: 'closed', providerId })).statusCode).toBe(404);
});

it('queues a repeated report once, and takes 20 a day from an owner', async () => {
  const closed = { kind: 'closed', providerId };
  for (let sent = 0; sent < 20; sent++) expect((await send(closed)).statusCode).toBe(204);
  expect((await send(closed)).json().code).toBe('RATE_LIMITED');
  expect(await queue()).toHaveLength(1);
  await send(closed, (await signUpOwner(standIn)).headers);
  expect(await queue()).toHaveLength(2);
  standIn.setNow(Date.now() + DAY_MS);
  expect((await send(closed)).statusCode).toBe(204);
});

it('never tells the console who reported, and forgets it when the account goes', async () => {
  await report({ kind: 'closed', providerId, note: 'Sign on the door' });
  expect(Object.keys((await queue())[0]).sort()).toEqual([
    'details',
    'id',
    'providerId',
    'reportedAt',
    'status',
  ]);
  await standIn.server.inject({
    method: 'DELETE',
    url: '/v1/me',
    headers: owner.headers,
    payload: { confirm: 'DELETE' },
  });
  expect(await standIn.database.select().from(reports)).toMatchObject([
    { reporterId: null, details: { note: 'Sign on the door' } },
  ]);
});

it('refuses guests and bad reports', async () => {
  expect((await send({ kind: 'closed', providerId }, {})).statusCode).toBe(401);
  expect((await send({ kind: 'closed', providerId: randomUUID() })).statusCode).toBe(404);
  const bad = [
    { kind: 'hours', providerId, hours: ' ' },
    { kind: 'closed', providerId, note: 'a\0b' },
    { kind: 'closed', providerId, note: 'x'.repeat(501) },
    { kind: 'missing', name: 'Abroad', categories: ['shop'], lat: 51, lng: 0 },
  ];
  for (const payload of bad) expect((await send(payload)).statusCode).toBe(400);
  expect(await queue()).toEqual([]);
});
