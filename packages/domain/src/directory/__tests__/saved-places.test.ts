import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BANGKOK } from '../../geo/position';
import { holidayCalendar } from '../../hours/holidays';
import type { Timetable } from '../../hours/timetable';
import type { Pin } from '../pin';
import type { Category } from '../provider';
import { type DirectoryQuery, emergencyQuery } from '../query';
import { queryPins } from '../query-pins';
import {
  MAX_SAVED_GIFTS,
  MAX_SAVED_OF_A_KIND,
  mergeReply,
  NOTHING_SAVED,
  querySaved,
  type SavedDirectory,
} from '../saved-places';

const NOON = Date.parse('2027-01-06T12:00+07:00');
const NIGHT = Date.parse('2027-01-07T02:00+07:00');
const HERE = { from: BANGKOK, now: NOON };
const EVERYTHING: DirectoryQuery = { ...BANGKOK, radiusKm: 'any', at: NOON };
const DAYTIME: Timetable = { week: [[127, 540, 1080]] };
const NO_HOLIDAYS = holidayCalendar([]);
const CATEGORIES: Category[] = ['hospital', 'cafe', 'shop'];

const pin = (id: string, more: Partial<Pin> = {}): Pin => ({
  id,
  nameTh: '',
  nameEn: id,
  categories: ['hospital'],
  ...BANGKOK,
  timetable: DAYTIME,
  ...more,
});

const many = (count: number, prefix: string, more: (index: number) => Partial<Pin>) =>
  Array.from({ length: count }, (_, index) => pin(`${prefix}${index}`, more(index)));

const holding = (pins: Pin[]): SavedDirectory => ({
  ...NOTHING_SAVED,
  places: pins.map((one) => ({ pin: one, seenAt: 0 })),
});

const idsOf = ({ places }: SavedDirectory) => places.map((place) => place.pin.id);

function ask(saved: SavedDirectory, server: Pin[], query: DirectoryQuery, gift?: Set<string>) {
  return mergeReply(saved, query, queryPins(server, query, NO_HOLIDAYS, gift), HERE);
}

const position = fc.record({
  lat: fc.integer({ min: 1360, max: 1390 }).map((lat) => lat / 100),
  lng: fc.integer({ min: 10040, max: 10060 }).map((lng) => lng / 100),
});

const facts = fc
  .tuple(
    position,
    fc.record({
      nameEn: fc.constantFrom('Red Cat', 'Cat Red', 'Blue Dog'),
      categories: fc.subarray(CATEGORIES, { minLength: 1 }),
      timetable: fc.constantFrom<Timetable>({}, { is24h: true }, DAYTIME),
    }),
  )
  .map(([where, what]) => ({ ...where, ...what }));

// Each place is saved, listed or both, and may have changed in between. Some directories pass the cap.
const directories = fc
  .oneof(fc.nat(30), fc.nat(30), fc.nat(30), fc.constant(600))
  .chain((length) =>
    fc.array(fc.tuple(facts, facts, fc.constantFrom('same', 'changed', 'gone', 'new'), fc.boolean()), {
      minLength: length,
      maxLength: length,
    }),
  )
  .map((rows) => ({
    before: rows.flatMap(([was, , fate], index) => (fate === 'new' ? [] : pin(`p${index}`, was))),
    server: rows.flatMap(([was, is, fate], index) =>
      fate === 'gone' ? [] : pin(`p${index}`, fate === 'same' ? was : is),
    ),
    unchanged: rows.flatMap(([, , fate], index) => (fate === 'same' ? `p${index}` : [])),
    gift: new Set(rows.flatMap((row, index) => (row[3] ? `p${index}` : []))),
  }));

const queries = fc
  .tuple(
    position,
    fc.record({
      radiusKm: fc.constantFrom(2, 10, 25, 'any'),
      categories: fc.subarray(CATEGORIES),
      status: fc.constantFrom(undefined, 'open', 'unknown'),
      at: fc.constantFrom(NOON, NIGHT),
      q: fc.constantFrom(undefined, undefined, 'red cat', 'dog'),
      giftId: fc.constantFrom(undefined, undefined, 'gift'),
    }),
  )
  .map(([where, filters]): DirectoryQuery => ({ ...where, ...filters }));

