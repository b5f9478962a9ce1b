import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { createMemoryApi, HttpFailure } from '@dev/api';
import { addAccountRoutes } from '@dev/api/fixtures/account';
import { TEST_CAR_ID } from '@dev/api/fixtures/cars';
import { addTripRoutes, buildDailyTrips, buildTrip } from '@dev/api/fixtures/trips';
import { FakeFiles } from '@dev/standIns/FakeFiles';
import { renderScreen } from '@dev/testing/renderScreen';
import { pressButton } from '@dev/testing/userActions';

import { MAX_OFFLINE_PAGE_COUNT } from '@/api/offlineCopy';
import { queryKeys } from '@/api/queryKeys';
import type { Services } from '@/services';

import { TripsScreen } from './TripsScreen';

const IMPERIAL_ACCOUNT = { units: { distance: 'mi', temp: 'F', pressure: 'psi' } } as const;

function buildTrips() {
  const shortTrip = { hasGaps: false, energyKwh: 1.4, costAmount: 0.39 };
  return [
    buildTrip({ tags: ['family'] }),
    buildTrip({
      ...shortTrip,
      id: 'trip-2',
      startAt: '2026-09-30T16:47:00Z',
      endAddr: 'Work',
      distanceKm: 8.6,
      tags: ['work'],
    }),
    buildTrip({
      ...shortTrip,
      id: 'trip-3',
      startAt: '2026-09-27T14:05:00Z',
      endAddr: 'Northgate',
      distanceKm: 1.2,
      points: [],
    }),
  ];
}

async function renderTrips({
  trips = buildTrips(),
  pageSize = 30,
  api = createMemoryApi(),
  files = new FakeFiles(),
} = {}) {
  addTripRoutes(api, trips, pageSize);
  return renderScreen(<TripsScreen />, { api, adapters: { files }, routes: ['TripDetail', 'Tabs', 'Consent'] });
}

/** Does what a live `logbook` event does. */
function invalidateTrips({ queryClient }: Services) {
  return act(() => queryClient.invalidateQueries({ queryKey: queryKeys.logbook(TEST_CAR_ID, 'trips') }));
}

describe('list', () => {
  test('a row shows the date, places, distance, energy, cost, tags and gaps', async () => {
    await renderTrips({ trips: [buildTrip({ tags: ['family'] })] });

    const row = within(await screen.findByTestId('trip-row'));

    for (const text of [
      'Home → Pine Lake',
      'Thu, Oct 1 · 14:12',
      '62.4 km',
      '10.7 kWh · €3.00',
      'family',
      'Data gaps',
    ]) {
      expect(row.getByText(text)).toBeOnTheScreen();
    }
  });

  test('each month has its totals', async () => {
    await renderTrips();

    expect(await screen.findByText('October 2026')).toBeOnTheScreen();
    expect(screen.getByText('September 2026')).toBeOnTheScreen();
    expect(screen.getByText('9.8 km')).toBeOnTheScreen();
    expect(screen.getByText('2.8 kWh · €0.78')).toBeOnTheScreen();
  });

  test('a total that lacks costs says so', async () => {
    await renderTrips({ trips: [buildTrip(), buildTrip({ id: 'trip-2', costAmount: null, currency: null })] });

    expect(await screen.findByText('2 trips · 1 without a cost')).toBeOnTheScreen();
  });

  test('a trip in progress is marked', async () => {
    await renderTrips({ trips: [buildTrip({ endAt: null, endAddr: null })] });

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
    expect(screen.getByText('From Home')).toBeOnTheScreen();
  });

  test('distances follow the unit setting', async () => {
    const api = createMemoryApi();
    addAccountRoutes(api, IMPERIAL_ACCOUNT);

    await renderTrips({ api });

    expect(await screen.findByText('5.3 mi')).toBeOnTheScreen();
  });

  test('pressing a row opens the trip', async () => {
    const { getCurrentRoute } = await renderTrips();

    await userEvent.press(await screen.findByText('Home → Work'));

    expect(getCurrentRoute()).toMatchObject({ name: 'TripDetail', params: { tripId: 'trip-2' } });
  });

  test('a month that spans two pages has one header', async () => {
    await renderTrips({ pageSize: 2 });

    await fireEvent(await screen.findByTestId('trip-list'), 'endReached');

    expect(await screen.findByText('Home → Northgate')).toBeOnTheScreen();
    expect(screen.getAllByText('September 2026')).toHaveLength(1);
  });

  test.each([
    ['driving', 1],
    ['parked', 2],
  ])('a live update while %s requests %i of two loaded pages', async (state, expectedRequestCount) => {
    const { api, services } = await renderTrips({ pageSize: 2 });
    await fireEvent(await screen.findByTestId('trip-list'), 'endReached');
    await screen.findByText('Home → Northgate');
    services.queryClient.setQueryData(queryKeys.snapshot(TEST_CAR_ID), { state });
    const previousRequestCount = api.getRequests('get', '/trips').length;

    await invalidateTrips(services);

    expect(api.getRequests('get', '/trips')).toHaveLength(previousRequestCount + expectedRequestCount);
  });

  test('a live update changes a row on screen that is beyond the pages of the offline copy', async () => {
    const trips = buildDailyTrips(MAX_OFFLINE_PAGE_COUNT + 1);
    const { services } = await renderTrips({ trips, pageSize: 1 });
    const lastTitle = new RegExp(`Place ${MAX_OFFLINE_PAGE_COUNT}`);
    await screen.findByText(lastTitle);
    trips.forEach((trip) => (trip.distanceKm = 63.1));

    await invalidateTrips(services);

    await waitFor(() => expect(screen.getByRole('button', { name: lastTitle })).toHaveTextContent(/63\.1 km/));
  });
});

