import { expect, test } from './support/fixtures';

test('after sign-in, a 12 km drive goes from driving to parked without a refresh and is listed', async ({
  page,
  app,
  server,
  user,
}) => {
  await page.goto('/');
  await app.signIn(user.email);
  await expect(page.getByText(/^Parked/)).toBeVisible();

  await server.runSteps(user.carId, [{ step: 'drive', km: 12 }]);
  await expect(page.getByText(/^Driving/)).toBeVisible();
  await server.runSteps(user.carId, [{ step: 'park', minutes: 6 }]);
  await expect(page.getByText(/^Parked/)).toBeVisible();

  await app.openTab('Trips');
  await expect(page.getByTestId('trip-row')).toHaveCount(1);
  await expect(page.getByTestId('trip-row')).toContainText(/12\.0\s*km/);
});

test('a change reaches the Car tab over the socket, with no request', async ({ page, app, server, user }) => {
  await app.open(user);
  await expect(page.getByText('Locked', { exact: true })).toBeVisible();
  await app.holdRequests('/cars/*/snapshot');

  await server.runSteps(user.carId, [{ step: 'unlock' }]);

  await expect(page.getByText('Unlocked', { exact: true })).toBeVisible();
});
