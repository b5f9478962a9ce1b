import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createMemoryApi } from '@dev/api';
import { addAlertRoutes, buildAlert } from '@dev/api/fixtures/alerts';
import { addCarRoutes, buildCar } from '@dev/api/fixtures/cars';
import { addChargeRoutes, buildCharge } from '@dev/api/fixtures/charges';
import { FakePush } from '@dev/standIns/FakePush';
import { renderApp } from '@dev/testing/renderApp';

import type { Alert } from '@/api/alerts/api';
import { useSelectedCarStore } from '@/store/selectedCar';

const SECOND_CAR_ID = 'second-car';
const charge = buildCharge({ carId: SECOND_CAR_ID });

function launchApp(push: FakePush, pendingAlerts: Alert[] = []) {
  const api = createMemoryApi();
  addCarRoutes(api, [buildCar(), buildCar({ id: SECOND_CAR_ID, name: 'Comet' })]);
  addChargeRoutes(api, { charges: [charge] });
  addAlertRoutes(api, pendingAlerts);
  return renderApp({ api, adapters: { push } });
}

const CAR_TAB = ['tab', { name: 'Car', selected: true }] as const;
const SESSION_HEADING = ['heading', { name: 'Session' }] as const;

test.each([
  ['charge_finished', 'charge', charge.id, SESSION_HEADING],
  ['charge_interrupted', 'charge', charge.id, SESSION_HEADING],
  ['charge_no_power', 'charge', charge.id, SESSION_HEADING],
  ['not_plugged_in', 'charge', null, CAR_TAB],
  ['left_unlocked', 'security', null, CAR_TAB],
  ['window_open', 'security', null, CAR_TAB],
  ['low_tire_pressure', 'tires', null, CAR_TAB],
  ['low_battery', 'battery', null, CAR_TAB],
  ['software_update', 'software', null, CAR_TAB],
] as const)(
  '%s becomes a %s notification that opens its car and screen',
  async (type, category, chargeId, [role, options]) => {
    const push = new FakePush();
    const { live } = await launchApp(push);
    await userEvent.press(await screen.findByRole('tab', { name: 'Trips' }));
    const alert = buildAlert({ type, category, chargeId, carId: SECOND_CAR_ID });

    await act(() => live.emit('alert', alert));
    await waitFor(() => expect(push.shownAlerts).toMatchObject([{ category, title: alert.title, body: alert.body }]));
    await act(() => push.tapAlert(push.shownAlerts[0]!));

    expect(await screen.findByRole(role, options)).toBeOnTheScreen();
    expect(useSelectedCarStore.getState().carId).toBe(SECOND_CAR_ID);
  },
);

test.each([
  [charge.id, SESSION_HEADING],
  [null, CAR_TAB],
] as const)(
  'a tap with chargeId %s that launches the app opens its car and screen',
  async (chargeId, [role, options]) => {
    const push = new FakePush();
    push.tapAlert({ carId: SECOND_CAR_ID, chargeId });

    await launchApp(push);

    expect(await screen.findByRole(role, options)).toBeOnTheScreen();
    await waitFor(() => expect(useSelectedCarStore.getState().carId).toBe(SECOND_CAR_ID));
  },
);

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
