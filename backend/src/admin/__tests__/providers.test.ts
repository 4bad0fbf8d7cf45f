import { readFileSync } from 'node:fs';

import { UNKNOWN_FACTS } from '@petcare/domain/admin/provider-input';
import { BANGKOK } from '@petcare/domain/geo/position';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { setProviders } from '../../testing/add-providers';
import { type AdminClient, adminClient } from '../../testing/admin-client';
import { type StandIn, startStandIn } from '../../testing/stand-in';

const CHIANG_MAI = { lat: 18.7883, lng: 98.9853 };
const NEW_PLACE = { ...UNKNOWN_FACTS, nameTh: 'คลินิกแมวส้ม', categories: ['hospital'], ...CHIANG_MAI };
let standIn: StandIn;
let admin: AdminClient;

const names = async (query: Record<string, string>) =>
  (await admin('GET', `/providers?${new URLSearchParams(query)}`))
    .json()
    .items.map(({ nameTh, nameEn }: typeof NEW_PLACE) => nameTh || nameEn);
const save = async (place: { id: string }, change: object) =>
  (await admin('PUT', `/providers/${place.id}`, { ...place, ...change })).json();
const pinsInBangkok = async () =>
  (await standIn.server.inject(`/v1/providers?lat=${BANGKOK.lat}&lng=${BANGKOK.lng}`)).json().items;

beforeAll(async () => {
  standIn = await startStandIn();
  standIn.setNow(Date.parse('2027-01-05T17:30:00Z'));
  admin = await adminClient(standIn);
});
afterAll(() => standIn.close());

test('search matches names as the app does', async () => {
  const cases = readFileSync('packages/domain/src/text/__tests__/search.tsv', 'utf8')
    .trim()
    .split('\n')
    .slice(1);
  for (const [nameTh, q, found, why] of cases.map((line) => line.split('\t'))) {
    await setProviders(standIn, [{ nameTh }]);
    expect(await names({ q: q! }), why).toEqual(found === 'yes' ? [nameTh] : []);
  }
});

test('search finds inactive places, areas in either language, phones, refs, and names changed by SQL', async () => {
  await setProviders(standIn, [
    { nameEn: 'Gone', active: false, district: 'จตุจักร', province: 'กรุงเทพมหานคร', phone: '+6620000001' },
    { nameEn: 'Other', ref: 'node/42' },
  ]);
  for (const q of ['gone', 'เขตจตุจักร', 'chatuchak gone', 'กทม.', '02-000-0001'])
    expect(await names({ q }), q).toEqual(['Gone']);
  expect(await names({ q: 'node/42' })).toEqual(['Other']);
  await standIn.database.execute(sql`update providers set name_en = 'Renamed' where name_en = 'Gone'`);
  expect([await names({ q: 'gone' }), await names({ q: 'renamed' })]).toEqual([[], ['Renamed']]);
});

test('coverage counts active places, and each gap leads to the places that make it', async () => {
  await setProviders(standIn, [
    { nameEn: 'A', province: 'กทม.', open: '24/7', phone: '+6620000001', checkedOn: '2026-07-10' },
    { nameEn: 'B', province: 'Bangkok', categories: ['hospital', 'shop'], checkedOn: '2026-07-09' },
    { nameEn: 'C', province: 'เชียงใหม่', categories: ['shop', 'h24'], open: 'Mo 09:00-18:00' },
    { nameEn: 'D', province: 'เชียงใหม่', phone: '+6653000001' },
    { nameEn: 'E', province: 'ภูเก็ต', active: false },
  ]);
  expect((await admin('GET', '/coverage')).json()).toEqual({
    all: { places: 4, hours: 2, phone: 2, check: 1 },
    hasSamples: false,
    categories: {
      hospital: { places: 3, hours: 1, phone: 2, check: 1 },
      shop: { places: 2, hours: 1, phone: 0, check: 0 },
      h24: { places: 1, hours: 1, phone: 1, check: 1 },
    },
    provinces: {
      Bangkok: { places: 2, hours: 1, phone: 1, check: 1 },
      'Chiang Mai': { places: 2, hours: 1, phone: 1, check: 0 },
    },
  });
  expect(await names({ category: 'hospital', missing: 'hours', shown: 'active', sort: 'phone' })).toEqual([
    'D',
    'B',
  ]);
  expect(await names({ province: 'Bangkok' })).toEqual(['A', 'B']);
  expect(await names({ missing: 'check', shown: 'active' })).toEqual(['B', 'C', 'D']);
  expect(await names({ missing: 'phone', province: 'Chiang Mai' })).toEqual(['C']);
  expect([await names({ category: 'h24' }), await names({ shown: 'inactive' })]).toEqual([['A'], ['E']]);
});

