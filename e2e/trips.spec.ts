import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { addTag, getNewestTrip, recordTrip } from './support/trips';

async function exportTrips(page: Page, format: 'CSV' | 'GPX'): Promise<string> {
  await page.getByRole('button', { name: 'Export trips' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: `Export as ${format}` }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  return readFile(await (await download).path(), 'utf8');
}

test(
  'a 12 km drive appears as one trip with its 90 s hole marked',
  { tag: '@acceptance' },
  async ({ page, app, server, user }) => {
    await app.open(user, '/trips');
    await expect(page.getByText('No trips yet.')).toBeVisible();

    await recordTrip(server, user, { km: 12, outageSeconds: 90 });

    const row = page.getByTestId('trip-row');
    await expect(row).toHaveCount(1);
    await expect(row).not.toContainText('In progress');
    await expect(row).toContainText('12.0 km');
    await expect(row).toContainText('Data gaps');
    await row.click();
    await expect(page.getByText(/^No data from \d\d:\d\d to \d\d:\d\d, drawn dashed/)).toBeVisible();
    await expect(page.getByRole('img', { name: 'Map of the route' }).locator('polyline[stroke-dasharray]')).toHaveCount(
      1,
    );
  },
);

test(
  'a tag filter leaves only the tagged trip, and both exports hold it',
  { tag: '@acceptance' },
  async ({ page, app, server, user }) => {
    await recordTrip(server, user, { km: 12, destinationName: 'Harbor Quay' });
    await recordTrip(server, user, { km: 5 });
    await recordTrip(server, user, { km: 7, destinationName: 'Pine Lake' });
    await app.open(user, '/trips');
    const rows = page.getByTestId('trip-row');
    await expect(rows).toHaveCount(3);

    await rows.filter({ hasText: '12.0 km' }).click();
    await addTag(page, 'work');
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Tag', exact: true }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'work' }).click();
    await page.getByRole('button', { name: 'Show 1 trip' }).click();

    await expect(rows).toHaveCount(1);
    await expect(rows).toContainText('Home → Harbor Quay');
    const csvLines = (await exportTrips(page, 'CSV')).trimEnd().split('\n');
    expect(csvLines).toEqual([expect.stringMatching(/^\uFEFF.*km/), expect.stringMatching(/Harbor Quay.*work/)]);
    const gpx = await exportTrips(page, 'GPX');
    expect(gpx.match(/<trk>/g)).toHaveLength(1);
    expect(gpx).toMatch(/Harbor Quay[^]*<trkpt /);
  },
);

test('the slider moves the map marker and the chart cursor together', async ({ page, app, server, user }) => {
  const trip = await recordTrip(server, user, { km: 12 });
  await app.open(user, `/trips/${trip.id}`);
  const marker = page.getByTestId('replay-marker');
  const tooltip = page.getByText(/km\/h · .* kWh/);
  const cursor = page.getByTestId('chart-cursor');
  await expect(tooltip).toBeAttached();
  const [initialMarkerBox, initialCursorBox] = [await marker.boundingBox(), await cursor.boundingBox()];

  await page.getByRole('slider', { name: 'Replay position' }).click();

  await expect.poll(() => marker.boundingBox()).not.toEqual(initialMarkerBox);
  await expect.poll(async () => (await cursor.boundingBox())?.x).toBeGreaterThan(initialCursorBox?.x ?? Infinity);
  const [speed = ''] = (await tooltip.innerText()).split(' · ');
  await expect(page.getByTestId('replay-readout')).toContainText(speed);
});

test('a replay advances until it is paused', async ({ page, app, server, user }) => {
  const trip = await recordTrip(server, user, { km: 40 });
  await app.open(user, `/trips/${trip.id}`);
  const slider = page.getByRole('slider', { name: 'Replay position' });
  const startTime = (await slider.getAttribute('aria-valuetext')) ?? '';

  await page.getByRole('button', { name: 'Play the trip' }).click();

  await expect(slider).not.toHaveAttribute('aria-valuetext', startTime);
  await page.getByRole('button', { name: 'Pause the trip' }).click();
  await expect(page.getByRole('button', { name: 'Play the trip' })).toBeVisible();
});

test.describe('a note typed offline', () => {
  const NOTE = 'Picnic with the kids';

  test.beforeEach(async ({ page, app, server, user }) => {
    await recordTrip(server, user, { km: 3 });
    await app.open(user, '/trips');
    await page.getByTestId('trip-row').click();
    await expect(page.getByRole('slider')).toBeVisible();
    await app.setAirplaneMode(true);
    await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
    await expect(page.getByText('Kept on this device')).toBeVisible();
  });

  test('survives a restart', async ({ page }) => {
    await page.reload();

    await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(NOTE);
  });

  test('is sent on reconnecting, after its screen was left', async ({ page, app, server, user }) => {
    const failedSave = page.waitForEvent('requestfailed', (request) => request.method() === 'PATCH');
    await page.getByRole('button', { name: 'Back' }).click();
    await failedSave;

    await app.setAirplaneMode(false);

    await expect.poll(async () => (await getNewestTrip(server, user)).note).toBe(NOTE);
  });
});

test('scrolling loads older trips until the first one', async ({ page, app, server }) => {
  const user = await server.createUser({ cars: [{ historyDays: 50 }] });
  await app.open(user, '/trips');
  await page.getByTestId('trip-row').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('August 2026')).toBeAttached({ timeout: 500 });
  }).toPass();

  expect(await page.getByTestId('trip-row').count()).toBeLessThan(40);
});

test('on a tablet, deleting the selected trip shows the next one beside the list', async ({
  page,
  app,
  server,
  user,
}) => {
  await recordTrip(server, user, { km: 12 });
  await recordTrip(server, user, { km: 5 });
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.open(user, '/trips');
  const pane = page.getByTestId('trip-detail');
  await page.getByTestId('trip-row').filter({ hasText: '12.0 km' }).click();
  await expect(pane).toContainText('12.0 km');

  await pane.getByRole('button', { name: 'Delete trip' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByTestId('trip-row')).toHaveCount(1);
  await expect(pane).toContainText('5.0 km');
  await expect(page.getByRole('dialog')).toBeHidden();
});
