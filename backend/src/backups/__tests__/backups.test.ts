import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { PGlite } from '@electric-sql/pglite';
import { BANGKOK } from '@petcare/domain/geo/position';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { readSettings } from '../../core/settings';
import type { Database } from '../../database/database';
import { onPglite } from '../../database/embedded';
import { migrate, schemaVersion } from '../../database/migrate';
import { openPostgres } from '../../database/postgres';
import { createServer } from '../../http/create-server';
import { addGift } from '../../testing/add-gift';
import { addProviders } from '../../testing/add-providers';
import { adminClient } from '../../testing/admin-client';
import { itemRecord, petRecord } from '../../testing/care-records';
import { newPostgresDatabase } from '../../testing/empty-database';
import { type StandIn, startStandIn } from '../../testing/stand-in';
import { dataTables } from '../backup-format';
import { restoreBackup } from '../restore-backup';
import { writeBackup } from '../write-backup';

const OWNER = { email: 'owner@example.com', password: 'a long walk', language: 'en' };
const NOTES = 'tab\t"quoted" back\\slash\nline\u2028end 🐶';
const TEST_POSTGRES_URL = process.env.TEST_POSTGRES_URL;

let source: StandIn;
let folder: string;
let backup: string;

beforeAll(async () => {
  // The source is always the embedded engine, so that a run on PostgreSQL tests the move between them.
  vi.stubEnv('TEST_POSTGRES_URL', '');
  source = await startStandIn();
  vi.unstubAllEnvs();
  const { server } = source;
  const { token } = (await server.inject({ method: 'POST', url: '/v1/auth/sign-up', body: OWNER })).json();
  const send = (method: 'POST' | 'PUT', url: string, body: object) =>
    server.inject({ method, url, body, headers: { authorization: `Bearer ${token}` } });
  const pet = petRecord({ photoId: randomUUID(), notes: NOTES, weightKg: 4.35 });
  const jpeg = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'orange' } })
    .jpeg()
    .toBuffer();
  await send('POST', '/v1/care/changes', { records: [pet, itemRecord(pet)] });
  await send('PUT', `/v1/care/photos/${pet.photoId}`, { base64: jpeg.toString('base64') });
  const places = await addProviders(source, [{ nameEn: 'Night Vet', open: '24/7' }, { nameEn: 'Day Vet' }]);
  await send('POST', `/v1/gifts/${(await addGift(source, places)).id}/claims`, { petId: pet.id });
  await adminClient(source);
  folder = await mkdtemp(join(tmpdir(), 'petcare-backups-'));
  backup = join(folder, 'backup.gz');
  await writeBackup(source.database, backup);
});
afterAll(async () => {
  await source.close();
  await rm(folder, { recursive: true });
});

async function unmigratedDatabase() {
  if (TEST_POSTGRES_URL) {
    const { database, close } = await openPostgres(await newPostgresDatabase(TEST_POSTGRES_URL));
    onTestFinished(close);
    return database;
  }
  const client = await PGlite.create();
  onTestFinished(() => client.close());
  return onPglite(client);
}

/** Every row, without the sync epoch, which a restore renews. */
async function contents(database: Database) {
  const found: Record<string, unknown> = {};
  await database.transaction(async (transaction) => {
    await transaction.execute(sql`set local timezone = 'UTC'`);
    for (const table of (await dataTables(transaction)).keys()) {
      const { rows } = await transaction.execute<{ json: string }>(
        sql`select (to_jsonb(whole) - 'sync_epoch')::text as json from ${sql.identifier(table)} whole`,
      );
      found[table] = rows.map(({ json }) => json).sort();
    }
  });
  return found;
}

async function expectServed(database: Database) {
  const settings = readSettings({ LOG_LEVEL: 'error' });
  const server = await createServer({ database, settings, now: Date.now });
  const { token } = (await server.inject({ method: 'POST', url: '/v1/auth/sign-in', body: OWNER })).json();
  const read = async (url: string) =>
    (await server.inject({ url, headers: { authorization: `Bearer ${token}` } })).json();
  const { records } = await read('/v1/care/changes');
  const pet = records.find(({ kind }: { kind: string }) => kind === 'pet');
  expect(pet).toMatchObject({ name: 'มะลิ', notes: NOTES, weightKg: 4.35 });
  expect(records).toContainEqual(expect.objectContaining({ title: 'Bath', petId: pet.id }));
  const photo = Buffer.from((await read(`/v1/care/photos/${pet.photoId}`)).base64, 'base64');
  expect(await sharp(photo).metadata()).toMatchObject({ width: 40, height: 30 });
  expect((await read('/v1/claims')).items).toHaveLength(1);
  const map = JSON.stringify(await read(`/v1/providers?lat=${BANGKOK.lat}&lng=${BANGKOK.lng}`));
  for (const name of ['Night Vet', 'Day Vet']) expect(map).toContain(name);
  await server.close();
}

test('a damaged or newer backup is refused whole, and a good one then restores every row', async () => {
  const target = await unmigratedDatabase();
  const bytes = await readFile(backup);
  const newer = gunzipSync(bytes)
    .toString()
    .replace(/"schemaVersion":\d+/, '"schemaVersion":9999');
  const bad = join(folder, 'bad.gz');
  for (const [content, reason] of [
    [bytes.subarray(0, -200), /Nothing was restored/],
    [bytes.subarray(0, -4), /Nothing was restored/],
    ['plain text', /Nothing was restored/],
    [gzipSync('other text'), /not a backup/],
    [gzipSync(newer), /newer release/],
  ] as const) {
    await writeFile(bad, content);
    await expect(restoreBackup(target, bad)).rejects.toThrow(reason);
    expect(await schemaVersion(target)).toBe(0);
  }

  await restoreBackup(target, backup);
  expect(await contents(target)).toEqual(await contents(source.database));
  await expectServed(target);
  expect(await writeBackup(target, join(folder, 'again.gz'))).toBeGreaterThan(0);
});

test('a database in use is refused, untouched', async () => {
  const before = await contents(source.database);
  await expect(restoreBackup(source.database, backup)).rejects.toThrow(/already in use/);
  expect(await contents(source.database)).toEqual(before);
});

test('the backup kept from release 1.0.0 restores and is served, and a newer database is refused', async () => {
  const target = await unmigratedDatabase();
  await restoreBackup(target, join(import.meta.dirname, 'fixtures/release-1.0.0.backup.gz'));
  await expectServed(target);

  await target.execute(sql`update schema_version set version = 9999`);
  await expect(migrate(target)).rejects.toThrow(/newer release/);
  expect(await schemaVersion(target)).toBe(9999);
});
