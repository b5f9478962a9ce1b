import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { useConnectionStore } from '@/store/connection';
import { createMemoryApi, type MemoryApi } from '@dev/api';
import { addAccountRoutes } from '@dev/api/fixtures/account';
import { addCarRoutes, buildCar, TEST_CAR_ID } from '@dev/api/fixtures/cars';
import { addChargeRoutes, buildLiveCharge } from '@dev/api/fixtures/charges';
import { addSnapshotRoutes, getTimeBeforeNow, type SnapshotOverrides } from '@dev/api/fixtures/snapshots';
import { renderScreen } from '@dev/testing/renderScreen';

import { CarScreen } from './CarScreen';

const ROUTES = ['Tabs', 'LinkCar', 'CarSettings'];
const SNAPSHOT_PATH = '/cars/{car_id}/snapshot';
/** Charge level, lock, software, windows, tires and location. */
const FRESHNESS_LABEL_COUNT = 6;

let api: MemoryApi;

beforeEach(() => {
  api = createMemoryApi();
});

async function renderCar(snapshot: SnapshotOverrides = {}) {
  addSnapshotRoutes(api, snapshot);
  const rendered = await renderScreen(<CarScreen />, { api, routes: ROUTES });
  await screen.findByHintText('Refreshes without waking the car');
  await waitFor(() => expect(rendered.services.queryClient.isFetching()).toBe(0));
  return rendered;
}

function getReading(label: string) {
  return within(screen.getByText(label).parent!);
}

function pullToRefresh() {
  return act(() => screen.getByTestId('screen-scroll-view').props.refreshControl.props.onRefresh());
}

