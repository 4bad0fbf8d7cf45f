import type { Account, Session } from '@petcare/domain/accounts/account';
import { create } from 'zustand';

import { setBearer } from '@/services/http-client';
import { readStoredSession, storeSession } from '@/services/stored-session';

interface SessionState {
  /** Null for a guest. */
  user: Account | null;
  /** The server ended the last session; the user did not. */
  expired: boolean;
}

/** Screens mount only after the stored session has been read, so a null user is always a guest. */
export const useSession = create<SessionState>(() => ({ user: null, expired: false }));

/** After `expired` the user's local data must stay, since it may hold unsent changes. */
type SessionEnd = 'signed-out' | 'expired' | 'deleted';

interface SessionEvent {
  /** `signed-in` also fires at launch. `signing-out` is the last moment at which calls carry the token. */
  type: 'signed-in' | 'signing-out' | SessionEnd;
  user: Account;
}

type SessionListener = (event: SessionEvent) => unknown;

let token: string | undefined;
const listeners = new Set<SessionListener>();

/** A listener's promise is awaited, except on `signed-in`, which must not hold up the first screen. */
export function onSessionEvent(listener: SessionListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export async function announce(event: SessionEvent): Promise<void> {
  await Promise.allSettled([...listeners].map(async (listener) => listener(event)));
}

function activate(session: Session): void {
  const { user } = session;
  token = session.token;
  setBearer({ token, onRejected: () => void endSession('expired') });
  useSession.setState({ user, expired: false });
  void announce({ type: 'signed-in', user });
}

export async function restoreSession(): Promise<void> {
  const session = await readStoredSession();
  if (session) activate(session);
}

export async function beginSession(session: Session): Promise<void> {
  await storeSession(session);
  activate(session);
}

/** Takes in the server's latest word on the signed-in user. */
export async function updateUser(user: Account): Promise<void> {
  if (!token) return;
  useSession.setState({ user });
  await storeSession({ token, user });
}

export async function endSession(type: SessionEnd, user = useSession.getState().user): Promise<void> {
  if (!user) return;
  token = undefined;
  setBearer(undefined);
  useSession.setState({ user: null, expired: type === 'expired' });
  await Promise.all([storeSession(undefined), announce({ type, user })]);
}
