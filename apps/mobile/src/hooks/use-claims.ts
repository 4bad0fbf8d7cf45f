import type { Claim } from '@petcare/domain/gifts/claim';
import { claimStatus } from '@petcare/domain/gifts/gift-rules';
import { useFocusEffect } from 'expo-router';

import { refreshClaims, useClaimStore } from '@/stores/claim-store';

import { useNow } from './use-now';

const refreshOnFocus = (): void => void refreshClaims();

/** The owner's claims as they stand now, refreshed whenever the screen comes into view. */
export function useClaims(): { claims: Claim[] | undefined; failure: unknown } {
  const { claims, clockOffsetMs = 0, failure } = useClaimStore();
  const serverNow = useNow() + clockOffsetMs;
  useFocusEffect(refreshOnFocus);
  return {
    claims: claims?.map((claim) =>
      claim.status === 'claimed' ? { ...claim, status: claimStatus(claim, serverNow) } : claim,
    ),
    failure,
  };
}
