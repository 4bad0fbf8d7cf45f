import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { saveAdmin } from '../../backend/src/admin/accounts';
import type { StandIn } from '../../backend/src/testing/stand-in';

const DESKTOP = { width: 1440, height: 900 };

/** Makes an admin and signs in through the form, on a desktop-sized page. Gives the admin's address. */
export async function signInToConsole(page: Page, { database }: StandIn) {
  const admin = { email: `admin-${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
  await saveAdmin(database, admin);
  await page.setViewportSize(DESKTOP);
  await page.goto('/admin');
  await page.getByLabel('E-mail').fill(admin.email);
  await page.getByLabel('Password', { exact: true }).fill(admin.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('menuitem', { name: 'Coverage' })).toBeVisible();
  return admin.email;
}
