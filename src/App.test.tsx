import { setTimeout } from 'node:timers/promises';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getSessionToken } from '@/services/sessionToken';
import { setNoteDraft } from '@/store/noteDrafts';
import { useSelectedCarStore } from '@/store/selectedCar';
import { createMemoryApi } from '@dev/api';
import { addAccountRoutes } from '@dev/api/fixtures/account';
import { TEST_CODE, TEST_TOKEN } from '@dev/api/fixtures/auth';
import { TEST_TRIP_ID } from '@dev/api/fixtures/trips';
import { FakeNetwork } from '@dev/standIns/FakeNetwork';
import { renderApp } from '@dev/testing/renderApp';

function findTab(name: string) {
  return screen.findByRole('tab', { name });
}

async function waitForOfflineCopy() {
  await waitFor(async () => expect(await AsyncStorage.getItem('offlineCopy')).toContain('Aurora'));
}

describe('session', () => {
  test('signing in from Welcome stores the token and opens the tabs', async () => {
    const { services } = await renderApp({ isSignedIn: false });

    await userEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
    await userEvent.paste(screen.getByLabelText('Email'), 'driver@example.com');
    await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
    await userEvent.paste(await screen.findByLabelText('Six-digit code'), TEST_CODE);

    expect(await findTab('Car')).toBeSelected();
    expect(await getSessionToken(services)).toBe(TEST_TOKEN);
  });

  test('a 401 returns to sign-in with an explanation', async () => {
    const api = createMemoryApi();
    api.failAll(401);

    await renderApp({ api });

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  });

  test('a 401 erases the offline copy', async () => {
    const { api, live } = await renderApp();
    await waitForOfflineCopy();

    api.failAll(401);
    await act(() => live.emit('connect', undefined));

    await waitFor(async () => expect((await AsyncStorage.getItem('offlineCopy')) ?? '').not.toContain('Aurora'));
  });

  test('signing out works without the server', async () => {
    const api = createMemoryApi();
    api.failAll('offline');
    const { services } = await renderApp({ api });

    await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

    expect(await screen.findByText('Written down.')).toBeOnTheScreen();
    expect(await getSessionToken(services)).toBeNull();
  });

  test('signing out warns of a note that has not been sent', async () => {
    const api = createMemoryApi();
    setNoteDraft(TEST_TRIP_ID, 'Picnic');
    api.fail('patch', '/trips/{trip_id}', 503);
    await renderApp({ api });

    await userEvent.press(await findTab('Settings'));
    await userEvent.press(await screen.findByRole('button', { name: /Sign out$/ }));

    expect(await screen.findByText(/A trip note hasn’t been sent yet/)).toBeOnTheScreen();
  });

  test('Retry opens the tabs after the account failed to load', async () => {
    const api = createMemoryApi();
    api.fail('get', '/account', 500);
    await renderApp({ api });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    api.recover();
    await userEvent.press(retryButton);

    expect(await findTab('Car')).toBeOnTheScreen();
  });

  test("a new account gets the device's units", async () => {
    const api = createMemoryApi();
    addAccountRoutes(api, { isConsentReviewed: false });

    await renderApp({ api });

    const expectedBody = { units: { distance: 'mi', temp: 'F', pressure: 'psi' }, energyZone: 'US' };
    await waitFor(() => expect(api.getRequests('patch', '/account')).toMatchObject([{ body: expectedBody }]));
  });
});

describe('offline', () => {
  test('a cold start without a network shows the offline copy under the banner', async () => {
    await renderApp();
    await waitForOfflineCopy();
    await screen.unmount();
    const api = createMemoryApi();
    api.failAll('offline');

    await renderApp({ api, adapters: { network: new FakeNetwork(false) } });

    expect(await findTab('Car')).toBeOnTheScreen();
    expect(screen.getByText('Offline, last synced today at 18:14')).toBeOnTheScreen();
  });

  test('a timeout shows the banner', async () => {
    const { api, live } = await renderApp();
    await findTab('Car');

    api.failAll('timeout');
    await act(() => live.emit('connect', undefined));

    expect(await screen.findByText(/Offline, last synced/)).toBeOnTheScreen();
  });

  test('the banner goes when the network returns', async () => {
    const network = new FakeNetwork(false);
    await renderApp({ adapters: { network } });
    await screen.findByText(/Offline/);

    await act(() => network.setHasNetwork(true));

    expect(screen.queryByText(/Offline/)).not.toBeOnTheScreen();
  });
});

test('the live connection is closed in the background and reopened in the foreground', async () => {
  const { live } = await renderApp();
  await findTab('Car');

  await act(() => focusManager.setFocused(false));
  const wasConnectedInBackground = live.isConnected;
  await act(() => focusManager.setFocused(true));

  expect([wasConnectedInBackground, live.isConnected]).toEqual([false, true]);
});

describe('a link that launched the app', () => {
  afterEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue(null));

  test('opens its tab and selects its car', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue('joulebook://trips?car=car-2');

    await renderApp();

    expect(await findTab('Trips')).toBeSelected();
    expect(useSelectedCarStore.getState().carId).toBe('car-2');
  });

  test('opens its tab when the system is slow to report it', async () => {
    jest.mocked(Linking.getInitialURL).mockImplementation(() => setTimeout(500, 'joulebook://trips'));

    await renderApp();

    expect(await findTab('Trips')).toBeSelected();
  });
});

test.each([
  ['Car', 'light'],
  ['Trips', 'dark'],
])('in the light theme, the native screen of the %s tab sets a %s status bar', async (tabName, expected) => {
  await renderApp();

  await userEvent.press(await findTab(tabName));

  const nativeScreens = screen.container.queryAll(({ props }) => props.statusBarStyle !== undefined);
  expect(nativeScreens.map(({ props }) => props.statusBarStyle)).toEqual([expected]);
});
