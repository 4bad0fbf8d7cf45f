import type { Page } from '@playwright/test';

import { messages } from '../backend/src/inbox/tables';
import { setProviders } from '../backend/src/testing/add-providers';
import { expect, expectAccessible, test } from './fixtures';
import { signInToConsole } from './support/console';
import { renderedPins } from './support/map-pins';
import { signInPage } from './support/sign-in';

const MARKUP = '<img src=x onerror=alert(1)><b>{{date}}</b> $t(common.back)';
const WEDNESDAY_EVENING = new Date('2027-03-10T19:00:00+07:00');

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

// A message reaches every owner, so one left behind would put a badge on later tests' Inbox tab.
test.afterEach(({ standIn }) => standIn.database.delete(messages));

async function expectMarkupAsText(page: Page, times: number) {
  await expect(page.getByText(MARKUP).filter({ visible: true })).toHaveCount(times);
  await expect(page.locator('img[src="x"], b')).toHaveCount(0);
}

test('a gift and a message written in the console reach the app, with their markup as text', async ({
  page,
  context,
  standIn,
}) => {
  await setProviders(standIn, [{ nameEn: 'Corner Shop' }]);
  const admin = await context.newPage();
  await signInToConsole(admin, standIn);

  await admin.goto('/admin/#/messages/create');
  for (const label of ['Title (Thai)', 'Text (Thai)']) await admin.getByLabel(label).fill(MARKUP);
  await admin.getByLabel('Shown from').fill('2025-01-01T09:00');
  await button(admin, 'Save').click();
  await expect(admin.getByRole('cell', { name: '1 Jan 2025, 09:00' })).toBeVisible();
  await expectMarkupAsText(admin, 1);

  await admin.goto('/admin/#/gifts/create');
  for (const label of ['Title (English)', 'Terms (English)']) await admin.getByLabel(label).fill(MARKUP);
  await admin.getByLabel('Starts').fill('2025-01-01T00:00');
  await admin.getByLabel('Ends').fill('2099-12-31T23:59');
  await admin.getByLabel('Places that accept it').fill('Corner');
  await admin.getByRole('option', { name: 'Corner Shop' }).click();
  await button(admin, 'Save').click();
  await expect(admin.getByRole('cell', { name: '31 Dec 2099, 23:59' })).toBeVisible();
  await expectMarkupAsText(admin, 1);

  await signInPage(page, standIn);
  await page.goto('/gifts');
  await button(page, /Until 31 Dec 2099$/).click();
  await expectMarkupAsText(page, 2);
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Inbox, 1 new' }).click();
  await expectAccessible(page);
  await button(page, /^Unread/).click();
  await expectMarkupAsText(page, 2);
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('reported hours change the pin once an admin has made them clear and accepted them', async ({
  page,
  context,
  standIn,
}) => {
  const [clinic] = await setProviders(standIn, [{ nameEn: 'Corner Clinic', open: '09:00-18:00' }]);
  await page.clock.setFixedTime(WEDNESDAY_EVENING);
  await signInPage(page, standIn);
  await page.goto(`/providers/${clinic.id}`);
  await button(page, 'Report a mistake').click();
  await page.getByLabel('The right hours').fill(MARKUP);
  await page.getByLabel('Note (optional)').fill(MARKUP);
  await expectAccessible(page);
  await button(page, 'Send report').click();
  await expect(page.getByText('Thank you. We will check your report.')).toBeVisible();
  await page.goto('/');
  await expect.poll(() => renderedPins(page)).toMatchObject([{ state: 'closed' }]);

  const admin = await context.newPage();
  await signInToConsole(admin, standIn);
  await admin.getByRole('menuitem', { name: 'Reports' }).click();
  await expectMarkupAsText(admin, 1);
  await admin.getByRole('cell', { name: 'Corner Clinic' }).click();
  await expect(admin.getByRole('note')).toHaveText(`The owner adds: ${MARKUP}`);
  await button(admin, 'Accept').click();
  await expect(admin.getByText(/Not saved. These hours were not understood/)).toBeVisible();
  await admin.getByRole('textbox', { name: 'Hours' }).fill('Mo-Fr 09:00-21:00');
  await expect(admin.getByRole('row', { name: /Saturday/ })).toHaveText('Saturday09:00-18:00Closed');
  await button(admin, 'Accept').click();
  await expect(admin.getByText('Accepted', { exact: true })).toBeVisible();

  await page.reload();
  await expect.poll(() => renderedPins(page)).toMatchObject([{ id: clinic.id, state: 'open' }]);
});
