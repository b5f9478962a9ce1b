import { expect, test } from '../support/fixtures';
import { selectVehicles, signInWithTesla } from '../support/tesla';

test('link car', async ({ page, app, server, capture }) => {
  const user = await server.createUser({ cars: [] });
  await app.open(user);
  await expect(page.getByText('Link your Tesla')).toBeVisible();
  await capture('link-intro');

  await page.getByRole('button', { name: 'Continue with Tesla' }).click();
  await expect(page.getByTitle('Tesla sign-in page').contentFrame().getByText('Allow Joulebook access')).toBeVisible();
  await capture('link-authorization');
  await page.getByRole('button', { name: 'Close' }).click();

  await signInWithTesla(page, user.email);
  await selectVehicles(page, ['Aurora', 'Comet']);
  await capture('link-choose');

  await selectVehicles(page, ['Heron', 'Atlas', 'Vega', 'Falcon']);
  await capture('link-limit');

  await page.getByRole('button', { name: 'Add key, Atlas' }).click();
  await capture('link-key');
});

test('no eligible car', async ({ page, app, server, capture }) => {
  const user = await server.createUser({ cars: [] });
  for (const name of ['Aurora', 'Comet', 'Heron', 'Atlas', 'Vega', 'Falcon']) {
    await server.sendControlRequest('DELETE', `/dev/tesla/accounts/${user.email}/vehicles/${name}`);
  }
  await app.open(user);
  await signInWithTesla(page, user.email);
  await expect(page.getByText('No car can be linked')).toBeVisible();
  await capture('link-none-eligible');
});

test('car settings', async ({ page, app, server, user, capture }) => {
  await app.open(user, `/cars/${user.carId}`);
  await expect(page.getByText('Linked since')).toBeVisible();
  await capture('car-settings');

  await server.sendControlRequest('DELETE', `/dev/tesla/accounts/${user.email}/grants`);
  await expect
    .poll(() => server.sendApiRequest(user, 'GET', '/cars'))
    .toMatchObject({ items: [{ status: 'token_expired' }] });
  await app.open(user, `/cars/${user.carId}`);
  await expect(page.getByText('Expired', { exact: true })).toBeVisible();
  await capture('car-settings-expired');

  await page.getByRole('button', { name: 'Remove car' }).click();
  await capture('car-settings-remove');
});
