import { DAY_MS, MINUTE_MS } from '@petcare/domain/hours/bangkok-clock';
import { eq, sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';

import { readSettings } from '../../core/settings';
import { createServer } from '../../http/create-server';
import { startLocalSmtp, type LocalSmtp } from '../../testing/local-smtp';
import { signUpOwner } from '../../testing/sign-up-owner';
import { startStandIn, type StandIn } from '../../testing/stand-in';
import { codeSender } from '../code-mail';
import { homes, sessions, signInCodes, users } from '../tables';

let smtp: LocalSmtp;
let standIn: StandIn;

beforeAll(async () => {
  smtp = await startLocalSmtp();
  standIn = await startStandIn({
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Pet Care <hello@example.com>',
    LOG_LEVEL: 'silent',
  });
});
afterEach(() => standIn.resetSwitches());
afterAll(() => Promise.all([standIn.close(), smtp.close()]));

async function call(route: string, payload?: object, token?: string) {
  const [method, url] = route.split(' ') as ['GET', string];
  const reply = await standIn.server.inject({
    method,
    url,
    payload,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
  return { status: reply.statusCode, ...(reply.body && reply.json()) };
}

const signIn = (email: string, password: string) => call('POST /v1/auth/sign-in', { email, password });
const me = (token: string) => call('GET /v1/me', undefined, token);
const sendCode = (email: string, language = 'en') => call('POST /v1/auth/send-code', { email, language });
const enterCode = (email: string, code = smtp.codeFor(email)) =>
  call('POST /v1/auth/sign-in-with-code', { email, code });
const setPassword = (token: string, password: string) => call('PUT /v1/me/password', { password }, token);
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function signInByCode(email: string) {
  await sendCode(email);
  return enterCode(email);
}

describe('passwords', () => {
  test('sign-up makes a user and a home, and stores neither the password nor the token', async () => {
    const { token, user } = await call('POST /v1/auth/sign-up', {
      email: ' Mali@Example.com ',
      password: 'แมวส้มตัวอ้วน',
    });
    expect(await me(token)).toEqual({
      status: 200,
      id: user.id,
      email: 'mali@example.com',
      language: 'th',
      newsOptIn: false,
    });
    expect(await standIn.database.$count(homes, eq(homes.userId, user.id))).toBe(1);
    expect((await signIn('MALI@example.com', 'แมวส้มตัวอ้วน')).user).toEqual(user);

    const stored = JSON.stringify([
      await standIn.database.select().from(users),
      await standIn.database.select().from(sessions),
    ]);
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain('แมวส้ม');
    expect(stored).not.toContain(token);
  });

  test('of racing sign-ups for one address, one wins', async () => {
    const replies = await Promise.all(
      [1, 2, 3, 4].map((n) =>
        call('POST /v1/auth/sign-up', { email: 'race@example.com', password: `password ${n}` }),
      ),
    );
    expect(replies.map(({ code = 'ok' }) => code).sort()).toEqual([
      'EMAIL_TAKEN',
      'EMAIL_TAKEN',
      'EMAIL_TAKEN',
      'ok',
    ]);
  });

  test('an unknown address gets the same answer as a wrong password', async () => {
    const { user } = await signUpOwner(standIn);
    const wrong = { status: 401, code: 'WRONG_PASSWORD', message: 'Wrong password' };
    expect(await signIn(user.email, 'not the one')).toMatchObject(wrong);
    expect(await signIn('nobody@example.com', 'not the one')).toMatchObject(wrong);
  });

  test('ten wrong passwords lock one account, not its neighbours, and a code unlocks it', async () => {
    const [locked, neighbour] = [await signUpOwner(standIn), await signUpOwner(standIn)];
    for (let tries = 0; tries < 10; tries++) await signIn(locked.user.email, 'a guess');
    expect((await signIn(locked.user.email, locked.password)).code).toBe('RATE_LIMITED');
    expect((await signIn(neighbour.user.email, neighbour.password)).status).toBe(200);

    await setPassword((await signInByCode(locked.user.email)).token, 'a new password');
    expect((await signIn(locked.user.email, 'a new password')).status).toBe(200);
  });

  test.each([
    ['email', { email: 'not an address', password: 'long enough' }],
    ['email', { email: 'a@example.com\r\nBcc: b@example.com', password: 'long enough' }],
    ['email', { email: `${'a'.repeat(300)}@example.com`, password: 'long enough' }],
    ['password', { email: 'a@example.com', password: 'short' }],
    ['password', { email: 'a@example.com', password: 'x'.repeat(129) }],
    ['language', { email: 'a@example.com', password: 'long enough', language: 'fr' }],
  ])('a bad %s is named in the refusal', async (field, body) => {
    const { status, fields } = await call('POST /v1/auth/sign-up', body);
    expect([status, Object.keys(fields)]).toEqual([400, [field]]);
  });
});

describe('one-time codes', () => {
  test('a code arrives by mail in the language asked for, makes the account, and works once', async () => {
    const email = 'new@example.com';
    expect(await sendCode(email, 'th')).toEqual({ status: 204 });
    expect(smtp.mails.at(-1)).toEqual({
      from: 'hello@example.com',
      to: [email],
      body: expect.stringContaining('รหัสของคุณคือ'),
    });
    expect(JSON.stringify(await standIn.database.select().from(signInCodes))).not.toContain(email);

    const replies = await Promise.all([enterCode(email), enterCode(email), enterCode(email)]);
    expect(replies.map(({ code = 'ok' }) => code).sort()).toEqual(['WRONG_CODE', 'WRONG_CODE', 'ok']);
    const session = replies.find(({ token }) => token);
    expect(session).toMatchObject({ user: { email }, passwordRetired: false });
    expect(await standIn.database.$count(homes, eq(homes.userId, session.user.id))).toBe(1);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong guesses at once, the right code gets %i', async (guesses, status) => {
    const email = `guess-${guesses}@example.com`;
    await sendCode(email);
    await Promise.all(
      Array.from({ length: guesses }, () => enterCode(email, otherThan(smtp.codeFor(email)))),
    );
    expect((await enterCode(email)).status).toBe(status);
  });

  test.each([
    [5 * MINUTE_MS - 1, 200],
    [5 * MINUTE_MS, 401],
  ])('after %i ms a code gets %i', async (age, status) => {
    const [email, sentAt] = [`age-${age}@example.com`, Date.now()];
    standIn.setNow(sentAt);
    await sendCode(email);
    standIn.setNow(sentAt + age);
    expect((await enterCode(email)).status).toBe(status);
  });

  test("one address's code opens no other", async () => {
    const { user } = await signUpOwner(standIn);
    await sendCode('mine@example.com');
    expect((await enterCode(user.email, smtp.codeFor('mine@example.com'))).code).toBe('WRONG_CODE');
  });

  test('codes are sent 30 s apart, five in 15 minutes, and the latest still works', async () => {
    const [email, start] = ['eager@example.com', Date.now()];
    const statuses = [];
    for (const seconds of [0, 29, 30, 60, 90, 120, 150]) {
      standIn.setNow(start + seconds * 1000);
      statuses.push((await sendCode(email)).status);
    }
    expect(statuses).toEqual([204, 429, 204, 204, 204, 204, 429]);
    expect((await enterCode(email)).status).toBe(200);
  });

  test('the first code takes the account from whoever registered the address; later ones change nothing', async () => {
    const squatter = await signUpOwner(standIn);
    const { email } = squatter.user;
    const first = await signInByCode(email);
    expect(first).toMatchObject({ user: squatter.user, passwordRetired: true });
    expect((await me(squatter.token)).status).toBe(401);
    expect((await signIn(email, squatter.password)).code).toBe('WRONG_PASSWORD');

    await setPassword(first.token, 'really mine');
    standIn.setNow(Date.now() + MINUTE_MS);
    expect((await signInByCode(email)).passwordRetired).toBe(false);
    expect((await me(first.token)).status).toBe(200);
    expect((await signIn(email, 'really mine')).status).toBe(200);
  });

  test('a password sign-in that races the first code does not outlive it', async () => {
    const squatter = await signUpOwner(standIn);
    const { email } = squatter.user;
    await sendCode(email);
    const [, ...raced] = await Promise.all([
      enterCode(email),
      ...[1, 2, 3, 4, 5, 6].map(() => signIn(email, squatter.password)),
    ]);
    for (const { token = 'refused' } of raced) expect((await me(token)).status).toBe(401);
  });

  test('only a fresh code session sets a password, and that ends the other sessions', async () => {
    const { token, user } = await signInByCode('recover@example.com');
    await setPassword(token, 'first password');
    const other = await signIn(user.email, 'first password');
    expect((await setPassword(other.token, 'not allowed')).code).toBe('CODE_NEEDED');
    expect((await signIn(user.email, 'not allowed')).status).toBe(401);

    expect((await setPassword(token, 'second password')).status).toBe(204);
    expect((await me(other.token)).status).toBe(401);
    standIn.setNow(Date.now() + 31 * MINUTE_MS);
    expect((await setPassword(token, 'third password')).code).toBe('CODE_NEEDED');
  });

  test('without SMTP_URL the server says that codes are off', async () => {
    const server = await createServer({
      database: standIn.database,
      settings: readSettings({ LOG_LEVEL: 'silent' }),
      now: Date.now,
    });
    const reply = await server.inject({
      method: 'POST',
      url: '/v1/auth/send-code',
      payload: { email: 'a@example.com' },
    });
    await server.close();
    expect(reply.json().code).toBe('CODES_OFF');
  });

  test('the log gets a code only under --dev with no mail server, and never an address', async () => {
    const write = vi.fn();
    const sender = (environment: Record<string, string>) =>
      codeSender(readSettings(environment, true), { warn: write, error: write } as never)!;
    await sender({ SMTP_URL: smtp.url })('a@example.com', '111111', 'en');
    await expect(sender({ SMTP_URL: smtp.url })('bounce@example.com', '222222', 'en')).rejects.toMatchObject({
      code: 'UNAVAILABLE',
    });
    await sender({})('a@example.com', '333333', 'en');
    expect(JSON.stringify(write.mock.calls).match(/\d{6}|example\.com/g)).toEqual(['333333']);
  });
});

describe('sessions and the account', () => {
  test.each(['GET /v1/me', 'PATCH /v1/me', 'DELETE /v1/me', 'PUT /v1/me/password', 'POST /v1/auth/sign-out'])(
    '%s needs a live token',
    async (route) => {
      for (const token of [undefined, 'made-up'])
        expect(await call(route, undefined, token)).toMatchObject({ status: 401, code: 'SIGN_IN_NEEDED' });
    },
  );

  test('sign-out ends only its own session', async () => {
    const owner = await signUpOwner(standIn);
    const other = await signIn(owner.user.email, owner.password);
    await call('POST /v1/auth/sign-out', undefined, owner.token);
    expect([(await me(owner.token)).status, (await me(other.token)).status]).toEqual([401, 200]);
  });

  test('a session lasts while it is used, and ends after 400 idle days', async () => {
    const [used, idle] = [await signUpOwner(standIn), await signUpOwner(standIn)];
    standIn.setNow(Date.now() + 399 * DAY_MS);
    await me(used.token);
    standIn.setNow(Date.now() + 401 * DAY_MS);
    expect([(await me(used.token)).status, (await me(idle.token)).status]).toEqual([200, 401]);
  });

  test("a change reaches only the sender's preferences, whatever else it names", async () => {
    const [owner, other] = [await signUpOwner(standIn), await signUpOwner(standIn)];
    const change = {
      id: other.user.id,
      email: 'x@example.com',
      emailVerified: true,
      newsOptIn: true,
      language: 'th',
    };
    const changed = { status: 200, ...owner.user, newsOptIn: true, language: 'th' };
    expect(await call('PATCH /v1/me', change, owner.token)).toEqual(changed);
    expect(await call('PATCH /v1/me', {}, owner.token)).toEqual(changed);
    expect(await me(other.token)).toMatchObject(other.user);
  });

  test('deletion needs the word, spares others, and frees the address for a new account', async () => {
    const [{ token, user, password }, other] = [await signUpOwner(standIn), await signUpOwner(standIn)];
    await sendCode(user.email);
    expect((await call('DELETE /v1/me', { confirm: 'delete' }, token)).status).toBe(400);
    expect((await call('DELETE /v1/me', { confirm: 'DELETE' }, token)).status).toBe(204);

    expect([(await me(token)).status, (await me(other.token)).status]).toEqual([401, 200]);
    expect(await standIn.database.$count(homes, eq(homes.userId, user.id))).toBe(0);
    expect((await enterCode(user.email)).code).toBe('WRONG_CODE');
    expect((await call('POST /v1/auth/sign-up', { email: user.email, password })).user.id).not.toBe(user.id);
  });

  test("every table with a user's id is emptied by deleting the user", async () => {
    const { rows } = await standIn.database.execute<{ name: string; cascades: boolean }>(sql`
      with recursive owned(id) as (
        select 'users'::regclass::oid
        union select conrelid from pg_constraint, owned where confrelid = owned.id and confdeltype = 'c'
      )
      select table_name as name, table_name::text::regclass::oid in (select id from owned) as cascades
      from information_schema.columns
      where table_schema = 'public' and column_name in ('user_id', 'owner_id')`);
    expect(rows).toContainEqual({ name: 'homes', cascades: true });
    expect(rows.filter(({ cascades }) => !cascades)).toEqual([]);
  });
});
