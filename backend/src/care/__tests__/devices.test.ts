import { randomUUID } from 'node:crypto';

import { visiblePart } from '@petcare/domain/care/household';
import { BUILT_IN_STEPS } from '@petcare/domain/care/templates';
import { isOpen } from '@petcare/domain/care/timeline';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { type PhotoFiles, PhotoQueue } from '../../../../apps/mobile/src/services/care/photo-queue';
import { refreshTemplates, type Transport } from '../../../../apps/mobile/src/services/care/sync';
import { memoryStorage, openDevice, transportTo } from '../../../../apps/mobile/testing/care-device';
import { homes } from '../../accounts/tables';
import { adminClient } from '../../testing/admin-client';
import { ITEM_FIELDS, PET_FIELDS } from '../../testing/care-records';
import { exportedBytes, importContent } from '../../testing/import-content';
import { signUpOwner } from '../../testing/sign-up-owner';
import { type StandIn, startStandIn } from '../../testing/stand-in';
import { startNewEpoch } from '../home';
import { MAX_RECORDS } from '../push';
import { pets } from '../tables';

let standIn: StandIn;
beforeAll(async () => void (standIn = await startStandIn()));
afterEach(() => standIn.resetSwitches());
afterAll(() => standIn.close());

const DONE = { date: '2027-01-01', notes: '' };

async function twoPhones() {
  const { headers, user } = await signUpOwner(standIn);
  const call = transportTo(standIn.server, headers);
  const [first, second] = [await openDevice(memoryStorage(), call), await openDevice(memoryStorage(), call)];
  const petId = await first.care.savePet(PET_FIELDS);
  const syncBoth = async () => {
    for (const phone of [first, second, first]) await phone.sync();
  };
  await syncBoth();
  const setHome = (values: Partial<typeof homes.$inferInsert>) =>
    standIn.database.update(homes).set(values).where(eq(homes.userId, user.id));
  return { first, second, petId, syncBoth, call, setHome };
}

test('one edit sends and rewrites only its own record', async () => {
  const { call, petId } = await twoPhones();
  const storage = memoryStorage();
  const sent: unknown[] = [];
  const { care, sync } = await openDevice(storage, (path, options) => {
    if (options?.body) sent.push(options.body);
    return call(path, options);
  });
  await sync();
  await care.generateSchedule(petId);
  const id = await care.addItem(petId, ITEM_FIELDS);
  await sync();
  sent.length = storage.written.length = 0;
  await care.editItem(id, { ...ITEM_FIELDS, title: 'Trim' });
  await sync();
  expect(sent).toMatchObject([{ records: [{ id, title: 'Trim' }] }]);
  expect(new Set(storage.written)).toEqual(new Set([`item/${id}`, 'progress']));
});

test('two phones make one schedule, and the late one does not reopen a finished item', async () => {
  const { first, second, petId, syncBoth } = await twoPhones();
  const count = await first.care.generateSchedule(petId);
  const { id } = first.replica.household.items.find((item) => item.templateStepId === 'core-8w')!;
  await first.care.markDone(id, DONE);
  await first.sync();
  await second.care.generateSchedule(petId);
  await second.care.editItem(id, { ...ITEM_FIELDS, repeatUnit: 'none' });
  await syncBoth();
  expect(second.replica.household.items).toHaveLength(count);
  expect(second.replica.household.items.filter((item) => !isOpen(item))).toMatchObject([
    { id, status: 'done' },
  ]);
});

test('a write from a clock that ran fast, retried after a lost reply, does not beat a later one', async () => {
  const { second, petId, call } = await twoPhones();
  let [now, error, losesReply] = [Date.now() + 1000, 0, true];
  const flaky: Transport = async (path, options) => {
    const reply = await call(path, options);
    if (options?.body && losesReply) throw new Error('lost');
    return reply;
  };
  standIn.setNow(now);
  const fast = await openDevice(memoryStorage(), flaky, () => now + error);
  await fast.sync();
  error = 3_600_000;
  await fast.care.savePet({ ...PET_FIELDS, name: 'Earlier' }, petId);
  await expect(fast.sync()).rejects.toThrow('lost');
  standIn.setNow((now += 60_000));
  await second.sync();
  await second.care.savePet({ ...PET_FIELDS, name: 'Later' }, petId);
  await second.sync();
  standIn.setNow((now += 60_000));
  losesReply = false;
  await fast.sync();
  expect(fast.replica.household.pets).toMatchObject([{ name: 'Later' }]);
});

