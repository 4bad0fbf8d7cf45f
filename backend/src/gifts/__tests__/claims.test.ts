import { randomUUID } from 'node:crypto';

import type { Claim } from '@petcare/domain/gifts/claim';
import { BANGKOK } from '@petcare/domain/geo/position';
import { eq } from 'drizzle-orm';
import type { InjectOptions } from 'fastify';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { pets } from '../../care/tables';
import { providers } from '../../providers/tables';
import { addGift } from '../../testing/add-gift';
import { addProviders } from '../../testing/add-providers';
import { adminClient } from '../../testing/admin-client';
import { signUpOwner, type TestOwner } from '../../testing/sign-up-owner';
import { type StandIn, startStandIn } from '../../testing/stand-in';
import { giftClaims, gifts } from '../tables';

let standIn: StandIn;
let owner: TestOwner;
let stranger: TestOwner;
let shop: { id: string };
let branch: { id: string };

beforeAll(async () => {
  standIn = await startStandIn();
  [owner, stranger] = [await signUpOwner(standIn), await signUpOwner(standIn)];
  [shop, branch] = await addProviders(standIn, [
    { nameEn: 'Shop' },
    { nameEn: 'Branch', lat: 18.79, lng: 98.98 },
  ]);
});
afterEach(() => standIn.resetSwitches());
afterAll(() => standIn.close());

const call = async (method: InjectOptions['method'], url: string, headers = {}, payload?: object) =>
  (await standIn.server.inject({ method, url, headers, payload })).json();

const claim = (
  gift: { id: string },
  { by = owner, key = randomUUID() as string, petId = undefined as string | undefined } = {},
) => call('POST', `/v1/gifts/${gift.id}/claims`, { ...by.headers, 'idempotency-key': key }, { petId });

const redeem = ({ id }: Claim, body: object, by = owner) =>
  call('POST', `/v1/claims/${id}/redemption`, by.headers, body);

const stockOf = async ({ id }: { id: string }) => (await call('GET', `/v1/gifts/${id}`)).stock;

const claimsOf = async ({ id }: { id: string }, by = owner): Promise<Claim[]> =>
  (await call('GET', '/v1/claims', by.headers)).items.filter(({ giftId }: Claim) => giftId === id);

async function addPet({ user }: TestOwner, facts: { species: 'dog' | 'cat'; deletedAt?: number }) {
  const pet = {
    id: randomUUID(),
    name: 'Mali',
    breed: '',
    sex: 'f' as const,
    birthDate: '2025-01-01',
    birthEstimated: false,
    notes: '',
  };
  await standIn.database
    .insert(pets)
    .values({ ...pet, ...facts, userId: user.id, createdAt: 0, stamp: 1, version: 1 });
  return pet;
}

describe('listing', () => {
  it('shows a guest the running gifts of places in business, and filters the map by gift', async () => {
    const [here, shut] = await addProviders(standIn, [{}, { active: false }]);
    const running = await addGift(standIn, [here, branch, shut]);
    const early = await addGift(standIn, [here], { startAt: new Date(Date.now() + 60_000) });
    await addGift(standIn, [here], { endAt: new Date(Date.now() - 1) });
    const orphan = await addGift(standIn, [shut]);

    const { items } = await call('GET', `/v1/gifts?providerId=${here.id}`);
    expect(items).toMatchObject([{ id: running.id, stock: null }]);
    expect(items[0].providerIds.sort()).toEqual([here.id, branch.id].sort());
    expect(JSON.stringify(await call('GET', '/v1/gifts'))).not.toContain(orphan.id);
    expect((await call('GET', `/v1/gifts/${early.id}`)).code).toBe('NOT_FOUND');
    const onMap = await call(
      'GET',
      `/v1/providers?lat=${BANGKOK.lat}&lng=${BANGKOK.lng}&giftId=${running.id}`,
    );
    expect(onMap.items).toMatchObject([{ id: here.id }, { id: branch.id }]);
  });
});

