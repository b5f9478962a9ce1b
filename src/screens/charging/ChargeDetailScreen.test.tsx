import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createMemoryApi, type MemoryApi } from '@dev/api';
import { addAccountRoutes } from '@dev/api/fixtures/account';
import { addCarRoutes, buildCar, TEST_CAR_ID } from '@dev/api/fixtures/cars';
import { addChargeRoutes, buildCharge, buildLiveCharge, PENDING_COST } from '@dev/api/fixtures/charges';
import { addCheckRoutes, buildCarCheck, buildLatestCharge } from '@dev/api/fixtures/checks';
import { getTimeBeforeNow } from '@dev/api/fixtures/snapshots';
import { createMemorySurfaces } from '@dev/standIns/memorySurfaces';
import { renderScreen } from '@dev/testing/renderScreen';
import { fillField, pressButton, selectOption } from '@dev/testing/userActions';

import type { ChargeDetail, LiveCharge } from '@/api/charges/api';
import { subscribeCacheToLiveEvents } from '@/api/live/cacheUpdates';
import { useAutoStartStore } from '@/store/liveActivityAutoStart';

import { ChargeDetailScreen } from './ChargeDetailScreen';

const CHARGE_ID = 'charge-1';
const FAST_CHARGE = { locationType: 'fast', energyAddedKwh: 42, ratePerKwh: 0.45, costAmount: 18.9 } as const;

let api: MemoryApi;

beforeEach(() => {
  api = createMemoryApi();
});

function renderDetail(externalSurfaces = createMemorySurfaces()) {
  const routes = ['Tariffs', 'HomePicker'];
  return renderScreen(ChargeDetailScreen, {
    api,
    params: { chargeId: CHARGE_ID },
    routes,
    adapters: { externalSurfaces },
  });
}

function renderFinished(overrides: Partial<ChargeDetail> = {}) {
  addChargeRoutes(api, { charges: [buildCharge(overrides)] });
  return renderDetail();
}

function startCharge(overrides: Partial<LiveCharge> = {}) {
  addChargeRoutes(api, { active: buildLiveCharge({ id: CHARGE_ID, ...overrides }) });
  addCheckRoutes(api, { cars: [buildCarCheck({ latestCharge: buildLatestCharge({ id: CHARGE_ID }) })] });
}

function findLockScreenSwitch(checked: boolean) {
  return screen.findByRole('switch', { name: 'Show on Lock Screen', checked, disabled: false });
}

describe('live charge', () => {
  test('it shows the level, power, added energy, finish time and cost, each with its age', async () => {
    startCharge({ lastSampleAt: getTimeBeforeNow(2) });

    await renderDetail();

    expect(await screen.findByRole('img', { name: 'Charge level 68%, limit 80%' })).toBeOnTheScreen();
    expect(screen.getByTestId('live-tiles')).toHaveTextContent(
      /11\.0 kW.*13\.9 kWh.*From 50%.*19:05.*In about 51 min.*€3\.88.*Now €0\.40 per kWh/,
    );
    expect(screen.getAllByText(/^2 min ago/)).toHaveLength(5);
    await findLockScreenSwitch(true);
  });

  test('stale data is marked and gives no finish time', async () => {
    startCharge({ lastSampleAt: getTimeBeforeNow(20) });

    await renderDetail();

    expect(await screen.findByText('No recent data')).toBeOnTheScreen();
    expect(screen.getByTestId('live-tiles')).toHaveTextContent(/20 min ago · cache.*No estimate/);
    await findLockScreenSwitch(true);
  });

  test('after a reconnect it catches up', async () => {
    startCharge();
    const { live, services } = await renderDetail();
    subscribeCacheToLiveEvents(live, services.queryClient);
    await findLockScreenSwitch(true);
    startCharge({ endSoc: 75 });

    await act(() => live.emit('connect', undefined));

    expect(await screen.findByRole('img', { name: /^Charge level 75%/ })).toBeOnTheScreen();
  });

  test('it turns into the session detail when the charge ends', async () => {
    startCharge();
    const { live, services } = await renderDetail();
    subscribeCacheToLiveEvents(live, services.queryClient);
    await findLockScreenSwitch(true);
    addChargeRoutes(api, { charges: [buildCharge()] });

    await act(() => live.emit('logbook', { carId: TEST_CAR_ID, changed: ['charges'] }));

    expect(await screen.findByText('Cost breakdown')).toBeOnTheScreen();
  });

  test('a link to a session of another car shows that car', async () => {
    addCarRoutes(api, [buildCar(), buildCar({ id: 'car-2', name: 'Comet' })]);
    startCharge({ carId: 'car-2' });

    await renderDetail();

    expect(await screen.findByText('Comet at home')).toBeOnTheScreen();
    await findLockScreenSwitch(true);
  });

  test('a pending cost leads to the tariff editor', async () => {
    startCharge(PENDING_COST);
    const { getCurrentRoute } = await renderDetail();
    await findLockScreenSwitch(true);

    await pressButton(/Set a tariff/);

    expect(getCurrentRoute()?.name).toBe('Tariffs');
  });
});

