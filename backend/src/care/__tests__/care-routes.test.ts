import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { PULL_PAGE, type PullReply, PUSH_BATCH } from '@petcare/domain/care/sync-calls';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

import { homes } from '../../accounts/tables';
import { itemRecord, petRecord } from '../../testing/care-records';
import { signUpOwner } from '../../testing/sign-up-owner';
import { type StandIn, startStandIn } from '../../testing/stand-in';
import { MAX_RECORDS, pushChanges } from '../push';
import { careItems, petPhotos, pets } from '../tables';

let standIn: StandIn;
beforeAll(async () => void (standIn = await startStandIn()));
afterEach(() => standIn.resetSwitches());
afterAll(() => standIn.close());

async function owner() {
  const { headers, user } = await signUpOwner(standIn);
  const call = (method: 'GET' | 'POST' | 'PUT' | 'DELETE', url: string, body?: object) =>
    standIn.server.inject({ method, url, headers, body });
  return {
    id: user.id,
    call,
    push: async (...records: unknown[]) =>
      (await call('POST', '/v1/care/changes', { records })).json().results,
    pull: async (from?: PullReply) =>
      (
        await call('GET', `/v1/care/changes${from ? `?epoch=${from.epoch}&cursor=${from.cursor}` : ''}`)
      ).json<PullReply>(),
    upload: (id: string, bytes: Buffer) =>
      call('PUT', `/v1/care/photos/${id}`, { base64: bytes.toString('base64') }),
    photo: (id: string) => call('GET', `/v1/care/photos/${id}`),
  };
}

const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'orange' } });

describe('records', () => {
  test('come back as they were sent, once', async () => {
    const { push, pull } = await owner();
    const pet = petRecord({ weightKg: 4.35, birthDate: '1950-01-01', name: '🐶'.repeat(30) });
    const records = [
      pet,
      itemRecord(pet, { status: 'done', doneAt: 1_799_000_000_123, closedAt: 1_799_000_000_456 }),
      { kind: 'weight', id: randomUUID(), petId: pet.id, date: '2024-02-29', kg: 0.1, stamp: 1 },
      { kind: 'home', id: 'home', name: 'บ้านสุขใจ', stamp: 1 },
    ];
    expect(await push(...records)).toEqual(records.map((stored) => ({ stored })));
    const first = await pull();
    expect(first.records).toEqual(records);
    await push(...records);
    expect(await pull(first)).toMatchObject({ records: [], cursor: first.cursor, more: false });
  });

  test('the later stamp wins, and one from the future is clamped', async () => {
    const { push } = await owner();
    const now = Date.now();
    standIn.setNow(now);
    const pet = petRecord({ stamp: 10 });
    await push(pet);
    expect(await push({ ...pet, name: 'Old', stamp: 9 })).toEqual([{ stored: pet }]);
    expect(await push({ ...pet, stamp: now * 2 })).toEqual([{ stored: { ...pet, stamp: now } }]);
    expect(await push({ ...pet, name: 'A', stamp: now * 2 })).toEqual([
      { stored: { ...pet, name: 'A', stamp: now + 1 } },
    ]);
  });

  test('a refused record does not stop the rest', async () => {
    const { push } = await owner();
    const pet = petRecord();
    const bad = [
      null,
      petRecord({ name: 'ก'.repeat(31) }),
      petRecord({ notes: 'a\0b' }),
      petRecord({ birthDate: '2026-02-31' }),
      petRecord({ createdAt: 9e15 }),
      itemRecord(pet, { status: 'done' }),
    ];
    expect(await push(...bad, itemRecord(petRecord()), pet)).toMatchObject([
      ...bad.map(() => ({ refused: 'BAD_REQUEST' })),
      { refused: 'NOT_FOUND' },
      { stored: pet },
    ]);
  });

  test('batches, bodies and accounts are bounded', async () => {
    const { call, push, id } = await owner();
    const post = async (records: unknown[]) =>
      (await call('POST', '/v1/care/changes', { records })).json().code;
    expect(await post(Array(PUSH_BATCH + 1).fill(null))).toBe('BAD_REQUEST');
    expect(await post(['x'.repeat(2_000_000)])).toBe('TOO_LARGE');
    await standIn.database
      .update(homes)
      .set({ recordCount: MAX_RECORDS - 1 })
      .where(eq(homes.userId, id));
    const pet = petRecord();
    expect(await push(pet, petRecord(), { ...pet, stamp: 2 })).toMatchObject([
      { stored: pet },
      { refused: 'ACCOUNT_FULL' },
      { stored: { stamp: 2 } },
    ]);
  });

  test('a long pull comes in pages that miss nothing', async () => {
    const { push, pull } = await owner();
    const sent = [];
    while (sent.length <= PULL_PAGE) {
      const pet = petRecord();
      const batch = [pet, ...Array.from({ length: PUSH_BATCH - 1 }, () => itemRecord(pet))];
      await push(...batch);
      sent.push(...batch);
    }
    const first = await pull();
    const second = await pull(first);
    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.records, ...second.records]).toEqual(sent);
  });

  // PGlite has one connection, so nothing can overlap there.
  test.runIf(process.env.TEST_POSTGRES_URL)(
    'a cursor never passes a write still being committed',
    async () => {
      const { push, pull, id } = await owner();
      const [slow, quick] = [petRecord(), petRecord()];
      let during!: PullReply;
      let quickPush!: Promise<unknown>;
      await standIn.database.transaction(async (uncommitted) => {
        await pushChanges(uncommitted, id, [slow], Date.now());
        quickPush = push(quick);
        await sleep(300);
        during = await pull();
      });
      await quickPush;
      expect([...during.records, ...(await pull(during)).records]).toEqual([slow, quick]);
    },
  );

  test('a device that pulls while others push gets every record', async () => {
    const { push, pull } = await owner();
    const sent = Array.from({ length: 15 }, () => petRecord()).map((pet) => [pet, itemRecord(pet)]);
    let isPushing = true;
    const pushes = Promise.all(sent.map((records) => push(...records))).then(() => (isPushing = false));
    const pages = [await pull()];
    while (isPushing) {
      pages.push(await pull(pages.at(-1)));
      await sleep(1);
    }
    await pushes;
    pages.push(await pull(pages.at(-1)));
    expect(pages.flatMap(({ records }) => records.map(({ id }) => id)).sort()).toEqual(
      sent
        .flat()
        .map(({ id }) => id)
        .sort(),
    );
  });
});

