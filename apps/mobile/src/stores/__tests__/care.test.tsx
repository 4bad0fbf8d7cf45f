import type { ItemFields } from '@petcare/domain/care/forms';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { router } from 'expo-router';

import { CareBackground } from '@/components/care/care-background';
import { i18n } from '@/i18n/i18n';
import storeVersion1 from '@/services/care/__tests__/store-version-1.json';
import { userPrefix } from '@/services/care/key-value-storage';
import { care, refreshCare, unsentCount, useCare } from '@/stores/care-store';
import { offerReminders, setRemindersEnabled, updateReminders, useReminders } from '@/stores/reminder-store';
import { beginSession, endSession } from '@/stores/session-store';
import { answer, calls } from '@/testing/fake-api';
import { setOnline } from '@/testing/fake-network';
import { phone, scheduleNotificationAsync, tapNotification } from '@/testing/fake-notifications';
import { OWNER, passTime } from '@/testing/render-app';

import { ITEM_FIELDS, PET_FIELDS } from '../../../../../backend/src/testing/care-records';

jest.mock('expo-router', () => ({ router: { push: jest.fn(), navigate: jest.fn() } }));
jest.mock('expo-router/testing-library', () => jest.requireActual('@testing-library/react-native'));

const MINUTE = 60_000;
const PREFIX = userPrefix(OWNER.id);

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T05:00:00Z') });
  jest.mocked(router.push).mockClear();
});

async function signIn(user = OWNER) {
  await act(() => beginSession({ token: 'token', user }));
  await passTime();
}

async function launch() {
  await signIn();
  const app = render(<CareBackground />);
  await passTime();
  return app;
}

async function addItem(inMinutes: number, changes: Partial<ItemFields> = {}) {
  const petId = useCare.getState().pets[0]?.id ?? (await care.savePet(PET_FIELDS));
  const fields = { ...ITEM_FIELDS, dueAt: Date.now() + inMinutes * MINUTE, repeatUnit: 'none', ...changes };
  const id = await care.addItem(petId, fields as ItemFields);
  await passTime();
  return { id, petId };
}

function serve() {
  answer('GET /v1/care/changes', () => ({
    records: [],
    epoch: OWNER.id,
    cursor: 0,
    more: false,
    now: Date.now(),
  }));
  answer('POST /v1/care/changes', ({ body }) => ({
    results: body.records.map((stored: object) => ({ stored })),
  }));
}

const scheduledTitles = () => [...phone.scheduled.values()].map(({ request }) => request.content.title);
const storedKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

