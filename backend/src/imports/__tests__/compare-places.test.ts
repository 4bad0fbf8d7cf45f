import type { Category } from '@petcare/domain/directory/provider';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { comparePlaces, type Spot } from '../providers/compare-places';
import { PlaceFinder } from '../providers/place-finder';

/** From "name / category / phone". */
function spot(text: string, metresNorth: number): Spot {
  const [nameEn, category = 'hospital', phone] = text.split(' / ');
  return { nameEn, categories: [category as Category], phone, lat: 13.7 + metresNorth / 111_195, lng: 100.5 };
}

test.each([
  ['รพ.สัตว์ ใจดี', 'โรงพยาบาลสัตว์ใจดี', 60, 'same'],
  ['คลีนิคใจดีรักษาสัตว์', 'ใจดีสัตวแพทย์', 40, 'same'],
  ['Jai Dee Animal Hospital', 'JAIDEE Vet Clinic', 40, 'same'],
  ['Mali House / shop', 'Mali House Dog & Cat Hotel / boarding', 2, 'same'],
  ['Animal Hospital', 'animal hospital', 1, 'same'],
  ['Animal Hospital', 'Animal Hospital', 40, 'different'],
  ['คลินิกรักษาสัตว์', 'คลินิกสัตว์เลี้ยง', 40, 'different'],
  ['Jai Dee Animal Hospital', 'Mali Animal Hospital', 3, 'different'],
  ['คลินิกหมอหมู', 'คลินิกหมอหมี', 10, 'review'],
  ['Jai Dee Vet 1', 'Jai Dee Vet 2', 10, 'different'],
  ['Jai Dee Vet', 'Jai Dee Vet', 400, 'different'],
  ['Jai Dee Vet', 'Jai Dee Vet', 200, 'review'],
  ['Happy Dog', 'Happy Cat', 10, 'review'],
  ['Happy Pet Shop / shop', 'Happy Animal Hospital', 10, 'review'],
  ['Happy Vet / hospital / 1', 'Happy Animal Hospital / hospital / 2', 10, 'review'],
  ['Ratchapreuk Clinic', 'Ratchaphreuk Clinic', 30, 'review'],
  ['Jai Dee Vet / hospital / 1', 'Mali Vet / hospital / 1', 150, 'review'],
  ['Jai Dee Vet', 'ใจดีสัตวแพทย์', 8, 'review'],
  ['Animal Hospital', 'Jai Dee Animal Hospital', 8, 'review'],
])('%s and %s, %d m apart: %s', (first, second, metres, expected) => {
  const [a, b] = [spot(first, 0), spot(second, metres)];
  const likeness = comparePlaces(a, b);
  expect(likeness ? (likeness.doubt ? 'review' : 'same') : 'different').toBe(expected);
  expect(comparePlaces(b, a)).toEqual(likeness);
});

test('the finder gives what comparing with every place gives', () => {
  const offset = fc.integer({ min: 0, max: 900 }).map((steps) => steps / 100_000);
  const offsets = fc.array(fc.tuple(offset, offset), { minLength: 1, maxLength: 30 });
  fc.assert(
    fc.property(fc.constantFrom(5.6, 13.7, 20.4), offsets, (south, points) => {
      const finder = new PlaceFinder();
      const spots = points.map(([north, east], index) => ({
        ...spot('Mali Vet', 0),
        id: String(index),
        lat: south + north,
        lng: 100 + east,
      }));
      for (const other of spots) finder.add(other.id, other);
      const found = finder.alike(spots[0]!).map(({ other }) => other.id);
      const expected = spots.filter((other) => comparePlaces(spots[0]!, other)).map(({ id }) => id);
      expect(found.sort()).toEqual(expected.sort());
    }),
  );
});