describe('claiming', () => {
  it('takes one unit for each claim up to the limit, with or without a body and a key', async () => {
    const gift = await addGift(standIn, [shop], { perUserLimit: 2, totalStock: 5 });
    const first = await claim(gift);
    const second = await call('POST', `/v1/gifts/${gift.id}/claims`, owner.headers);
    expect(first).toMatchObject({ status: 'claimed', code: expect.stringMatching(/^[2-9A-HJ-NP-Z]{8}$/) });
    expect(second.code).toHaveLength(8);
    expect(second.code).not.toBe(first.code);
    expect(await claim(gift)).toMatchObject({ code: 'ALREADY_CLAIMED', message: 'Already claimed' });
    expect(await stockOf(gift)).toBe(3);
  });

  it('refuses in order: already claimed, window, species, stock', async () => {
    const gift = await addGift(standIn, [shop], { totalStock: 1, species: ['cat'] });
    const [catOwner, petless] = [await signUpOwner(standIn), stranger];
    await addPet(owner, { species: 'cat' });
    await addPet(catOwner, { species: 'cat' });
    expect((await claim(gift)).status).toBe('claimed');
    const refusals = () =>
      Promise.all([owner, petless, catOwner].map(async (by) => (await claim(gift, { by })).code));

    standIn.setNow(gift.endAt.getTime());
    expect(await refusals()).toEqual(['ALREADY_CLAIMED', 'WRONG_SPECIES', 'OUT_OF_STOCK']);
    standIn.setNow(gift.endAt.getTime() + 1);
    expect(await refusals()).toEqual(['ALREADY_CLAIMED', 'NOT_IN_WINDOW', 'NOT_IN_WINDOW']);
  });

  it("judges a named pet by its own species, and knows no deleted pet or anyone else's", async () => {
    const gift = await addGift(standIn, [shop], { species: ['dog'] });
    const dog = await addPet(owner, { species: 'dog' });
    const cat = await addPet(owner, { species: 'cat' });
    const deleted = await addPet(owner, { species: 'dog', deletedAt: Date.now() });
    expect((await claim(gift, { petId: cat.id })).code).toBe('WRONG_SPECIES');
    expect((await claim(gift, { petId: deleted.id })).code).toBe('UNKNOWN_PET');
    expect((await claim(gift, { petId: dog.id, by: stranger })).code).toBe('UNKNOWN_PET');
    expect(await claim(gift, { petId: dog.id })).toMatchObject({ petId: dog.id });
  });

  it('takes one unit for a claim whose reply is lost and which is sent again', async () => {
    const gift = await addGift(standIn, [shop], { perUserLimit: 5, totalStock: 5 });
    const send = () =>
      fetch(`${standIn.url}/v1/gifts/${gift.id}/claims`, {
        method: 'POST',
        headers: { ...owner.headers, 'idempotency-key': 'lost' },
      });
    const lift = standIn.disturb(/^POST/, { loseReply: true });
    await expect(send()).rejects.toThrow();
    lift();
    const taken = await claimsOf(gift);
    expect([await (await send()).json()]).toEqual(taken);
    expect(await stockOf(gift)).toBe(4);
  });

  it("refuses a key that was used for another request, and keeps owners' keys apart", async () => {
    const [gift, other] = [await addGift(standIn, [shop]), await addGift(standIn, [shop])];
    const mine = await claim(gift, { key: 'shared' });
    expect((await claim(other, { key: 'shared' })).code).toBe('KEY_REUSED');
    expect((await claim(gift, { key: 'shared', petId: randomUUID() })).code).toBe('KEY_REUSED');
    expect(await claim({ id: gift.id.toUpperCase() }, { key: 'shared' })).toEqual(mine);
    const theirs = await claim(gift, { key: 'shared', by: stranger });
    expect(await claimsOf(gift, stranger)).toEqual([theirs]);
    expect(theirs.id).not.toBe(mine.id);
  });

  it('answers bad input with a coded refusal', async () => {
    const gift = await addGift(standIn, [shop]);
    expect((await claim({ id: randomUUID() })).code).toBe('NOT_FOUND');
    for (const refused of [
      claim({ id: 'x' }),
      claim(gift, { petId: 'x' }),
      claim(gift, { key: 'k'.repeat(256) }),
    ])
      expect((await refused).code).toBe('BAD_REQUEST');
  });

  it('has constraints behind the stock and the limit', async () => {
    const gift = await addGift(standIn, [shop], { totalStock: 1 });
    await claim(gift);
    await expect(
      standIn.database.update(gifts).set({ claimedCount: 2 }).where(eq(gifts.id, gift.id)),
    ).rejects.toMatchObject({ cause: { constraint: 'gifts_within_stock' } });
    const twin = {
      giftId: gift.id,
      userId: owner.user.id,
      ordinal: 1,
      code: 'AAAAAAAA',
      claimedAt: new Date(),
    };
    await expect(standIn.database.insert(giftClaims).values(twin)).rejects.toMatchObject({
      cause: { constraint: 'gift_claims_ordinal' },
    });
  });

  it("removes a deleted account's claims, and puts no stock back", async () => {
    const gift = await addGift(standIn, [shop], { totalStock: 2 });
    const leaver = await signUpOwner(standIn);
    await claim(gift, { by: leaver });
    await standIn.server.inject({
      method: 'DELETE',
      url: '/v1/me',
      headers: leaver.headers,
      payload: { confirm: 'DELETE' },
    });
    expect(await standIn.database.$count(giftClaims, eq(giftClaims.giftId, gift.id))).toBe(0);
    expect(await stockOf(gift)).toBe(1);
  });
});

