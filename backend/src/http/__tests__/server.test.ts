import { afterAll, afterEach, expect, test } from 'vitest';

import { readSettings } from '../../core/settings';
import { startStandIn } from '../../testing/stand-in';

const standIn = await startStandIn();
afterEach(standIn.resetSwitches);
afterAll(standIn.close);

test('it is ready, and describes itself', async () => {
  expect((await standIn.server.inject('/health')).json()).toEqual({ status: 'ok' });
  expect((await standIn.server.inject('/v1/openapi.json')).json().paths).toHaveProperty('/health');
});

test.each([
  ['/v1/nothing', 404, 'NOT_FOUND'],
  ['/v1/%E0%A4', 400, 'BAD_REQUEST'],
])('%s gets a coded error with the caller’s trace id', async (url, status, code) => {
  const reply = await standIn.server.inject({ url, headers: { 'x-trace-id': 'trace-1' } });
  expect([reply.statusCode, reply.json()]).toEqual([
    status,
    { code, message: expect.any(String), traceId: 'trace-1' },
  ]);
});

test('the stand-in refuses or cuts a call until the fault is lifted', async () => {
  const lift = standIn.disturb(/^GET \/health/, { refuse: 'UNAVAILABLE' });
  expect((await fetch(`${standIn.url}/health`)).status).toBe(503);
  lift();
  expect((await fetch(`${standIn.url}/health`)).status).toBe(200);
  for (const fault of [{ fail: true }, { loseReply: true }]) {
    standIn.resetSwitches();
    standIn.disturb(/health/, fault);
    await expect(fetch(`${standIn.url}/health`)).rejects.toThrow('fetch failed');
  }
});

test('bad settings are named together, without their values', () => {
  const read = () => readSettings({ PORT: 'eighty', DATABASE_URL: 'mysql://user:secret@db' });
  expect(read).toThrow(/PORT: must be a number\n {2}DATABASE_URL: must start with postgres:\/\/$/);
});

test('pages get a content policy, and API replies are never stored or sniffed', async () => {
  expect((await standIn.server.inject('/providers/1')).headers['content-security-policy']).toContain(
    "script-src 'self';",
  );
  expect((await standIn.server.inject('/health')).headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});
