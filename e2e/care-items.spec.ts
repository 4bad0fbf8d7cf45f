import type { CareRecord } from '@petcare/domain/care/records';
import type { Locator, Page } from '@playwright/test';

import { itemRecord, petRecord } from '../backend/src/testing/care-records';
import type { StandIn } from '../backend/src/testing/stand-in';
import { expect, expectAccessible, test } from './fixtures';
import { signInPage } from './support/sign-in';

test.use({ timezoneId: 'Asia/Bangkok' });

const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
const inBangkok = (dateTime: string) => Date.parse(`${dateTime}+07:00`);

async function openPet(page: Page, standIn: StandIn, now: number, records: CareRecord[]) {
  standIn.setNow(now);
  await page.clock.install({ time: now });
  const { headers } = await signInPage(page, standIn);
  await standIn.server.inject({ method: 'POST', url: '/v1/care/changes', headers, payload: { records } });
  await page.goto(`/pets/${records[0].id}`);
}

test('check 5: an item due in 2 minutes notifies with the pet and the title', async ({ page, standIn }) => {
  const shown: string[] = [];
  await page.exposeFunction('recordNotification', (words: string) => shown.push(words));
  // A test can neither answer the browser's prompt nor see the system's notifications.
  await page.addInitScript(`window.Notification = class {
    static permission = 'default';
    static requestPermission = async () => (this.permission = 'granted');
    constructor(title, { body }) { recordNotification(title + ' ' + body); }
  }`);
  await openPet(page, standIn, inBangkok('2027-01-06T10:00'), [petRecord({ name: 'Mali' })]);
  await button(page, 'Add care item').click();
  await page.getByLabel('Title').fill('Ear drops');
  await page.getByLabel('Time', { exact: true }).fill('10:02');
  await button(page, 'Save').click();
  await expect(button(page, 'Ear drops, 6 Jan 2027, 10:02')).toBeVisible();

  await page.clock.fastForward('01:00');
  expect(shown).toEqual([]);
  await page.clock.fastForward('01:00');
  await expect.poll(() => shown).toEqual([expect.stringMatching(/Mali.*Ear drops/)]);
});

test('check 6: a monthly item due on the 5th and done on the 9th is next due on the 5th', async ({
  page,
  standIn,
}) => {
  const pet = petRecord();
  const dueAt = inBangkok('2027-01-05T09:00');
  await openPet(page, standIn, inBangkok('2027-01-09T10:00'), [
    pet,
    itemRecord(pet, { dueAt, firstDueAt: dueAt }),
  ]);
  await button(page, /^Bath, 5 Jan 2027.*Overdue/).click();
  await button(page, 'Mark done').click();
  await page.getByLabel('Notes (optional)').fill('Short cut');
  await button(page.getByRole('dialog'), 'Mark done').click();
  await expect(button(page, 'Bath, 5 Feb 2027, 09:00, Monthly')).toBeVisible();

  await page.reload();
  await button(page, 'Bath, Done 9 Jan 2027').click();
  await expect(page.getByText('Short cut')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Mark done')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, /^Bath/)).toHaveCount(1);
});

test('the past vaccines checklist records only what is ticked', async ({ page, standIn }) => {
  await openPet(page, standIn, inBangkok('2027-01-06T10:00'), [petRecord({ birthDate: '2024-01-01' })]);
  await button(page, 'Regenerate schedule').click();
  await button(page.getByRole('dialog'), 'Regenerate schedule').click();
  const banner = button(page, /^Mark past vaccines done/);
  await banner.click();
  const vaccines = page.getByRole('checkbox');
  await expect(vaccines.first()).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);

  await vaccines.first().click();
  await vaccines.last().click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.getByLabel(/^Last given/).fill('2026-08-15');
  await page.getByRole('radio', { name: 'Skip them' }).click();
  await button(page, 'Save').click();
  await expect(banner).toBeHidden();
  await page.setViewportSize({ width: 390, height: 3000 });
  await expect(button(page, /15 Aug 2027, 09:00, Yearly/)).toBeVisible();
  await expect(button(page, /, Done /)).toHaveCount(2);
  await expectAccessible(page);
});