describe('values', () => {
  test('a parked car shows each value with its age and source', async () => {
    await renderCar();

    for (const text of ['Parked · 2 min ago', '50 %', '230 km', 'Locked', '2026.32.4', '2.8 bar', 'Home', 'Munich']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getAllByText('Closed')).toHaveLength(4);
    expect(screen.getAllByText('2 min ago · stream')).toHaveLength(FRESHNESS_LABEL_COUNT);
  });

  test('range and pressures follow the units of the account', async () => {
    addAccountRoutes(api, { units: { distance: 'mi', temp: 'F', pressure: 'psi' } });

    await renderCar();

    expect(screen.getByText('143 mi')).toBeOnTheScreen();
    expect(getReading('Rear left').getByText('41 psi')).toBeOnTheScreen();
  });

  test.each(['S', '3', 'X', 'Y', 'Cybertruck'] as const)('model %s has its own illustration', async (model) => {
    addCarRoutes(api, [buildCar({ model })]);

    await renderCar();

    expect(screen.getByTestId(`car-illustration-${model}`, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('an open window, a low tire and an open lock are named', async () => {
    await renderCar({
      locked: false,
      windows: { fd: false, fp: false, rd: true, rp: false },
      tiresBar: { fl: 2.9, fr: 2.4, rl: 2.8, rr: 2.9 },
      lowTires: ['fr'],
    });

    expect(screen.getByText('Unlocked')).toBeOnTheScreen();
    expect(getReading('Driver rear').getByText('Open')).toBeOnTheScreen();
    expect(getReading('Front right').getByText('Low')).toBeOnTheScreen();
  });

  test('a right-hand-drive car has the driver’s windows on the right', async () => {
    await renderCar({ isRightHandDrive: true });

    const labels = screen.getAllByText(/^(Driver|Passenger) front$/);

    expect(labels.map((label) => label.props.children)).toEqual(['Passenger front', 'Driver front']);
  });

  test('a value that the car never reported is missing, not zero', async () => {
    await renderCar({ socPct: null, tiresBar: { fl: 2.9, fr: 2.9, rl: 2.8, rr: null }, lat: null, lon: null });

    expect(screen.getByLabelText('No data')).toHaveTextContent('—');
    expect(getReading('Rear right').getByText('— No data')).toBeOnTheScreen();
    expect(screen.getByText(/next time the car reports where it is/)).toBeOnTheScreen();
  });

  test('a tire with an old reading shows its own age', async () => {
    await renderCar({ fieldTimes: { tireRl: getTimeBeforeNow(180) } });

    expect(getReading('Rear left').getByText('3 h ago')).toBeOnTheScreen();
  });

  test('a pending software update is shown', async () => {
    await renderCar({ pendingSwVersion: '2026.44.2' });

    expect(screen.getByText('Update: 2026.44.2')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('a charging car shows its limit and the live charge', async () => {
    addChargeRoutes(api, { active: buildLiveCharge() });

    await renderCar({ state: 'charging', socPct: 68 });

    expect(screen.getByText('Limit 80%')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /Live charge/ })).toHaveTextContent(/11\.0 kW.*13\.9 kWh.*19:05/);
  });

  test('a driving car says so', async () => {
    await renderCar({ state: 'driving', lastContactAt: getTimeBeforeNow(0) });

    expect(screen.getByText('Driving · just now')).toBeOnTheScreen();
  });

  test('a sleeping car keeps its values, marked stale and from the cache', async () => {
    await renderCar({ state: 'asleep', source: 'cache', lastContactAt: getTimeBeforeNow(120) });

    expect(screen.getByText('Asleep · 2 h ago')).toBeOnTheScreen();
    expect(screen.getByText('Stale')).toBeOnTheScreen();
    expect(screen.getAllByText('2 h ago · cache')).toHaveLength(FRESHNESS_LABEL_COUNT);
  });

  test('an old local copy keeps its last known state, marked stale', async () => {
    await renderCar({ state: 'driving', lastContactAt: getTimeBeforeNow(120) });

    await act(() => useConnectionStore.setState({ hasNetwork: false }));

    expect(screen.getByText('Driving · 2 h ago')).toBeOnTheScreen();
    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  test('a car with no data yet explains the wait', async () => {
    await renderCar({ state: 'unknown', lastContactAt: null, socPct: null, rangeKm: null });

    expect(screen.getByRole('heading', { name: 'Waiting for Aurora' })).toBeOnTheScreen();
    expect(screen.queryByText('Windows')).toBeNull();
  });

  test('the first load shows skeletons', async () => {
    api.on('get', SNAPSHOT_PATH, () => new Promise(() => undefined));

    await renderScreen(<CarScreen />, { api });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    api.fail('get', SNAPSHOT_PATH, 500);
    await renderScreen(<CarScreen />, { api });
    await screen.findByText('Couldn’t load Aurora');
    api.recover();

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Locked')).toBeOnTheScreen();
  });

  test('an expired link offers to reconnect that car', async () => {
    addCarRoutes(api, [buildCar({ status: 'token_expired' })]);
    const { getCurrentRoute } = await renderCar();

    await userEvent.press(screen.getByRole('button', { name: 'Reconnect' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'LinkCar', params: { carId: TEST_CAR_ID } });
  });

  test.each([
    ['location', 'Location is off', 'Munich'],
    ['diagnostics', 'Diagnostics are off', 'Tires'],
  ])('without %s consent, a notice replaces its tiles', async (category, noticeTitle, hiddenText) => {
    addAccountRoutes(api, {
      consent: { location: true, trips: true, diagnostics: true, usage: false, [category]: false },
    });

    await renderCar();

    expect(screen.getByRole('button', { name: new RegExp(noticeTitle) })).toHaveTextContent(/Turn on/);
    expect(screen.queryByText(hiddenText)).toBeNull();
  });
});

describe('pull-to-refresh', () => {
  test('shows the newer snapshot and sends reads only', async () => {
    await renderCar();
    addSnapshotRoutes(api, { socPct: 49 });

    await pullToRefresh();

    expect(await screen.findByText('49 %')).toBeOnTheScreen();
    expect(api.requests.filter(({ method }) => method !== 'get')).toEqual([]);
  });

  test('keeps the values as a cache when the server is unreachable', async () => {
    await renderCar();
    api.failAll('offline');

    await pullToRefresh();

    await waitFor(() => expect(screen.getAllByText('2 min ago · cache')).toHaveLength(FRESHNESS_LABEL_COUNT));
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
