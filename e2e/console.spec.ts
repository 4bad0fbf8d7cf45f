import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { adminSessions } from '../backend/src/admin/tables';
import { duplicatePairs } from '../backend/src/imports/tables';
import { providers } from '../backend/src/providers/tables';
import { setProviders } from '../backend/src/testing/add-providers';
import { expect, expectAccessible, test } from './fixtures';
import { signInToConsole } from './support/console';
import { renderedPins } from './support/map-pins';

const WEDNESDAY_NOON = new Date('2027-01-06T12:00:00+07:00');

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const openMenu = (page: Page, name: string) => page.getByRole('menuitem', { name }).click();

test("an admin fixes a clinic's hours from the call list, and its pin changes in the app", async ({
  page,
  context,
  standIn,
}) => {
  await setProviders(standIn, [{ nameTh: 'คลินิกแมวส้ม', hoursText: 'ตามนัด' }]);
  standIn.setNow(WEDNESDAY_NOON.getTime());
  await context.clock.install({ time: WEDNESDAY_NOON });
  const app = await context.newPage();
  await app.goto('/');
  await expect.poll(() => renderedPins(app)).toMatchObject([{ state: 'unknown' }]);

  const strays: string[] = [];
  page.on(
    'request',
    (request) => void (new URL(request.url()).origin !== standIn.url && strays.push(request.url())),
  );
  page.on(
    'console',
    (message) => void (/Content Security Policy/i.test(message.text()) && strays.push(message.text())),
  );
  await page.bringToFront();
  const admin = await signInToConsole(page, standIn);
  await expect(page.getByText('Call first: 1 hospital with unknown hours')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Open the call list' }).click();
  await page.getByRole('link', { name: 'คลินิกแมวส้ม' }).click();

  const preview = page.getByRole('status', { name: 'Status preview' });
  await field(page, 'Paste or type the hours').fill('ตามนัด');
  await expect(page.getByText('Not understood, so not used')).toBeVisible();
  await expect(preview).toContainText('Hours unknown');
  await field(page, 'Paste or type the hours').fill('จ-ศ 9.00-11.00 น.');
  await expect(preview).toContainText('Closed');
  await field(page, 'Wednesday closes').fill('1830');
  await button(page, 'Checked today').click();
  await expect(preview).toContainText(/Open.*closes Wed.*18:30/);
  await button(page, 'Add a date').click();
  await expect(preview).toContainText('Closed');
  await page.getByLabel('Date of exception 1').fill('2570-04-13');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  expect(await standIn.database.select().from(providers)).toMatchObject([
    { checkedOn: '2027-01-06', specialHours: [{ date: '2027-04-13', ranges: [] }] },
  ]);

  await openMenu(page, 'Change log');
  await expect(page.getByRole('row', { name: admin })).toContainText('We 09:00-18:30');
  expect(strays).toEqual([]);

  await app.bringToFront();
  await app.reload();
  await expect.poll(() => renderedPins(app)).toMatchObject([{ state: 'open' }]);
});

test("unsaved edits survive a failed save, someone else's save and an ended session", async ({
  page,
  context,
  standIn,
}) => {
  const [place] = await setProviders(standIn, [{ nameEn: 'Orange Cat', address: 'Old road' }]);
  await signInToConsole(page, standIn);
  await page.goto(`/admin#/providers/${place!.id}`);
  await field(page, 'Address').fill('My road');
  await field(page, 'Phone').fill('02 123');
  await button(page, 'Save').click();
  await expect(field(page, 'Phone')).toHaveAccessibleDescription(/cannot be dialled/);
  await field(page, 'Phone').fill('02 123 4567');

  const reconnect = standIn.disturb(/^PUT/, { fail: true });
  await button(page, 'Save').click();
  await expect(page.getByText('Not saved. The server did not answer')).toBeVisible();
  reconnect();
  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await openMenu(page, 'Holidays');
  await asked;

  await standIn.database.update(providers).set({ nameEn: 'Ginger Cat', address: 'Their road' });
  await button(page, 'Save').click();
  await expect(page.getByText('Address: Their road (saving replaces this with yours)')).toBeVisible();
  await expect(field(page, 'Name (English)')).toHaveValue('Ginger Cat');

  await standIn.database.delete(adminSessions);
  await button(page, 'Save').click();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await signInToConsole(await context.newPage(), standIn);
  await page.bringToFront();
  await button(page, 'Save').click();
  await expect(page.getByRole('row', { name: 'Ginger Cat' })).toContainText('02 123 4567');
  expect(await standIn.database.select().from(providers)).toMatchObject([{ address: 'My road' }]);
});

test('a place is added by a click on the map, found as people type, and deactivated', async ({
  page,
  standIn,
}) => {
  await setProviders(standIn, [{ nameEn: 'Another' }]);
  await signInToConsole(page, standIn);
  await openMenu(page, 'Providers');
  await page.getByRole('link', { name: 'Add' }).click();
  await field(page, 'Name (Thai)').fill('โรงพยาบาลสัตว์แมวส้ม');
  await page.getByRole('checkbox', { name: 'Animal hospital' }).check();
  await page.locator('.maplibregl-canvas').click();
  await expect(page.getByLabel('Latitude')).toHaveValue(/^13\./);
  await button(page, 'Save').click();

  await expect(page.getByRole('row', { name: 'แมวส้ม' })).toContainText('near');
  await expectAccessible(page);
  await field(page, 'Search').fill('รพ.สัตว์ เเมวส้ม');
  await expect(page.getByRole('row', { name: 'Another' })).toBeHidden();
  await button(page, 'Mark as checked today').click();
  await page.getByText('Today', { exact: true }).click();
  await page.getByRole('switch', { name: 'Active' }).uncheck();
  await button(page, 'Save').click();
  await expect(page.getByRole('row', { name: 'แมวส้ม' })).toContainText('Inactive');
});

test('a file is previewed, imported, reviewed for duplicates and exported', async ({ page, standIn }) => {
  const [known] = await setProviders(standIn, [{ nameEn: 'Orange Cat Clinic' }]);
  await signInToConsole(page, standIn);
  await openMenu(page, 'Import and export');
  const choose = (row: string) =>
    page.locator('input[type=file]').setInputFiles({
      name: 'places.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(`name_en,categories,lat,lng\n${row}`),
    });
  await choose('Swapped,hospital,100.5,13.75');
  await expect(page.getByRole('alert').filter({ hasText: 'Nothing was imported' })).toContainText('Row 2');
  await choose('<b>Far Vet</b>,hospital,13.8,100.6');
  await expect(page.getByText('Preview of places.csv')).toBeVisible();
  expect(await standIn.database.$count(providers)).toBe(1);
  await expectAccessible(page);
  await button(page, 'Import providers').click();
  await expect(page.getByText('places.csv was imported')).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Export providers as CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Far Vet');

  const [firstId, secondId] = (await standIn.database.select().from(providers))
    .map(({ id }) => id)
    .sort() as [string, string];
  await standIn.database.insert(duplicatePairs).values({ firstId, secondId, reason: 'Similar names' });
  await openMenu(page, 'Duplicates');
  await expect(page.getByRole('link', { name: '<b>Far Vet</b>' })).toBeVisible();
  await button(page, 'Merge into this one')
    .nth(firstId === known!.id ? 0 : 1)
    .click();
  await button(page, 'Merge').click();
  await expect(page.getByText('No pairs to review')).toBeVisible();
  expect(await standIn.database.select().from(providers)).toMatchObject([{ id: known!.id }]);
});

test("the console asks for next year's moving holidays until one is added", async ({ page, standIn }) => {
  await page.clock.install({ time: new Date('2027-11-01') });
  await signInToConsole(page, standIn);
  await expect(page.getByText('Add the moving holidays of 2028 (พ.ศ. 2571)')).toBeVisible();
  await page.getByRole('link', { name: 'Add a holiday' }).click();
  await field(page, 'Date').fill('10 ก.พ. 2571');
  await field(page, 'Name (Thai)').fill('วันมาฆบูชา');
  await field(page, 'Name (English)').fill('Makha Bucha');
  await button(page, 'Save').click();
  await expect(page.getByText('Add the moving holidays')).toBeHidden();

  await page.getByRole('row', { name: '10 Feb 2028' }).click();
  await button(page, 'Delete').click();
  await button(page, 'Confirm').click();
  await expect(page.getByText('Add the moving holidays of 2028')).toBeVisible();
});
