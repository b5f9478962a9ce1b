import { act, screen, userEvent, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createMemoryApi } from '@dev/api';
import { addTripRoutes, buildTrip } from '@dev/api/fixtures/trips';
import { renderScreen } from '@dev/testing/renderScreen';

import { TripsScreen } from './TripsScreen';

beforeAll(() => Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } }));

async function renderTrips() {
  const api = createMemoryApi();
  const trips = [buildTrip(), buildTrip({ id: 'trip-2', endAddr: 'Work' })];
  addTripRoutes(api, trips);
  return { ...(await renderScreen(<TripsScreen />, { api })), trips };
}

async function getPane() {
  return within(await screen.findByTestId('trip-detail'));
}

test('pressing a row shows that trip beside the list', async () => {
  const { getCurrentRoute } = await renderTrips();

  await userEvent.press(await screen.findByText('Home → Work'));

  expect((await getPane()).getByText('Home → Work')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('Screen');
});

test('a new trip does not replace the one in the pane', async () => {
  const { services, trips } = await renderTrips();
  await getPane();

  trips.unshift(buildTrip({ id: 'trip-3', endAddr: 'Northgate' }));
  await act(() => services.queryClient.invalidateQueries());

  await screen.findByText('Home → Northgate');
  expect((await getPane()).getByText('Home → Pine Lake')).toBeOnTheScreen();
});
