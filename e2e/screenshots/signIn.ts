import { expect, test } from '../support/fixtures';

test('welcome and sign-in', async ({ page, capture }) => {
  await page.goto('/');
  await expect(page.getByText('Written down.')).toBeVisible();
  await capture('welcome');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await capture('sign-in');

  await page.getByRole('textbox', { name: 'Email' }).fill('driver@example');
  await page.getByRole('button', { name: 'Send code' }).click();
  await capture('sign-in-invalid');
});

test('code entry', async ({ page, app, server, capture, allowConsoleError }) => {
  allowConsoleError(/status of 422/);
  await page.goto('/');
  await app.requestCode('driver@example.com');
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });

  await codeField.fill('4827');
  await capture('code-entry');

  const code = await server.getSignInCode('driver@example.com');
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await capture('code-entry-wrong');
});

test('account that cannot load', async ({ page, app, user, capture }) => {
  await app.failRequests('/account', 500);
  await app.open(user);
  await expect(page.getByText('Can’t open your logbook')).toBeVisible();
  await capture('account-error');
});

test('offline banner', async ({ page, app, user, capture }) => {
  await app.open(user);
  await expect(page.getByRole('tab', { name: 'Car', exact: true })).toBeVisible();
  await page.waitForLoadState('networkidle');
  await app.setAirplaneMode(true);
  await expect(page.getByText('Offline, last synced')).toBeVisible();
  await capture('offline');
});
