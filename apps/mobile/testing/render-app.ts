import type { Account } from '@petcare/domain/accounts/account';
import { act, renderRouter } from 'expo-router/testing-library';

import { storeSession } from '@/services/stored-session';

export const OWNER: Account = {
  id: '7b0c6a52-3f1e-4c58-9d27-5a8e1f4b6c90',
  email: 'owner@example.com',
  language: 'en',
  newsOptIn: false,
};

/** Moves the fake clock on, and lets promises and renders finish. */
export const passTime = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Launches the whole app at an address, on fake timers, as a guest or as `user`. */
export async function renderApp(initialUrl: string, { user }: { user?: Account } = {}) {
  if (user) await storeSession({ token: 'test-token', user });
  const app = renderRouter('src/app', { initialUrl });
  await passTime();
  return app;
}
