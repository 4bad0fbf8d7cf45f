import { BANGKOK } from '@petcare/domain/geo/position';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { answer, refusal } from '@/testing/fake-api';
import { aPlace, serveDirectory } from '@/testing/fake-directory';
import { setOnline } from '@/testing/fake-network';

import { loadPlaces, loadWholePlace, useSavedPlaces } from '../saved-places-store';

const { signal } = new AbortController();
const SONGKRAN = { date: '04-13', nameTh: 'วันสงกรานต์', nameEn: 'Songkran' };
const hospital = aPlace('Hospital', { id: 'a0000000-0000-4000-8000-000000000000', address: '1 Soi Maew' });
const cafe = aPlace('Café', { id: 'b0000000-0000-4000-8000-000000000000', categories: ['cafe'] });

async function load(...categories: ('hospital' | 'cafe')[]) {
  await loadPlaces({ ...BANGKOK, radiusKm: 10, categories, at: Date.now() }, signal).catch(() => undefined);
  await jest.advanceTimersByTimeAsync(1000);
}

const relaunch = () => useSavedPlaces.setState(useSavedPlaces.getInitialState(), true);
const savedNames = () =>
  useSavedPlaces
    .getState()
    .saved.places.map(({ pin }) => pin.nameEn)
    .sort();
const everythingStored = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

beforeEach(() => {
  jest.useFakeTimers();
  serveDirectory([hospital, cafe], { holidays: [SONGKRAN] });
});

test('places, opened details and holidays are there after an offline relaunch', async () => {
  await loadWholePlace(hospital.id, signal);
  await load('cafe');
  relaunch();
  setOnline(false);
  await load();
  const { places, holidays } = useSavedPlaces.getState().saved;
  expect(savedNames()).toEqual(['Café', 'Hospital']);
  expect(places.find(({ pin }) => pin.id === hospital.id)?.details?.address).toBe('1 Soi Maew');
  expect(holidays).toEqual([SONGKRAN]);
});

test('only the groups that changed are written', async () => {
  await load('hospital');
  await load();
  const [written] = jest.mocked(AsyncStorage.multiSet).mock.lastCall;
  expect(written.map(([key]) => key)).toEqual(['places/summary', 'places/11']);
});

test('a failed read is not taken for an empty store', async () => {
  await load('hospital');
  const before = await everythingStored();
  relaunch();
  const unreadable = () => Promise.reject(new Error('Database is locked'));
  jest.mocked(AsyncStorage.multiGet).mockImplementationOnce(unreadable).mockImplementationOnce(unreadable);
  await load('cafe');
  expect(await everythingStored()).toEqual(before);
  await load('cafe');
  expect(savedNames()).toEqual(['Café', 'Hospital']);
});

test('a failed write is made good by the next', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full'));
  await load('hospital');
  await load('cafe');
  relaunch();
  setOnline(false);
  await load();
  expect(savedNames()).toEqual(['Café', 'Hospital']);
});

test('what a newer app stored is neither read nor changed', async () => {
  await AsyncStorage.setItem('places/3', '{"version":2,"shape":"unknown"}');
  const before = await everythingStored();
  await load();
  expect(savedNames()).toEqual(['Café', 'Hospital']);
  expect(await everythingStored()).toEqual(before);
});

test('a damaged group loses only its own places', async () => {
  await load();
  await AsyncStorage.setItem('places/11', '{"version":1,"places":[{"pin');
  relaunch();
  setOnline(false);
  await load();
  expect(savedNames()).toEqual(['Hospital']);
});

test('nothing is shown before the holidays are known', async () => {
  answer('GET /v1/holidays', refusal('UNAVAILABLE'));
  await load();
  expect(savedNames()).toEqual([]);
});

test('a place that the server no longer has is dropped', async () => {
  await load();
  answer(`GET /v1/providers/${cafe.id}`, refusal('NOT_FOUND'));
  await expect(loadWholePlace(cafe.id, signal)).rejects.toThrow('NOT_FOUND');
  expect(savedNames()).toEqual(['Hospital']);
});
