import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useGuardedPress } from '../use-guarded-press';
import { useLoader } from '../use-loader';
import { useNow } from '../use-now';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-06T10:59:45Z') }));

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const after = (ms: number, value?: unknown) => new Promise((resolve) => setTimeout(() => resolve(value), ms));

test('useLoader drops an answer that a newer load has overtaken', async () => {
  const { result, rerender } = renderHook(
    (key: string) => useLoader(key, () => after(key === 'slow' ? 500 : 100, key)),
    {
      initialProps: 'slow',
    },
  );
  rerender('quick');
  await wait(1000);
  expect(result.current).toMatchObject({ data: 'quick', loading: false });
  rerender('next');
  expect(result.current).toMatchObject({ data: undefined, loading: true });
});

test('useLoader keeps its data when a reload fails', async () => {
  const load = jest.fn().mockResolvedValueOnce('rows').mockRejectedValueOnce('offline');
  const { result } = renderHook(() => useLoader('key', load));
  await wait(0);
  act(() => result.current.reload());
  expect(result.current).toMatchObject({ data: 'rows', loading: true });
  await wait(0);
  expect(result.current).toMatchObject({ data: 'rows', failure: 'offline', loading: false });
});

test('useNow changes as the minute turns, and on return to the app', async () => {
  const { result } = renderHook(useNow);
  const shown = () => new Date(result.current).toISOString().slice(11, 19);
  await wait(14_999);
  expect(shown()).toBe('10:59:45');
  await wait(1);
  expect(shown()).toBe('11:00:00');

  jest.setSystemTime(Date.parse('2027-01-06T19:00:30Z'));
  act(() => jest.mocked(AppState.addEventListener).mock.lastCall[1]('active'));
  expect(shown()).toBe('19:00:30');
  await wait(30_000);
  expect(shown()).toBe('19:01:00');
});

test('useGuardedPress ignores a second tap until the first has finished', async () => {
  const save = jest.fn(() => after(100));
  const { result } = renderHook(() => useGuardedPress(save));
  act(() => [1, 2].forEach(result.current.press));
  expect([save.mock.calls.length, result.current.pending]).toEqual([1, true]);
  await wait(100);
  expect(result.current.pending).toBe(false);
});
