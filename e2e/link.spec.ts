import type { Page } from '@playwright/test';

import type { Car } from '@/api/cars/api';

import { expect, test } from './support/fixtures';
import { linkCars, listConfiguredVins, signInWithTesla } from './support/tesla';

async function openCarSwitcher(page: Page): Promise<void> {
  await page.getByRole('button', { name: /switch car/ }).click();
}

async function startAddingCar(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add a car' }).click();
}

test(
  'two linked cars appear in the switcher, and a sixth is refused',
  { tag: '@acceptance' },
  async ({ page, app, server }) => {
    const user = await server.createUser({ cars: [] });
    await app.open(user);

    await linkCars(page, user.email, ['Aurora', 'Comet']);
    await openCarSwitcher(page);
    await expect(page.getByRole('radio')).toHaveText([/Aurora/, /Comet/]);

    await startAddingCar(page);
    await linkCars(page, user.email, ['Heron', 'Atlas', 'Vega']);
    await openCarSwitcher(page);
    await expect(page.getByRole('radio')).toHaveCount(5);

    await startAddingCar(page);
    await expect(page.getByText('You have linked 5 cars')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Continue with Tesla' })).toBeDisabled();
  },
);

test('a car linked without its key is configured once the key is added', async ({ page, app, server, context }) => {
  const user = await server.createUser({ cars: [] });
  await app.open(user);
  await linkCars(page, user.email, ['Atlas']);

  await page.getByRole('button', { name: 'Add key' }).click();
  const teslaAppOpened = context.waitForEvent('page');
  await page.getByRole('button', { name: 'Open the Tesla app' }).click();
  const teslaApp = await teslaAppOpened;
  await teslaApp.getByRole('button', { name: 'Approve' }).click();
  await expect(teslaApp.getByText('Virtual key added')).toBeVisible();
  await teslaApp.close();
  await page.getByRole('button', { name: 'Check again' }).click();

  await expect(page.getByText('Needs the virtual key')).toBeHidden();
  const { items } = await server.sendApiRequest<{ items: Car[] }>(user, 'GET', '/cars');
  expect(await listConfiguredVins(server)).toContain(items[0]!.vin);
});

test('Reconnect restores an expired link and keeps the car', async ({ page, app, server, user }) => {
  await server.sendControlRequest('DELETE', `/dev/tesla/accounts/${user.email}/grants`);
  const listCars = async () => (await server.sendApiRequest<{ items: Car[] }>(user, 'GET', '/cars')).items;
  await expect.poll(listCars).toMatchObject([{ status: 'token_expired' }]);
  await app.open(user);

  await page.getByRole('button', { name: 'Reconnect' }).click();
  await signInWithTesla(page, user.email);

  await expect(page.getByText('Aurora is reconnected')).toBeVisible();
  await expect(page.getByText('Aurora’s link has expired')).toBeHidden();
  await expect.poll(listCars).toMatchObject([{ id: user.carId, status: 'linked', isRecording: true }]);
});

test('removing the only car stops its stream and returns to Link Car', async ({ page, app, server, user }) => {
  const { vin } = user.cars[0]!;
  await expect.poll(() => listConfiguredVins(server)).toContain(vin);
  await app.open(user, `/cars/${user.carId}`);

  await page.getByRole('button', { name: 'Remove car' }).click();
  await page.getByRole('button', { name: 'Remove and erase' }).click();

  await expect(page.getByText('Link your Tesla')).toBeVisible();
  await expect.poll(() => listConfiguredVins(server)).not.toContain(vin);
});
