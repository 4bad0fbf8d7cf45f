import { memoryStorage, openDevice } from '@/testing/care-device';

import { PET_FIELDS } from '../../../../../../backend/src/testing/care-records';

const offline = () => Promise.reject(new Error('offline'));

test('a write that fails half-way rejects, and leaves nothing behind', async () => {
  const storage = memoryStorage();
  const { care, replica } = await openDevice(storage, offline);
  const { multiSet } = storage;
  storage.multiSet = async (pairs) => {
    await multiSet(pairs.slice(0, 1));
    throw new Error('full');
  };
  await expect(care.savePet({ ...PET_FIELDS, weightKg: 4 })).rejects.toThrow('full');
  expect([replica.household.pets, [...storage.values.keys()]]).toEqual([[], ['format']]);
});

test("one tab's acknowledgement does not clear another tab's queued edit", async () => {
  const storage = memoryStorage();
  const first = await openDevice(storage, offline);
  const id = await first.care.savePet(PET_FIELDS);
  const second = await openDevice(storage, offline);
  const sent = first.replica.unsent();
  await second.care.savePet({ ...PET_FIELDS, name: 'Edited' }, id);
  await second.care.savePet({ ...PET_FIELDS, name: 'Added' });
  await first.replica.acknowledge(sent.map((record) => ({ sent: record, stored: record })));
  expect((await openDevice(storage, offline)).replica.unsent()).toMatchObject([
    { name: 'Edited' },
    { name: 'Added' },
  ]);
});

test('a tab stops writing once another has erased the store', async () => {
  const storage = memoryStorage();
  const { replica } = await openDevice(storage, offline);
  storage.values.clear();
  await expect(replica.receive([], { cursor: 9, complete: true })).rejects.toThrow();
  expect(storage.values.size).toBe(0);
});

test('a damaged record makes the next pull start over', async () => {
  const storage = memoryStorage();
  const { care, replica } = await openDevice(storage, offline);
  await replica.receive([], { cursor: 9, complete: true });
  storage.values.set(`pet/${await care.savePet(PET_FIELDS)}`, '{"rec');
  expect((await openDevice(storage, offline)).replica.progress).toMatchObject({ cursor: 0, complete: false });
});
