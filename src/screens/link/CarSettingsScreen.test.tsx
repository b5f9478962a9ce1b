import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { queryKeys } from '@/api/queryKeys';
import type { CarLink } from '@/api/tesla/api';
import { createMemoryApi } from '@dev/api';
import { buildCar, TEST_CAR_ID } from '@dev/api/fixtures/cars';
import { addTeslaRoutes, buildCarLink } from '@dev/api/fixtures/tesla';
import { renderScreen } from '@dev/testing/renderScreen';
import { pressButton } from '@dev/testing/userActions';

import { CarSettingsScreen } from './CarSettingsScreen';
import { CarsMenuGroup } from './CarsMenuGroup';

function renderCarSettings(link: CarLink = buildCarLink()) {
  const api = createMemoryApi();
  addTeslaRoutes(api, { cars: [buildCar()], links: [link] });
  return renderScreen(CarSettingsScreen, { api, params: { carId: TEST_CAR_ID }, routes: ['LinkCar'] });
}

test.each([
  ['pending', 'Connecting'],
  ['key_missing', 'Needs the virtual key'],
  ['key_limit_reached', 'No room for the virtual key'],
  ['streaming_disabled', 'Data streaming is off'],
  ['max_configs', 'Too many apps use this car'],
  ['rejected', 'Tesla hasn’t set this car up'],
  ['not_in_account', 'No longer in your Tesla account'],
  ['unlinked', 'Linked to another account'],
  ['subscription_lapsed', 'Recording is paused'],
  ['token_expired', 'Aurora’s link has expired'],
] as const)('explains the status %s', async (status, expectedText) => {
  await renderCarSettings(buildCarLink({ status }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('says when Tesla withholds the location', async () => {
  await renderCarSettings(buildCarLink({ isLocationScopeMissing: true }));

  expect(await screen.findByText('Tesla isn’t sharing location')).toBeOnTheScreen();
});

test('opens Reconnect for an expired link', async () => {
  const { getCurrentRoute } = await renderCarSettings(buildCarLink({ status: 'token_expired' }));
  await screen.findByText('Aurora’s link has expired');

  await userEvent.press(screen.getAllByRole('button', { name: 'Reconnect' })[0]!);

  expect(getCurrentRoute()).toMatchObject({ name: 'LinkCar', params: { carId: TEST_CAR_ID } });
});

test('shows the car as linked once the key is added', async () => {
  const link = buildCarLink({ status: 'key_missing' });
  await renderCarSettings(link);
  await pressButton('Add key');
  link.status = 'active';

  await pressButton('Check again');

  expect(await screen.findByText('Linked')).toBeOnTheScreen();
});

test('says what is erased before removing anything', async () => {
  const { api } = await renderCarSettings();

  await pressButton(/Remove car/);

  expect(await screen.findByText(/trips, charging sessions, battery history and alerts are erased/)).toBeOnTheScreen();
  expect(api.getRequests('delete', '/cars/{car_id}')).toEqual([]);
});

test('removes the car and its local copy', async () => {
  const { services, getCurrentRoute } = await renderCarSettings();
  const tripsKey = queryKeys.logbook(TEST_CAR_ID, 'trips');
  services.queryClient.setQueryData(tripsKey, []);

  await pressButton(/Remove car/);
  await pressButton('Remove and erase');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
  expect(services.queryClient.getQueryData(queryKeys.cars)).toEqual([]);
  expect(services.queryClient.getQueryData(tripsKey)).toBeUndefined();
});

test('keeps the car when the removal fails', async () => {
  const { api, getCurrentRoute } = await renderCarSettings();
  api.fail('delete', '/cars/{car_id}', 'offline');

  await pressButton(/Remove car/);
  await pressButton('Remove and erase');

  expect(await screen.findByText(/offline|connection/i)).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('Screen');
});

test("the cars group opens a car's settings", async () => {
  const { getCurrentRoute } = await renderScreen(<CarsMenuGroup />, { routes: ['CarSettings'] });
  await screen.findByText('1 of 5');

  await pressButton(/Aurora/);

  expect(getCurrentRoute()).toMatchObject({ name: 'CarSettings', params: { carId: TEST_CAR_ID } });
});
