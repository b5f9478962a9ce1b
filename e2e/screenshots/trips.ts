import type { Page } from '@playwright/test';

import type { DevServer, DevUser } from '../support/DevServer';
import { expect, test } from '../support/fixtures';
import { getNewestTrip, recordTrip } from '../support/trips';

const NOTE = 'Picnic with the kids. Lost the signal in the Ridge tunnel.';

async function createUserWithTrips(server: DevServer): Promise<DevUser> {
  const user = await server.createUser({ cars: [{ historyDays: 21 }] });
  const commute = await getNewestTrip(server, user);
  await server.sendApiRequest(user, 'PATCH', `/trips/${commute.id}`, { tags: ['work'] });
  const outing = await recordTrip(server, user, {
    km: 62.4,
    destinationName: 'Pine Lake',
    outageSeconds: 180,
    outageAfterKm: 36,
  });
  await server.sendApiRequest(user, 'PATCH', `/trips/${outing.id}`, { tags: ['family'], note: NOTE });
  return user;
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 8, y: 8 } });
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('trip list, filter and export', async ({ page, app, server, capture }) => {
  await app.open(await createUserWithTrips(server), '/trips');
  await expect(page.getByText('family')).toBeVisible();
  await capture('trips', { isViewportOnly: true });

  await pressButton(page, 'Tag');
  await pressButton(page, 'This month');
  await pressButton(page, 'family');
  await page.getByRole('slider', { name: 'Minimum distance' }).click({ position: { x: 45, y: 22 } });
  await expect(page.getByText('Show 1 trip')).toBeVisible();
  await capture('trips-filter');

  await pressButton(page, 'Show 1 trip');
  await expect(page.getByTestId('trip-row')).toHaveCount(1);
  await capture('trips-filtered');

  await pressButton(page, 'Export trips');
  await expect(page.getByText('1 route, for map apps')).toBeVisible();
  await capture('trips-export');
  await closeSheet(page);

  await pressButton(page, 'Remove filter October 2026');
  await pressButton(page, 'All dates');
  await pressButton(page, 'Last month');
  await pressButton(page, 'No matching trips');
  await expect(page.getByText('No matching trips.')).toBeVisible();
  await capture('trips-no-match');

  await pressButton(page, 'Clear filters');
  await app.setAirplaneMode(true);
  await expect(page.getByText('Offline, last synced')).toBeVisible();
  await capture('trips-offline', { isViewportOnly: true });
});

test('trip detail', async ({ page, app, server, capture }) => {
  const user = await createUserWithTrips(server);
  await app.open(user, `/trips/${(await getNewestTrip(server, user)).id}`);
  await page.getByRole('slider').click({ position: { x: 80, y: 22 } });
  await capture('trip-detail');

  await pressButton(page, 'Add tag');
  await capture('trip-tags');
  await closeSheet(page);

  await pressButton(page, 'Delete trip');
  await capture('trip-delete');
  await closeSheet(page);

  await app.failRequests('/trips/*', 500);
  await page.getByRole('textbox', { name: 'Note' }).fill(`${NOTE} Back by six.`);
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await capture('trip-note-failed');
});

test('trip in progress, in miles', async ({ page, app, server, capture }) => {
  const user = await server.createUser({ units: { distance: 'mi', temp: 'F', pressure: 'psi' } });
  await recordTrip(server, user, { km: 8, destinationName: 'St. Catherine’s Hospital Visitor Parking' });
  await server.runSteps(user.carId, [{ step: 'drive', km: 14 }]);
  await app.open(user, '/trips');
  await expect(page.getByText('In progress')).toBeVisible();
  await capture('trips-in-progress');

  await page.getByText('In progress').click();
  await expect(page.getByRole('slider')).toBeVisible();
  await capture('trip-in-progress');
});

test('trip without location consent', async ({ page, app, server, capture }) => {
  const user = await server.createUser({
    consent: { location: false, trips: true, diagnostics: true, usage: false },
    home: null,
  });
  const trip = await recordTrip(server, user, { km: 12 });
  await app.open(user, `/trips/${trip.id}`);
  await expect(page.getByText('No coordinates are stored').last()).toBeVisible();
  await capture('trip-no-location');
});

test('unrecorded trip', async ({ page, app, server, user, capture }) => {
  await server.runSteps(user.carId, [
    { step: 'disconnect' },
    { step: 'drive', km: 18 },
    { step: 'park', minutes: 8 },
    { step: 'reconnect' },
    { step: 'sleep' },
    { step: 'wake' },
    { step: 'park', minutes: 6 },
  ]);
  await app.open(user, '/trips');
  await expect(page.getByText('Unrecorded drive')).toBeVisible();
  await capture('trips-unrecorded');

  await page.getByTestId('trip-row').click();
  await capture('trip-unrecorded');
});

test('empty, loading and failed list', async ({ page, app, user, capture }) => {
  await app.open(user, '/trips');
  await expect(page.getByText('No trips yet.')).toBeVisible();
  await capture('trips-empty');

  await app.holdRequests('/trips?*');
  await app.open(user, '/trips');
  await expect(page.getByRole('button', { name: 'All dates' })).toBeVisible();
  await capture('trips-loading');

  await app.failRequests('/trips?*', 500);
  await app.open(user, '/trips');
  await expect(page.getByText('Couldn’t load your trips')).toBeVisible();
  await capture('trips-error');
});

test('trip history off', async ({ page, app, server, capture }) => {
  await app.open(
    await server.createUser({ consent: { location: true, trips: false, diagnostics: true, usage: false } }),
    '/trips',
  );
  await expect(page.getByText('Trip history is off')).toBeVisible();
  await capture('trips-consent-off');
});

test('deleted trip', async ({ page, app, server, user, capture, allowConsoleError }) => {
  allowConsoleError(/status of 404/);
  const trip = await recordTrip(server, user, { km: 3 });
  await server.sendApiRequest(user, 'DELETE', `/trips/${trip.id}`);
  await app.open(user, `/trips/${trip.id}`);
  await expect(page.getByText('This trip is gone.')).toBeVisible();
  await capture('trip-deleted');
});
