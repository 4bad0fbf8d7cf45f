import { gunzipSync } from 'node:zlib';

import { directoryReplySchema } from '@petcare/domain/directory/query';
import { BANGKOK } from '@petcare/domain/geo/position';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { addProviders, setProviders } from '../../testing/add-providers';
import { type StandIn, startStandIn } from '../../testing/stand-in';
import { holidays, providers } from '../tables';

let standIn: StandIn;
beforeAll(async () => {
  standIn = await startStandIn({ LOG_LEVEL: 'silent' });
});
afterAll(() => standIn.close());

const north = (km) => ({ lat: BANGKOK.lat + km / 111.195 });
const ask = (query = {}, headers = {}) =>
  standIn.server.inject({ url: '/v1/providers', query: { ...BANGKOK, ...query }, headers });
const find = async (query = {}) => directoryReplySchema.parse((await ask(query)).json());
const names = async (query = {}) => (await find(query)).items.map((pin) => pin.nameEn || pin.nameTh);
const run = (statement) => standIn.database.execute(sql.raw(statement));
const NIGHT = '2027-01-06T02:00:00+07:00';

describe('GET /v1/providers', () => {
  test('lists active places within 10 km, nearest first', async () => {
    await setProviders(standIn, [
      { nameEn: 'Far', ...north(9.9) },
      { nameEn: 'Near', ...north(1), phone: '+6621234567', district: 'ดุสิต', open: 'Mo-Fr 09:00-18:00' },
      { nameEn: 'Outside', ...north(10.1) },
      { nameEn: 'Inactive', active: false },
    ]);
    const { items, ...rest } = await find();
    expect(items.map(({ nameEn }) => nameEn)).toEqual(['Near', 'Far']);
    expect(items[0]).toMatchObject({
      distanceM: 1000,
      phone: '+6621234567',
      district: 'ดุสิต',
      timetable: { week: [[0b0111110, 540, 1080]] },
    });
    expect(rest).toEqual({ truncated: false });
    expect(await names({ radiusKm: 2 })).toEqual(['Near']);
    expect(await names({ radiusKm: 'any' })).toEqual(['Near', 'Far', 'Outside']);
  });

  test('finds the open hospital behind 250 closed places', async () => {
    await setProviders(standIn, [
      ...Array.from({ length: 250 }, (_, number) => ({ ...north(number / 100), open: '09:00-18:00' })),
      { nameEn: 'All night', ...north(8), open: '24/7' },
    ]);
    const all = await find();
    expect([all.items.length, all.truncated]).toEqual([200, true]);
    expect(await names({ status: 'open', at: NIGHT })).toEqual(['All night']);
    standIn.setNow(Date.parse(NIGHT));
    expect(await names({ status: 'open' })).toEqual(['All night']);
  });

  test('compresses for clients that accept it', async () => {
    await setProviders(standIn, Array(30).fill({}));
    const reply = await ask({}, { 'accept-encoding': 'gzip, deflate, br' });
    expect(reply.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
    expect(gunzipSync(reply.rawPayload).toString()).toBe((await ask()).body);
  });

  test('says while the directory holds samples', async () => {
    await setProviders(standIn, [{ sample: true, ...north(50) }]);
    expect(await find()).toMatchObject({ items: [], beyond: [{ sample: true }], samples: true });
    await setProviders(standIn, [{}]);
    expect(await find()).not.toHaveProperty('samples');
  });

  test.each([
    ['lat', ''],
    ['lat', '91'],
    ['lat', 'NaN'],
    ['lng', '1e999'],
    ['lng', ['100', '101']],
    ['radiusKm', '7'],
    ['categories', 'hospital,zoo'],
    ['status', 'closed'],
    ['at', '2027-01-06 02:00'],
    ['at', '2027-02-30T02:00:00Z'],
    ['q', 'ก'.repeat(201)],
    ['q', 'a\0'],
    ['giftId', '7'],
  ])('refuses a bad %s by name', async (field, value) => {
    const reply = await ask({ [field]: value });
    expect(reply.statusCode).toBe(400);
    expect(Object.keys(reply.json().fields)).toEqual([field]);
  });

  test.each(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-12:00'])('copes with a clock at %s', async (at) => {
    await setProviders(standIn, [{ open: '24/7' }]);
    expect(await names({ status: 'open', at })).toHaveLength(1);
  });
});

describe('GET /v1/providers/:id', () => {
  test("gives the public record and none of the admin's fields", async () => {
    const [{ ref, revision, editedFields, ...provider }] = await setProviders(standIn, [
      {
        id: '00000000-0000-0000-0000-000000000001',
        address: '1 ถนนสมมติ',
        checkedOn: '2026-12-01',
        open: '20:00-02:00',
      },
    ]);
    expect((await standIn.server.inject(`/v1/providers/${provider.id}`)).json()).toEqual(provider);
  });

  test('does not find an inactive, missing or mangled id', async () => {
    const [{ id }] = await setProviders(standIn, [{ active: false }]);
    for (const asked of [id, crypto.randomUUID(), id.slice(0, 20)])
      expect((await standIn.server.inject(`/v1/providers/${asked}`)).json().code).toBe('NOT_FOUND');
  });
});

