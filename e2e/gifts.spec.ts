import { BANGKOK } from '@petcare/domain/geo/position';
import type { Page } from '@playwright/test';

import { addGift } from '../backend/src/testing/add-gift';
import { setProviders } from '../backend/src/testing/add-providers';
import type { TestOwner } from '../backend/src/testing/sign-up-owner';
import type { StandIn } from '../backend/src/testing/stand-in';
import { expect, expectAccessible, test } from './fixtures';
import { renderedPins } from './support/map-pins';
import { signInPage } from './support/sign-in';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

const claimFor = ({ server }: StandIn, { headers }: TestOwner, gift: { id: string }) =>
  server.inject({ method: 'POST', url: `/v1/gifts/${gift.id}/claims`, headers });

test('check 9: a second claim of a once-only gift is refused', async ({ page, standIn }) => {
  const gift = await addGift(standIn, await setProviders(standIn, [{}]), { perUserLimit: 1, totalStock: 1 });
  await claimFor(standIn, await signInPage(page, standIn), gift);
  await page.goto('/gifts');
  await button(page, /Free bath/).click();
  await button(page, 'Claim').click();
  await expect(page.getByRole('alert')).toContainText('Already claimed');
  await expectAccessible(page);
});

test('check 10: a claim past its end shows Expired, with Show code disabled', async ({ page, standIn }) => {
  const gift = await addGift(standIn, await setProviders(standIn, [{}]));
  await claimFor(standIn, await signInPage(page, standIn), gift);
  standIn.setNow(gift.endAt.getTime() + 1);
  await page.goto('/gifts');
  await page.getByRole('radio', { name: 'My gifts' }).click();
  await expect(page.getByTestId('claim')).toContainText('Expired');
  await expect(button(page, /^Show code/)).toBeDisabled();
});

test('from a gift to its map, to a claim whose reply is lost, to a redemption', async ({
  page,
  context,
  standIn,
}) => {
  const [shop] = await setProviders(standIn, [
    { nameEn: 'Corner Shop', lat: BANGKOK.lat + 0.004 },
    { nameEn: 'Another Shop', lat: BANGKOK.lat - 0.02 },
  ]);
  await addGift(standIn, [shop], { perUserLimit: 3, totalStock: 10 });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: BANGKOK.lat, longitude: BANGKOK.lng });
  await signInPage(page, standIn);

  await page.goto('/gifts');
  await button(page, /Free bath/).click();
  await button(page, 'Show on map').click();
  await expect.poll(() => renderedPins(page)).toMatchObject([{ id: shop.id, count: 1 }]);
  await button(page, 'List').click();
  await button(page, /Corner Shop/).click();
  await button(page, 'Redeem gift').click();
  await expect(page.getByText('Accepted at Corner Shop')).toBeVisible();
  await button(page, /Free bath/).click();

  const lift = standIn.disturb(/^POST .*claims$/, { loseReply: true });
  await button(page, 'Claim').click();
  await expect(button(page, 'No connection, try again')).toBeVisible();
  lift();
  await button(page, 'No connection, try again').click();
  await expect(page.getByText('Added to My gifts')).toBeVisible();
  await expect(page.getByText('9 left')).toBeVisible();

  await button(page, /^Show code/).click();
  await expect(page.getByTestId('claim-code')).toHaveText(/^[2-9A-HJ-NP-Z]{8}$/);
  await button(page, 'Mark redeemed').click();
  await page.getByRole('radio', { name: /Corner Shop/ }).click();
  await expectAccessible(page);
  await button(page, 'Redeem at this place').click();
  await expect(page.getByText(/^Used .* at Corner Shop$/).last()).toBeVisible();
  await expect(page.getByTestId('claim-code')).toBeHidden();
});
