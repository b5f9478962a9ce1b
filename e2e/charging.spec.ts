import { pickValue, recordChargeAway, startChargeAt } from './support/charges';
import { expect, test } from './support/fixtures';

test(
  '10 kWh from 20:00 to 22:00, at 0.40 until 21:00 and 0.20 afterwards, costs 3.00',
  { tag: '@acceptance' },
  async ({ page, app, server }) => {
    const user = await server.createUser({ tariffs: [], cars: [{ socPct: 40 }] });
    await app.open(user, '/charges');
    await page.getByRole('button', { name: 'Tariffs' }).click();
    await page.getByText('Time of use').click();
    await page.getByRole('textbox', { name: 'Price of window 1' }).fill('0,20');
    await page.getByRole('textbox', { name: 'Price of window 2' }).fill('0.40');
    await expect(page.getByRole('img', { name: /Peak 17:00 to 21:00/ })).toBeVisible();
    await page.getByRole('button', { name: 'Save tariff' }).click();
    await expect(page.getByText('Tariff saved')).toBeVisible();

    await startChargeAt(server, user, '20:00', { kw: 5, minutes: 60 });
    await page.getByTestId('active-charge').click();
    await expect(page.getByTestId('live-tiles')).toContainText(/5\.0\s*kW.*5\.0\s*kWh.*€2\.00/);
    await server.runSteps(user.carId, [{ step: 'charge', kwh: 5, minutes: 60 }, { step: 'unplug' }]);

    await expect(page.getByTestId('session-cost')).toContainText('€3.00');
    await expect(page.getByTestId('cost-breakdown')).toContainText('Peak · 20:00–21:005.00 kWh × €0.40€2.00');
    await expect(page.getByTestId('cost-breakdown')).toContainText('Off-peak · 21:00–22:005.00 kWh × €0.20€1.00');
  },
);

test(
  'a session without a tariff shows "Set a tariff", and adding one fills in its cost',
  { tag: '@acceptance' },
  async ({ page, app, server }) => {
    const user = await server.createUser({ tariffs: [], cars: [{ socPct: 40 }] });
    await server.runSteps(user.carId, [{ step: 'charge', kwh: 10, minutes: 60 }, { step: 'unplug' }]);
    await app.open(user, '/charges');

    await page.getByRole('button', { name: 'Set a tariff' }).click();
    await page.getByRole('textbox', { name: 'Home price' }).fill('0,30');
    await page.getByRole('button', { name: 'Currency' }).click();
    await page.getByRole('radio', { name: 'British pound' }).click();
    await page.getByRole('button', { name: 'Save tariff' }).click();

    await expect(page.getByTestId('session-row')).toContainText('£3.00');
    await expect(page.getByText('Set a tariff')).toBeHidden();
  },
);

test('the live view catches up after an outage', async ({ page, app, server }) => {
  const user = await server.createUser({ cars: [{ socPct: 40 }] });
  await startChargeAt(server, user, '22:00', { kw: 10, minutes: 30 });
  await app.open(user);
  await page.getByRole('button', { name: /Live charge/ }).click();
  await expect(page.getByRole('switch', { name: 'Show on Lock Screen' })).toBeChecked();

  await app.setAirplaneMode(true);
  await server.runSteps(user.carId, [{ step: 'charge', kw: 10, minutes: 30 }]);
  await expect(page.getByTestId('live-tiles')).toContainText(/5\.0\s*kWh.*30 min ago · cache/);
  await app.setAirplaneMode(false);

  await expect(page.getByTestId('live-tiles')).toContainText(/10\.0\s*kWh.*€2\.00.*just now · stream/i);
});

test('a receipt total replaces the fast-charger rate until it is reset', async ({ page, app, server }) => {
  const user = await server.createUser({ cars: [{ socPct: 30 }] });
  await recordChargeAway(server, user, 'Northgate', { kwh: 20, minutes: 15, isDc: true });
  await app.open(user, '/charges');
  await page.getByText('Northgate').click();

  await page.getByRole('button', { name: 'Edit cost, €0.55' }).click();
  await page.getByRole('dialog').getByText('Receipt total').click();
  await page.getByRole('textbox', { name: 'Receipt total' }).fill('9,50');
  await page.getByRole('button', { name: 'Save cost' }).click();
  await expect(page.getByTestId('session-cost')).toContainText('€9.50');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: 'Edit cost, €9.50' }).click();
  await page.getByRole('button', { name: 'Reset cost' }).click();
  await expect(page.getByTestId('session-cost')).toContainText('€11.00');
});

test('a seasonal tariff saved with "Keep past costs" prices only later sessions', async ({ page, app, server }) => {
  const user = await server.createUser({ cars: [{ socPct: 40 }] });
  await server.runSteps(user.carId, [{ step: 'charge', kwh: 10, minutes: 60 }, { step: 'unplug' }]);
  await app.open(user, '/settings/tariffs');

  await page.getByRole('button', { name: 'Add season' }).click();
  await page.getByRole('textbox', { name: 'Price of window 2' }).fill('-0,05');
  await pickValue(page, 'End of window 1', 'Time', '21:30');
  await expect(page.getByRole('button', { name: 'Save tariff' })).toBeDisabled();
  await pickValue(page, 'Start of window 2', 'Time', '21:30');
  await page.getByRole('switch', { name: 'Keep past costs' }).click();
  await page.getByRole('button', { name: 'Save tariff' }).click();
  await expect(page.getByText('Tariff saved')).toBeVisible();
  await startChargeAt(server, user, '22:00', { kwh: 10, minutes: 60 });
  await server.runSteps(user.carId, [{ step: 'unplug' }]);

  await app.openTab('Charging');
  await expect(page.getByTestId('session-row').filter({ hasText: '-€0.50' })).toBeVisible();
  await expect(page.getByTestId('session-row').filter({ hasText: '€2.00' })).toBeVisible();
});

test('the tariff editor leads to the home picker, which takes the device location', async ({ page, app, server }) => {
  const user = await server.createUser({ home: null });
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 48.2, longitude: 11.6, accuracy: 10 });
  await app.open(user, '/settings/tariffs');

  await page.getByRole('button', { name: 'Set home' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('button', { name: 'Save home' }).click();

  await expect(page.getByRole('button', { name: 'Save tariff' })).toBeVisible();
  await expect(page.getByText('Home charging needs a home location')).toBeHidden();
  expect(await server.sendApiRequest(user, 'GET', '/account')).toMatchObject({ home: { lat: 48.2, lon: 11.6 } });
});
