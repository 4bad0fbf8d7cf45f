import { sessionSchema, type Session } from '@petcare/domain/accounts/account';

import { createTurns } from './in-turn';
import { readSecret, writeSecret } from './secret-storage';

const KEY = 'session.v1';

const inTurn = createTurns();

export async function readStoredSession(): Promise<Session | undefined> {
  return sessionSchema.safeParse(JSON.parse((await readSecret(KEY)) ?? 'null')).data;
}

/** Writes go in order, so that a slow save cannot undo a later sign-out. */
export function storeSession(session: Session | undefined): Promise<void> {
  return inTurn(() => writeSecret(KEY, session ? JSON.stringify(session) : null));
}
