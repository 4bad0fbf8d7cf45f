import { IMPORT_LIMITS } from '@petcare/domain/imports/report';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { duplicatePairs } from '../../imports/tables';
import { providers } from '../../providers/tables';
import { setProviders } from '../../testing/add-providers';
import { type AdminClient, adminClient } from '../../testing/admin-client';
import { type StandIn, startStandIn } from '../../testing/stand-in';
import { changeLog } from '../tables';

const SHEET = 'ref,name_th,categories,lat,lng,hours\nc1,คลินิกแมวส้ม,hospital,13.75,100.5,Mo-Fr 09:00-18:00\n';
const AS_BYTES = { 'content-type': 'application/octet-stream' };
let standIn: StandIn;
let admin: AdminClient;

async function upload(file: string | Buffer, query = '') {
  const { body } = await admin(
    'POST',
    `/imports/providers?fileName=places.csv${query}`,
    Buffer.from(file),
    AS_BYTES,
  );
  const events = body
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return { ...events.pop().report, progress: events.map(({ progress }) => progress) };
}
const list = async (path: string) => (await admin('GET', path)).json().items;

beforeAll(async () => {
  standIn = await startStandIn();
  admin = await adminClient(standIn);
});
beforeEach(async () => {
  await standIn.database.delete(providers);
  await standIn.database.delete(changeLog);
});
afterAll(() => standIn.close());

test('a preview writes nothing, and the import after it is one line in the log', async () => {
  const preview = await upload(SHEET, '&dryRun=true');
  expect(preview.counts.added).toBe(1);
  expect(preview.progress).toContainEqual({ stage: 'saving', fraction: 1 });
  expect([await list('/providers'), await list('/changes')]).toEqual([[], []]);

  expect((await upload(SHEET)).counts).toEqual(preview.counts);
  expect(await list('/changes')).toMatchObject([
    { action: 'import', actor: 'admin@example.com', label: 'places.csv' },
  ]);
});

test("an import leaves an admin's hours alone, and still updates the rest", async () => {
  await upload(SHEET);
  const [place] = await list('/providers');
  const hours = [{ weekday: 6, open: '10:00', close: '12:00' }];
  await admin('PUT', `/providers/${place.id}`, { ...place, hours });
  await upload(SHEET.replace('18:00', '20:00').replace('แมวส้ม', 'แมวดำ'));
  expect(await list('/providers')).toMatchObject([{ nameTh: 'คลินิกแมวดำ', hours }]);
});

test.each(['csv', 'tsv', 'xlsx'])('a downloaded %s uploads back unchanged', async (format) => {
  await upload(SHEET);
  const download = await admin('GET', `/exports/providers?format=${format}`);
  expect(download.headers['content-disposition']).toBe(`attachment; filename="providers.${format}"`);
  expect((await upload(download.rawPayload)).counts).toMatchObject({ unchanged: 1, added: 0, updated: 0 });
});

test('a bad file gets its problems, and a huge or missing one a refusal', async () => {
  expect((await upload(SHEET.replace('13.75', 'north'))).problems).toEqual([
    expect.stringContaining('Row 2'),
  ]);
  expect((await upload('')).problems).toHaveLength(1);
  const path = '/imports/providers?fileName=a.csv';
  const huge = { ...AS_BYTES, 'content-length': String(IMPORT_LIMITS.bytes + 1) };
  expect((await admin('POST', path, 'x', huge)).json().code).toBe('TOO_LARGE');
  expect((await admin('POST', path)).json().code).toBe('BAD_REQUEST');
  expect((await admin('POST', path, { not: 'a file' })).json().code).toBe('BAD_REQUEST');
});

test('a second upload is refused while one runs, and accepted after it', async () => {
  const send = () => admin('POST', '/imports/providers?fileName=a.xlsx', workbook, AS_BYTES);
  await upload(SHEET);
  const workbook = (await admin('GET', '/exports/providers?format=xlsx')).rawPayload;
  expect((await Promise.all([send(), send()])).map(({ statusCode }) => statusCode).sort()).toEqual([
    200, 429,
  ]);
  expect((await send()).statusCode).toBe(200);
});

async function doubtfulPair() {
  const [kept, other] = await setProviders(standIn, [
    { nameEn: 'Kept' },
    { nameEn: 'Other', phone: '+6620000001' },
  ]);
  const [firstId, secondId] = [kept!.id, other!.id].sort() as [string, string];
  const [pair] = await standIn.database
    .insert(duplicatePairs)
    .values({ firstId, secondId, reason: 'Close together' })
    .returning();
  expect(await list('/duplicates?keptBoth=false')).toEqual([pair]);
  return { path: `/duplicates/${pair!.id}`, keepId: kept!.id };
}

test('merging a pair keeps one place, logs what was removed, and happens once', async () => {
  const { path, keepId } = await doubtfulPair();
  await admin('POST', `${path}/merge`, { keepId });
  expect(await list('/providers')).toMatchObject([{ id: keepId, nameEn: 'Kept', phone: '+6620000001' }]);
  expect(await list('/changes')).toMatchObject([
    { action: 'delete', label: 'Other' },
    {
      action: 'merge',
      recordId: keepId,
      changes: { phone: { to: '+6620000001' }, mergedWith: { to: 'Other' } },
    },
  ]);
  expect((await admin('POST', `${path}/keep-both`)).statusCode).toBe(404);
});

test('keeping both takes a pair off the queue', async () => {
  const { path, keepId } = await doubtfulPair();
  await admin('POST', `${path}/keep-both`);
  expect(await list('/duplicates?keptBoth=false')).toEqual([]);
  expect((await admin('POST', `${path}/merge`, { keepId })).statusCode).toBe(404);
  expect(await list('/providers')).toHaveLength(2);
  expect(await list('/changes')).toMatchObject([{ action: 'dismiss' }]);
});
