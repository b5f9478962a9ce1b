import { expect, test } from './support/fixtures';

test('the session survives a restart of the app', async ({ page, app, user }) => {
  await page.goto('/');
  await app.signIn(user.email);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Car', exact: true })).toBeVisible();
});

test('five wrong codes lock the email for 15 minutes', async ({ page, app, server, user, allowConsoleError }) => {
  allowConsoleError(/status of (422|429)/);
  await page.goto('/');
  await app.requestCode(user.email);
  const wrongCode = (await server.getSignInCode(user.email)) === '000000' ? '111111' : '000000';

  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
    await expect(codeField).toHaveValue('');
    await codeField.fill(wrongCode);
  }

  await expect(page.getByText('Too many wrong codes. Try again in 15 minutes.')).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ page, app, server, user, allowConsoleError }) => {
  allowConsoleError(/status of 401/);
  await server.sendApiRequest(user, 'DELETE', '/auth/session');

  await app.open(user);

  await expect(page.getByText('You were signed out')).toBeVisible();
});