test('after a merge the saved places answer as the server did, and lose nothing that is still true', () => {
  fc.assert(
    fc.property(directories, queries, ({ before, server, unchanged, gift }, query) => {
      const stale = {
        ...holding(before),
        gifts: [{ giftId: 'gift', providerIds: before.map(({ id }) => id) }],
      };
      const merged = ask(stale, server, query, gift);

      const { items, beyond } = queryPins(server, query, NO_HOLIDAYS, gift);
      const answer = querySaved(merged, query);
      expect([answer.items, answer.beyond]).toEqual([items, beyond]);

      const held = new Set(idsOf(merged));
      expect(held.size).toBe(merged.places.length);
      expect(unchanged.filter((id) => !held.has(id))).toEqual([]);
      expect(idsOf(ask(merged, server, query, gift))).toEqual(idsOf(merged));
    }),
    { numRuns: 80 },
  );
});

test('a flood of cafés evicts the oldest cafés and no hospital', () => {
  const hospitals = many(MAX_SAVED_OF_A_KIND, 'h', () => ({ lat: 15 }));
  const cafes = many(MAX_SAVED_OF_A_KIND, 'old', () => ({ lat: 16, categories: ['cafe'] }));
  const nearby = many(200, 'new', () => ({ categories: ['cafe'] }));
  const ids = idsOf(ask(holding([...cafes, ...hospitals]), nearby, { ...EVERYTHING, radiusKm: 10 }));
  expect(ids).toHaveLength(2 * MAX_SAVED_OF_A_KIND);
  expect(ids).toEqual(expect.arrayContaining([...nearby, ...hospitals].map(({ id }) => id)));
  expect(ids).not.toContain(`old${MAX_SAVED_OF_A_KIND - 1}`);
});

test('browsing hospitals elsewhere keeps the nearest ones, and the far one that is open at night', () => {
  const home = [
    ...many(300, 'day', (index) => ({ lat: BANGKOK.lat + index / 1e4 })),
    pin('night', { lat: 14.5, timetable: { is24h: true } }),
  ];
  let saved = holding(home);
  for (let trip = 0; trip < 8; trip++) {
    const there = { lat: 15 + trip / 2, lng: 100 };
    saved = ask(
      saved,
      many(200, `trip${trip}-`, () => there),
      { ...there, radiusKm: 10, at: NOON },
    );
  }
  expect(saved.places).toHaveLength(MAX_SAVED_OF_A_KIND);
  expect(querySaved(saved, emergencyQuery(BANGKOK, 'open', NOON)).items[0]?.id).toBe('day0');
  expect(querySaved(saved, emergencyQuery(BANGKOK, 'open', NIGHT)).items[0]?.id).toBe('night');
});

test('samples anywhere go once the server has none', () => {
  const saved = holding([pin('sample', { lat: 18, sample: true })]);
  const query: DirectoryQuery = { ...EVERYTHING, radiusKm: 2 };
  const reply = queryPins([pin('real')], query, NO_HOLIDAYS);
  expect(idsOf(mergeReply(saved, query, { ...reply, samples: true }, HERE))).toEqual(['real', 'sample']);
  expect(idsOf(mergeReply(saved, query, reply, HERE))).toEqual(['real']);
});

test('a reply renews the pin and its date, and keeps the details', () => {
  const details = { address: '1 Soi Maew', hoursText: '', checkedOn: null, source: '' };
  const saved = { ...NOTHING_SAVED, places: [{ pin: pin('a'), seenAt: 0, details }] };
  const moved = pin('a', { lat: 13.8 });
  expect(ask(saved, [moved], EVERYTHING).places).toEqual([{ pin: moved, seenAt: NOON, details }]);
});

test('only the latest gifts are remembered', () => {
  let saved = NOTHING_SAVED;
  for (let gift = 0; gift <= MAX_SAVED_GIFTS; gift++)
    saved = ask(saved, [pin('a')], { ...EVERYTHING, giftId: `g${gift}` }, new Set(['a']));
  expect(querySaved(saved, { ...EVERYTHING, giftId: 'g1' }).items).toHaveLength(1);
  expect(querySaved(saved, { ...EVERYTHING, giftId: 'g0' }).items).toEqual([]);
});