describe('reminders', () => {
  test('check 5: an item due in 2 minutes shows the pet and the title, and a tap opens it', async () => {
    await launch();
    const { id } = await addItem(2);
    await offerReminders();
    await passTime(2 * MINUTE - 1);
    expect(phone.shown).toEqual([]);
    await passTime(10 * MINUTE);
    expect(phone.shown).toMatchObject([{ content: { title: 'มะลิ: Bath', body: 'Due 6 Jan 2027, 12:02' } }]);
    tapNotification(phone.shown[0]!);
    expect(router.push).toHaveBeenCalledWith(`/care-items/${id}`);
  });

  test('the tap that starts the app opens its item once', async () => {
    tapNotification({ identifier: 'a', content: { data: { itemId: OWNER.id } }, trigger: null });
    (await launch()).unmount();
    await launch();
    expect(jest.mocked(router.push).mock.calls).toEqual([[`/care-items/${OWNER.id}`]]);
  });

  test('the nearest 60 are kept, and reconciling again changes nothing', async () => {
    phone.status = 'granted';
    await launch();
    const petId = await care.savePet(PET_FIELDS);
    const dueIn = (hours: number) => ({
      ...ITEM_FIELDS,
      title: `${hours}`,
      dueAt: Date.now() + hours * 60 * MINUTE,
    });
    await Promise.all(Array.from({ length: 62 }, (_, index) => care.addItem(petId, dueIn(62 - index))));
    await passTime();
    expect(new Set(scheduledTitles())).toEqual(
      new Set(Array.from({ length: 60 }, (_, index) => `มะลิ: ${index + 1}`)),
    );
    scheduleNotificationAsync.mockClear();
    await updateReminders();
    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('they follow the language, completion, deletion, the switch and sign-out', async () => {
    phone.status = 'granted';
    await launch();
    const { id, petId } = await addItem(90);
    const countAfter = async (change: Promise<unknown>) => {
      await act(() => change);
      await passTime();
      return phone.scheduled.size;
    };
    expect(await countAfter(i18n.changeLanguage('th'))).toBe(1);
    expect([...phone.scheduled.values()][0]!.request.content.body).toContain('2570');
    expect(await countAfter(care.markDone(id, { date: '2027-01-06', notes: '' }))).toBe(0);
    expect(await countAfter(care.undo(id))).toBe(1);
    expect(await countAfter(care.deletePet(petId))).toBe(0);
    expect(await countAfter(care.restorePet(petId))).toBe(1);
    expect(await countAfter(setRemindersEnabled(false))).toBe(0);
    expect(await countAfter(setRemindersEnabled(true))).toBe(1);
    await act(() => endSession('signed-out'));
    expect(phone.scheduled.size).toBe(0);
  });

  test('one that the system is late to show is not cancelled', async () => {
    phone.status = 'granted';
    await launch();
    await addItem(2);
    jest.setSystemTime(Date.now() + 5 * MINUTE);
    await updateReminders();
    expect(scheduledTitles()).toEqual(['มะลิ: Bath']);
  });

  test('a refusal of permission is reported', async () => {
    phone.reply = 'denied';
    await launch();
    await offerReminders();
    expect(useReminders.getState().access).toBe('blocked');
  });
});

describe('the store', () => {
  test('is known to be empty only once the server has said so, and sends its queue on reconnecting', async () => {
    setOnline(false);
    serve();
    await launch();
    await addItem(5);
    expect(useCare.getState()).toMatchObject({ phase: 'ready', known: false, unsentRecords: 2 });
    setOnline(true);
    await passTime();
    expect(useCare.getState()).toMatchObject({ known: true, unsentRecords: 0, syncFailure: undefined });
    calls.length = 0;
    await passTime(MINUTE);
    expect(calls.map(({ route }) => route)).toContain('GET /v1/care/changes');
  });

  test('survives an expired session, is hidden from another user, and is erased on sign-out', async () => {
    await launch();
    await addItem(5);
    await act(() => endSession('expired'));
    serve();
    await signIn({ ...OWNER, id: '11111111-1111-4111-8111-111111111111' });
    expect(useCare.getState()).toMatchObject({ phase: 'ready', pets: [], unsentRecords: 0 });
    expect(calls.map(({ route }) => route)).not.toContain('POST /v1/care/changes');
    await act(() => endSession('signed-out'));
    setOnline(false);
    await signIn();
    expect(useCare.getState().unsentRecords).toBe(2);
    await act(() => endSession('signed-out'));
    expect(await storedKeys()).toEqual([]);
  });

  test('opens what version 1 stored', async () => {
    await AsyncStorage.multiSet(
      Object.entries(storeVersion1).map(([key, value]) => [PREFIX + key, JSON.stringify(value)]),
    );
    await launch();
    expect(useCare.getState()).toMatchObject({
      known: true,
      home: { name: 'บ้านสุขใจ' },
      pets: [{ name: 'มะลิ', birthDate: '2026-11-11' }],
      weights: [{ kg: 4.2 }],
      items: [{ doneNotes: 'Short cut' }, { status: 'open', dueAt: Date.parse('2027-02-28T02:00Z') }],
    });
    expect(unsentCount(useCare.getState())).toBe(3);
    expect(await care.generateSchedule(useCare.getState().pets[0]!.id)).toBe(1);
  });

  test('leaves the data of a newer version untouched', async () => {
    serve();
    await AsyncStorage.setItem(`${PREFIX}format`, '{"version":2}');
    await launch();
    await expect(care.savePet(PET_FIELDS)).rejects.toThrow();
    expect(useCare.getState().phase).toBe('newer');
    expect(await AsyncStorage.multiGet(await storedKeys())).toEqual([[`${PREFIX}format`, '{"version":2}']]);
  });

  test('never takes a failed read for an empty home', async () => {
    phone.status = 'granted';
    const app = await launch();
    await addItem(90);
    app.unmount();
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('disk'));
    await launch();
    expect([useCare.getState().phase, phone.scheduled.size]).toEqual(['unreadable', 1]);
    await refreshCare();
    expect(useCare.getState().pets).toHaveLength(1);
  });
});
