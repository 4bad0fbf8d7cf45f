import { writeHours } from '@petcare/domain/hours/write-hours';
import { describe, expect, test } from 'vitest';

import { changeProvider } from '../../admin/provider-changes';
import { providers } from '../../providers/tables';
import { exportedBytes } from '../../testing/import-content';
import { keepBoth, mergePair } from '../providers/review-pairs';
import { duplicatePairs } from '../tables';
import { directoryUnderTest, fixture } from './directory-under-test';

const { database, attempt, load, places, rows, clear } = directoryUnderTest();

const OVERPASS = fixture('overpass.json');
const OVERTURE = fixture('overture.geojson');

const sheet = (...lines: string[]) => ['ref,name,categories,lat,lng,phone,hours,source', ...lines].join('\n');
const osm = (tags: object) =>
  JSON.stringify({
    elements: [
      {
        type: 'node',
        id: 1,
        lat: 13.7,
        lon: 100.5,
        tags: { amenity: 'veterinary', name: 'Mali Vet', ...tags },
      },
    ],
  });
const only = async () => {
  const all = await rows();
  expect(all).toHaveLength(1);
  return all[0]!;
};

describe('open data', () => {
  test('Overpass tags become places, and the rest is skipped with reasons', async () => {
    const { counts, notes } = await load(OVERPASS);
    expect(await places()).toMatchObject([
      {
        ref: 'node/1',
        nameTh: 'โรงพยาบาลสัตว์สมมติ',
        nameEn: 'Made-up Animal Hospital',
        categories: ['hospital', 'emergency'],
        phone: '+6620000021',
        is24h: true,
        address: '9 ถนนสมมติ',
        district: 'บางรัก',
        districtGuessed: false,
        source: 'OpenStreetMap contributors (ODbL)',
      },
      {
        ref: 'way/2',
        lat: 13.74,
        categories: ['shop', 'grooming'],
        hours: [],
        hoursText: 'Nov-Feb 09:00-17:00',
      },
      { ref: 'node/3', categories: ['cafe'] },
    ]);
    expect(counts).toMatchObject({ added: 3, skipped: 5 });
    expect(notes.flatMap(({ reason }) => reason.split('Skipped: ').slice(1)).sort()).toEqual([
      'closed',
      'no name',
      'no pet category',
      'no position',
      'the position is outside Thailand',
    ]);
  });

  test('Overture places are read by taxonomy or by categories', async () => {
    expect((await load(OVERTURE)).counts).toMatchObject({ added: 2, skipped: 2 });
    expect(await places()).toMatchObject([
      { ref: 'overture/aaa', categories: ['hospital', 'boarding'], phone: '+6620000029' },
      {
        ref: 'overture/bbb',
        nameTh: 'ร้านสมมติ',
        nameEn: 'Fancied Groomer',
        address: '3 ถนนสมมติ',
        phone: '+6653000023',
      },
    ]);
  });

  test("a building in osmium's sequence is one place at its middle, under its OSM id", async () => {
    const ring = [
      [100.5, 13.7],
      [100.502, 13.7],
      [100.502, 13.702],
      [100.5, 13.7],
    ];
    const feature = (id: string, type: string, coordinates: unknown) =>
      `\x1e${JSON.stringify({ type: 'Feature', id, geometry: { type, coordinates }, properties: { shop: 'pet', name: 'Mali' } })}\n`;
    const report = await load(feature('a14', 'MultiPolygon', [[ring]]) + feature('w7', 'LineString', ring));
    expect(await only()).toMatchObject({ ref: 'way/7', lat: 13.701, lng: 100.501 });
    expect(report.notes).toMatchObject([{ reason: 'Skipped: listed twice' }]);
  });

  test.each([
    [OVERPASS.slice(0, 700), /stops short after feature 3/],
    [OVERPASS.replace('"id":3', '"id":?'), /broken after feature 2/],
    [OVERPASS.replace(/]}\s*$/, '],"remark":"runtime error: Query timed out"}'), /Overpass did not finish/],
    [`{"features":${'['.repeat(100)}`, /nested more than 32/],
    ['{"features":[null,7,{"properties":[]}]}', /nothing to import. Skipped: not readable \(3\)/],
  ])('a broken file writes nothing: %#', async (content, cause) => {
    expect((await attempt(content)).problems).toEqual([expect.stringMatching(cause)]);
    expect(await rows()).toEqual([]);
  });

  test('a business that closes leaves the map', async () => {
    await load(osm({}));
    await load(osm({ amenity: undefined, name: undefined, 'disused:amenity': 'veterinary' }));
    expect(await only()).toMatchObject({ nameEn: 'Mali Vet', active: false });
  });
});

test('three sources give the same places in any order, and importing them again changes nothing', async () => {
  const files = [sheet('s1,Made-up Vet Clinic,hospital|blood,13.7302,100.5201,,,Survey'), OVERPASS, OVERTURE];
  const results = [];
  for (const order of ['012', '021', '102', '120', '201', '210']) {
    await clear();
    for (const index of order) await load(files[Number(index)]!);
    const once = await rows();
    for (const index of order)
      expect((await load(files[Number(index)]!)).counts).toMatchObject({
        added: 0,
        updated: 0,
        merged: 0,
        forReview: 0,
      });
    expect(await rows()).toEqual(once);
    results.push((await places()).map(({ ref, ...place }) => place));
  }
  expect(results[0]![0]).toMatchObject({
    categories: ['hospital', 'blood', 'emergency', 'boarding'],
    lat: 13.7302,
    phone: '+6620000021',
    is24h: true,
    source: 'OpenStreetMap contributors (ODbL) | Overture Maps Foundation (CDLA Permissive 2.0) | Survey',
  });
  for (const result of results) expect(result).toEqual(results[0]);
});