test('a refused record stays queued, blocks nothing, and is sent once it can be', async () => {
  const { first, second, petId, syncBoth, setHome } = await twoPhones();
  await setHome({ recordCount: MAX_RECORDS });
  await first.care.savePet(PET_FIELDS);
  await first.care.deletePet(petId);
  expect(await first.sync()).toEqual({ refused: 1 });
  await second.sync();
  expect(visiblePart(second.replica.household).pets).toEqual([]);
  await setHome({ recordCount: 1 });
  await syncBoth();
  expect(visiblePart(second.replica.household).pets).toHaveLength(1);
});

test.for(['petcare restore', 'another tool'])('phones send again what a restore by %s lost', async (tool) => {
  const { first, second, syncBoth, setHome, call } = await twoPhones();
  const lost = await first.care.savePet({ ...PET_FIELDS, name: 'Lost' });
  await syncBoth();
  await standIn.database.delete(pets).where(eq(pets.id, lost));
  await setHome({ lastVersion: 1 });
  if (tool === 'petcare restore') await startNewEpoch(standIn.database);
  await second.sync();
  const newcomer = await openDevice(memoryStorage(), call);
  await newcomer.sync();
  expect(newcomer.replica.household.pets.map(({ id }) => id)).toContain(lost);
});

function photoFiles(): PhotoFiles {
  const files = new Map<string, string>();
  return {
    list: async () => [...files.keys()],
    uriOf: async (id) => (files.has(id) ? `file:///${id}` : undefined),
    read: async (id) => files.get(id),
    write: async (id, base64) => void files.set(id, base64),
    remove: async (id) => void files.delete(id),
  };
}

test('a pet does not wait for its photo, and a bad photo does not hold up the next', async () => {
  const { first, second, petId, syncBoth, call } = await twoPhones();
  const [here, there] = [first, second].map(
    ({ replica }) => new PhotoQueue(memoryStorage(), photoFiles(), replica, call),
  );
  const [bad, good, abandoned] = [randomUUID(), randomUUID(), randomUUID()];
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  await here!.add(bad, 'AAAA');
  for (const id of [good, abandoned]) await here!.add(id, jpeg.toString('base64'));
  await first.care.savePet({ ...PET_FIELDS, photoId: bad });
  await first.care.savePet({ ...PET_FIELDS, photoId: good }, petId);
  await syncBoth();
  expect(second.replica.household.pets).toHaveLength(2);
  await expect(there!.uriOf(good)).rejects.toThrow('NOT_FOUND');
  await here!.tidy();
  await here!.upload();
  expect(await here!.unsent()).toEqual([bad]);
  expect(await there!.uriOf(good)).toBe(`file:///${good}`);
  expect(await here!.uriOf(abandoned)).toBeDefined();
});

test('templates start as the built-in ones, and edits and imports reach the next schedule', async () => {
  const { first, petId, call } = await twoPhones();
  const { steps } = (await call('/v1/care/templates')) as { steps: unknown[] };
  expect(new Set(steps)).toEqual(new Set(BUILT_IN_STEPS));
  const exported = await exportedBytes(standIn.database, 'templates', 'csv');
  expect((await importContent(standIn.database, exported, { kind: 'templates' })).counts).toMatchObject({
    unchanged: steps.length,
  });

  const admin = await adminClient(standIn);
  const step = { ...BUILT_IN_STEPS[0]!, stepId: 'kennel-cough', ageWeeks: 10 };
  expect((await admin('POST', '/templates', step)).statusCode).toBe(201);
  expect((await admin('POST', '/templates', step)).json().fields).toHaveProperty('stepId');
  const sheet = 'species,step_id,title_en,age_weeks\nสุนัข,rabies-yearly,Rabies,๕๓';
  expect((await importContent(standIn.database, sheet, { kind: 'templates' })).counts).toMatchObject({
    updated: 1,
  });
  const refused = await importContent(standIn.database, `${sheet}\nfish,x,Y,1`, { kind: 'templates' });
  expect(refused.problems.join()).toContain('fish');

  await refreshTemplates(first.replica, call);
  await first.care.generateSchedule(petId);
  const itemOf = (stepId: string) =>
    first.replica.household.items.find((item) => item.templateStepId === stepId);
  expect(itemOf('kennel-cough')).toBeDefined();
  expect(itemOf('rabies-yearly')).toMatchObject({
    title: 'วัคซีนพิษสุนัขบ้าประจำปี',
    titleEn: 'Rabies',
    repeatUnit: 'year',
  });
});
