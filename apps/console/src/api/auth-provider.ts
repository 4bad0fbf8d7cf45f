import type { Credentials } from '@petcare/domain/accounts/credentials';
import type { AuthProvider } from 'react-admin';

import { callAdmin, isRefusal, requestApi, storedToken } from './call-api';

export const authProvider: AuthProvider = {
  login: async (credentials: Credentials) => {
    const response = await requestApi('auth/admin-sign-in', { method: 'POST', body: credentials });
    storedToken.write((await response.json()).token);
  },
  logout: async () => {
    if (!storedToken.read()) return;
    // Without a connection the token is still forgotten here, and it lapses on the server by itself.
    await requestApi('admin/session', { method: 'DELETE' }).catch(() => undefined);
    storedToken.clear();
  },
  checkAuth: async () => {
    if (!storedToken.read()) throw { message: false };
  },
  checkError: async (error) => {
    if (isRefusal(error, 'SIGN_IN_NEEDED')) throw error;
  },
  getIdentity: async () => {
    const { email } = await callAdmin<{ email: string }>('session');
    return { id: email, fullName: email };
  },
};
