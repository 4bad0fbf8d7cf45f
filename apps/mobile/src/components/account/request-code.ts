import { currentLanguage } from '@/i18n/i18n';
import { accountsApi } from '@/services/accounts-api';
import { isRefusal } from '@/services/http-client';

export interface CodeRequest {
  email: string;
  at: number;
  /** The server would not send another yet. The user may well hold the last one, so they can still enter it. */
  tooSoon: boolean;
}

export async function requestCode(email: string): Promise<CodeRequest> {
  try {
    await accountsApi.sendCode(email, currentLanguage());
    return { email, at: Date.now(), tooSoon: false };
  } catch (failure) {
    if (isRefusal(failure, 'RATE_LIMITED')) return { email, at: Date.now(), tooSoon: true };
    throw failure;
  }
}
