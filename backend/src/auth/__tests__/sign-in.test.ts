import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import type { Connection } from '../../database/database';
import { emptyDatabase } from '../../testing/empty-database';
import { spendAttempt } from '../attempt-limits';
import { hashPassword, passwordMatches } from '../passwords';
import { checkSignIn } from '../sign-in';
import { attempts } from '../tables';

const MINUTE = 60_000;
const LIMIT = { name: 'test', max: 3, windowMinutes: 5 };
let connection: Connection;
let clock = Date.UTC(2027, 0, 6);
const context = () => ({ database: connection.database, now: () => clock });
const outcome = (work: Promise<unknown>) =>
  work.then(
    () => 'ok',
    (error) => error.code,
  );

beforeAll(async () => {
  connection = await emptyDatabase();
});
beforeEach(() => connection.database.delete(attempts));
afterAll(() => connection.close());

test('a password matches in any Unicode spelling, and no other does', async () => {
  const stored = await hashPassword('น้ำตาลหวานมาก');
  expect(stored).toMatch(/^\$argon2id\$/);
  expect(await passwordMatches('น้\u0e4d\u0e32ตาลหวานมาก', stored)).toBe(true);
  expect(await passwordMatches('น้ำตาลหวานมา', stored)).toBe(false);
  expect(await passwordMatches('น้ำตาลหวานมาก', null)).toBe(false);
});

test('of many attempts at once, exactly the limit get through', async () => {
  const outcomes = await Promise.all(
    Array.from({ length: 20 }, () => outcome(spendAttempt(context(), LIMIT, 'a'))),
  );
  expect(outcomes.filter((code) => code === 'ok')).toHaveLength(3);
  expect(new Set(outcomes)).toEqual(new Set(['ok', 'RATE_LIMITED']));
});

test('a limit lifts when its window ends, and lapsed counters are cleared away', async () => {
  for (const subject of ['a', 'a', 'a', 'b@example.com']) await spendAttempt(context(), LIMIT, subject);
  expect(JSON.stringify(await connection.database.select().from(attempts))).not.toContain('example');
  clock += 5 * MINUTE - 1;
  await expect(spendAttempt(context(), LIMIT, 'a')).rejects.toThrow('Try again in 1 min');
  clock += 1;
  await spendAttempt(context(), LIMIT, 'a');
  expect(await connection.database.select().from(attempts)).toMatchObject([{ count: 1 }]);
});

test('ten wrong passwords in a row lock an account, known or not, and no other', async () => {
  const known = { passwordHash: await hashPassword('correct horse') };
  const signIn = (email: string, password: string, account?: typeof known) =>
    outcome(checkSignIn(context(), { kind: 'owner', email, password, ip: '127.0.0.1', account }));

  expect(await signIn('a@example.com', 'guess', known)).toBe('WRONG_PASSWORD');
  expect(await signIn('a@example.com', 'correct horse', known)).toBe('ok');
  for (let tries = 0; tries < 10; tries++) {
    expect(await signIn('a@example.com', 'guess', known)).toBe('WRONG_PASSWORD');
    expect(await signIn('nobody@example.com', 'guess')).toBe('WRONG_PASSWORD');
  }
  expect(await signIn('a@example.com', 'correct horse', known)).toBe('RATE_LIMITED');
  expect(await signIn('nobody@example.com', 'guess')).toBe('RATE_LIMITED');
  expect(await signIn('b@example.com', 'correct horse', known)).toBe('ok');
});
