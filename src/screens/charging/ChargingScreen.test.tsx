import { act, screen, userEvent, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createMemoryApi, type MemoryApi } from '@dev/api';
import { addChargeRoutes, buildCharge, buildLiveCharge, PENDING_COST } from '@dev/api/fixtures/charges';
import { addTariffRoutes } from '@dev/api/fixtures/tariffs';
import { renderScreen } from '@dev/testing/renderScreen';
import { fillField, pressButton } from '@dev/testing/userActions';

import type { ChargeDetail } from '@/api/charges/api';

import { ChargingScreen } from './ChargingScreen';

const FAST_CHARGE = buildCharge({
  id: 'charge-2',
  startAt: '2026-09-27T12:00:00Z',
  endAt: '2026-09-27T12:26:00Z',
  locationType: 'fast',
  label: 'Northgate',
  energyAddedKwh: 42,
  costAmount: 18.9,
});

let api: MemoryApi;

beforeEach(() => {
  api = createMemoryApi();
});

function renderCharging() {
  return renderScreen(<ChargingScreen />, { api, routes: ['ChargeDetail', 'Tariffs'] });
}

function renderCharges(...charges: ChargeDetail[]) {
  addChargeRoutes(api, { charges });
  return renderCharging();
}

describe('sessions', () => {
  test('a row shows the place, type, date, duration, cost and energy, and opens the session', async () => {
    const { getCurrentRoute } = await renderCharges(FAST_CHARGE);

    await pressButton(/Northgate.*Fast · Sun, Sep 27 · 26 min.*€18\.90.*42\.0 kWh/);

    expect(getCurrentRoute()).toMatchObject({ name: 'ChargeDetail', params: { chargeId: 'charge-2' } });
  });

  test('a month lists each currency and its pending costs', async () => {
    await renderCharges(buildCharge(), { ...FAST_CHARGE, currency: 'USD' }, buildCharge({ ...PENDING_COST, id: '3' }));

    expect(await screen.findByText('September 2026')).toBeOnTheScreen();
    expect(screen.getByText('3 sessions')).toBeOnTheScreen();
    expect(screen.getByText('€9.04 + $18.90 + 1 pending')).toBeOnTheScreen();
  });

  test.each([
    [/Interrupted/, { status: 'interrupted' }],
    [/No power/, { status: 'no_power' }],
    [/Data gaps/, { hasGaps: true }],
    [/Estimated.*≈ 34\.2 kWh/, { energyEstimated: true }],
    [/Not recorded/, { isUnrecorded: true }],
  ] as const)('a row is marked %s', async (mark, overrides) => {
    await renderCharges(buildCharge(overrides));

    expect(await screen.findByTestId('session-row')).toHaveTextContent(mark);
  });

  test('older sessions load at the end of the list', async () => {
    addChargeRoutes(api, { charges: [buildCharge(), FAST_CHARGE], pageSize: 1 });

    await renderCharging();

    expect(await screen.findByText('Northgate')).toBeOnTheScreen();
  });

  test('the active session is pinned, and opens the live view', async () => {
    addChargeRoutes(api, { active: buildLiveCharge() });
    const { getCurrentRoute } = await renderCharging();

    await pressButton(/Charging at home.*68.*80% at 19:05.*11\.0.*13\.9.*€3\.88/);

    expect(getCurrentRoute()).toMatchObject({ name: 'ChargeDetail', params: { chargeId: 'charge-active' } });
  });
});

describe('pending costs', () => {
  test('"Set a tariff" opens the tariff editor', async () => {
    const { getCurrentRoute } = await renderCharges(buildCharge(PENDING_COST));

    await pressButton(/Set a tariff/);

    expect(getCurrentRoute()?.name).toBe('Tariffs');
  });

  test('"Add cost" takes a rate, and the row then shows the cost', async () => {
    await renderCharges({ ...FAST_CHARGE, ...PENDING_COST, locationType: 'other', pendingCostEditor: 'session_cost' });

    await pressButton(/Add cost/);
    await fillField('Rate per kWh', '0,50');
    await pressButton('Save cost');

    expect(await screen.findByRole('button', { name: /Northgate.*€21\.00/ })).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('it shows skeletons on the first load', async () => {
    api.on('get', '/charges', () => new Promise(() => undefined));

    await renderCharging();

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('an empty list leads to the tariff editor while no tariff is set', async () => {
    addTariffRoutes(api, []);
    const { getCurrentRoute } = await renderCharges();
    await screen.findByText('No charges yet.');

    await pressButton('Set your tariff');

    expect(getCurrentRoute()?.name).toBe('Tariffs');
  });

  test('a failed load can be retried', async () => {
    api.fail('get', '/charges', 500);
    await renderCharges(FAST_CHARGE);
    await screen.findByText('Couldn’t load your charges');
    api.recover();

    await pressButton('Retry');

    expect(await screen.findByText('Northgate')).toBeOnTheScreen();
  });

  test('offline, the cached sessions stay and no error is shown', async () => {
    const { services } = await renderCharges(FAST_CHARGE);
    await screen.findByText('Northgate');
    api.failAll('offline');

    await act(() => services.queryClient.invalidateQueries());

    expect(screen.getByText('Northgate')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

describe('tablet', () => {
  const phoneWindow = Dimensions.get('window');

  beforeEach(() => Dimensions.set({ window: { ...phoneWindow, width: 1180, height: 820, fontScale: 1 } }));
  afterEach(() => act(() => Dimensions.set({ window: phoneWindow })));

  test('the pane starts with the active session, and shows a pressed one', async () => {
    addChargeRoutes(api, { active: buildLiveCharge(), charges: [FAST_CHARGE] });
    await renderCharging();
    await screen.findByText('Aurora at home');

    await userEvent.press(screen.getByText('Northgate'));

    expect(within(screen.getByTestId('charge-detail')).getByTestId('session-cost')).toHaveTextContent(/€18\.90/);
  });
});
