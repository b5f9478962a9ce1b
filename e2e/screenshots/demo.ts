import type { Page } from '@playwright/test';

import { enterDemo } from '../support/demo';
import { expect, test } from '../support/fixtures';

/** The README shows these, so each has the proportions of a screen. */
const VIEWPORT_ONLY = { isViewportOnly: true };

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

// The demo takes its units from the region, and Ireland's are metric.
test.use({ locale: 'en-IE' });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await enterDemo(page);
});

test('demo car and settings', async ({ page, app, capture }) => {
  await capture('demo-car', VIEWPORT_ONLY);

  await app.openTab('Settings');
  await expect(page.getByText('Appearance')).toBeVisible();
  await capture('demo-settings', VIEWPORT_ONLY);

  await pressButton(page, /^Alerts/);
  await pressButton(page, /^Recent alerts/);
  await expect(page.getByText('Demo car was left unlocked')).toBeVisible();
  await capture('demo-alerts', VIEWPORT_ONLY);
});

test('demo trips', async ({ page, app, capture }) => {
  await app.openTab('Trips');
  const tripWithGap = page.getByTestId('trip-row').filter({ hasText: 'Data gaps' }).first();
  await expect(tripWithGap).toBeVisible();
  await capture('demo-trips', VIEWPORT_ONLY);

  await tripWithGap.click();
  await capture('demo-trip', VIEWPORT_ONLY);

  await page.getByRole('textbox', { name: 'Note' }).fill('');
  await expect(page.getByText('The demo is read-only')).toBeVisible();
  await capture('demo-read-only');
});

test('demo charging', async ({ page, app, capture }) => {
  await app.openTab('Charging');
  await expect(page.getByTestId('active-charge')).toBeVisible();
  await capture('demo-charging', VIEWPORT_ONLY);

  await page.getByTestId('active-charge').click();
  await capture('demo-live-charge', VIEWPORT_ONLY);

  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Supercharger' }).first().click();
  await capture('demo-fast-charge', VIEWPORT_ONLY);
});

test('demo insights', async ({ page, app, capture }) => {
  await app.openTab('Insights');
  await expect(page.getByText('Home grid')).toBeVisible();
  await capture('demo-insights', VIEWPORT_ONLY);

  await pressButton(page, /Battery.*health/);
  await expect(page.getByText('Latest estimates')).toBeVisible();
  await capture('demo-battery', VIEWPORT_ONLY);

  await pressButton(page, 'Back');
  await pressButton(page, 'September recap');
  await expect(page.getByTestId('recap-card')).toBeVisible();
  await capture('demo-recap', VIEWPORT_ONLY);
});
