import { BANGKOK } from '@petcare/domain/geo/position';

import { setProviders } from '../backend/src/testing/add-providers';
import { expect, test } from './fixtures';
import { button, chip, expectPins, expectRows, inBangkok, openAt, standAt } from './support/map-page';
import { tapPin } from './support/map-pins';

for (const timezoneId of ['Asia/Bangkok', 'America/New_York']) {
  test.describe(`with the device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('check 7: a closed place shows Closed, and Open now hides it', async ({ page, standIn }) => {
      const [day, night] = await setProviders(standIn, [
        { nameEn: 'Day Clinic', open: 'We,Th 09:00-18:00' },
        { nameEn: 'Night Hospital', open: '24/7', lat: 13.8 },
      ]);
      await openAt(page, inBangkok('19:00'));
      await expectPins(page, [day, 'closed'], [night, 'open']);
      await tapPin(page, day.id);
      await expect(page.getByTestId('place-card')).toContainText('Closed · opens Thu 09:00');
      await chip(page, 'Open now').click();
      await expectPins(page, [night, 'open']);
    });

    test('check 8: 20:00–02:00 is Open at 01:00', async ({ page, standIn }) => {
      const [late] = await setProviders(standIn, [{ nameEn: 'Late Vet', open: 'Tu 20:00-02:00' }]);
      await openAt(page, inBangkok('01:00'), '/?open=now');
      await expectPins(page, [late, 'open']);
      await tapPin(page, late.id);
      await expect(page.getByTestId('place-card')).toContainText('Open · Closes soon, 02:00');
      await button(page, /^Late Vet/).click();
      await expect(page.getByTestId('hours-today')).toContainText('Wednesday');
    });

    test('check 12: with location denied the map is on Bangkok, and search works', async ({
      page,
      standIn,
    }) => {
      const [central, northern] = await setProviders(standIn, [
        { nameEn: 'Central Vet' },
        { nameEn: 'Northern Vet', lat: 18.79, lng: 98.98 },
      ]);
      await page.context().grantPermissions([]);
      await openAt(page, inBangkok('12:00'));
      await expect(page.getByText('Location is off · From central Bangkok')).toBeVisible();
      await expectPins(page, [central, 'unknown']);
      await page.getByRole('searchbox').fill('northern');
      await page.keyboard.press('Enter');
      await expectPins(page, [northern, 'unknown']);
    });
  });
}

test('places close and open at the minute while the map is open', async ({ page, standIn }) => {
  // The groomer is too far down the area's list to be saved, so only asking again can find it.
  const [day, evening] = await setProviders(standIn, [
    { nameEn: 'Day Clinic', open: '09:00-18:00' },
    { nameEn: 'Evening Groomer', categories: ['grooming'], open: '18:00-22:00', lat: 13.82 },
    ...Array.from({ length: 250 }, () => ({
      categories: ['shop' as const],
      open: '09:00-12:00',
      lat: 13.76,
    })),
  ]);
  await standAt(page, BANGKOK);
  await openAt(page, inBangkok('17:58'), '/?open=now');
  await expectPins(page, [day, 'open']);
  await tapPin(page, day.id);
  await expect(page.getByTestId('place-card')).toContainText('Open · Closes soon, 18:00');

  await page.clock.fastForward(inBangkok('18:00') - (await page.evaluate(() => Date.now())));
  await expect(page.getByTestId('place-card')).toContainText('Closed · opens Thu 09:00');
  await button(page, 'Close this place').click();
  await expectPins(page, [evening, 'open']);

  await chip(page, 'Open now').click();
  await expect(page.getByText('Nearest 200')).toBeVisible();
});

test('"Open at…" judges by the chosen Bangkok time, and a link opens it again', async ({ page, standIn }) => {
  await setProviders(standIn, [
    { nameEn: 'Weekday Vet', open: 'Mo-Fr 09:00-18:00' },
    { nameEn: 'Saturday Vet', open: 'Sa 20:30-23:00', lat: 13.9 },
    { nameEn: 'Unknown Vet' },
  ]);
  await openAt(page, inBangkok('12:00'), '/?list=1');
  await button(page, /^Distance and time/).click();
  for (const name of ['25 km', 'Open at…', 'Sat 9 Jan', '20', '20:30'])
    await page.getByRole('radio', { name, exact: true }).click();
  await button(page, 'Show places').click();
  await expect(page).toHaveURL(/open=2027-01-09T20(:|%3A)30/);

  await page.reload();
  await expectRows(page, ['Saturday Vet', 'Unknown Vet']);
  await expect(page.getByText('Open Sat 20:30 · closes 23:00')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Hours unknown – call to check' })).toBeVisible();
});