test('a new place gets a number to dial and a guessed area, which follows its pin until one is stated', async () => {
  const added = (await admin('POST', '/providers', { ...NEW_PLACE, phone: '๐๒ 123 4567 ต่อ 12' })).json();
  expect(added).toMatchObject({ phone: '+6621234567;ext=12', province: 'เชียงใหม่', districtGuessed: true });
  expect(added.editedFields).toEqual(['nameTh', 'categories', 'lat', 'lng', 'phone']);
  const moved = await save(added, BANGKOK);
  expect(moved).toMatchObject({ province: 'กรุงเทพมหานคร', districtGuessed: true });
  const stated = await save(moved, { district: 'บางรัก' });
  expect(await save(stated, { lat: 13.8 })).toMatchObject({ district: 'บางรัก', districtGuessed: false });
});

test('an edit marks only what it changed, and known hours retire the unread text', async () => {
  const [place] = await setProviders(standIn, [{ hoursText: 'by appointment' }]);
  const checked = await save(place!, {
    checkedOn: '2027-01-06',
    sample: true,
    ref: 'other',
    editedFields: ['nameEn'],
  });
  expect(checked).toMatchObject({
    editedFields: ['checkedOn'],
    hoursText: 'by appointment',
    sample: false,
    ref: place!.ref,
  });
  expect(await save(checked, { is24h: true })).toMatchObject({
    hoursText: '',
    editedFields: ['checkedOn', 'hours', 'is24h', 'closedOnHolidays', 'hoursText'],
  });
});

test.each([
  ['nameTh', { nameTh: ' ' }],
  ['categories', { categories: [] }],
  ['phone', { phone: '02 123' }],
  ['lat', { lat: 100.5 }],
  ['lat', { lat: 11.55, lng: 104.92 }],
  ['checkedOn', { checkedOn: '2027-01-07' }],
  ['hours.0', { hours: [{ weekday: 1, open: '09:00', close: '09:00' }] }],
])('a bad %s is refused beside its field', async (field, change) => {
  const reply = await admin('POST', '/providers', { ...NEW_PLACE, ...change });
  expect([reply.statusCode, Object.keys(reply.json().fields)]).toEqual([400, [field]]);
});

test('a save and an SQL edit both reach the map unprompted, and the SQL edit makes an open form stale', async () => {
  const [place] = await setProviders(standIn, [{ nameEn: 'Before' }]);
  const saved = await save(place!, { nameEn: 'After' });
  await expect.poll(pinsInBangkok, { timeout: 20_000 }).toMatchObject([{ nameEn: 'After' }]);
  await standIn.database.execute(sql`update providers set active = false`);
  await expect.poll(pinsInBangkok, { timeout: 20_000 }).toEqual([]);
  expect((await save(saved, { nameEn: 'Stale' })).code).toBe('EDIT_CONFLICT');
});

test.each([
  `name_en = ''`,
  `categories = '{zoo}'`,
  `lat = 51.5`,
  `phone = '02 123 4567'`,
  `hours = '[{"weekday": 7, "open": "09:00", "close": "18:00"}]'`,
  `special_hours = '[{"date": "2027-04-13"}]'`,
])('the database refuses SQL that sets %s', async (assignment) => {
  await setProviders(standIn, [{}]);
  await expect(standIn.database.execute(sql.raw(`update providers set ${assignment}`))).rejects.toMatchObject(
    { cause: { code: '23514' } },
  );
});
