import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DISTRICTS } from '../../geo/areas';
import { type MapLink, readMapLink, writeMapLink } from '../map-link';

const ID = '7b0c6a52-3f1e-4c58-9d27-5a8e1f4b6c90';
const DEFAULTS = { categories: [], radiusKm: 10, q: '', list: false };

test.each([DISTRICTS[5], { lat: 18.7883, lng: 98.9853 }])(
  'a link opens what was written into it',
  (around) => {
    const link: MapLink = {
      categories: ['hospital', 'cafe'],
      open: Date.parse('2027-04-13T02:30+07:00'),
      radiusKm: 25,
      q: 'รพ.สัตว์ 100%',
      giftId: ID,
      around,
      place: ID,
      list: true,
    };
    expect(writeMapLink(link).open).toBe('2027-04-13T02:30');
    expect(readMapLink(writeMapLink(link))).toEqual(link);
  },
);

test('the defaults leave the address bare', () => {
  expect(readMapLink()).toEqual(DEFAULTS);
  expect(writeMapLink(readMapLink())).toEqual({});
});

test('a bad parameter is ignored, and spoils no other', () => {
  const link = readMapLink({
    categories: 'zoo,cafe,cafe',
    open: '2027-02-31T09:00',
    radiusKm: '9999',
    q: 'x'.repeat(201),
    giftId: 'none',
    around: '91,100',
    place: '../me',
    list: ['1', '1'],
  });
  expect(link).toEqual({ ...DEFAULTS, categories: ['cafe'] });
});

test('whatever the address holds, what is read from it can be written and read again', () => {
  const name = fc.constantFrom(...Object.keys(DEFAULTS), 'open', 'giftId', 'around', 'place');
  const value = fc.oneof(fc.string(), fc.array(fc.string()), fc.integer().map(String));
  fc.assert(
    fc.property(fc.dictionary(name, value), (parameters) => {
      const written = writeMapLink(readMapLink(parameters));
      expect(writeMapLink(readMapLink(written))).toEqual(written);
    }),
  );
});
