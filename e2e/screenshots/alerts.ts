import { expect, test } from '../support/fixtures';
import { allowNotifications, getNotifications } from '../support/notifications';

const quietHours = { start: '22:00', end: '07:00' };

test('alert settings', async ({ page, app, server, capture }) => {
  await app.open(await server.createUser({ quietHours }), '/settings/alerts');
  await page.getByRole('switch', { name: 'Software' }).click();
  await capture('alerts-permission');

  await allowNotifications(page);
  await capture('alerts');

  await page.getByRole('button', { name: 'Alert types' }).click();
  await page.getByRole('switch', { name: 'No power' }).click();
  await capture('alerts-types');
});

test('alert settings without permission or consent', async ({ page, app, server, capture }) => {
  const units = { distance: 'mi', temp: 'F', pressure: 'psi' } as const;
  const consent = { location: false, trips: true, diagnostics: false, usage: false };
  await app.open(await server.createUser({ units, consent, home: null }), '/settings/alerts');
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await capture('alerts-denied');

  await app.failRequests('/alerts/rules', 500);
  await page.getByRole('switch', { name: 'Security' }).click();
  await expect(page.getByText('Couldn’t save that change')).toBeVisible();
  await capture('alerts-save-error');
});

test('alert settings without a response', async ({ page, app, user, capture }) => {
  await app.holdRequests('/alerts/rules');
  await app.open(user, '/settings/alerts');
  await allowNotifications(page);
  await capture('alerts-loading');
});

test('recent alerts', async ({ page, app, server, capture }) => {
  const user = await server.createUser({ quietHours, cars: [{ name: 'Aurora' }] });
  await app.open(user, '/alerts');
  await allowNotifications(page);
  await expect(page.getByText('No alerts yet.')).toBeVisible();
  await capture('recent-alerts-empty');

  await page.goto('/metadata.json');
  await server.triggerAlert(user.carId, 'charge_finished');
  await server.advanceClock({ minutes: 3 });
  await server.triggerAlert(user.carId, 'software_update');
  await server.advanceClock({ days: 2 });
  await page.goto('/alerts');
  await server.triggerAlert(user.carId, 'low_tire_pressure');
  await server.advanceClock({ localTime: '22:50' });
  await server.triggerAlert(user.carId, 'left_unlocked');
  await expect(page.getByText('Held until 07:00')).toBeVisible();
  await expect(getNotifications(page)).toHaveCount(1);
  await capture('notification');

  await page.getByRole('button', { name: 'Dismiss notification' }).click();
  await capture('recent-alerts');
});
