import { BANGKOK } from '@petcare/domain/geo/position';
import type { Page } from '@playwright/test';

import { setProviders } from '../backend/src/testing/add-providers';
import { expect, test } from './fixtures';
import { button, chip, expectRows, inBangkok, openAt, standAt } from './support/map-page';
import { tapPin } from './support/map-pins';

const untilStored = (page: Page, name: string) =>
  expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain(name);

test('the emergency list dials offline at night, after a café-only search at noon', async ({
  page,
  standIn,
}) => {
  await setProviders(standIn, [
    { nameEn: 'Cat Café', categories: ['cafe'], open: '10:00-20:00' },
    { nameEn: 'All Night Shop', categories: ['shop'], open: '24/7' },
    { nameEn: 'Quiet Clinic', lat: 13.757 },
    ...Array.from({ length: 250 }, () => ({ open: '09:00-18:00', lat: 13.76 })),
    { nameEn: 'Night Hospital', open: '24/7', lat: 14.2, phone: '+6621234567' },
  ]);
  await standAt(page, BANGKOK);
  await openAt(page, inBangkok('12:00'), '/?categories=cafe&list=1');
  await expectRows(page, ['Cat Café']);
  await untilStored(page, 'Night Hospital');
  await untilStored(page, 'Quiet Clinic');

  // A phone has the app on disk; here only the API is cut, so that the page can start again.
  await page.route('**/v1/**', (route) => route.abort('internetdisconnected'));
  await page.clock.setSystemTime(inBangkok('02:00', '2027-01-07'));
  await page.goto('/');
  await button(page, 'Emergency').click();
  await expectRows(page, ['Night Hospital', 'Quiet Clinic']);
  await expect(button(page, /^Offline – showing saved places Saved 6 Jan 2027, 12:0/)).toBeVisible();
  await expect(page.getByText('Call before you go')).toBeVisible();

  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.enable');
  const dialled = new Promise((resolve) =>
    browser.on('Page.frameRequestedNavigation', ({ url }) => resolve(url)),
  );
  await button(page, 'Call Night Hospital').click();
  expect(await dialled).toBe('tel:+6621234567');
});

test('chips, Open now and pages work offline, and reconnecting drops what has gone', async ({
  page,
  standIn,
}) => {
  await setProviders(standIn, [
    { nameEn: 'Open Shop', categories: ['shop'], open: '09:00-18:00', sample: true },
    { nameEn: 'Shut Shop', categories: ['shop'], open: '19:00-22:00', lat: 13.76 },
    { nameEn: 'Open Vet', open: '24/7', lat: 13.77 },
  ]);
  await openAt(page, inBangkok('12:00'), '/?list=1');
  await expectRows(page, ['Open Shop', 'Shut Shop', 'Open Vet']);

  await page.context().setOffline(true);
  await chip(page, 'Open now').click();
  await expectRows(page, ['Open Shop', 'Open Vet']);
  await button(page, /^Open Vet/).click();
  await expect(page.getByTestId('hours-today')).toContainText('Open 24 hours');
  await button(page, 'Back').click();
  await chip(page, 'Pet shop').click();
  await expectRows(page, ['Open Shop']);

  await setProviders(standIn, [{ nameEn: 'Real Shop', categories: ['shop'], open: '09:00-18:00' }]);
  await page.context().setOffline(false);
  await expectRows(page, ['Real Shop']);
  await expect(page.getByText('Offline – showing saved places')).toBeHidden();
});

test('with no Mapbox token, no request leaves the server', async ({ page, standIn }) => {
  const [vet] = await setProviders(standIn, [{ nameEn: 'Central Vet' }]);
  const origins = new Set<string>();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.goto('/');
  await tapPin(page, vet.id);
  await button(page, /^Central Vet/).click();
  await button(page, 'Back').click();
  await button(page, 'Emergency').click();
  await expectRows(page, ['Central Vet']);
  expect([...origins]).toEqual([standIn.url]);
});
