import { EventEmitter, once } from 'node:events';
import { readFileSync } from 'node:fs';

import { BANGKOK } from '@petcare/domain/geo/position';

import { setProviders } from '../backend/src/testing/add-providers';
import { expect, test } from './fixtures';
import { button, chip, expectPins, expectRows, inBangkok, openAt, standAt } from './support/map-page';
import { panMap, renderedPins, tapPin } from './support/map-pins';

const NOON = inBangkok('12:00');

const SEARCH_CASES = readFileSync('packages/domain/src/text/__tests__/search.tsv', 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => line.split('\t'));

test('every search case passes, online and then offline', async ({ page, standIn }) => {
  const names = [...new Set(SEARCH_CASES.map(([stored]) => stored))];
  // Out of the area that opens first, and no hospital, so that each online answer is the server's.
  await setProviders(standIn, [
    ...names.map((nameEn) => ({ nameEn, categories: ['shop' as const], lat: 18.79, lng: 98.98 })),
    { nameEn: 'Local' },
  ]);
  await page.goto('/?list=1');

  for (const offline of [false, true]) {
    await page.context().setOffline(offline);
    for (const [stored, typed, found, why] of SEARCH_CASES) {
      await test.step(`${why}, ${offline ? 'offline' : 'online'}`, async () => {
        await page.getByRole('searchbox').fill(typed);
        await page.keyboard.press('Enter');
        if (found === 'yes') await expectRows(page, [stored]);
        else
          await expect(page.getByText(offline ? 'No saved places match' : 'No places found')).toBeVisible();
        await button(page, 'Clear search').click();
        await expectRows(page, ['Local']);
      });
    }
  }
  await expect(page.getByText('Offline – showing saved places')).toBeVisible();
});

test('a slow answer that arrives after a newer one changes nothing', async ({ page, standIn }) => {
  await setProviders(standIn, [{ nameEn: 'Slow Paws' }, { nameEn: 'Quick Paws' }]);
  const answers = new EventEmitter();
  await page.route(/q=slow/, async (route) => {
    await once(answers, 'release');
    await route.continue();
  });
  await page.goto('/?list=1');
  await page.getByRole('searchbox').fill('slow');
  await page.waitForRequest(/q=slow/);
  // Saved places are drawn while the server is still silent.
  await expectRows(page, ['Slow Paws']);

  await page.getByRole('searchbox').fill('quick');
  await page.waitForResponse(/q=quick/);
  answers.emit('release');
  await page.unrouteAll({ behavior: 'wait' });
  await expectRows(page, ['Quick Paws']);
  await expect(page.getByText("Couldn't load")).toBeHidden();
});

test('a rural point with nothing in 25 km shows the nearest beyond it', async ({ page, standIn }) => {
  const [far] = await setProviders(standIn, [{ nameEn: 'Town Vet', lat: 19.3, lng: 97.97 }]);
  await standAt(page, { lat: 18.5, lng: 97.95 });
  await openAt(page, NOON, '/?radiusKm=25');
  await expect(page.getByText('Nothing within 25 km')).toBeVisible();
  await expect(page.getByText('Showing the nearest further away · From your location')).toBeVisible();
  await expectPins(page, [far, 'unknown']);
  await button(page, 'List').click();
  await expect(page.getByTestId('place-row')).toContainText('89 km');
});

test('a position that never arrives leaves a working map, and says so', async ({ page, standIn }) => {
  const [central] = await setProviders(standIn, [{ nameEn: 'Central Vet' }]);
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript('navigator.geolocation.getCurrentPosition = () => {}');
  await openAt(page, NOON);
  await expectPins(page, [central, 'unknown']);
  await page.clock.fastForward(8000);
  await expect(page.getByText("Couldn't find you · From central Bangkok")).toBeVisible();
});

test('a district, "Search this area" and recentring each move the search', async ({ page, standIn }) => {
  const [central, northern] = await setProviders(standIn, [
    { nameEn: 'Central Vet' },
    { nameEn: 'Northern Vet', lat: 18.79, lng: 98.98 },
  ]);
  await standAt(page, BANGKOK);
  await openAt(page, NOON);
  await page.getByRole('searchbox').fill('อ.เมืองเชียงใหม่');
  await button(page, /^Mueang Chiang Mai/).click();
  await expect(page.getByText('From Mueang Chiang Mai')).toBeVisible();
  await expectPins(page, [northern, 'unknown']);

  await panMap(page, 80, 0);
  await button(page, 'Search this area').click();
  await expect(page.getByText(/^From a spot near/)).toBeVisible();
  await expect(button(page, 'Search this area')).toBeHidden();

  await button(page, 'Go to my location').click();
  await expect(page.getByText('From your location')).toBeVisible();
  await expectPins(page, [central, 'unknown']);
});

test('a mall offers its places, and map, card, list and link share the choice', async ({ page, standIn }) => {
  const [groomer, cafe] = await setProviders(standIn, [
    { nameEn: 'Mall Groomer', categories: ['grooming'], open: '24/7' },
    { nameEn: 'Mall Café', categories: ['cafe'], address: 'Floor 3' },
  ]);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAt(page, NOON, '/?around=13.7563,100.5018');
  await expect(page.getByText('2 places')).toBeVisible();
  await tapPin(page, groomer.id);
  await button(page.getByRole('dialog', { name: '2 places here' }), /^Mall Café/).click();
  await expect(page.getByTestId('place-card')).toContainText('Mall Café');

  await page.reload();
  await expect
    .poll(async () => (await renderedPins(page)).filter(({ selected }) => selected).map(({ id }) => id))
    .toEqual([cafe.id]);
  await button(page, 'List').click();
  await page.getByTestId('selected-place-row').click();
  await expect(page.getByText('Floor 3')).toBeVisible();
  await button(page, 'Share this place').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(`${standIn.url}/providers/${cafe.id}`);

  await button(page, /^Show on the map/).click();
  await expect(page.getByTestId('place-card')).toContainText('Mall Café');
  await chip(page, 'Grooming').click();
  await expect(page.getByTestId('place-card')).toBeHidden();
});