describe('holidays', () => {
  test('come built in, and shut a place that closes on them', async () => {
    const { items } = (await standIn.server.inject('/v1/holidays')).json();
    expect(items).toHaveLength(24);
    expect(items).toContainEqual({ date: '04-13', nameTh: 'วันสงกรานต์', nameEn: 'Songkran' });
    await setProviders(standIn, [{ open: '09:00-18:00; PH off' }]);
    expect(await names({ status: 'open', at: '2030-04-13T12:00:00+07:00' })).toEqual([]);

    const noon = { status: 'open', at: '2028-02-10T12:00:00+07:00' };
    expect(await names(noon)).toHaveLength(1);
    await standIn.database.insert(holidays).values({ date: '2028-02-10', nameTh: 'ก', nameEn: 'A' });
    await standIn.server.catchUpDirectory();
    expect(await names(noon)).toEqual([]);
  });
});

describe('SQL written by hand', () => {
  test('reaches the map by itself', async () => {
    await setProviders(standIn, [{ nameEn: 'Before' }]);
    await run("update providers set name_en = 'After'");
    await expect.poll(names, { timeout: 20_000 }).toEqual(['After']);
  });

  test.each([
    ["update providers set active = false where name_en = 'A'", ['B']],
    ["update providers set lat = 18 where name_en = 'B'", ['A']],
    ['update providers set id = gen_random_uuid()', ['A', 'B']],
    ["delete from providers where name_en = 'A'", ['B']],
    ['truncate providers cascade', []],
  ])('%s', async (statement, expected) => {
    await setProviders(standIn, [{ nameEn: 'A' }, { nameEn: 'B', ...north(1) }]);
    await run(statement);
    await standIn.server.catchUpDirectory();
    expect(await names()).toEqual(expected);
  });

  test.runIf(process.env.TEST_POSTGRES_URL)('is not missed when it commits after a later edit', async () => {
    await setProviders(standIn, [{ nameEn: 'A' }]);
    await standIn.database.transaction(async (slow) => {
      await slow.update(providers).set({ nameEn: 'Slow' });
      await addProviders(standIn, [{ nameEn: 'Quick', ...north(1) }]);
      expect(await names()).toEqual(['A', 'Quick']);
    });
    await standIn.server.catchUpDirectory();
    expect(await names()).toEqual(['Slow', 'Quick']);
  });

  test('raises the revision only on a real change', async () => {
    const [{ id }] = await setProviders(standIn, [{ nameEn: 'A' }]);
    const rename = async (nameEn) =>
      (await standIn.database.update(providers).set({ nameEn }).where(eq(providers.id, id)).returning())[0]
        .revision;
    expect([await rename('A'), await rename('B'), await rename('B')]).toEqual([1, 2, 2]);
  });

  const range = '"open": "09:00", "close": "18:00"';
  test.each([
    ['hours', '{}'],
    ['hours', 'null'],
    ['hours', '[null]'],
    ['hours', `[{${range}}]`],
    ['hours', `[[{"weekday": 1, ${range}}]]`],
    ['hours', `[{"weekday": 7, ${range}}]`],
    ['hours', `[{"weekday": 1.5, ${range}}]`],
    ['hours', `[{"weekday": "1", ${range}}]`],
    ['hours', '[{"weekday": 1, "open": "9:00", "close": "18:00"}]'],
    ['hours', '[{"weekday": 1, "open": "09:00", "close": "09:00"}]'],
    ['hours', '[{"weekday": 1, "open": "09:00"}]'],
    ['special_hours', '"closed"'],
    ['special_hours', '[{"date": "2027-04-13"}]'],
    ['special_hours', '[{"ranges": []}]'],
    ['special_hours', '[{"date": "2027-02-30", "ranges": []}]'],
    ['special_hours', '[{"date": "2027-4-13", "ranges": []}]'],
    ['special_hours', '[{"date": "2027-04-13", "ranges": [{"open": "09:00", "close": "25:00"}]}]'],
    ['special_hours', '[{"date": "2027-04-13", "ranges": []}, {"date": "2027-04-13", "ranges": []}]'],
    ['categories', '{}'],
    ['categories', '{{shop}}'],
    ['checked_on', 'infinity'],
  ])('cannot set %s to %s', async (column, value) => {
    await setProviders(standIn, [
      { specialHours: [{ date: '2027-04-13', ranges: [{ open: '20:00', close: '24:00' }] }] },
    ]);
    await expect(run(`update providers set ${column} = '${value}'`)).rejects.toMatchObject({
      cause: { code: expect.stringMatching(/^23514|22008$/) },
    });
  });

  test('leaves the rest of the map standing when a bad row gets past the checks', async () => {
    await setProviders(standIn, [{ nameEn: 'Good' }, { nameEn: 'Bad' }]);
    await run('alter table providers drop constraint providers_hours');
    await run("update providers set hours = '[null]' where name_en = 'Bad'");
    await standIn.server.catchUpDirectory();
    expect(await names()).toEqual(['Good']);
  });
});
