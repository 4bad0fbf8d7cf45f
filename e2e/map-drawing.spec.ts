import { expect, test } from './fixtures';
import { drawnMap } from './support/map-pins';

test('with no token, the map draws named districts and rings from our own origin', async ({
  page,
  context,
  standIn,
}) => {
  const elsewhere: string[] = [];
  await context.route(
    (url) => url.origin !== new URL(standIn.url).origin,
    (route) => {
      elsewhere.push(route.request().url());
      return route.abort();
    },
  );
  await page.goto('/');
  const map = await drawnMap(page);
  const labels = () =>
    map.evaluate((drawn) =>
      drawn
        .queryRenderedFeatures({ layers: ['district', 'ring-distances'] })
        .map(({ properties }) => properties.name ?? properties.label),
    );
  await expect.poll(labels).toEqual(expect.arrayContaining(['10 km', 'Taling Chan']));
  await expect(page.getByRole('link', { name: 'GeoNames' })).toBeVisible();
  expect(elsewhere).toEqual([]);
});