describe('states', () => {
  test('a skeleton shows during the first load', async () => {
    const api = createMemoryApi();
    api.on('get', '/trips', () => new Promise(() => undefined));

    await renderScreen(<TripsScreen />, { api });

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('without trips it invites a first drive', async () => {
    await renderTrips({ trips: [] });

    expect(await screen.findByText('No trips yet.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Export trips' })).toBeNull();
  });

  test('without trip consent it says so', async () => {
    const api = createMemoryApi();
    addAccountRoutes(api, { consent: { location: true, trips: false, diagnostics: true, usage: false } });

    await renderTrips({ api, trips: [] });

    expect(await screen.findByText('Trip history is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const api = createMemoryApi();
    api.fail('get', '/trips', 500);
    await renderTrips({ api });
    await screen.findByText('Couldn’t load your trips');

    api.recover();
    await pressButton('Retry');

    expect(await screen.findByText('Home → Work')).toBeOnTheScreen();
  });

  test('a failed next page keeps the loaded trips', async () => {
    const api = createMemoryApi();
    api.on('get', '/trips', ({ query }) => {
      if (query.cursor) throw new HttpFailure(500);
      return { items: [{ ...buildTrip(), outline: [] }], months: [], nextCursor: 'next' };
    });
    await renderScreen(<TripsScreen />, { api });

    await fireEvent(await screen.findByTestId('trip-list'), 'endReached');

    expect(await screen.findByText('Couldn’t load older trips')).toBeOnTheScreen();
    expect(screen.getByText('Home → Pine Lake')).toBeOnTheScreen();
  });

  test('offline, the cached trips stay without an error', async () => {
    const { api, services } = await renderTrips();
    await screen.findByText('Home → Work');

    api.failAll('offline');
    await invalidateTrips(services);

    expect(screen.getByText('Home → Work')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('filter', () => {
  test('a tag leaves only its trips', async () => {
    await renderTrips();

    await pressButton('Tag');
    await userEvent.press(
      await within(await screen.findByLabelText('Filter trips')).findByRole('button', { name: 'work' }),
    );
    await pressButton('Show 1 trip');

    await waitFor(() => expect(screen.getByTestId('trip-row')).toHaveTextContent(/Home → Work/));
  });

  test('a date preset requests its calendar days', async () => {
    const { api } = await renderTrips();

    await pressButton('All dates');
    await pressButton('Last month');
    await pressButton('Show 2 trips');

    expect(await screen.findByRole('button', { name: 'Remove filter September 2026' })).toBeOnTheScreen();
    expect(api.getRequests('get', '/trips').at(-1)?.query).toMatchObject({ from: '2026-09-01', to: '2026-09-30' });
  });

  test('a minimum distance in miles is requested in kilometers', async () => {
    const api = createMemoryApi();
    addAccountRoutes(api, IMPERIAL_ACCOUNT);
    await renderTrips({ api });

    await pressButton('Min distance');
    await fireEvent(await screen.findByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await pressButton('Show 2 trips');

    expect(await screen.findByText('1 mi or more')).toBeOnTheScreen();
    expect(api.getRequests('get', '/trips').at(-1)?.query.minDistanceKm).toBeCloseTo(1.609);
  });

  test('an end date before the start date blocks the filter', async () => {
    await renderTrips();
    await pressButton('All dates');
    await pressButton('This month');

    await pressButton(/^To,/);
    await fireEvent.changeText(await screen.findByLabelText('Date'), '2026-09-01');
    await pressButton('Done');

    expect(await screen.findByText('Choose an end date on or after the start date.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show trips' })).toBeDisabled();
  });

  test('a filter without matches can be cleared', async () => {
    await renderTrips({ trips: [buildTrip()] });
    await pressButton('All dates');
    await pressButton('Last month');
    await pressButton('No matching trips');
    await screen.findByText('No matching trips.');

    await pressButton('Clear filters');

    expect(await screen.findByText('Home → Pine Lake')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test.each([
    ['3 trips, for spreadsheets', 'csv', 'text/csv'],
    ['2 routes, for map apps', 'gpx', 'application/gpx+xml'],
  ])('"%s" shares a %s file', async (subtitle, format, mimeType) => {
    const files = new FakeFiles();
    await renderTrips({ files });

    await pressButton('Export trips');
    await userEvent.press(await screen.findByText(subtitle));

    await waitFor(() =>
      expect(files.sharedFiles).toEqual([
        {
          name: `joulebook-trips-2026-10-02.${format}`,
          mimeType,
          content: {
            url: `http://api.test/trips/export?carId=car-1&format=${format}`,
            headers: { Authorization: 'Bearer test-token' },
          },
        },
      ]),
    );
  });

  test('a failed export is reported', async () => {
    const files = new FakeFiles();
    files.error = new Error('Download failed with status 500');
    await renderTrips({ files });

    await pressButton('Export trips');
    await pressButton(/Export as CSV/);

    expect(await screen.findByText(/Couldn’t create the file/)).toBeOnTheScreen();
  });

  test('offline, the export is refused with the reason', async () => {
    const { api } = await renderTrips();
    await screen.findByText('Home → Work');
    api.failAll('offline');

    await pressButton('Export trips');

    expect(await screen.findByText('You’re offline. Connect to export.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Export as CSV/ })).toBeDisabled();
  });
});
