import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { createMemoryApi } from '@dev/api';
import { addAccountRoutes } from '@dev/api/fixtures/account';
import { addCarRoutes, buildCar } from '@dev/api/fixtures/cars';
import { addTripRoutes, buildTrip, TEST_TRIP_ID } from '@dev/api/fixtures/trips';
import { FakeFiles } from '@dev/standIns/FakeFiles';
import { renderApp } from '@dev/testing/renderApp';
import { renderScreen } from '@dev/testing/renderScreen';
import { fillField, pressButton } from '@dev/testing/userActions';

import { getNoteDraft, setNoteDraft } from '@/store/noteDrafts';
import { useSelectedCarStore } from '@/store/selectedCar';

import { TripDetailScreen } from './TripDetailScreen';

const WITHOUT_ROUTE = { points: [], gaps: [], startAddr: null, endAddr: null, hasGaps: false };

async function renderTrip({ trips = [buildTrip()], api = createMemoryApi(), files = new FakeFiles() } = {}) {
  addTripRoutes(api, trips);
  const rendered = await renderScreen(TripDetailScreen, { api, adapters: { files }, params: { tripId: TEST_TRIP_ID } });
  return { ...rendered, trips };
}

test("a link to another car's trip selects that car", async () => {
  const api = createMemoryApi();
  addCarRoutes(api, [buildCar(), buildCar({ id: 'car-2' })]);

  await renderTrip({ api, trips: [buildTrip({ carId: 'car-2' })] });

  await waitFor(() => expect(useSelectedCarStore.getState().carId).toBe('car-2'));
});

