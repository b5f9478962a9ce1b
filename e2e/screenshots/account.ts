import { runBillingCommand } from '../support/billing';
import { apiUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('consent and trial', async ({ page, app, server, capture }) => {
  await app.open(await server.createUser({ consent: null, subscription: null, home: null, cars: [] }));
  await page.getByRole('switch', { name: 'Location' }).click();
  await page.getByRole('switch', { name: 'Trip history' }).click();
  await capture('consent');

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('7 days free')).toBeVisible();
  await capture('paywall');
});

test('expired subscription', async ({ page, app, server, capture }) => {
  await app.open(await server.createUser({ subscription: 'expired' }));
  await expect(page.getByText('Keep logging')).toBeVisible();
  await capture('paywall-expired');

  await runBillingCommand(page, 'failNextPurchase');
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await capture('paywall-failed');

  await page.getByRole('button', { name: 'Account and data' }).click();
  await capture('account-and-data');
});

test('paywall without purchases', async ({ page, app, server, capture }) => {
  await page.route(`${apiUrl}/subscription`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), arePurchasesAvailable: false } });
  });
  await app.open(await server.createUser({ subscription: 'expired' }));
  await expect(page.getByText('Purchases aren’t available')).toBeVisible();
  await capture('paywall-unavailable');
});

test('settings', async ({ page, app, server, capture }) => {
  const cars = [{ name: 'Aurora', model: 'Y' } as const, { name: 'Comet', model: '3' } as const];
  await app.open(await server.createUser({ email: 'driver@example.com', cars }), '/settings');
  await expect(page.getByText('2 of 5')).toBeVisible();
  await capture('settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await capture('delete-account');

  await page.getByRole('button', { name: 'Export my data first' }).click();
  await capture('export');

  await app.holdRequests('/export');
  await page.getByRole('button', { name: 'Create JSON file' }).click();
  await capture('export-progress');
});

test('consent withdrawal', async ({ page, app, user, capture }) => {
  await app.open(user, '/settings/consent');
  await page.getByRole('switch', { name: 'Location' }).click();
  await capture('consent-withdrawal');
});

test('time zone', async ({ page, app, user, capture }) => {
  await app.open(user, '/settings/time-zone');
  await page.getByRole('textbox', { name: 'Search for a city or country' }).fill('central europe');
  await capture('time-zone');
});

test('subscription', async ({ page, app, server, capture }) => {
  await app.open(await server.createUser({ subscription: 'trial' }), '/settings/subscription');
  await expect(page.getByRole('heading', { name: 'Free trial' })).toBeVisible();
  await capture('subscription-trial');

  await runBillingCommand(page, 'startGracePeriod');
  await expect(page.getByText('Your last payment failed')).toBeVisible();
  await capture('subscription-grace');
});
