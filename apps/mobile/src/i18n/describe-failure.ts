import type { TFunction } from 'i18next';

import { CallFailure } from '@/services/http-client';

import { refusals } from './topics/refusals';

function hasWords(code: string): code is keyof typeof refusals.en {
  return code in refusals.en;
}

/** The user's words for a failed call. A refusal has its own; any other fault invites a retry. */
export function describeFailure(t: TFunction, failure: unknown): string {
  if (!(failure instanceof CallFailure) || !failure.code || failure.kind !== 'refused')
    return t('common.loadFailed');
  return t(`refusals.${hasWords(failure.code) ? failure.code : 'BAD_REQUEST'}`);
}
