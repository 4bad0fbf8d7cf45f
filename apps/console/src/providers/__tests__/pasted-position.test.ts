import { expect, test } from 'vitest';

import { pastedPosition } from '../pasted-position';

test.each([
  '13.7563, 100.5018',
  '13.7563\t100.5018',
  'https://www.google.com/maps/@13.7563,100.5018,17z',
  'https://www.google.com/maps/place/Vet/@13.70,100.40,17z/data=!3m1!8m2!3d13.7563!4d100.5018',
])('finds the place in %s', (text) => {
  expect(pastedPosition(text)).toEqual({ lat: 13.7563, lng: 100.5018 });
});

test.each(['13.7563', '100.5018, 13.7563', '-13.7563, 100.5018'])('finds no position in %s', (text) => {
  expect(pastedPosition(text)).toBeUndefined();
});