test('rows of one sheet with different refs stay apart, and rows without refs merge', async () => {
  const row = 'Mali Vet,hospital,13.7,100.5';
  await load(sheet(`b,${row}`));
  expect((await load(sheet(`a,${row}`, `b,${row}`))).counts).toMatchObject({ added: 1, merged: 0 });
  await clear();
  const twice = sheet(`,${row},020000001`, `,${row},020000002`);
  expect((await load(twice)).counts).toMatchObject({ added: 1, merged: 1 });
  expect((await load(twice)).counts).toMatchObject({ unchanged: 2 });
});

test("a ref that another sheet used for another place is refused, with the sheet's other rows", async () => {
  await load(sheet('1,Mali Vet,hospital,13.7,100.5'));
  const { problems } = await attempt(sheet('0,New,shop,13.8,100.5', '1,Doi Pets,shop,18.8,99'));
  expect(problems).toEqual([expect.stringMatching(/^Row 3: ref "1" already belongs to "Mali Vet"/)]);
  expect(await only()).toMatchObject({ nameEn: 'Mali Vet' });
});

test('a changed row updates its place, and its blanks erase nothing', async () => {
  await load(sheet('1,Mali Vet,hospital|shop,13.7,100.5,020000001,9.00-18.00,First'));
  expect((await load(sheet('1,Mali Vet,hospital,18.79,98.98,,,Second'))).counts.updated).toBe(1);
  const place = await only();
  expect(place).toMatchObject({
    categories: ['hospital'],
    phone: '+6620000001',
    province: 'เชียงใหม่',
    source: 'First | Second',
  });
  expect(writeHours(place)).toBe('Mo-Su 09:00-18:00');
});

test("a source's new, unreadable hours replace its old ones, but not those of a better source", async () => {
  await load(osm({ opening_hours: '24/7' }));
  await load(osm({ opening_hours: 'by appointment' }));
  expect(await only()).toMatchObject({ is24h: false, hours: [], hoursText: 'by appointment' });
  await load(sheet(',Mali Vet,hospital,13.7,100.5,,Mo 09:00-12:00'));
  const { notes } = await load(osm({ opening_hours: 'sometimes' }));
  expect(await only()).toMatchObject({ hours: [{ weekday: 1 }], hoursText: '' });
  expect(notes.at(-1)?.reason).toMatch(/more trusted source/);
});

test("an admin's edit survives an import, and so does an edit in SQL while the row says nothing new", async () => {
  await load(osm({ opening_hours: '24/7', phone: '020000001' }));
  const hours = [{ weekday: 1, open: '09:00', close: '12:00' }];
  await changeProvider(database(), { actor: 'admin', at: new Date() }, (await only()).id, {
    is24h: false,
    hours,
  });
  await database().update(providers).set({ phone: '+6620000009' });
  const { notes } = await load(osm({ opening_hours: '08:00-20:00', phone: '020000001', 'name:th': 'มะลิ' }));
  expect(await only()).toMatchObject({ hours, is24h: false, phone: '+6620000009', nameTh: 'มะลิ' });
  expect(notes).toContainEqual({
    reason: "An admin's edit was kept",
    count: 1,
    examples: ['Feature 1: hours of "มะลิ"'],
  });
});

test('an edited export changes what was edited, and open data still updates the rest', async () => {
  await load(osm({ opening_hours: '24/7', phone: '020000001' }));
  await load((await exportedBytes(database(), 'providers', 'csv')).toString().replace('0000001', '0000002'));
  await load(osm({ opening_hours: 'Mo 09:00-12:00', phone: '020000003' }));
  expect(await only()).toMatchObject({ is24h: false, phone: '+6620000002' });
});

test('a pile of places at one spot is refused', async () => {
  const pile = Array.from({ length: 1001 }, (_, index) => `${index},Vet ${index},hospital,13.7,100.5`);
  expect((await attempt(sheet(...pile))).problems).toEqual([expect.stringMatching(/Over 1000 places/)]);
});

describe('a doubtful pair', () => {
  const files = [
    sheet('s1,Mali Vet,shop,13.7015,100.5,020000002,,Survey'),
    osm({ opening_hours: '24/7', phone: '020000001' }),
  ];
  const queuePair = async () => {
    await load(files[0]!);
    expect((await load(files[1]!)).counts).toMatchObject({ added: 1, forReview: 1 });
    return (await database().select().from(duplicatePairs))[0]!;
  };

  test('becomes one place that both refs still find', async () => {
    const pair = await queuePair();
    const [, kept] = await rows();
    await database().transaction((transaction) => mergePair(transaction, pair.id, kept!.id));
    const merged = await only();
    expect(merged).toMatchObject({
      id: kept!.id,
      categories: ['shop', 'hospital'],
      phone: '+6620000002',
      is24h: true,
    });
    for (const file of files) expect((await load(file)).counts.unchanged).toBe(1);
    expect(await only()).toEqual(merged);
    await expect(keepBoth(database(), pair.id)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('stays settled when both are kept', async () => {
    const pair = await queuePair();
    await keepBoth(database(), pair.id);
    for (const file of files) await load(file);
    expect(await database().select().from(duplicatePairs)).toMatchObject([{ keptBoth: true }]);
    const merging = database().transaction((transaction) => mergePair(transaction, pair.id, pair.firstId));
    await expect(merging).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});

test('two imports at once add each place once', async () => {
  const reports = await Promise.all([load(OVERPASS), load(OVERPASS)]);
  expect(reports.map(({ counts }) => counts.added).sort()).toEqual([0, 3]);
  expect(await rows()).toHaveLength(3);
});
