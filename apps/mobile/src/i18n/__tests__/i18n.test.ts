import { signUpSchema } from '@petcare/domain/accounts/credentials';
import { textSchema } from '@petcare/domain/text-schema';
import { z } from 'zod';

import { describeIssue } from '../describe-issue';
import { formatBangkokDate, formatDate, formatWeekday } from '../format-date';
import { i18n } from '../i18n';
import { TOPICS } from '../topics';

function placeholders(words: object | string): unknown {
  if (typeof words === 'string')
    return [...new Set(words.match(/{{\w+/g))].filter((name) => name !== '{{count').sort();
  return Object.fromEntries(Object.entries(words).map(([key, inner]) => [key, placeholders(inner)]));
}

test.each(Object.entries(TOPICS))(
  '%s has the same keys and placeholders in both languages',
  (_name, topic) => {
    expect(placeholders(topic.th)).toEqual(placeholders(topic.en));
  },
);

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const rules = jest.replaceProperty(globalThis, 'Intl', {} as never);
  const words = ['en', 'th'].flatMap((lng) =>
    [1, 2].map((count) => i18n.t('profile.unsentTitle', { lng, count })),
  );
  rules.restore();
  expect(words).toEqual([
    '1 change has not been sent',
    '2 changes have not been sent',
    'มี 1 รายการที่ยังไม่ได้ส่ง',
    'มี 2 รายการที่ยังไม่ได้ส่ง',
  ]);
});

test('Thai dates count years in พ.ศ.', () => {
  expect(formatDate('th', '2024-02-29')).toBe('29 ก.พ. 2567');
  expect(formatDate('en', '2024-02-29', 'weekdayDate')).toBe('Thu 29 Feb 2024');
  expect(formatBangkokDate('th', '2026-12-31T17:05:00Z', 'dateTime')).toBe('1 ม.ค. 2570 00:05 น.');
  expect([formatWeekday('th', 0), formatWeekday('th', 4, 'short'), formatWeekday('en', 6)]).toEqual([
    'อาทิตย์',
    'พฤ.',
    'Saturday',
  ]);
});

test.each([
  [textSchema(30, 1), '  ', 'Fill this in'],
  [textSchema(3), 'มะลิซ้อน', 'Use at most 3 characters'],
  [
    signUpSchema,
    { email: 'mali@', password: 'long enough' },
    'Enter an e-mail address, like name@example.com',
  ],
  [z.number().min(0.1), 0, 'Enter 0.1 or more'],
  [z.number(), NaN, 'Enter a number'],
  [z.int(), 1.5, 'Enter a whole number'],
  [z.iso.date(), '2027-02-31', 'Enter a real date'],
])("a schema's complaint is put in the user's words (%#)", (schema, input, words) => {
  const { error } = schema.safeParse(input, { reportInput: true });
  expect(describeIssue(i18n.t, error.issues[0])).toBe(words);
});