describe('figures', () => {
  test.each([
    ['km', 'C', ['62.4 km', '58 min', '10.7 kWh', '€3.00', '171 Wh/km', '65 km/h', '112 km/h', '79 → 64 %', '14 °C']],
    ['mi', 'F', ['38.8 mi', '275 Wh/mi', '40 mph', '70 mph', '57 °F']],
  ] as const)('are shown in %s and °%s', async (distance, temp, expectedTexts) => {
    const api = createMemoryApi();
    addAccountRoutes(api, { units: { distance, temp, pressure: 'bar' } });

    await renderTrip({ api });

    await screen.findByText('Thu, Oct 1 · 14:12–15:10');
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a missing cost has its reason', async () => {
    await renderTrip({ trips: [buildTrip({ costAmount: null, currency: null })] });

    expect(await screen.findByText(/The cost needs a priced charge/)).toBeOnTheScreen();
  });

  test('a gap is labeled on the map and under the chart', async () => {
    await renderTrip();

    expect(await screen.findByText('3 min gap')).toBeOnTheScreen();
    expect(screen.getByText('No data from 14:41 to 14:44, drawn dashed.')).toBeOnTheScreen();
  });

  test('missing data outside the route is marked too', async () => {
    await renderTrip({ trips: [buildTrip({ gaps: [] })] });

    expect(await screen.findByText(/Part of this trip wasn’t received/)).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('a skeleton shows while the trip loads', async () => {
    const api = createMemoryApi();
    api.on('get', '/trips/{trip_id}', () => new Promise(() => undefined));

    await renderScreen(TripDetailScreen, { api, params: { tripId: TEST_TRIP_ID } });

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const api = createMemoryApi();
    api.fail('get', '/trips/{trip_id}', 500);
    await renderTrip({ api });
    await screen.findByText('Couldn’t load this trip');

    api.recover();
    await pressButton('Retry');

    expect(await screen.findByText('62.4 km')).toBeOnTheScreen();
  });

  test('a trip deleted elsewhere says so', async () => {
    await renderTrip({ trips: [] });

    expect(await screen.findByText('This trip is gone.')).toBeOnTheScreen();
  });

  test('an unrecorded trip explains itself and has no duration', async () => {
    await renderTrip({ trips: [buildTrip({ ...WITHOUT_ROUTE, isUnrecorded: true })] });

    expect(await screen.findByText('The car was out of contact')).toBeOnTheScreen();
    expect(screen.queryByText('58 min')).toBeNull();
  });

  test('without location consent a notice replaces the map and the replay', async () => {
    const api = createMemoryApi();
    addAccountRoutes(api, { consent: { location: false, trips: true, diagnostics: true, usage: false } });

    await renderTrip({ api, trips: [buildTrip(WITHOUT_ROUTE)] });

    expect(await screen.findByText('Location is off')).toBeOnTheScreen();
    expect(screen.queryByRole('slider')).toBeNull();
  });

  test('a trip without a route cannot be exported as GPX', async () => {
    await renderTrip({ trips: [buildTrip(WITHOUT_ROUTE)] });
    await screen.findByText('No route');

    await pressButton('Export trip');

    expect(await screen.findByRole('button', { name: /Export as GPX/ })).toBeDisabled();
  });

  test('offline, a trip that was never opened shows the figures of its list row', async () => {
    const { api } = await renderApp();
    await userEvent.press(await screen.findByRole('tab', { name: 'Trips' }));
    const row = await screen.findByTestId('trip-row');
    api.failAll('offline');

    await userEvent.press(row);

    expect(await screen.findByText('Couldn’t load the route')).toBeOnTheScreen();
    expect(screen.getByText('171 Wh/km')).toBeOnTheScreen();
  });
});

describe('replay', () => {
  test('the slider moves the time and the speed', async () => {
    await renderTrip();

    await fireEvent(await screen.findByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    const readout = within(screen.getByTestId('replay-readout'));
    expect(await readout.findByText('14:14')).toBeOnTheScreen();
    expect(await readout.findByText('104 km/h')).toBeOnTheScreen();
  });

  test('pausing offers to play again', async () => {
    await renderTrip();
    await pressButton('Play the trip');

    await pressButton('Pause the trip');

    expect(await screen.findByRole('button', { name: 'Play the trip' })).toBeOnTheScreen();
  });
});

describe('tags', () => {
  test('a typed tag is trimmed, lowercased and saved', async () => {
    const { trips } = await renderTrip();

    await pressButton('Add tag');
    await fillField('New tag', ' Work ');
    await pressButton('Add');

    await waitFor(() => expect(trips[0]?.tags).toEqual(['work']));
  });

  test('pressing a selected tag removes it', async () => {
    const { trips } = await renderTrip({ trips: [buildTrip({ tags: ['family', 'work'] })] });

    await pressButton('work');

    await waitFor(() => expect(trips[0]?.tags).toEqual(['family']));
  });

  test('a tag that fails to save stays typed, with the reason', async () => {
    const { api } = await renderTrip();
    await pressButton('Add tag');
    await fillField('New tag', 'work');
    api.failAll('offline');

    await pressButton('Add');

    expect(await screen.findByText(/^Tags not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New tag')).toHaveDisplayValue('work');
  });

  test('an eleventh tag is refused with the limit', async () => {
    await renderTrip({ trips: [buildTrip({ tags: [...'abcdefghij'] })] });

    await pressButton('Add tag');
    await fillField('New tag', 'work');
    await pressButton('Add');

    expect(await screen.findByText(/up to 10 tags/)).toBeOnTheScreen();
  });
});

describe('note', () => {
  test('is saved after a pause in typing', async () => {
    const { trips } = await renderTrip();

    await fillField('Note', 'Picnic');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(trips[0]?.note).toBe('Picnic');
  });

  test('is saved on leaving the screen', async () => {
    const { trips } = await renderTrip();
    await fillField('Note', 'Picnic');

    await pressButton('Back');

    await waitFor(() => expect(trips[0]?.note).toBe('Picnic'));
  });

  test('survives a failed save and can be sent again', async () => {
    const { api, trips } = await renderTrip();
    api.fail('patch', '/trips/{trip_id}', 500);
    await fillField('Note', 'Picnic');
    await screen.findByText(/Not saved yet/);

    api.recover();
    await pressButton('Retry');

    await waitFor(() => expect(trips[0]?.note).toBe('Picnic'));
  });

  test('is kept on the device while offline', async () => {
    const { api } = await renderTrip();
    await screen.findByLabelText('Note');
    api.failAll('offline');

    await fillField('Note', 'Picnic');

    expect(await screen.findByText(/Kept on this device/)).toBeOnTheScreen();
    expect(getNoteDraft(TEST_TRIP_ID)).toBe('Picnic');
  });

  test('left unsent is sent at the next launch', async () => {
    setNoteDraft(TEST_TRIP_ID, 'Picnic');

    const { api } = await renderApp();

    await waitFor(() => expect(getNoteDraft(TEST_TRIP_ID)).toBeUndefined());
    expect(api.getRequests('patch', '/trips/{trip_id}')).toMatchObject([{ body: { note: 'Picnic' } }]);
  });
});

describe('actions', () => {
  test('the export holds only this trip', async () => {
    const files = new FakeFiles();
    await renderTrip({ files });

    await pressButton('Export trip');
    await pressButton(/Export as GPX/);

    await waitFor(() =>
      expect(files.sharedFiles).toMatchObject([{ content: { url: expect.stringContaining('tripId=trip-1') } }]),
    );
  });

  test('a confirmed deletion removes the trip and goes back', async () => {
    const { trips, getCurrentRoute } = await renderTrip();

    await pressButton('Delete trip');
    await pressButton('Delete');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
    expect(trips).toEqual([]);
  });

  test('a canceled deletion keeps the trip', async () => {
    const { trips } = await renderTrip();

    await pressButton('Delete trip');
    await pressButton('Cancel');

    expect(trips).toHaveLength(1);
  });

  test('a failed deletion is reported and keeps the screen', async () => {
    const { api, getCurrentRoute } = await renderTrip();
    api.fail('delete', '/trips/{trip_id}', 500);

    await pressButton('Delete trip');
    await pressButton('Delete');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(getCurrentRoute()?.name).toBe('Screen');
  });
});
