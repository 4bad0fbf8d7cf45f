import { sessionSchema, type Session } from '@petcare/domain/accounts/account';

import { readSecret, writeSecret } from './secret-storage';

const KEY = 'session.v1';

let lastWrite: Promise<unknown> = Promise.resolve();

export async function readStoredSession(): Promise<Session | undefined> {
  return sessionSchema.safeParse(JSON.parse((await readSecret(KEY)) ?? 'null')).data;
}

/** Writes go in order, so that a slow save cannot undo a later sign-out. */
export function storeSession(session: Session | undefined): Promise<void> {
  const write = lastWrite.then(() => writeSecret(KEY, session ? JSON.stringify(session) : null));
  lastWrite = write.catch(() => undefined);
  return write;
}
