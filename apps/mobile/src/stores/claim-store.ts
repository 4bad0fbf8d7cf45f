import { type Claim, claimSchema, type RedemptionRequest } from '@petcare/domain/gifts/claim';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';

import { fetchClaims, sendClaim, sendRedemption } from '@/services/gift-api';
import { isRefusal } from '@/services/http-client';

import { syncCare } from './care-store';
import { onSessionEvent, useSession } from './session-store';

const savedSchema = z.object({
  /** Newest first. */
  claims: z.array(claimSchema),
  /** How far the server's clock, which decides expiry, is ahead of this device's. */
  clockOffsetMs: z.number(),
});

type Saved = z.infer<typeof savedSchema>;

/** The owner's claims. They are saved on the device, so that a code shows at a counter with no signal. */
export const useClaimStore = create<Partial<Saved> & { failure?: unknown }>(() => ({}));

const storageKey = (userId: string): string => `claims:${userId}`;

/** By gift, the keys of claims that got no answer and so may have gone through. */
const unansweredKeys = new Map<string, string>();

/** Rises with each event that makes an unanswered refresh out of date. */
let generation = 0;

function save(saved: Saved): void {
  const { user } = useSession.getState();
  if (!user) return;
  useClaimStore.setState(saved, true);
  // The server has the claims, so a full disk costs only the offline copy.
  AsyncStorage.setItem(storageKey(user.id), JSON.stringify(saved)).catch(() => {});
}

export async function refreshClaims(): Promise<void> {
  if (!useSession.getState().user) return;
  const mine = ++generation;
  try {
    const { items, serverTime } = await fetchClaims();
    if (mine === generation) save({ claims: items, clockOffsetMs: Date.parse(serverTime) - Date.now() });
  } catch (failure) {
    if (mine === generation) useClaimStore.setState({ failure });
  }
}

function keep(claim: Claim): void {
  const { claims = [], clockOffsetMs = 0 } = useClaimStore.getState();
  const isKnown = claims.some(({ id }) => id === claim.id);
  save({
    claims: isKnown ? claims.map((other) => (other.id === claim.id ? claim : other)) : [claim, ...claims],
    clockOffsetMs,
  });
}

/** Whatever its outcome, a write is followed by a refresh: another phone or a lost reply may have changed more. */
async function write(call: Promise<Claim>): Promise<Claim> {
  try {
    const claim = await call;
    keep(claim);
    return claim;
  } finally {
    void refreshClaims();
  }
}

/** A pet that was just added may still be waiting in the sync queue. */
function sendClaimAfterPet(giftId: string, petId: string | undefined, key: string): Promise<Claim> {
  return sendClaim(giftId, petId, key).catch(async (failure: unknown) => {
    if (!isRefusal(failure, 'UNKNOWN_PET')) throw failure;
    await syncCare();
    return sendClaim(giftId, petId, key);
  });
}

export async function claimGift(giftId: string, petId: string | undefined): Promise<Claim> {
  const key = unansweredKeys.get(giftId) ?? randomUUID();
  unansweredKeys.set(giftId, key);
  try {
    const claim = await write(sendClaimAfterPet(giftId, petId, key));
    unansweredKeys.delete(giftId);
    return claim;
  } catch (failure) {
    // After any other failure the key either names this claim or is still unused, so the next try sends it again.
    if (isRefusal(failure, 'KEY_REUSED')) unansweredKeys.delete(giftId);
    throw failure;
  }
}

export const redeemClaim = (claimId: string, request: RedemptionRequest): Promise<Claim> =>
  write(sendRedemption(claimId, request));

async function restore(userId: string): Promise<void> {
  const text = await AsyncStorage.getItem(storageKey(userId));
  const saved = text && savedSchema.safeParse(JSON.parse(text)).data;
  if (saved && useSession.getState().user?.id === userId)
    useClaimStore.setState(({ claims }) => (claims ? {} : saved));
}

export const watchClaims = (): (() => void) =>
  onSessionEvent(async ({ type, user }) => {
    if (type === 'signing-out') return;
    generation++;
    unansweredKeys.clear();
    useClaimStore.setState({}, true);
    if (type === 'signed-in') await Promise.all([restore(user.id), refreshClaims()]);
    else await AsyncStorage.removeItem(storageKey(user.id));
  });
