import type { AlertRules } from '@/api/alerts/api';

import { expect, test } from './support/fixtures';
import { allowNotifications, getNotifications } from './support/notifications';

test(
  'quiet hours hold an unlocked alert until 07:00, but not a charge interruption',
  { tag: '@acceptance' },
  async ({ page, app, server }) => {
    const user = await server.createUser({ cars: [{ name: 'Aurora', socPct: 50 }] });
    const notifications = getNotifications(page);
    await app.open(user, '/settings/alerts');
    await allowNotifications(page);
    const rulesSaved = page.waitForResponse((response) => response.request().method() === 'PUT');
    await page.getByRole('switch', { name: 'Hold alerts overnight' }).click();
    await rulesSaved;
    await expect(page.getByRole('button', { name: 'From, 22:00' })).toBeVisible();
    await page.getByRole('button', { name: 'Recent alerts' }).click();

    await server.advanceClock({ localTime: '22:50' });
    await server.triggerAlert(user.carId, 'left_unlocked');
    await expect(page.getByText('Held until 07:00')).toBeVisible();
    await expect(notifications).toHaveCount(0);

    await server.triggerAlert(user.carId, 'charge_interrupted');
    await expect(notifications).toHaveText([/Aurora stopped charging.*at 23:/]);

    await server.advanceClock({ localTime: '06:59' });
    await expect(notifications).toHaveCount(1);

    await server.advanceClock({ localTime: '07:00' });
    await expect(page.getByText('Delivered after quiet hours')).toBeVisible();
    await expect(notifications).toHaveText([/Aurora was left unlocked.*at 23:00/, /Aurora stopped charging/]);
  },
);

test('a tap on a notification opens its car', async ({ page, app, server }) => {
  const user = await server.createUser({ cars: [{ name: 'Aurora' }, { name: 'Comet' }] });
  await app.open(user, '/settings/alerts');
  await allowNotifications(page);
  await server.triggerAlert(user.cars[1]?.id ?? '', 'window_open');

  await getNotifications(page).getByText('Comet has a window open').click();

  await expect(page.getByRole('button', { name: 'Comet, switch car' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Car', exact: true })).toHaveAttribute('aria-selected', 'true');
});

test('a tap on a charge notification opens its session', async ({ page, app, server, user }) => {
  await app.open(user, '/settings');
  await page.getByRole('button', { name: /Alerts/ }).click();
  await allowNotifications(page);
  await server.triggerAlert(user.carId, 'charge_finished');

  await getNotifications(page).getByText('finished charging').click();

  await expect(page.getByRole('heading', { name: 'Session', exact: true })).toBeVisible();
  await expect(page).toHaveURL(/charges\/[0-9a-f-]{36}/);
});

test('an alert raised while the app is closed is shown at the next launch only', async ({
  page,
  app,
  server,
  user,
}) => {
  await app.open(user, '/alerts');
  await allowNotifications(page);
  await page.goto('/metadata.json');
  await server.triggerAlert(user.carId, 'low_tire_pressure');

  await page.goto('/alerts');
  await expect(page.getByText('Delivered', { exact: true })).toBeVisible();
  await expect(getNotifications(page)).toHaveText([/rear left tire/i]);

  await page.reload();
  await expect(page.getByText('Delivered', { exact: true })).toBeVisible();
  await expect(getNotifications(page)).toHaveCount(0);
});

test('an alert goes out by email when permission is denied', async ({ page, app, server, user }) => {
  await app.open(user, '/alerts');
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await server.triggerAlert(user.carId, 'left_unlocked');
  await expect(page.getByText('Not shown on a device')).toBeVisible();

  await server.advanceClock({ minutes: 3 });

  await expect
    .poll(async () => (await server.getEmails(user.email)).map(({ subject }) => subject))
    .toEqual([expect.stringContaining('was left unlocked')]);
  await page.reload();
  await expect(page.getByText('Sent by email')).toBeVisible();
});

test('turning quiet hours off shows a held alert', async ({ page, app, server }) => {
  const user = await server.createUser({ quietHours: { start: '13:00', end: '16:00' } });
  await app.open(user, '/settings/alerts');
  await allowNotifications(page);
  const acknowledged = page.waitForResponse(/acknowledgement/);
  await server.triggerAlert(user.carId, 'left_unlocked');
  await acknowledged;

  await page.getByRole('switch', { name: 'Hold alerts overnight' }).click();

  await expect(getNotifications(page)).toHaveText([/was left unlocked/], { timeout: 20_000 });
});

test('the highest tire threshold in psi is saved in bar', async ({ page, app, server }) => {
  const user = await server.createUser({ units: { distance: 'mi', temp: 'F', pressure: 'psi' } });
  await app.open(user, '/settings/alerts');
  const slider = page.getByRole('slider', { name: 'Low tire pressure below' });
  const width = (await slider.boundingBox())?.width ?? 0;

  await slider.click({ position: { x: width - 4, y: 22 } });

  await expect(slider).toHaveAttribute('aria-valuetext', /65\spsi/);
  await expect
    .poll(async () => (await server.sendApiRequest<AlertRules>(user, 'GET', '/alerts/rules')).lowTireBar)
    .toBeCloseTo(4.48);
});