describe('redeeming', () => {
  it('records when and where, returns that to a retry, and never expires', async () => {
    const gift = await addGift(standIn, [shop, branch]);
    const claimed = await claim(gift);
    const request = { providerId: shop.id, position: { ...BANGKOK, lat: BANGKOK.lat + 0.008 } };
    const redeemed = await redeem(claimed, request);
    expect(redeemed).toMatchObject({
      status: 'redeemed',
      redeemedProvider: { nameEn: 'Shop' },
      confirmedByHand: false,
    });
    standIn.setNow(gift.endAt.getTime() + 1);
    expect(await redeem(claimed, request)).toEqual(redeemed);
    expect((await redeem(claimed, { providerId: branch.id, confirmedByHand: true })).code).toBe(
      'ALREADY_REDEEMED',
    );
    expect(await claimsOf(gift)).toEqual([redeemed]);
  });

  it('needs a confirmation by hand beyond 1 km or with no position', async () => {
    const claimed = await claim(await addGift(standIn, [branch]));
    expect((await redeem(claimed, { providerId: branch.id, position: BANGKOK })).code).toBe('TOO_FAR');
    expect((await redeem(claimed, { providerId: branch.id })).code).toBe('TOO_FAR');
    expect(await redeem(claimed, { providerId: branch.id, confirmedByHand: true })).toMatchObject({
      status: 'redeemed',
      confirmedByHand: true,
    });
  });

  it('refuses a place that is not listed or has shut, and an expired claim', async () => {
    const [closing] = await addProviders(standIn, [{}]);
    const gift = await addGift(standIn, [shop, closing]);
    const claimed = await claim(gift);
    await standIn.database.update(providers).set({ active: false }).where(eq(providers.id, closing.id));
    for (const { id } of [branch, closing])
      expect((await redeem(claimed, { providerId: id, confirmedByHand: true })).code).toBe(
        'NOT_ACCEPTED_HERE',
      );
    standIn.setNow(gift.endAt.getTime() + 1);
    expect((await redeem(claimed, { providerId: shop.id, position: BANGKOK })).code).toBe('CLAIM_EXPIRED');
    expect(await claimsOf(gift)).toMatchObject([{ status: 'expired' }]);
  });

  it("treats someone else's claim as missing, and asks a guest to sign in", async () => {
    const gift = await addGift(standIn, [shop]);
    const claimed = await claim(gift);
    const request = { providerId: shop.id, position: BANGKOK };
    const missing = await redeem({ ...claimed, id: randomUUID() }, request, stranger);
    expect(await redeem(claimed, request, stranger)).toEqual({
      ...missing,
      code: 'NOT_FOUND',
      traceId: expect.any(String),
    });
    expect(await claimsOf(gift, stranger)).toEqual([]);
    for (const refused of [
      call('GET', '/v1/claims'),
      call('POST', `/v1/gifts/${gift.id}/claims`),
      call('POST', `/v1/claims/${claimed.id}/redemption`, {}, request),
    ])
      expect((await refused).code).toBe('SIGN_IN_NEEDED');
    expect(await claimsOf(gift)).toEqual([claimed]);
  });
});

describe('in the console', () => {
  it('keeps what was claimed when a form from before the claims is saved', async () => {
    const admin = await adminClient(standIn);
    const { id } = await addGift(standIn, [shop], { totalStock: 5, perUserLimit: 9 });
    const form = (await admin('GET', `/gifts/${id}`)).json();
    await claim({ id });
    await claim({ id });

    const saved = (
      await admin('PUT', `/gifts/${id}`, { ...form, titleEn: 'Renamed', providerIds: [branch.id] })
    ).json();
    expect(saved).toMatchObject({ titleEn: 'Renamed', claimedCount: 2, providerIds: [branch.id] });
    expect(await stockOf({ id })).toBe(3);
    expect((await admin('PUT', `/gifts/${id}`, form)).json().code).toBe('EDIT_CONFLICT');

    const stopped = (await admin('PUT', `/gifts/${id}`, { ...saved, totalStock: 0 })).json();
    expect(await stockOf({ id })).toBe(0);
    expect((await admin('DELETE', `/gifts/${id}`, stopped)).json()).toMatchObject({
      code: 'IN_USE',
      message: expect.stringContaining('Owners have claimed'),
    });
  });

  it('names the field of a gift that could never be claimed, and keeps samples off real places', async () => {
    const admin = await adminClient(standIn, 'second@example.com');
    const { id } = await addGift(standIn, [shop]);
    const form = (await admin('GET', `/gifts/${id}`)).json();
    const fieldsRefused = async (change: object) =>
      Object.keys((await admin('POST', '/gifts', { ...form, ...change })).json().fields);
    expect(await fieldsRefused({ endAt: form.startAt })).toEqual(['endAt']);
    expect(await fieldsRefused({ endAt: '2570-01-01T00:00:00Z' })).toEqual(['endAt']);
    expect(await fieldsRefused({ titleEn: ' ' })).toEqual(['titleTh']);
    expect(await fieldsRefused({ providerIds: [] })).toEqual(['providerIds']);
    expect(await fieldsRefused({ providerIds: [randomUUID()] })).toEqual(['providerIds']);

    const sample = await addGift(standIn, await addProviders(standIn, [{ sample: true }]), { sample: true });
    expect((await admin('PUT', `/gifts/${sample.id}`, form)).json().message).toContain(
      'fictional places only',
    );
  });
});