describe('photos', () => {
  test('are turned upright, shrunk and stripped of their location', async () => {
    const { upload, photo } = await owner();
    const id = randomUUID();
    const located = await picture(2000, 1000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '13/1 45/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(located).metadata()).exif).toBeDefined();
    expect((await upload(id, located)).statusCode).toBe(204);
    const { width, height, exif } = await sharp(
      Buffer.from((await photo(id)).json().base64, 'base64'),
    ).metadata();
    expect({ width, height, exif }).toEqual({ width: 360, height: 720, exif: undefined });
  });

  test('that are too large or not pictures get a coded refusal', async () => {
    const { upload } = await owner();
    const codeOf = async (bytes: Buffer) => (await upload(randomUUID(), bytes)).json().code;
    expect(await codeOf(Buffer.alloc(2_200_000))).toBe('TOO_LARGE');
    expect(await codeOf(Buffer.alloc(4_000_000))).toBe('TOO_LARGE');
    expect(await codeOf(await picture(4100, 4000).jpeg().toBuffer())).toBe('TOO_LARGE');
    expect(await codeOf(Buffer.alloc(0))).toBe('BAD_REQUEST');
    expect(await codeOf(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'))).toBe(
      'BAD_REQUEST',
    );
    expect(await codeOf((await picture(900, 900).jpeg().toBuffer()).subarray(0, 900))).toBe('BAD_REQUEST');
  });

  test('that no pet has are removed after 30 days', async () => {
    const { upload, photo, push } = await owner();
    const [used, unused] = [randomUUID(), randomUUID()];
    const jpeg = await picture().jpeg().toBuffer();
    await push(petRecord({ photoId: used }));
    await upload(used, jpeg);
    await upload(unused, jpeg);
    standIn.setNow(Date.now() + 31 * 86_400_000);
    await upload(randomUUID(), jpeg);
    expect([(await photo(used)).statusCode, (await photo(unused)).statusCode]).toEqual([200, 404]);
  });
});

describe('another user', () => {
  test('can neither read nor write records or photos, even by their ids', async () => {
    const [first, second] = [await owner(), await owner()];
    const pet = petRecord({ photoId: randomUUID() });
    const weight = { kind: 'weight', id: randomUUID(), petId: pet.id, date: '2027-01-01', kg: 3, stamp: 1 };
    const records = [pet, itemRecord(pet), weight, { kind: 'home', id: 'home', name: 'Ours', stamp: 1 }];
    await first.push(...records);
    await first.upload(pet.photoId!, await picture().jpeg().toBuffer());
    const [before, photoBefore] = [await first.pull(), (await first.photo(pet.photoId!)).body];

    expect((await second.pull({ ...before, cursor: 0 })).records).toEqual([]);
    expect((await second.photo(pet.photoId!)).json().code).toBe('NOT_FOUND');
    expect(await second.push(records[1], weight)).toEqual(
      Array(2).fill({ refused: 'NOT_FOUND', message: 'No such pet.' }),
    );
    // An older stamp would be answered with the winning version, if the id reached the other user's row.
    const probe = { ...pet, name: 'Probe', stamp: 0 };
    expect(await second.push(probe)).toEqual([{ stored: probe }]);
    await second.push(
      ...records.map((record) => ({ ...record, name: 'Theirs', title: 'Theirs', kg: 9, stamp: 99 })),
    );
    await second.upload(pet.photoId!, await picture(10, 10).jpeg().toBuffer());

    expect((await first.pull()).records).toEqual(before.records);
    expect((await first.photo(pet.photoId!)).body).toBe(photoBefore);
  });

  test.for(['GET changes', 'POST changes', 'GET templates', `GET photos/${'0'.repeat(8)}`, 'PUT photos/0'])(
    'without a token is refused %s',
    async (route) => {
      const [method, path] = route.split(' ');
      expect(
        (await standIn.server.inject({ method: method as 'GET', url: `/v1/care/${path}` })).statusCode,
      ).toBe(401);
    },
  );
});

test('deleting the account deletes its pets, items and photos', async () => {
  const { push, upload, call, id } = await owner();
  const pet = petRecord();
  await push(pet, itemRecord(pet));
  await upload(randomUUID(), await picture().png().toBuffer());
  const counts = () =>
    Promise.all(
      [pets, careItems, petPhotos].map((table) => standIn.database.$count(table, eq(table.userId, id))),
    );
  expect(await counts()).toEqual([1, 1, 1]);
  await call('DELETE', '/v1/me', { confirm: 'DELETE' });
  expect(await counts()).toEqual([0, 0, 0]);
});
