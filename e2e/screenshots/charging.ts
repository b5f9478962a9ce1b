import { listCharges, pickValue, recordChargeAway, startChargeAt } from '../support/charges';
import { expect, test } from '../support/fixtures';

test('charging list and live charge', async ({ page, app, server, capture }) => {
  const user = await server.createUser({ cars: [{ historyDays: 21 }] });
  await server.runSteps(user.carId, [{ step: 'unplug' }, { step: 'setSoc', socPct: 50 }]);
  await recordChargeAway(server, user, 'Pine Lake', { kwh: 7.8, minutes: 66 });
  await server.runSteps(user.carId, [
    { step: 'drive', to: [48.1, 11.5] },
    { step: 'park', minutes: 6 },
  ]);
  await startChargeAt(server, user, '20:30', { toSoc: 80, minutes: 76 });
  await app.open(user, '/charges');
  await expect(page.getByText('Pine Lake')).toBeVisible();
  await capture('charging');

  await page.getByTestId('active-charge').click();
  await expect(page.getByRole('switch', { name: 'Show on Lock Screen' })).toBeChecked();
  await capture('charge-live');

  await app.setAirplaneMode(true);
  await server.advanceClock({ minutes: 20 });
  await expect(page.getByText(/^No new data/)).toBeVisible();
  await capture('charge-live-offline');
});

test('session detail', async ({ page, app, server, capture }) => {
  const user = await server.createUser({ cars: [{ socPct: 36 }] });
  const openNewestSession = async (): Promise<void> => {
    await app.open(user, `/charges/${(await listCharges(server, user)).items[0]?.id}`);
    await expect(page.getByText(/battery health|no power\./)).toBeVisible();
  };
  await startChargeAt(server, user, '20:00', { toSoc: 80 });
  await server.runSteps(user.carId, [{ step: 'unplug' }]);
  await openNewestSession();
  await capture('charge-detail');
  await app.open(user, '/charges');
  await expect(page.getByTestId('session-row')).toBeVisible();
  await capture('charging-finished');

  await server.runSteps(user.carId, [{ step: 'drive', km: 200 }]);
  await recordChargeAway(server, user, 'Northgate', { toSoc: 70, isDc: true });
  await openNewestSession();
  await capture('charge-detail-fast');
  await page.getByRole('button', { name: /^Edit cost/ }).click();
  await expect(page.getByText(/comes to/)).toBeVisible();
  await capture('charge-cost-editor');

  await server.runSteps(user.carId, [
    { step: 'drive', km: 40, destinationName: 'Pine Lake' },
    { step: 'charge', toSoc: 90, minutes: 20 },
    { step: 'disconnect' },
    { step: 'charge', toSoc: 90, minutes: 12 },
    { step: 'reconnect' },
    { step: 'charge', toSoc: 90, minutes: 20 },
    { step: 'interruptCharge' },
    { step: 'wait', minutes: 40 },
    { step: 'unplug' },
  ]);
  await openNewestSession();
  await capture('charge-detail-interrupted');

  await server.runSteps(user.carId, [
    { step: 'plugIn', hasPower: false },
    { step: 'wait', minutes: 8 },
    { step: 'unplug' },
  ]);
  await openNewestSession();
  await capture('charge-detail-no-power');

  await app.open(user, '/charges');
  await expect(page.getByTestId('session-row')).toHaveCount(4);
  await capture('charging-states');
});

test('charging placeholders', async ({ page, app, server, capture }) => {
  const user = await server.createUser({ tariffs: [] });
  await app.open(user, '/charges');
  await expect(page.getByText('Set your tariff')).toBeVisible();
  await capture('charging-empty');

  await app.holdRequests('/charges*');
  await app.open(user, '/charges');
  await expect(page.getByLabel('Loading')).toBeVisible();
  await capture('charging-loading');

  await app.failRequests('/charges*', 500);
  await app.open(user, '/charges');
  await expect(page.getByText('Couldn’t load your charges')).toBeVisible();
  await capture('charging-error');
});

test('tariff editor', async ({ page, app, user, capture }) => {
  await app.open(user, '/settings/tariffs');
  await page.getByRole('button', { name: 'Add season' }).click();
  await capture('tariffs');

  await pickValue(page, 'Start of window 2', 'Time', '20:00');
  await capture('tariffs-overlap');

  await pickValue(page, 'Start of window 2', 'Time', '21:00');
  await page.getByRole('button', { name: /^Window 1/ }).click();
  await page.getByRole('dialog').getByText('Weekdays').click();
  await capture('tariffs-window');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('tariffs-uncovered');

  await page.getByRole('tab', { name: /Winter/ }).click();
  await pickValue(page, 'First day', 'Date', '2028-09-15');
  await capture('tariffs-season');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await capture('tariffs-discard');
});

test('first tariff and home picker', async ({ page, app, server, capture }) => {
  await app.open(await server.createUser({ tariffs: [], home: null }), '/settings/tariffs');
  await page.getByRole('textbox', { name: 'Home price' }).fill('0,28');
  await capture('tariffs-flat');

  await page.getByRole('button', { name: 'Set home' }).click();
  await page.getByRole('button', { name: 'Use car’s position' }).click();
  await capture('home-picker');
});
