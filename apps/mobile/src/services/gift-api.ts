import type { Claim, ClaimList, RedemptionRequest } from '@petcare/domain/gifts/claim';
import type { Gift } from '@petcare/domain/gifts/gift';

import { callApi } from './http-client';

export async function fetchGifts(providerId: string | undefined, signal: AbortSignal): Promise<Gift[]> {
  const { items } = await callApi<{ items: Gift[] }>('/v1/gifts', {
    query: { providerId },
    signal,
    isPublic: true,
  });
  return items;
}

export const fetchGift = (id: string, signal: AbortSignal): Promise<Gift> =>
  callApi(`/v1/gifts/${encodeURIComponent(id)}`, { signal, isPublic: true });

export const fetchClaims = (): Promise<ClaimList> => callApi('/v1/claims');

export const sendClaim = (giftId: string, petId: string | undefined, key: string): Promise<Claim> =>
  callApi(`/v1/gifts/${giftId}/claims`, {
    method: 'POST',
    body: { petId },
    headers: { 'idempotency-key': key },
  });

export const sendRedemption = (claimId: string, body: RedemptionRequest): Promise<Claim> =>
  callApi(`/v1/claims/${claimId}/redemption`, { method: 'POST', body });
