import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { spawnPetcare, spawnServer } from '../../testing/petcare-process';

const DATA_DIR = await mkdtemp(join(tmpdir(), 'petcare-admin-'));
afterAll(() => rm(DATA_DIR, { recursive: true }));

async function addAdmin(email: string, input: string) {
  const { child, ended, output } = spawnPetcare(['admin', 'add', email], { DATA_DIR });
  child.stdin!.on('error', () => {}).end(input);
  return [await ended, output()];
}

test('there is no default password, and no account without an address', async () => {
  expect(await addAdmin('malee@example.com', '')).toEqual([
    1,
    expect.stringContaining('Give a password of 8'),
  ]);
  expect(await addAdmin('malee', 'long enough\n')).toEqual([
    1,
    expect.stringContaining('not an e-mail address'),
  ]);
});

test('a password on standard input makes an account that signs in', async () => {
  expect(await addAdmin('Malee@example.com', 'รหัสผ่าน ของมาลี\r\n')).toEqual([
    0,
    'malee@example.com can now sign in at /admin.\n',
  ]);
  const server = await spawnServer({ DATA_DIR });
  const { status } = await fetch(`${server.url}/v1/auth/admin-sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'malee@example.com', password: 'รหัสผ่าน ของมาลี' }),
  }).finally(server.stop);
  expect(status).toBe(200);
});
