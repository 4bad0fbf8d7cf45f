import fc from 'fast-check';
import { expect, it } from 'vitest';

import { SPECIES } from '../../care/records';
import { BANGKOK } from '../../geo/position';
import type { Gift } from '../gift';
import { claimRefusal, claimStatus, isCloseEnoughToRedeem, offeredGifts } from '../gift-rules';

const iso = (instant: number) => new Date(instant).toISOString();
const small = fc.integer({ min: 0, max: 3 });
const species = fc.subarray([...SPECIES]);

it('gives the first of the reasons that hold: claimed, window, species, stock', () => {
  const cases = fc.record({
    limit: small,
    claimCount: small,
    start: small,
    end: small,
    now: small,
    wanted: species,
    owned: species,
    stock: fc.option(small),
  });
  fc.assert(
    fc.property(cases, ({ limit, claimCount, start, end, now, wanted, owned, stock }) => {
      const holds = {
        ALREADY_CLAIMED: claimCount + 1 > limit,
        NOT_IN_WINDOW: !(start <= now && now <= end),
        WRONG_SPECIES: wanted.length > 0 && wanted.every((kind) => !owned.includes(kind)),
        OUT_OF_STOCK: (stock ?? Infinity) < 1,
      };
      const gift = { perUserLimit: limit, startAt: iso(start), endAt: iso(end), species: wanted, stock };
      expect(claimRefusal(gift, { claimCount, petSpecies: owned }, now)).toBe(
        Object.entries(holds).find(([, held]) => held)?.[0],
      );
    }),
    { numRuns: 1000 },
  );
});

it('expires a claim just after the end, unless it was redeemed', () => {
  const gift = { endAt: iso(1000) };
  expect(claimStatus({ gift, redeemedAt: null }, 1000)).toBe('claimed');
  expect(claimStatus({ gift, redeemedAt: null }, 1001)).toBe('expired');
  expect(claimStatus({ gift, redeemedAt: iso(500) }, 1001)).toBe('redeemed');
});

it('lists a gift that has run out only for an owner who claimed it', () => {
  const gifts = [
    { id: 'unlimited', stock: null },
    { id: 'some', stock: 1 },
    { id: 'gone', stock: 0 },
    { id: 'mine', stock: 0 },
  ] as Gift[];
  expect(offeredGifts(gifts, [{ giftId: 'mine' }]).map(({ id }) => id)).toEqual([
    'unlimited',
    'some',
    'mine',
  ]);
});

it('counts 1 km as close enough to redeem, and no position as too far', () => {
  const north = (metres: number) => ({ ...BANGKOK, lat: BANGKOK.lat + metres / 111_195 });
  expect([north(999), north(1001), undefined].map((owner) => isCloseEnoughToRedeem(owner, BANGKOK))).toEqual([
    true,
    false,
    false,
  ]);
});
