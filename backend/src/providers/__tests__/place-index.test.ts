import { readFileSync } from 'node:fs';

import { findPlaces } from '@petcare/domain/directory/find-places';
import { type Pin, toPin } from '@petcare/domain/directory/pin';
import { CATEGORIES } from '@petcare/domain/directory/provider';
import { emergencyQuery, RADII_KM } from '@petcare/domain/directory/query';
import { queryPins, unlistedPins } from '@petcare/domain/directory/query-pins';
import { BANGKOK } from '@petcare/domain/geo/position';
import { holidayCalendar } from '@petcare/domain/hours/holidays';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { PlaceIndex } from '../place-index/place-index';
import { samplePlaces } from '../samples/sample-places';

const NOW = Date.parse('2027-01-06T02:00+07:00');
const noHolidays = holidayCalendar([]);
const pin = (id, facts = {}): Pin => ({
  id,
  nameTh: '',
  nameEn: id,
  categories: ['hospital'],
  ...BANGKOK,
  timetable: {},
  ...facts,
});
const north = (km) => ({ lat: BANGKOK.lat + km / 111.195 });
const nearby = (filters = {}) => ({ ...BANGKOK, radiusKm: 10, at: NOW, ...filters });
const askIndex = (index, query, giftIds?) =>
  JSON.parse(index.toJson(findPlaces(index, query, giftIds)).toString());

function indexOf(pins) {
  const index = new PlaceIndex();
  for (const each of pins) index.put(each);
  return index;
}

test('after any edits, the index answers as a scan of every pin does', () => {
  const samples = samplePlaces(NOW).map((place) => toPin({ ...place, id: '', sample: false }));
  const place = fc.tuple(fc.constantFrom(...samples), fc.constantFrom(...samples));
  const edit = fc.tuple(fc.nat(1500).map(String), fc.option(place, { freq: 8 }));
  const number = (min, max) =>
    fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4 + 3e-7);
  const query = fc.record(
    {
      from: fc.oneof(
        { weight: 4, arbitrary: fc.record({ lat: number(13, 14), lng: number(100, 101) }) },
        { weight: 1, arbitrary: fc.record({ lat: number(-89, 89), lng: number(-179, 179) }) },
      ),
      radiusKm: fc.constantFrom(...RADII_KM, 'any'),
      at: fc.nat(14 * 24).map((hours) => NOW + hours * 3_600_000),
      categories: fc.subarray([...CATEGORIES], { maxLength: 3 }),
      status: fc.constantFrom(undefined, undefined, 'open', 'unknown'),
      q: fc.constantFrom(
        ...Array(6).fill(undefined),
        'แ',
        'สัตว์',
        'ยีราฟล่องหน',
        'chiang mai',
        'pet bang na',
        'zebra',
        'zq',
      ),
      giftId: fc.constantFrom(...Array(5).fill(undefined), 'gift'),
    },
    { noNullPrototype: true },
  );
  const giftIds = new Set(Array.from({ length: 300 }, (_, step) => String(step * 7)));
  fc.assert(
    fc.property(
      fc.array(edit, { maxLength: 3000, size: 'max' }),
      fc.array(query, { minLength: 60, maxLength: 60 }),
      (edits, queries) => {
        const index = new PlaceIndex();
        const pins = new Map();
        for (const [id, parts] of edits) {
          if (parts) {
            pins.set(id, { ...parts[0], id, lat: parts[1].lat, lng: parts[1].lng });
            index.put(pins.get(id));
          } else {
            pins.delete(id);
            index.remove(id);
          }
        }
        for (const { from, ...filters } of queries) {
          const asked = { ...from, ...filters };
          expect(askIndex(index, asked, giftIds)).toEqual(
            queryPins([...pins.values()], asked, noHolidays, giftIds),
          );
        }
      },
    ),
    { numRuns: 4, endOnFailure: true },
  );
});

describe.each([
  ['the index', (pins, query, giftIds?) => askIndex(indexOf(pins), query, giftIds)],
  ['saved pins', (pins, query, giftIds?) => queryPins(pins, query, noHolidays, giftIds)],
])('on %s', (_source, ask) => {
  const ids = (pins, query, giftIds?) => ask(pins, query, giftIds).items.map(({ id }) => id);
  const cases = readFileSync('packages/domain/src/text/__tests__/search.tsv', 'utf8')
    .trim()
    .split('\n')
    .slice(1);

  test.each(cases.map((line) => line.split('\t')))('%s, searched as %s: %s', (nameTh, q, found) => {
    expect(ids([pin('1', { nameTh, ...north(500) })], nearby({ q }))).toHaveLength(found === 'yes' ? 1 : 0);
  });

  test.each(['เขตบางนา', 'Bang Na', 'bangna', 'บางนา กทม.', 'bang na vet'])('%s finds the district', (q) => {
    const province = 'กรุงเทพมหานคร';
    const pins = [pin('Vet', { district: 'บางนา', province }), pin('Other', { district: 'วัฒนา', province })];
    expect(ids(pins, nearby({ q }))).toEqual(['Vet']);
  });

  test('the 24-hour chip follows the hours, and a 24-hour shop is not emergency care', () => {
    const pins = [
      pin('shop', { categories: ['shop'], timetable: { is24h: true } }),
      pin('claims', { categories: ['h24', 'hospital'] }),
      pin('night vet', { categories: ['emergency'], timetable: { week: [[127, 1200, 1800]] }, ...north(90) }),
    ];
    expect(ids(pins, nearby({ categories: ['h24'] }))).toEqual(['shop']);
    expect(ids(pins, emergencyQuery(BANGKOK, 'open', NOW))).toEqual(['night vet']);
    expect(ids(pins, emergencyQuery(BANGKOK, 'unknown', NOW))).toEqual(['claims']);
  });

  test('an empty radius gives the nearest five beyond it, and a gift ignores the radius', () => {
    const pins = [7, 6, 5, 4, 3, 2].map((step) => pin(String(step), north(step * 10)));
    expect(ask(pins, nearby())).toMatchObject({ items: [], beyond: [...'23456'].map((id) => ({ id })) });
    expect(ids(pins, nearby({ giftId: 'gift' }), new Set(['7', '3']))).toEqual(['3', '7']);
  });

  test('exactly 200 places are not a cut list', () => {
    const pins = Array.from({ length: 201 }, (_, number) => pin(String(number)));
    expect([ask(pins, nearby()).truncated, ask(pins.slice(1), nearby()).truncated]).toEqual([true, false]);
  });
});

test('a saved pin is unlisted only when the reply should have held it', () => {
  const listed = pin('listed');
  const saved = [listed, pin('gone', north(1)), pin('cafe', { categories: ['cafe'] }), pin('far', north(11))];
  const query = nearby({ categories: ['hospital'] });
  const reply = queryPins([listed], query, noHolidays);
  expect(unlistedPins(saved, query, reply, noHolidays).map(({ id }) => id)).toEqual(['gone']);
});
