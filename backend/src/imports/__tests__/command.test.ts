import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { newPostgresDatabase } from '../../testing/empty-database';
import { spawnPetcare } from '../../testing/petcare-process';
import { fixture } from './directory-under-test';

test('the command reports, exits 1 on a bad file, and leaves the directory as it was when killed midway', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'petcare-import-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const postgres = process.env.TEST_POSTGRES_URL;
  const environment = { DATA_DIR: folder, DATABASE_URL: postgres ? await newPostgresDatabase(postgres) : '' };
  const startImport = (content: string) => {
    writeFileSync(join(folder, 'in.csv'), content);
    return spawnPetcare(['import', join(folder, 'in.csv')], environment);
  };
  const sheet = fixture('provider-sheet-clean.csv');

  const good = startImport(sheet);
  expect(await good.ended).toBe(0);
  expect(good.output()).toContain('3 added, 0 updated, 0 merged, 0 unchanged, 0 skipped.');

  const bad = startImport(sheet.replace('13.7520', 'north'));
  expect(await bad.ended).toBe(1);
  expect(bad.output()).toMatch(/Row 3: lat: "north".*\nNothing was imported from in\.csv/);

  const more = Array.from({ length: 10_000 }, (_, row) => `,Vet ${row},hospital,${14 + row / 5000},100.5`);
  const long = startImport(sheet.replace('+6620000001', '+6620000009') + more.join('\n'));
  await vi.waitUntil(() => long.output().includes('Saving'), { timeout: 50_000, interval: 10 });
  long.child.kill('SIGKILL');
  expect(await long.ended).toBe(null);

  expect(await spawnPetcare(['export', join(folder, 'out.csv')], environment).ended).toBe(0);
  const exported = readFileSync(join(folder, 'out.csv'), 'utf8');
  expect(exported.match(/\+662\d+/g)?.sort()).toEqual(['+6620000001', '+6620000002', '+6620000003']);
  expect(exported).not.toContain('Vet');
}, 120_000);
