import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createMemoryApi } from '@dev/api';
import { addAlertRoutes, buildAlert } from '@dev/api/fixtures/alerts';
import { addCarRoutes, buildCar } from '@dev/api/fixtures/cars';
import { FakePush } from '@dev/standIns/FakePush';
import { renderApp } from '@dev/testing/renderApp';

import type { Alert } from '@/api/alerts/api';
import { useSelectedCarStore } from '@/store/selectedCar';

const SECOND_CAR_ID = 'second-car';

function launchApp(push: FakePush, pendingAlerts: Alert[] = []) {
  const api = createMemoryApi();
  addCarRoutes(api, [buildCar(), buildCar({ id: SECOND_CAR_ID, name: 'Comet' })]);
  addAlertRoutes(api, pendingAlerts);
  return renderApp({ api, adapters: { push } });
}

test.each([
  ['charge_finished', 'charge', 'Charging'],
  ['charge_interrupted', 'charge', 'Charging'],
  ['charge_no_power', 'charge', 'Charging'],
  ['not_plugged_in', 'charge', 'Car'],
  ['left_unlocked', 'security', 'Car'],
  ['window_open', 'security', 'Car'],
  ['low_tire_pressure', 'tires', 'Car'],
  ['low_battery', 'battery', 'Car'],
  ['software_update', 'software', 'Car'],
] as const)('%s becomes a %s notification that opens its car on the %s tab', async (type, category, tabName) => {
  const push = new FakePush();
  const { live } = await launchApp(push);
  await userEvent.press(await screen.findByRole('tab', { name: 'Trips' }));
  const alert = buildAlert({ type, category, carId: SECOND_CAR_ID });

  await act(() => live.emit('alert', alert));
  await waitFor(() => expect(push.shownAlerts).toMatchObject([{ category, title: alert.title, body: alert.body }]));
  await act(() => push.tapAlert(push.shownAlerts[0]!));

  expect(await screen.findByRole('tab', { name: tabName, selected: true })).toBeOnTheScreen();
  expect(useSelectedCarStore.getState().carId).toBe(SECOND_CAR_ID);
});

test.each([
  ['charge_finished', 'Charging'],
  ['left_unlocked', 'Car'],
] as const)('a tap on %s that launches the app opens its car on the %s tab', async (type, tabName) => {
  const push = new FakePush();
  push.tapAlert({ type, carId: SECOND_CAR_ID });

  await launchApp(push);

  expect(await screen.findByRole('tab', { name: tabName, selected: true })).toBeOnTheScreen();
  await waitFor(() => expect(useSelectedCarStore.getState().carId).toBe(SECOND_CAR_ID));
});

test('a launch without alerts does not ask for permission', async () => {
  const push = new FakePush('undetermined');

  await launchApp(push);
  await screen.findByRole('tab', { name: 'Car' });

  expect(push.promptCount).toBe(0);
});

test('the first alert asks for permission and is then shown', async () => {
  const push = new FakePush('undetermined');

  await launchApp(push, [buildAlert()]);

  await waitFor(() => expect(push.shownAlerts).toHaveLength(1));
  expect(push.tokens).toHaveLength(1);
});

test('a reconnection collects the alerts that the socket missed', async () => {
  const push = new FakePush();
  const { api, live } = await launchApp(push);
  await screen.findByRole('tab', { name: 'Car' });
  addAlertRoutes(api, [buildAlert()]);

  await act(() => live.emit('connect', undefined));

  await waitFor(() => expect(push.shownAlerts).toHaveLength(1));
});
