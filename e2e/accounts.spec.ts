import type { Page } from '@playwright/test';

import { startLocalSmtp } from '../backend/src/testing/local-smtp';
import { signUpOwner } from '../backend/src/testing/sign-up-owner';
import { startStandIn } from '../backend/src/testing/stand-in';
import { expect, expectAccessible, test } from './fixtures';
import { signInPage } from './support/sign-in';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByLabel(name, { exact: true });

test('a guest makes an account, signs out, and signs in again through a failure', async ({
  page,
  standIn,
}) => {
  await page.goto('/profile');
  await button(page, 'Sign in').click();
  await field(page, 'E-mail').fill('Somchai@example.com');
  await button(page, 'Create account').click();
  await field(page, 'Password').fill('short');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters');
  await expectAccessible(page);
  await field(page, 'Password').fill('a long walk');
  await button(page, 'Create account').click();
  await expect(page).toHaveURL('/home');

  await page.goto('/profile');
  await expect(page.getByText('somchai@example.com')).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page, 'Sign in').click();
  await field(page, 'E-mail').fill('somchai@example.com');
  await field(page, 'Password').fill('a wrong walk');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Wrong password');

  const reconnect = standIn.disturb(/sign-in/, { fail: true });
  await field(page, 'Password').fill('a long walk');
  await page.keyboard.press('Enter');
  await expect(button(page, 'No connection, try again')).toBeVisible();
  reconnect();
  await button(page, 'No connection, try again').click();
  await expect(page).toHaveURL('/home');
});

test('a forgotten password is replaced with an e-mailed code', async ({ page }) => {
  const smtp = await startLocalSmtp();
  const mailing = await startStandIn({ SMTP_URL: smtp.url });
  const { email } = (await signUpOwner(mailing)).user;

  await page.goto(`${mailing.url}/sign-in`);
  await field(page, 'E-mail').fill(email);
  await button(page, 'Forgot password?').click();
  await expect(field(page, 'One-time code')).toBeFocused();
  await page.keyboard.type(`${smtp.codeFor(email)}\n`);
  await expect(page.getByText('Your old password no longer works')).toBeVisible();
  await field(page, 'New password').fill('a longer walk');
  await button(page, 'Save password').click();
  await expect(page).toHaveURL(`${mailing.url}/home`);

  const payload = { email, password: 'a longer walk' };
  expect((await mailing.server.inject({ method: 'POST', url: '/v1/auth/sign-in', payload })).statusCode).toBe(
    200,
  );
  await Promise.all([mailing.close(), smtp.close()]);
});

test('Profile keeps the language and the news switch, and deletes the account', async ({ page, standIn }) => {
  const { headers } = await signInPage(page, standIn);
  const account = async () => (await standIn.server.inject({ url: '/v1/me', headers })).json();
  await page.goto('/profile');
  await page.getByRole('switch', { name: 'News' }).press('Space');
  await page.getByRole('radio', { name: 'ไทย' }).click();
  await expect.poll(account).toMatchObject({ newsOptIn: true, language: 'th' });

  await page.reload();
  await expect(page.getByRole('switch', { name: 'ข่าวสาร' })).toBeChecked();
  await expect(page.locator('html')).toHaveAttribute('lang', 'th');
  await expectAccessible(page);

  await button(page, 'ลบบัญชี').click();
  await page.mouse.click(195, 40);
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'ลบบัญชี').click();
  await field(page, 'พิมพ์ DELETE เพื่อยืนยัน').fill('DELETE');
  await button(page, 'ลบบัญชีของฉัน').click();
  await expect(page.getByText('คุณยังไม่ได้เข้าสู่ระบบ')).toBeVisible();
  expect(await account()).toMatchObject({ code: 'SIGN_IN_NEEDED' });
});

test('a guest who signs in from a protected tab comes back to it', async ({ page, standIn }) => {
  const { user, password } = await signUpOwner(standIn);
  await page.goto('/profile');
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await button(page, 'Sign in').click();
  await field(page, 'E-mail').fill(user.email);
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/inbox');
  await expect(button(page, 'Sign in')).toBeHidden();
});
