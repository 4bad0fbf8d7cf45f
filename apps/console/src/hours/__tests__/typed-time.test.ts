import { expect, test } from 'vitest';

import { tidyTime } from '../typed-time';

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['1830', '18:30'],
  ['๙.๓๐', '09:30'],
  ['24', '24:00'],
  ['9.3', '9.3'],
  ['9pm', '9pm'],
  ['', ''],
])('the time "%s" becomes "%s"', (typed, tidy) => {
  expect(tidyTime(typed)).toBe(tidy);
});
