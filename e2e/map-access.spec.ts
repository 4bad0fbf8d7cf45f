import type { Page } from '@playwright/test';

import { setProviders, type TestProvider } from '../backend/src/testing/add-providers';
import { expect, expectAccessible, test } from './fixtures';
import { button, inBangkok, openAt } from './support/map-page';

// On Songkran, so that the holiday notice shows too.
const SONGKRAN_EVENING = inBangkok('17:30', '2027-04-13');

const PLACES: TestProvider[] = [
  {
    nameTh: 'โรงพยาบาลสัตว์เฉลิมพระเกียรติบางกอกน้อยสาขาจรัญสนิทวงศ์',
    nameEn: 'Chaloem Phra Kiat Animal Hospital, Charan Sanit Wong Branch',
    categories: ['hospital', 'emergency', 'blood', 'boarding'],
    open: '09:00-12:00,13:00-18:00',
    specialHours: [{ date: '2027-04-15', ranges: [] }],
    address: '123/45 ถนนจรัญสนิทวงศ์ แขวงบางขุนศรี',
    district: 'บางกอกน้อย',
    province: 'กรุงเทพมหานคร',
    phone: '+6621234567;ext=12',
    source: 'OpenStreetMap',
  },
  { nameEn: 'Shut Clinic', open: '09:00-12:00', lat: 13.8 },
  { nameEn: 'Sample Clinic', sample: true, lat: 13.72 },
];

/** Visits the card, the map, the list, the emergency list and a page, by the names in `words`. */
async function visitEachScreen(page: Page, words: Record<string, string>, inspect: () => Promise<void>) {
  const steps = [
    () => expect(page.getByTestId('place-card')).toBeVisible(),
    async () => {
      await button(page, words.close).click();
      await expect(page.getByText(words.found)).toBeVisible();
    },
    async () => {
      await button(page, words.list).click();
      await expect(page.getByTestId('place-row').first()).toBeVisible();
    },
    async () => {
      await button(page, words.emergency).click();
      await expect(page.getByTestId('hospital-card')).toHaveCount(2);
    },
    async () => {
      await page.getByTestId('hospital-card').getByRole('button').first().click();
      await expect(page.getByText('123/45')).toBeVisible();
    },
  ];
  for (const step of steps) {
    await step();
    await inspect();
  }
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on the map, list, emergency and detail screens in ${colorScheme}`, async ({
    page,
    standIn,
  }) => {
    const [{ id }] = await setProviders(standIn, PLACES);
    await page.emulateMedia({ colorScheme });
    await openAt(page, SONGKRAN_EVENING, `/?place=${id}`);
    const words = { close: 'Close this place', found: '3 places', list: 'List', emergency: 'Emergency' };
    await visitEachScreen(page, words, () => expectAccessible(page));
  });
}

/** Text that runs off the screen or out of its box, and controls too small for a thumb. */
function findClipping() {
  const inStrip = (element: Element) => !!element.closest('[role=group], [role=tablist], .maplibregl-map');
  const texts = [...document.querySelectorAll('div[dir=auto]')].filter((text) => {
    const { left, right, width } = text.getBoundingClientRect();
    return (
      width > 0 &&
      !inStrip(text) &&
      (left < 0 || right > innerWidth || text.scrollWidth > text.clientWidth + 1)
    );
  });
  const controls = [...document.querySelectorAll('button, [role=checkbox], input')].filter((control) => {
    const { width, height } = control.getBoundingClientRect();
    return width > 0 && Math.min(width, height) < 48;
  });
  return [...texts, ...controls].map((element) => element.textContent);
}

test.describe('on a 320-wide screen in Thai', () => {
  test.use({ viewport: { width: 320, height: 640 }, locale: 'th-TH' });

  test('200% text clips nothing, and Emergency stays in reach', async ({ page, standIn }) => {
    const [{ id }] = await setProviders(standIn, PLACES);
    await openAt(page, SONGKRAN_EVENING, `/?place=${id}`);
    // A browser has no text size setting that the app can see, so each of the app's sizes is doubled.
    await page.addStyleTag({
      content: [12, 14, 16, 17, 20, 24]
        .map(
          (size) =>
            `[style*="font-size: ${size}px"]:not([role=tab] *) { font-size: ${2 * size}px !important; line-height: 1.5 !important }`,
        )
        .join(''),
    });
    const words = { close: 'ปิดข้อมูลสถานที่นี้', found: '3 แห่ง', list: 'รายการ', emergency: 'ฉุกเฉิน' };
    await visitEachScreen(page, words, async () => {
      expect(await page.evaluate(findClipping)).toEqual([]);
      if (new URL(page.url()).pathname === '/')
        await expect(button(page, 'ฉุกเฉิน')).toBeInViewport({ ratio: 1 });
    });
  });
});
