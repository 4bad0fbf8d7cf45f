import type { Preferences } from '@petcare/domain/accounts/account';

import { currentLanguage, onLanguageChange } from '@/i18n/i18n';
import { accountsApi } from '@/services/accounts-api';
import { onReconnect, onReturnToApp } from '@/services/app-events';
import { createTurns } from '@/services/in-turn';

import { announce, endSession, onSessionEvent, updateUser, useSession } from './session-store';

const inTurn = createTurns();

const signedInId = (): string | undefined => useSession.getState().user?.id;

/** One at a time, so that an older answer never replaces a newer one. */
export function setPreferences(preferences: Preferences): Promise<void> {
  const userId = signedInId();
  return inTurn(async () => {
    if (userId && userId === signedInId()) await updateUser(await accountsApi.setPreferences(preferences));
  });
}

/** Saves this device's language to the account. The answer brings what other devices have changed. */
export function keepAccountCurrent(): () => void {
  // A failure is made good by the next of these events.
  const refresh = (): void => void setPreferences({ language: currentLanguage() }).catch(() => undefined);
  const stops = [
    onSessionEvent(({ type }) => type === 'signed-in' && refresh()),
    onReconnect(refresh),
    onReturnToApp(refresh),
    onLanguageChange(refresh),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Works without a connection: the device forgets the token whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  const { user } = useSession.getState();
  if (!user) return;
  await announce({ type: 'signing-out', user });
  accountsApi.signOut().catch(() => undefined);
  await endSession('signed-out');
}

export async function deleteAccount(): Promise<void> {
  // Another call may learn first that the token is dead, and end the session as merely expired.
  const { user } = useSession.getState();
  await accountsApi.deleteAccount();
  await endSession('deleted', user);
}