describe('Live Activity', () => {
  test('it starts by itself, and stays off once it is switched off', async () => {
    const surfaces = createMemorySurfaces();
    startCharge();
    await renderDetail(surfaces);

    await userEvent.press(await findLockScreenSwitch(true));

    await findLockScreenSwitch(false);
    expect(await surfaces.chargeActivities.listRunning()).toEqual([]);
  });

  test('a dismissed one does not start again on the next visit', async () => {
    useAutoStartStore.getState().recordAutoStart(CHARGE_ID);
    startCharge();

    const { services } = await renderDetail();

    await findLockScreenSwitch(false);
    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
    expect(api.getRequests('get', '/checks')).toEqual([]);
  });

  test('a refusal by the system says what to allow', async () => {
    startCharge();

    await renderDetail(createMemorySurfaces({ isPermitted: false }));

    expect(await screen.findByText(/^Allow Live Activities/)).toBeOnTheScreen();
  });
});

describe('finished session', () => {
  test('it shows the cost by tariff period', async () => {
    await renderFinished();

    expect(await screen.findByTestId('cost-breakdown')).toHaveTextContent(
      /Summer tariff.*Peak · 20:00–21:00.*11\.00 kWh × €0\.40.*€4\.40.*Off-peak · 21:00–23:12.*€4\.64.*Total.*€9\.04/,
    );
  });

  test('it shows both curves, and billed against stored energy', async () => {
    await renderFinished();

    expect(await screen.findByRole('img', { name: 'Power from 20:00 to 23:12, at most 11.1 kW' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Charge level from 36% to 80%' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '31.5 kWh of 34.2 kWh reached the battery' })).toBeOnTheScreen();
  });

  test.each([
    [/^No data from 20:00 to 21:00/, { gaps: [{ startAt: '2026-09-30T18:00:00Z', endAt: '2026-09-30T19:00:00Z' }] }],
    [/^Charging stopped at 80%/, { status: 'interrupted' }],
    [/delivered no power/, { status: 'no_power' }],
    [/sent no data during this charge/, { isUnrecorded: true, samples: [] }],
    [/losses weren’t measured/, { batteryEnergyKwh: null }],
    [/^It added too little/, { batteryExclusionReason: 'soc_delta_too_small' }],
  ] satisfies [RegExp, Partial<ChargeDetail>][])('it explains %s', async (message, overrides) => {
    await renderFinished(overrides);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('an unpriced charge leads to the home picker while no home is set', async () => {
    addAccountRoutes(api, { home: null });
    const overrides = { ...PENDING_COST, locationType: 'other', pendingCostEditor: 'session_cost' } as const;
    const { getCurrentRoute } = await renderFinished(overrides);

    await pressButton(/Was this at home/);

    expect(getCurrentRoute()?.name).toBe('HomePicker');
  });
});

describe('cost editor', () => {
  test('a receipt total replaces the cost', async () => {
    await renderFinished(FAST_CHARGE);

    await pressButton('Edit cost, €0.45');
    await selectOption('Receipt total');
    await fillField('Receipt total', '21,5');
    await pressButton('Save cost');

    expect(await screen.findByText('Entered by you')).toBeOnTheScreen();
    expect(api.getRequests('put', '/charges/{charge_id}/cost')[0]?.body).toEqual({
      currency: 'EUR',
      totalAmount: 21.5,
    });
  });

  test.each([
    ['rate', 'Reset cost'],
    ['kept_tariff', 'Use my current tariff'],
  ] as const)('a cost from the source %s is released by "%s"', async (costSource, buttonName) => {
    await renderFinished({ ...FAST_CHARGE, costSource });

    await pressButton(/^Edit cost/);
    await pressButton(buttonName);

    await screen.findByText('Cost reset');
    expect(api.getRequests('delete', '/charges/{charge_id}/cost')).toHaveLength(1);
  });

  test('text that is no number blocks saving', async () => {
    await renderFinished(FAST_CHARGE);

    await pressButton(/^Edit cost/);
    await fillField('Rate per kWh', 'free');

    expect(screen.getByText('Enter a number, such as 0.20.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save cost' })).toBeDisabled();
  });

  test('a failed save keeps the typed rate', async () => {
    api.fail('put', '/charges/{charge_id}/cost', 'offline');
    await renderFinished(FAST_CHARGE);

    await pressButton(/^Edit cost/);
    await fillField('Rate per kWh', '0.6');
    await pressButton('Save cost');

    expect(await screen.findByText('Couldn’t save the cost')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rate per kWh')).toHaveDisplayValue('0.6');
  });
});

describe('states', () => {
  test('it shows skeletons while loading', async () => {
    api.on('get', '/charges/{charge_id}', () => new Promise(() => undefined));

    await renderDetail();

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('an unknown session says so', async () => {
    await renderDetail();

    expect(await screen.findByText('Session not found.')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    api.fail('get', '/charges/{charge_id}', 500);
    await renderFinished();
    await screen.findByText('Couldn’t load this session');
    api.recover();

    await pressButton('Retry');

    expect(await screen.findByTestId('session-cost')).toHaveTextContent(/€9\.04/);
  });
});
