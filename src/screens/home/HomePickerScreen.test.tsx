import { screen, waitFor } from '@testing-library/react-native';

import { createMemoryApi, type MemoryApi } from '@dev/api';
import { addAccountRoutes } from '@dev/api/fixtures/account';
import { addSnapshotRoutes } from '@dev/api/fixtures/snapshots';
import { DEVICE_POSITION, FakeLocation } from '@dev/standIns/FakeLocation';
import { renderScreen } from '@dev/testing/renderScreen';
import { pressButton } from '@dev/testing/userActions';

import { HomeCard } from './HomeCard';
import { HomePickerScreen } from './HomePickerScreen';

const NO_LOCATION_CONSENT = { home: null, consent: { location: false, trips: true, diagnostics: true, usage: false } };

let api: MemoryApi;

beforeEach(() => {
  api = createMemoryApi();
});

function renderPicker(location = new FakeLocation()) {
  return renderScreen(<HomePickerScreen />, { api, adapters: { location } });
}

async function saveHome() {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save home' })).toBeEnabled());
  await pressButton('Save home');
}

function getAccountUpdates() {
  return api.getRequests('patch', '/account').map(({ body }) => body);
}

describe('picker', () => {
  test('it saves the location of the device and closes', async () => {
    const { getCurrentRoute } = await renderPicker();

    await pressButton('Use my location');
    await saveHome();

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
    expect(getAccountUpdates()).toEqual([{ home: DEVICE_POSITION }]);
  });

  test('it saves the position of the car', async () => {
    addSnapshotRoutes(api, { lat: 47.5, lon: 8.7 });
    await renderPicker();

    await pressButton('Use car’s position');
    await saveHome();

    await screen.findByText('Home saved');
    expect(getAccountUpdates()).toEqual([{ home: { lat: 47.5, lon: 8.7 } }]);
  });

  test.each([
    ['a denied permission', 'denied' as const, /isn’t allowed/],
    ['a missing position', new Error('Location services are disabled'), /Couldn’t find your location/],
  ])('%s is explained, and nothing can be saved', async (_, result, message) => {
    await renderPicker(new FakeLocation(result));

    await pressButton('Use my location');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save home' })).toBeDisabled();
  });

  test('a location less precise than the circle comes with a warning', async () => {
    await renderPicker(new FakeLocation({ position: DEVICE_POSITION, accuracyMeters: 3000 }));

    await pressButton('Use my location');

    expect(await screen.findByText(/only approximate/)).toBeOnTheScreen();
  });

  test('a failed save is shown, and can be repeated', async () => {
    api.fail('patch', '/account', 'offline');
    await renderPicker();

    await pressButton('Use my location');
    await saveHome();

    expect(await screen.findByText('Couldn’t save your home')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save home' })).toBeEnabled();
  });

  test('the home is removed after a confirmation', async () => {
    await renderPicker();

    await pressButton('Remove home');
    await screen.findByText('Remove your home?');
    await pressButton('Remove');

    await screen.findByText('Home removed');
    expect(getAccountUpdates()).toEqual([{ home: null }]);
  });

  test('without location consent it shows no map', async () => {
    addAccountRoutes(api, NO_LOCATION_CONSENT);

    await renderPicker();

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
    expect(screen.queryByRole('img')).toBeNull();
  });
});

describe('card', () => {
  test.each([
    ['Within 150 m counts as home', {}],
    ['Within 492 ft counts as home', { units: { distance: 'mi', temp: 'F', pressure: 'psi' } } as const],
    ['No home location', { home: null }],
    ['Location is off', NO_LOCATION_CONSENT],
  ])('it reads "%s"', async (text, account) => {
    addAccountRoutes(api, account);

    await renderScreen(<HomeCard />, { api });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('"Move pin" opens the picker', async () => {
    const { getCurrentRoute } = await renderScreen(<HomeCard />, { api, routes: ['HomePicker'] });

    await pressButton('Move pin');

    expect(getCurrentRoute()?.name).toBe('HomePicker');
  });
});
