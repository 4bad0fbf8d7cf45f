import type { Page } from '@playwright/test';

import { petRecord } from '../backend/src/testing/care-records';
import { signUpOwner } from '../backend/src/testing/sign-up-owner';
import { expect, expectAccessible, test } from './fixtures';
import { button, inBangkok } from './support/map-page';
import { signInPage } from './support/sign-in';

async function openHome(page: Page, standIn, { time = '10:00', records = [], owner = undefined } = {}) {
  standIn.setNow(inBangkok(time));
  await page.clock.install({ time: inBangkok(time) });
  const { headers } = await signInPage(page, standIn, owner);
  if (records.length > 0)
    await standIn.server.inject({ method: 'POST', url: '/v1/care/changes', headers, payload: { records } });
  await page.goto('/home');
}

async function addDog(page: Page, name: string, born: string, answer = 'Not now') {
  await button(page, 'Add pet').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Birth date').fill(born);
  await button(page, 'Save').click();
  await button(page, answer).click();
}

test('check 1: a new home is empty', async ({ page, standIn }) => {
  await openHome(page, standIn);
  await expect(page.getByText('Add your first pet')).toBeVisible();
  await expect(page.getByText('Due soon')).toBeHidden();
  await expectAccessible(page);
});

for (const time of ['00:30', '23:59']) {
  test(`check 2: at ${time}, a dog of 8 weeks has its first vaccine due today`, async ({ page, standIn }) => {
    await openHome(page, standIn, { time });
    await addDog(page, 'Mali', '2026-11-11', 'Make schedule');
    await expect(page.getByRole('button', { name: /Mali.*2027|2027.*Mali/ }).first()).toHaveAccessibleName(
      /vaccine.*6 Jan 2027, 09:00/i,
    );
  });
}

test('check 3: a 51st pet is saved', async ({ page, standIn }) => {
  await openHome(page, standIn, { records: Array.from({ length: 50 }, () => petRecord()) });
  await expect(page.getByText('Pets: 50')).toBeVisible();
  await addDog(page, 'Mali', '2026-11-11');
  await expect(page.getByText('Pets: 51')).toBeVisible();
  await expect(button(page, /^Mali, Dog/)).toBeVisible();
});

test('check 4: 14 months shows as 1 yr 2 mo', async ({ page, standIn }) => {
  await openHome(page, standIn);
  await addDog(page, 'Mali', '2025-11-06');
  await expect(button(page, 'Mali, Dog · 1 yr 2 mo')).toBeVisible();
});

test('check 11: a pet added offline reaches a second device', async ({ page, standIn, browser }) => {
  standIn.setNow(inBangkok('10:00'));
  const owner = await signUpOwner(standIn);
  await openHome(page, standIn, { owner });
  await expect(page.getByText('Add your first pet')).toBeVisible();
  await page.context().setOffline(true);
  await addDog(page, 'Mali', '2026-11-11');
  await expect(button(page, /^Mali, Dog/)).toBeVisible();

  const sent = page.waitForResponse(
    (reply) => reply.request().method() === 'POST' && reply.url().endsWith('/care/changes'),
  );
  await page.context().setOffline(false);
  await sent;
  const second = await browser.newPage({ baseURL: standIn.url, locale: 'en-GB' });
  await openHome(second, standIn, { owner });
  await expect(button(second, /^Mali, Dog/)).toBeVisible();
  await second.close();
});

test('a photo survives a reload, and a deleted pet comes back with Undo', async ({ page, standIn }) => {
  await openHome(page, standIn, { records: [petRecord({ name: 'Mali' })] });
  await button(page, /^Mali, Dog/).click();
  await button(page, 'Edit').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await chooser).setFiles('docs/screens.png');
  await expect(button(page, 'Remove photo')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await page.reload();
  await expect(page.locator('img[src^="blob:"], img[src^="data:image/jpeg"]')).toHaveCount(1);

  await button(page, 'Edit').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('Add your first pet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /^Mali, Dog/)).toBeVisible();
});
