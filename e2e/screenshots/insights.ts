import type { Page } from '@playwright/test';

import { recordCharge } from '../support/battery';
import { expect, test } from '../support/fixtures';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

test('insights, battery and recap after 18 months', async ({ page, app, server, capture }) => {
  test.slow();
  const user = await server.createUser({ cars: [{ historyDays: 545 }] });
  await server.sendApiRequest(user, 'PATCH', '/account', { energyZone: 'DE' });
  await app.open(user, '/insights');
  await expect(page.getByText('Home grid')).toBeVisible();
  await capture('insights');

  await pressButton(page, 'Previous month');
  await page.getByRole('radio', { name: 'Year over year' }).click();
  await capture('insights-year-over-year');

  await pressButton(page, /^Capacity/);
  await capture('insights-capacity');

  await pressButton(page, 'Grid zone');
  await expect(page.getByText('Norway')).toBeVisible();
  await capture('insights-zone');
  await pressButton(page, 'France');
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton(page, 'September recap');
  await expect(page.getByTestId('recap-card')).toBeVisible();
  await capture('recap');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share as image');
  await (await download).saveAs('screenshots/light/recap-shared-image.png');
  await pressButton(page, 'Close');

  await pressButton(page, /Battery.*health/);
  await expect(page.getByText('Latest estimates')).toBeVisible();
  await capture('battery');

  await pressButton(page, 'Capacity when new');
  await page.getByRole('textbox', { name: 'Usable capacity' }).fill('7');
  await pressButton(page, 'Save');
  await capture('battery-capacity-invalid');
});

test('a new car without a tariff', async ({ page, app, server, capture }) => {
  const user = await server.createUser({ tariffs: [] });
  await app.open(user, '/insights');
  await expect(page.getByText('No insights yet.')).toBeVisible();
  await capture('insights-empty');

  for (const startSocPct of [30, 65, 38]) await recordCharge(server, user, startSocPct);
  await pressButton(page, /^Cost/);
  await capture('insights-pending-costs');

  await pressButton(page, 'Collecting data');
  await expect(page.getByText('(2/3 charges)')).toBeVisible();
  await capture('battery-collecting');

  await recordCharge(server, user, 40);
  await server.advanceClock({ days: 70 });
  await expect(page.getByText('As of')).toBeVisible();
  await capture('battery-outdated');

  await app.open(user, '/insights');
  await pressButton(page, 'October recap');
  await expect(page.getByTestId('recap-card')).toBeVisible();
  await capture('recap-without-trips');
  await pressButton(page, 'Next month');
  await expect(page.getByText('A quiet month.')).toBeVisible();
  await capture('recap-empty');

  await pressButton(page, 'Close');
  await app.setAirplaneMode(true);
  await expect(page.getByText('Offline, last synced')).toBeVisible();
  await capture('insights-offline');
});

test('battery without diagnostics consent', async ({ page, app, server, capture }) => {
  await app.open(await server.createUser({ consent: { diagnostics: false } }), '/battery');
  await expect(page.getByText('How it’s estimated')).toBeVisible();
  await capture('battery-consent-off');
});

for (const [name, apiPath] of [
  ['insights', '/insights?*'],
  ['battery', '/capacity?*'],
] as const) {
  test(`${name} loading and error`, async ({ page, app, user, capture }) => {
    await app.holdRequests(apiPath);
    await app.open(user, `/${name}`);
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await capture(`${name}-loading`);

    await app.failRequests(apiPath, 500);
    await page.reload();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture(`${name}-error`);
  });
}
