import { createMemoryApi } from '@dev/api';
import { TEST_TOKEN } from '@dev/api/fixtures/auth';
import { addCheckRoutes, buildCarCheck, buildChecks, buildLatestCharge } from '@dev/api/fixtures/checks';
import { FakeBackgroundTask } from '@dev/standIns/FakeBackgroundTask';
import { createMemorySurfaces } from '@dev/standIns/memorySurfaces';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderScreen } from '@dev/testing/renderScreen';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { Button, Text } from '@/components';
import { defineBackgroundRefresh } from '@/services/backgroundRefresh';
import { clearSession, startSession } from '@/services/session';
import { useSelectedCarStore } from '@/store/selectedCar';

import { SIGNED_OUT_PROPS } from './baseProps';
import { clearRemovedCar, writeExternalCaches } from './externalCaches';
import { useExternalCacheSync } from './useExternalCacheSync';
import { useLiveActivity } from './useLiveActivity';

function createAdapters(options?: { isPermitted: boolean }) {
  return {
    backgroundTask: new FakeBackgroundTask(),
    externalSurfaces: {
      ...createMemorySurfaces(options),
      widgets: { show: jest.fn(), redraw: jest.fn() },
      siriCache: { write: jest.fn(), clear: jest.fn() },
    },
  };
}

function getShownProps({ externalSurfaces }: ReturnType<typeof createAdapters>) {
  return externalSurfaces.widgets.show.mock.lastCall?.[0];
}

async function signIn() {
  const adapters = createAdapters();
  const { api, services } = createTestServices({ adapters });
  await startSession(services, TEST_TOKEN);
  defineBackgroundRefresh(services);
  return { adapters, api, services };
}

describe('while the app runs', () => {
  function Sync() {
    useExternalCacheSync();
    return null;
  }

  async function renderSync(api = createMemoryApi()) {
    const adapters = createAdapters();
    const rendered = await renderScreen(<Sync />, { api, adapters });
    await waitFor(() => expect(getShownProps(adapters)).toBeDefined());
    return { ...rendered, adapters };
  }

  it('registers the background task', async () => {
    const { adapters } = await renderSync();

    expect(adapters.backgroundTask.isRegistered).toBe(true);
  });

  it('shows the last of many live updates with two requests', async () => {
    const { adapters, api, live } = await renderSync();
    const initialRequestCount = api.getRequests('get', '/checks').length;

    for (const socPct of [69, 70, 71, 72]) {
      addCheckRoutes(api, { cars: [buildCarCheck({ socPct })] });
      await act(async () => live.emit('logbook', { carId: 'car-1', changed: ['charges'] }));
    }

    await waitFor(() => expect(getShownProps(adapters).cars[0].level.value).toBe('72'));
    expect(api.getRequests('get', '/checks').length - initialRequestCount).toBeLessThanOrEqual(2);
  });

  it('drops a removed car without a request, and keeps the others', async () => {
    const api = createMemoryApi();
    addCheckRoutes(api, { cars: [buildCarCheck(), buildCarCheck({ id: 'car-2', name: 'Comet' })] });
    const { adapters, services } = await renderSync(api);

    await act(() => clearRemovedCar(services, 'car-1'));

    await waitFor(() => expect(getShownProps(adapters).cars).toEqual([expect.objectContaining({ name: 'Comet' })]));
    expect(adapters.externalSurfaces.siriCache.write.mock.lastCall[2]).not.toContain('Aurora');
  });

  it("makes a newly selected car the widgets' and Siri's default", async () => {
    const api = createMemoryApi();
    addCheckRoutes(api, { cars: [buildCarCheck(), buildCarCheck({ id: 'car-2', name: 'Comet' })] });
    const { adapters } = await renderSync(api);

    await act(async () => useSelectedCarStore.getState().selectCar('car-2'));

    await waitFor(() => expect(getShownProps(adapters).cars[0].name).toBe('Comet'));
    expect(adapters.externalSurfaces.siriCache.write.mock.lastCall[1]).toBe('car-2');
  });
});

describe('background task', () => {
  it("writes Siri's copy with the server's address and without the token", async () => {
    const { adapters } = await signIn();

    await adapters.backgroundTask.run();

    const { calls } = adapters.externalSurfaces.siriCache.write.mock;
    expect(calls).toEqual([['http://api.test/checks?hourCycle=h23', null, JSON.stringify(buildChecks())]]);
    expect(JSON.stringify(calls)).not.toContain(TEST_TOKEN);
  });

  it('keeps the last values when the server fails', async () => {
    const { adapters, api } = await signIn();
    await adapters.backgroundTask.run();
    api.fail('get', '/checks', 500);

    await expect(adapters.backgroundTask.run()).rejects.toThrow();

    expect(getShownProps(adapters).cars[0].name).toBe('Aurora');
  });

  it('clears the copies when the session was revoked', async () => {
    const { adapters, api } = await signIn();
    api.fail('get', '/checks', 401);

    await expect(adapters.backgroundTask.run()).rejects.toThrow();

    await waitFor(() => expect(getShownProps(adapters)).toBe(SIGNED_OUT_PROPS));
  });

  it('sends no request when signed out', async () => {
    const { adapters, api, services } = await signIn();
    await clearSession(services);

    await adapters.backgroundTask.run();

    expect(api.requests).toEqual([]);
  });
});

describe('sign-out', () => {
  it("clears the widgets and Siri's copy and unregisters the background task", async () => {
    const { adapters, services } = await signIn();
    await adapters.backgroundTask.register();

    await clearSession(services);

    expect(getShownProps(adapters)).toBe(SIGNED_OUT_PROPS);
    expect(adapters.externalSurfaces.siriCache.clear).toHaveBeenCalled();
    expect(adapters.backgroundTask.isRegistered).toBe(false);
  });

  it('is not undone by a response that arrives after it', async () => {
    const { adapters, services } = await signIn();

    await Promise.all([clearSession(services), writeExternalCaches(services, buildChecks(), null)]);

    expect(getShownProps(adapters)).toBe(SIGNED_OUT_PROPS);
  });
});

it('writes nothing without a session token, as in the demo', async () => {
  const adapters = createAdapters();
  const { services } = createTestServices({ adapters });

  await writeExternalCaches(services, buildChecks(), null);

  expect(adapters.externalSurfaces.widgets.show).not.toHaveBeenCalled();
  expect(adapters.externalSurfaces.siriCache.write).not.toHaveBeenCalled();
});

describe('useLiveActivity', () => {
  function Toggle() {
    const { isRunning, isDenied, setRunning } = useLiveActivity('session-1');
    return (
      <>
        <Button label={isRunning ? 'Stop' : 'Start'} onPress={() => setRunning(!isRunning)} />
        {isDenied && <Text>Denied</Text>}
      </>
    );
  }

  async function pressStart(isPermitted: boolean) {
    const api = createMemoryApi();
    addCheckRoutes(api, { cars: [buildCarCheck({ latestCharge: buildLatestCharge() })] });
    await renderScreen(<Toggle />, { api, adapters: createAdapters({ isPermitted }) });
    await userEvent.press(screen.getByRole('button', { name: 'Start' }));
  }

  it('starts and stops the activity', async () => {
    await pressStart(true);

    await userEvent.press(await screen.findByRole('button', { name: 'Stop' }));

    expect(await screen.findByRole('button', { name: 'Start' })).toBeVisible();
  });

  it('reports a refused permission', async () => {
    await pressStart(false);

    expect(await screen.findByText('Denied')).toBeVisible();
  });
});
