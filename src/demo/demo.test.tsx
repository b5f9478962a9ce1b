import { createMemorySurfaces } from '@dev/standIns/memorySurfaces';
import { renderApp } from '@dev/testing/renderApp';
import { fillField, pressButton } from '@dev/testing/userActions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';

import { openCheck } from '@/store/checkRequest';
import { useNoteDraftStore } from '@/store/noteDrafts';

import { loadDataset } from './dataset';

const READ_ONLY_MESSAGE = /The demo is read-only/;

async function openDemo(options = {}) {
  const testServices = await renderApp({ isSignedIn: false, ...options });
  await pressButton('Try demo car');
  await screen.findByText('You’re exploring a demo car');
  return testServices;
}

async function openTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

async function openNewestTrip() {
  await openTab('Trips');
  await userEvent.press((await screen.findAllByTestId('trip-row'))[0]!);
}

async function openActiveCharge() {
  await openTab('Charging');
  await userEvent.press(await screen.findByTestId('active-charge'));
  return screen.findByRole('switch', { name: 'Show on Lock Screen' });
}

it('sends no request and leaves the account’s cache empty', async () => {
  const { api, services } = await openDemo();

  await openNewestTrip();

  expect(await screen.findByRole('button', { name: 'Add tag' })).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
  expect(services.queryClient.getQueryCache().getAll()).toEqual([]);
});

it('returns to Welcome from the banner', async () => {
  await openDemo();

  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: 'Try demo car' })).toBeOnTheScreen();
  expect(screen.queryByText('You’re exploring a demo car')).toBeNull();
});

it('explains a refused note and keeps no draft of it', async () => {
  await openDemo();
  await openNewestTrip();

  await fillField('Note', 'My own words');

  expect(await screen.findByText(READ_ONLY_MESSAGE)).toBeOnTheScreen();
  expect(useNoteDraftStore.getState().drafts).toEqual({});
});

it('explains that exporting needs an account', async () => {
  await openDemo();
  await openTab('Trips');

  await pressButton('Export trips');
  await pressButton(/Export as CSV/);

  expect(await screen.findByText(/Exporting needs an account/)).toBeOnTheScreen();
});

it('starts no Live Activity for the active charge', async () => {
  const externalSurfaces = createMemorySurfaces();
  await openDemo({ adapters: { externalSurfaces } });

  const lockScreenSwitch = await openActiveCharge();

  expect(lockScreenSwitch).toBeDisabled();
  expect(await externalSurfaces.chargeActivities.listRunning()).toEqual([]);
});

it('does not store the demo car as the selected car', async () => {
  await openDemo();

  await openActiveCharge();

  expect(await AsyncStorage.getItem('selectedCar')).not.toContain(loadDataset().logbook.car.id);
});

it('answers a check about the demo car', async () => {
  await openDemo();

  await act(() => openCheck({ topic: 'battery' }));

  expect(await screen.findByText(/^Demo car is charging\. Just now it was at \d+%/)).toBeOnTheScreen();
});
