import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

/** The app writes its offline copy at most once a second. */
async function waitForOfflineCopy(page: Page, expectedText: string) {
  await expect.poll(() => page.evaluate(() => localStorage.getItem('offlineCopy'))).toContain(expectedText);
}

test(
  'a cold start in airplane mode shows the cached data under the offline banner',
  { tag: '@acceptance' },
  async ({ page, app, server, user }) => {
    await server.runSteps(user.carId, [
      { step: 'drive', km: 12 },
      { step: 'park', minutes: 6 },
    ]);
    await app.open(user);
    await expect(page.getByText(/^Parked/)).toBeVisible();
    await app.openTab('Trips');
    await waitForOfflineCopy(page, 'distanceKm');

    await app.setAirplaneMode(true);
    await page.goto('/');

    await expect(page.getByText(/^Offline, last synced today at 14:\d\d$/)).toBeVisible();
    await expect(page.getByText(/^Parked/)).toBeVisible();
    await app.openTab('Trips');
    await expect(page.getByTestId('trip-row')).toContainText(/12\.0\s*km/);
  },
);

test('the app catches up when the network returns', async ({ page, app, server, user }) => {
  await app.open(user);
  await expect(page.getByText(/^Parked/)).toBeVisible();
  await app.setAirplaneMode(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await server.runSteps(user.carId, [{ step: 'drive', km: 3 }]);

  await app.setAirplaneMode(false);

  await expect(page.getByText(/^Driving/)).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeHidden();
});

test('a server that does not answer within 15 s brings the offline banner', async ({ page, app, user }) => {
  await app.open(user);
  await waitForOfflineCopy(page, 'fieldTimes');

  await app.holdRequests('/**');
  await page.reload();

  await expect(page.getByText(/^Parked/)).toBeVisible();
  await expect(page.getByText(/^Offline, last synced/)).toBeVisible({ timeout: 30_000 });
});
