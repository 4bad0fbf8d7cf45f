import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { DirectoryReply } from '@petcare/domain/directory/query';
import { describe, expect, onTestFinished, test } from 'vitest';

import { loadSamples } from '../../providers/samples/load-samples';
import { importContent } from '../../testing/import-content';
import { startStandIn } from '../../testing/stand-in';
import { directoryUnderTest } from './directory-under-test';

const folder = process.env.REAL_DATA_DIR;

describe.skipIf(!folder)('OpenStreetMap extracts in REAL_DATA_DIR', () => {
  const { load, places, rows, clear } = directoryUnderTest();
  const files = () =>
    ['osm-north-2026.csv', 'osm-thailand-2021.geojson'].map((name) => readFileSync(join(folder!, name)));

  test('give the same places in either order, and again change nothing', async () => {
    const results = [];
    for (const order of [files(), files().reverse()]) {
      await clear();
      let merged = 0;
      for (const file of order) merged += (await load(file)).counts.merged;
      expect(merged).toBe(37);
      const once = await rows();
      for (const file of order) await load(file);
      expect(await rows()).toEqual(once);
      results.push(await places());
    }
    expect(results[0]).toHaveLength(198);
    expect(results[1]).toEqual(results[0]);
  });

  test('replace the samples, and at 02:00 in Chiang Mai only the 24-hour hospital is open', async () => {
    const { server, database, close } = await startStandIn();
    onTestFinished(close);
    await loadSamples(database, Date.UTC(2027, 0, 6));
    for (const file of files()) await importContent(database, file);
    await server.catchUpDirectory();
    const nearby = async (query: string) =>
      (await server.inject(`/v1/providers?lat=18.79&lng=98.99&radiusKm=25&${query}`)).json<DirectoryReply>();

    const all = await nearby('');
    expect(all.items.length).toBeGreaterThan(40);
    expect(all.samples ?? all.items.some(({ sample }) => sample)).toBe(false);
    expect((await nearby('status=open&at=2027-01-06T19:00:00Z')).items).toMatchObject([
      { nameEn: 'Thonglor Pet Hospital' },
    ]);
  });
});
