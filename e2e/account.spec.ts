import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { Car } from '@/api/cars/api';

import { runBillingCommand } from './support/billing';
import { expect, test } from './support/fixtures';
import { linkCars, listConfiguredVins, signInWithTesla } from './support/tesla';
import { recordTrip } from './support/trips';

const METRIC_FIGURE = /\d\s?(km|Wh\/km|°C|bar)\b/;

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).click();
}

async function downloadExport(page: Page, buttonName: string): Promise<{ name: string; content: Buffer }> {
  const downloadStarted = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadStarted;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

async function expectImperialScreen(page: Page, expectedFigures: RegExp[]): Promise<void> {
  for (const figure of expectedFigures) {
    await expect(page.getByText(figure).filter({ visible: true }).last()).toBeVisible();
  }
  await expect(page.getByText(METRIC_FIGURE)).toHaveCount(0);
}

async function giveConsentAndStartTrial(page: Page): Promise<void> {
  await pressButton(page, 'Allow all');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start free trial');
}

function readOfflineCopy(page: Page): Promise<string | null> {
  return page.evaluate(() => localStorage.getItem('offlineCopy'));
}

test('a new user gets from Welcome to a recorded trip', async ({ page, app, server }) => {
  await page.goto('/');
  await app.signIn('new@example.com');
  await giveConsentAndStartTrial(page);
  await linkCars(page, 'new@example.com', ['Aurora']);
  const token = (await page.evaluate(() => localStorage.getItem('sessionToken'))) ?? '';
  const { items } = await server.sendApiRequest<{ items: Car[] }>({ token }, 'GET', '/cars');

  await server.runSteps(items[0]!.id, [
    { step: 'drive', km: 12 },
    { step: 'park', minutes: 6 },
  ]);

  await app.openTab('Trips');
  // The browser's region is the United Kingdom, whose distances are in miles.
  await expect(page.getByText(/7\.5\smi/).first()).toBeVisible();
});

test('onboarding resumes at the same step after a restart', async ({ page, app, server }) => {
  await app.open(await server.createUser({ consent: null, subscription: null, home: null, cars: [] }));

  for (const [heading, action] of [
    ['Your data, your choice', 'Continue'],
    ['7 days free', 'Start free trial'],
  ] as const) {
    await page.reload();
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await pressButton(page, action);
    await expect(page.getByRole('heading', { name: heading })).toBeHidden();
  }
  await page.reload();

  await expect(page.getByRole('button', { name: 'Continue with Tesla' })).toBeVisible();
});

test(
  'imperial units convert all screens, and the export stays metric',
  { tag: '@acceptance' },
  async ({ page, app, server, user }) => {
    await recordTrip(server, user, { km: 12 });
    await server.runSteps(user.carId, [{ step: 'charge', kwh: 10, minutes: 60 }, { step: 'unplug' }]);
    await app.open(user, '/settings');

    await page.getByRole('combobox', { name: 'Distance' }).selectOption('mi');
    await page.getByRole('combobox', { name: 'Temperature' }).selectOption('F');
    await page.getByRole('combobox', { name: 'Pressure' }).selectOption('psi');

    await app.openTab('Car');
    await expectImperialScreen(page, [/\d\smi\b/, /\d\spsi/]);
    await app.openTab('Charging');
    await expectImperialScreen(page, [/10\.0\skWh/]);
    await app.openTab('Insights');
    await expectImperialScreen(page, [/\d\smi\b/]);
    await app.openTab('Trips');
    await page.getByRole('button', { name: /7\.5\smi/ }).click();
    await expectImperialScreen(page, [/\d\smph/, /\d\sWh\/mi/, /\d\s?°F/]);
    await pressButton(page, 'Back');

    await app.openTab('Settings');
    await pressButton(page, 'Export as JSON');
    const exported = JSON.parse((await downloadExport(page, 'Create JSON file')).content.toString());
    expect(exported.units).toMatchObject({ distance: 'km', temperature: '°C', pressure: 'bar' });
    expect(exported.trips).toMatchObject([{ distanceKm: expect.closeTo(12, 1) }]);
  },
);

test(
  'after deleting the account, signing in finds no data and the cars are unlinked',
  { tag: '@acceptance' },
  async ({ page, app, server }) => {
    const user = await server.createUser({ cars: [] });
    await app.open(user);
    await linkCars(page, user.email, ['Aurora', 'Comet']);
    const { items } = await server.sendApiRequest<{ items: Car[] }>(user, 'GET', '/cars');
    await recordTrip(server, { ...user, carId: items[0]!.id }, { km: 12 });
    const listOwnConfiguredVins = async () =>
      (await listConfiguredVins(server)).filter((vin) => items.some((car) => car.vin === vin));
    await expect.poll(listOwnConfiguredVins).toHaveLength(2);

    await app.openTab('Settings');
    await pressButton(page, 'Delete account');
    await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
    await pressButton(page, 'Delete account');

    await expect(page.getByText('Your account is deleted.')).toBeVisible();
    await expect.poll(listOwnConfiguredVins, { timeout: 30_000 }).toEqual([]);
    expect((await readOfflineCopy(page)) ?? '').not.toContain('Aurora');
    await app.signIn(user.email);
    await giveConsentAndStartTrial(page);
    await signInWithTesla(page, user.email);
    await expect(page.getByRole('checkbox', { name: 'Comet' })).not.toBeChecked();
    await page.getByRole('checkbox', { name: 'Aurora' }).click();
    await pressButton(page, 'Link 1 car');
    await app.openTab('Trips');
    await expect(page.getByText('No trips yet.')).toBeVisible();
  },
);

test('an expired account can export its data from the Paywall', async ({ page, app, server }) => {
  await app.open(await server.createUser({ subscription: 'expired' }));
  await pressButton(page, 'Account and data');
  await pressButton(page, 'Export as CSV');

  const { name, content } = await downloadExport(page, 'Create ZIP of CSV files');

  expect(name).toBe('joulebook-export-2026-10-14.zip');
  expect(content.subarray(0, 2).toString()).toBe('PK');
  expect(content.includes('units.csv')).toBe(true);
});

test('a purchase after an expiry brings the tabs back', async ({ page, app, user }) => {
  await app.open(user, '/settings');
  await expect(page.getByText(user.email)).toBeVisible();
  await runBillingCommand(page, 'expireSubscription');
  await expect(page.getByText('Recording continues until 13 Nov 2026')).toBeVisible();

  await pressButton(page, 'Subscribe');

  await app.openTab('Settings');
  await expect(page.getByText('Yearly plan · until 14 Oct 2027')).toBeVisible();
});

test('turning location off removes the routes from the offline copy', async ({ page, app, server, user }) => {
  const trip = await recordTrip(server, user, { km: 12 });
  await app.open(user, `/trips/${trip.id}`);
  await expect(page.getByRole('img', { name: 'Map of the route' })).toBeVisible();
  await expect.poll(() => readOfflineCopy(page)).toMatch(/"lat":\d/);
  await pressButton(page, 'Back');
  await app.openTab('Settings');
  await pressButton(page, 'Consent');

  await page.getByRole('switch', { name: 'Location' }).click();
  await pressButton(page, 'Turn off and erase');

  await expect.poll(() => readOfflineCopy(page)).not.toMatch(/"lat":\d/);
});
