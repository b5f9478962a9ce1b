import { act, screen, userEvent } from '@testing-library/react-native';

import { createMemoryApi } from '@dev/api';
import { addAlertRoutes, buildAlert } from '@dev/api/fixtures/alerts';
import { renderScreen } from '@dev/testing/renderScreen';
import { pressButton } from '@dev/testing/userActions';

import type { Alert } from '@/api/alerts/api';

import { RecentAlertsScreen } from './RecentAlertsScreen';

const QUIET_END = '2026-10-03T05:00:00Z';

function renderAlerts(alerts: Alert[]) {
  const api = createMemoryApi();
  addAlertRoutes(api, alerts);
  return renderScreen(<RecentAlertsScreen />, { api, routes: ['Tabs'] });
}

test('shows a skeleton while the alerts load', async () => {
  const api = createMemoryApi();
  api.on('get', '/alerts', () => new Promise(() => undefined));

  await renderScreen(<RecentAlertsScreen />, { api });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('says when there are no alerts', async () => {
  await renderAlerts([]);

  expect(await screen.findByText('No alerts yet.')).toBeOnTheScreen();
});

test('reports a failed request', async () => {
  const api = createMemoryApi();
  api.fail('get', '/alerts', 500);

  await renderScreen(<RecentAlertsScreen />, { api });

  expect(await screen.findByText('Couldn’t load your alerts')).toBeOnTheScreen();
});

test('keeps the loaded alerts while offline', async () => {
  const { api, services } = await renderAlerts([buildAlert()]);
  await screen.findByText('Aurora was left unlocked');
  api.failAll('offline');

  await act(() => services.queryClient.invalidateQueries());

  expect(screen.getByText('Aurora was left unlocked')).toBeOnTheScreen();
  expect(screen.queryByText('Couldn’t load your alerts')).not.toBeOnTheScreen();
});

test.each([
  ['deferred', QUIET_END, 'Held until 07:00'],
  ['sent', null, 'Not shown on a device'],
  ['acknowledged', null, 'Delivered'],
  ['acknowledged', QUIET_END, 'Delivered after quiet hours'],
  ['emailed', null, 'Sent by email'],
] as const)('the state %s with deferredUntil %s reads "%s"', async (deliveryState, deferredUntil, expectedText) => {
  await renderAlerts([buildAlert({ deliveryState, deferredUntil })]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('groups alerts by day in the time zone of the account', async () => {
  await renderAlerts([buildAlert({ at: '2026-10-01T22:30:00Z' }), buildAlert({ id: '2', at: '2026-10-01T21:30:00Z' })]);

  expect(await screen.findByText('Today')).toBeOnTheScreen();
  expect(screen.getByText('Thu, Oct 1')).toBeOnTheScreen();
});

test('loads older alerts on request', async () => {
  await renderAlerts(Array.from({ length: 21 }, (_, index) => buildAlert({ id: `${index}`, title: `Alert ${index}` })));

  await pressButton('Show older alerts');

  expect(await screen.findByText('Alert 20')).toBeOnTheScreen();
});

test('a row opens the car of its alert', async () => {
  const alert = buildAlert();
  const { getCurrentRoute } = await renderAlerts([alert]);

  await userEvent.press(await screen.findByText(alert.title));

  expect(getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Car', params: { car: alert.carId } } });
});
