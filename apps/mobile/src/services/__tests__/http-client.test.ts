import { describeFailure } from '@/i18n/describe-failure';
import { i18n } from '@/i18n/i18n';
import { answer, calls, neverAnswers, refusal } from '@/testing/fake-api';

import { callApi, setBearer } from '../http-client';

beforeEach(() => jest.useFakeTimers());

const failureOf = (call: Promise<unknown>) =>
  call.then(
    () => 'no failure',
    (failure) => failure,
  );
const later = (reply: () => unknown) => () =>
  new Promise((resolve) => setTimeout(() => resolve(reply()), 1000));

test('sends the token, the body, and a query that keeps its text', async () => {
  setBearer({ token: 'secret', onRejected: jest.fn() });
  answer('POST /v1/x', { ok: true });
  const query = { q: 'หมา & แมว+1#', skipped: undefined, zero: 0 };
  expect(await callApi('/v1/x', { method: 'POST', query, body: { a: 1 } })).toEqual({ ok: true });
  expect(calls).toEqual([
    {
      route: 'POST /v1/x',
      query: { q: query.q, zero: '0' },
      headers: { authorization: 'Bearer secret', 'content-type': 'application/json' },
      body: { a: 1 },
    },
  ]);
});

test.each([
  ['a refusal', refusal('WRONG_PASSWORD'), 'refused', 'Wrong password'],
  ['a server fault', refusal('INTERNAL'), 'server', "Couldn't load, tap to retry"],
  ["a proxy's 401", () => new Response('<html>', { status: 401 }), 'server', "Couldn't load, tap to retry"],
  ['a Wi-Fi sign-in page', () => new Response('<html>'), 'network', "Couldn't load, tap to retry"],
  ['a lost connection', () => Promise.reject(new TypeError()), 'network', "Couldn't load, tap to retry"],
])('%s has its words and keeps the session', async (_name, reply, kind, words) => {
  const onRejected = jest.fn();
  setBearer({ token: 'secret', onRejected });
  answer('GET /v1/x', reply);
  const failure = await failureOf(callApi('/v1/x'));
  expect([failure.kind, describeFailure(i18n.t, failure)]).toEqual([kind, words]);
  expect(onRejected).not.toHaveBeenCalled();
});

test.each([
  ['the answer', {}, neverAnswers],
  ['the body', { read: neverAnswers }, {}],
])('gives up on %s after 8 s', async (_name, options, reply) => {
  answer('GET /v1/x', reply);
  const settled = jest.fn();
  void failureOf(callApi('/v1/x', options)).then(settled);
  await jest.advanceTimersByTimeAsync(7999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});

test('an aborted call is cancelled, not failed', async () => {
  answer('GET /v1/x', neverAnswers);
  const controller = new AbortController();
  const failure = failureOf(callApi('/v1/x', { signal: controller.signal }));
  controller.abort();
  expect((await failure).kind).toBe('cancelled');
});

test("the last user's answers are dropped and cannot end the next user's session; public ones are kept", async () => {
  const onRejected = jest.fn();
  setBearer({ token: 'first', onRejected });
  answer(
    'GET /v1/x',
    later(() => ({})),
  );
  answer('GET /v1/refused', later(refusal('SIGN_IN_NEEDED')));
  const outcomes = Promise.all(
    [
      callApi('/v1/x'),
      callApi('/v1/refused'),
      callApi('/v1/x', { isPublic: true }),
      callApi('/v1/refused', { isPublic: true }),
    ].map(failureOf),
  );
  setBearer({ token: 'second', onRejected });
  await jest.advanceTimersByTimeAsync(1000);
  expect((await outcomes).map((outcome) => outcome.kind ?? outcome)).toEqual([
    'cancelled',
    'cancelled',
    'no failure',
    'refused',
  ]);
  expect(onRejected).not.toHaveBeenCalled();
});
