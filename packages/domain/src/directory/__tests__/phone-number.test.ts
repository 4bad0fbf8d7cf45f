import { expect, test } from 'vitest';

import { dialLink, writtenPhone } from '../phone-number';

test.each([
  ['+6621234567', '02 123 4567', undefined, 'tel:+6621234567'],
  ['+6653123456', '053 123 456', undefined, 'tel:+6653123456'],
  ['+66812345678;ext=12', '081 234 5678', '12', 'tel:+66812345678,12'],
  ['+661669', '1669', undefined, 'tel:1669'],
  ['+85621123456', '+85621123456', undefined, 'tel:+85621123456'],
])('%s is written %s', (stored, number, extension, link) => {
  expect(writtenPhone(stored)).toEqual({ number, extension });
  expect(dialLink(stored)).toBe(link);
});
