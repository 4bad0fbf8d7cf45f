import { DELETE_WORD, type Account, type Preferences, type Session } from '@petcare/domain/accounts/account';
import type { Credentials } from '@petcare/domain/accounts/credentials';
import type { CodeSession } from '@petcare/domain/accounts/sign-in-code';
import type { Language } from '@petcare/domain/language';

import { callApi } from './http-client';

export const accountsApi = {
  signUp: (credentials: Credentials, language: Language): Promise<Session> =>
    callApi('/v1/auth/sign-up', { method: 'POST', body: { ...credentials, language } }),
  signIn: (body: Credentials): Promise<Session> => callApi('/v1/auth/sign-in', { method: 'POST', body }),
  sendCode: (email: string, language: Language): Promise<void> =>
    callApi('/v1/auth/send-code', { method: 'POST', body: { email, language } }),
  signInWithCode: (email: string, code: string, language: Language): Promise<CodeSession> =>
    callApi('/v1/auth/sign-in-with-code', { method: 'POST', body: { email, code, language } }),
  setPassword: (password: string): Promise<void> =>
    callApi('/v1/me/password', { method: 'PUT', body: { password } }),
  setPreferences: (body: Preferences): Promise<Account> => callApi('/v1/me', { method: 'PATCH', body }),
  signOut: (): Promise<void> => callApi('/v1/auth/sign-out', { method: 'POST' }),
  deleteAccount: (): Promise<void> =>
    callApi('/v1/me', { method: 'DELETE', body: { confirm: DELETE_WORD }, isPublic: true }),
};
