import { BANGKOK } from '@petcare/domain/geo/position';
import type { Claim } from '@petcare/domain/gifts/claim';
import type { Gift } from '@petcare/domain/gifts/gift';
import { DAY_MS, MINUTE_MS } from '@petcare/domain/hours/bangkok-clock';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { signOut } from '@/stores/account-actions';
import { care } from '@/stores/care-store';
import { answer, calls, neverAnswers, refusal } from '@/testing/fake-api';
import { aPlace, serveDirectory } from '@/testing/fake-directory';
import { standAt } from '@/testing/fake-location';
import { setOnline } from '@/testing/fake-network';
import { OWNER, passTime, renderApp } from '@/testing/render-app';

const iso = (instant: number) => new Date(instant).toISOString();
const shop = aPlace('Corner Shop');
const gift: Gift = {
  id: '11111111-1111-4111-8111-111111111111',
  titleTh: '',
  titleEn: 'Free bath',
  termsTh: 'เฉพาะวันธรรมดา',
  termsEn: '',
  species: [],
  startAt: iso(Date.now() - DAY_MS),
  endAt: iso(Date.now() + DAY_MS),
  perUserLimit: 2,
  stock: 5,
  providerIds: [shop.id],
  sample: false,
};
const claim: Claim = {
  id: '22222222-2222-4222-8222-222222222222',
  giftId: gift.id,
  petId: null,
  code: 'ABCD2345',
  status: 'claimed',
  claimedAt: gift.startAt,
  redeemedAt: null,
  redeemedProvider: null,
  confirmedByHand: false,
  gift,
};
const CLAIM = `POST /v1/gifts/${gift.id}/claims`;
const REDEEM = `POST /v1/claims/${claim.id}/redemption`;

const sent = (route: string) => calls.filter((call) => call.route === route);
const serveClaims = (items: Claim[], serverTime = Date.now()) =>
  answer('GET /v1/claims', { items, serverTime: iso(serverTime) });

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await passTime();
}

beforeEach(() => {
  serveDirectory([shop], { giftPlaces: [shop] });
  answer('GET /v1/gifts', { items: [gift] });
  answer(`GET /v1/gifts/${gift.id}`, gift);
  serveClaims([]);
});

it('asks a guest to sign in', async () => {
  await renderApp('/gifts');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText('Free bath')).toBeNull();
});

it('sends one key until a claim is answered, and a new one for the next claim', async () => {
  await renderApp(`/gifts/${gift.id}`, { user: OWNER });
  expect(screen.getByText('เฉพาะวันธรรมดา')).toBeOnTheScreen();
  answer(CLAIM, neverAnswers);
  await press('Claim');
  await passTime(8000);
  answer(CLAIM, claim);
  await press("Couldn't load, tap to retry");
  answer(CLAIM, refusal('OUT_OF_STOCK'));
  await press('Claim');

  const [first, retry, next] = sent(CLAIM).map(({ headers }) => headers['idempotency-key']);
  expect(retry).toBe(first);
  expect(next).not.toBe(first);
  expect(screen.getByText('Out of stock')).toBeOnTheScreen();
});

it('sends a pet that is still in the sync queue, then claims for it', async () => {
  answer(`GET /v1/gifts/${gift.id}`, { ...gift, species: ['cat'] });
  await renderApp(`/gifts/${gift.id}`, { user: OWNER });
  const cat = {
    name: 'Mali',
    species: 'cat',
    breed: '',
    sex: 'f',
    birthDate: '2025-01-01',
    birthEstimated: false,
    photoId: null,
    weightKg: null,
    notes: '',
  } as const;
  await act(() => care.savePet(cat));
  await passTime();

  const storedIds: string[] = [];
  answer('GET /v1/care/changes', { records: [], epoch: gift.id, cursor: 0, more: false, now: Date.now() });
  answer('POST /v1/care/changes', ({ body }) => ({
    results: body.records.map((stored: { id: string }) => (storedIds.push(stored.id), { stored })),
  }));
  answer(CLAIM, ({ body }) => (storedIds.includes(body.petId) ? claim : refusal('UNKNOWN_PET')()));
  await press('Claim');
  expect(sent(CLAIM)).toHaveLength(2);
  expect(screen.getByText('Added to My gifts')).toBeOnTheScreen();
});

it('says that claiming needs a connection', async () => {
  await renderApp(`/gifts/${gift.id}`, { user: OWNER });
  await act(async () => setOnline(false));
  expect(screen.getByText('Claiming a gift needs a connection')).toBeOnTheScreen();
});

it('shows a saved code at launch with no signal, and forgets it on sign-out', async () => {
  serveClaims([claim]);
  (await renderApp('/gifts', { user: OWNER })).unmount();
  answer('GET /v1/claims', neverAnswers);
  await renderApp(`/claims/${claim.id}`, { user: OWNER });
  expect(screen.getByText('ABCD2345')).toBeOnTheScreen();

  await act(signOut);
  expect(screen.queryByText('ABCD2345')).toBeNull();
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'ABCD2345',
  );
});

it("expires a claim on screen by the server's clock, not the phone's", async () => {
  serveClaims([claim], Date.parse(gift.endAt) - 2 * MINUTE_MS);
  await renderApp('/gifts?list=mine', { user: OWNER });
  expect(screen.getByRole('button', { name: /Show code/ })).toBeEnabled();
  await passTime(3 * MINUTE_MS + 1);
  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Show code/ })).toBeDisabled();
});

describe('redeeming', () => {
  async function chooseShop() {
    serveClaims([claim]);
    answer(REDEEM, () => {
      const redeemed: Claim = {
        ...claim,
        status: 'redeemed',
        redeemedAt: '2027-01-05T07:30:00.000Z',
        redeemedProvider: shop,
      };
      serveClaims([redeemed]);
      return redeemed;
    });
    await renderApp(`/claims/${claim.id}`, { user: OWNER });
    await press('Mark redeemed');
    await press(/Corner Shop/, 'radio');
    await press('Redeem at this place');
  }

  it('goes straight through within 1 km, then shows when and where in place of the code', async () => {
    standAt(BANGKOK);
    await chooseShop();
    expect(sent(REDEEM)).toMatchObject([{ body: { providerId: shop.id, position: BANGKOK } }]);
    expect(screen.getByText('Used 5 Jan 2027, 14:30 at Corner Shop')).toBeOnTheScreen();
    expect(screen.queryByText('ABCD2345')).toBeNull();
  });

  it.each([
    ['further away', () => standAt({ lat: 14, lng: 100.5 }), /more than 1 km/],
    ['with location denied', () => undefined, /location is not available/],
  ])('asks for a confirmation by hand %s', async (_case, arrange, reason) => {
    arrange();
    await chooseShop();
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(sent(REDEEM)).toEqual([]);
    await press('Confirm by hand');
    expect(sent(REDEEM).map(({ body }) => body)).toEqual([{ providerId: shop.id, confirmedByHand: true }]);
  });
});
