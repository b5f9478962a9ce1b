import { readFile } from 'node:fs/promises';

import type { Car } from '@/api/cars/api';

import { recordCharge } from './support/battery';
import { expect, test } from './support/fixtures';
import { recordTrip } from './support/trips';

const CAPACITY_KWH = 70;
const PNG_WIDTH_OFFSET = 16;

test(
  'battery health appears with the third reliable estimate',
  { tag: '@acceptance' },
  async ({ page, app, server }) => {
    const user = await server.createUser({ cars: [{ capacityKwh: CAPACITY_KWH }] });
    const { items } = await server.sendApiRequest<{ items: [Car] }>(user, 'GET', '/cars');
    const health = page.getByTestId('battery-health');
    await recordCharge(server, user, 30);
    await recordCharge(server, user, 35);
    await app.open(user, '/insights');
    await page.getByRole('button', { name: 'Collecting data' }).click();
    await expect(page.getByText('Collecting data (2/3 charges)')).toBeVisible();
    await expect(health).toBeHidden();

    await server.advanceClock({ days: 20 });
    await recordCharge(server, user, 25);

    await expect(health).toBeVisible();
    const expectedHealthPct = (100 * CAPACITY_KWH) / items[0].nominalCapacityKwh;
    expect(Math.abs(parseFloat(await health.innerText()) - expectedHealthPct)).toBeLessThan(2);
  },
);

test('a corrected capacity when new changes battery health', async ({ page, app, server }) => {
  const user = await server.createUser({ cars: [{ capacityKwh: CAPACITY_KWH }] });
  for (const startSocPct of [20, 25, 30]) await recordCharge(server, user, startSocPct);
  await app.open(user, '/battery');

  await page.getByRole('button', { name: 'Capacity when new' }).click();
  await page.getByRole('textbox', { name: 'Usable capacity' }).fill('140,0');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByTestId('battery-health')).toHaveText(/^(49|50)\.\d/);
});

test('a new zone changes the split of home energy', async ({ page, app, server, user }) => {
  await recordCharge(server, user, 30);
  await app.open(user, '/insights');

  await page.getByRole('button', { name: 'Grid zone' }).click();
  await page.getByRole('button', { name: 'Norway' }).click();

  await expect(page.getByRole('button', { name: 'Grid zone: Norway' })).toBeVisible();
  await expect(page.getByRole('img', { name: /Hydro (8|9)\d%/ })).toBeVisible();
});

test('the recap of a finished month is shared as a PNG without locations', async ({ page, app, server, user }) => {
  await recordTrip(server, user, { km: 40, destinationName: 'Pine Lake' });
  await server.advanceClock({ days: 20 });
  await app.open(user, '/insights');
  await page.getByRole('button', { name: 'October recap' }).click();
  const card = page.getByTestId('recap-card');
  await expect(card).toContainText('40 km');
  await expect(card).not.toContainText(/Pine Lake|Home/);

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share as image' }).click();

  const download = await downloadEvent;
  const image = await readFile(await download.path());
  expect(download.suggestedFilename()).toBe('joulebook-recap-2026-10.png');
  expect(image.toString('latin1', 1, 4)).toBe('PNG');
  expect(image.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(
    await card.evaluate((element) => element.clientWidth * devicePixelRatio),
  );
});
