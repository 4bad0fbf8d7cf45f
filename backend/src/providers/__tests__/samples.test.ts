import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { CATEGORIES, providerFactsSchema } from '@petcare/domain/directory/provider';
import { isInThailand } from '@petcare/domain/geo/in-thailand';
import { BANGKOK, metresBetween } from '@petcare/domain/geo/position';
import { expect, onTestFinished, test } from 'vitest';

import { connect } from '../../database/connect';
import { newPostgresDatabase } from '../../testing/empty-database';
import { spawnServer } from '../../testing/petcare-process';
import { removeSamples } from '../samples/load-samples';
import { samplePlaces } from '../samples/sample-places';

const NOW = Date.parse('2027-01-06T12:00+07:00');
const places = samplePlaces(NOW);

test('samples are valid, in Thailand, without phones, and the same each time', () => {
  expect(places.length).toBeGreaterThan(300);
  expect(places.map((place) => providerFactsSchema.parse(place))).toEqual(samplePlaces(NOW));
  expect(places.filter((place) => place.phone || !isInThailand(place))).toEqual([]);
  expect(new Set(places.map(({ nameTh }) => nameTh)).size).toBe(places.length);
});

test('the first view of Bangkok has every category and every kind of hours', () => {
  const near = places.filter((place) => metresBetween(BANGKOK, place) < 10_000);
  expect(new Set(near.flatMap(({ categories }) => categories))).toEqual(new Set(CATEGORIES));
  const kinds = {
    allDay: ({ is24h }) => is24h,
    unknown: ({ is24h, hours }) => !is24h && hours.length === 0,
    split: ({ hours }) => hours.length > 7,
    overnight: ({ hours }) => hours.some(({ open, close }) => close < open),
    dated: ({ specialHours }) => specialHours.length > 0,
    sharedSpot: (place) => near.some((other) => other !== place && metresBetween(other, place) === 0),
  };
  expect(Object.keys(kinds).filter((kind) => !near.some(kinds[kind]))).toEqual([]);
});

async function servesSamples(environment) {
  const server = await spawnServer(environment);
  try {
    return (await (await fetch(`${server.url}/v1/providers?lat=13.75&lng=100.5`)).json()).samples === true;
  } finally {
    await server.stop();
  }
}

test('a new embedded database gets samples, and never again once they are removed', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'petcare-samples-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  expect(await servesSamples({ DATA_DIR })).toBe(true);
  const { database, close } = await connect({ DATA_DIR });
  expect(await removeSamples(database)).toBe(places.length);
  await close();
  expect(await servesSamples({ DATA_DIR })).toBe(false);
});

test.runIf(process.env.TEST_POSTGRES_URL)('a new PostgreSQL database gets none', async () => {
  const DATABASE_URL = await newPostgresDatabase(process.env.TEST_POSTGRES_URL!);
  expect(await servesSamples({ DATABASE_URL })).toBe(false);
});
