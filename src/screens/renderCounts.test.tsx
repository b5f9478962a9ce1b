import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Profiler, type ReactElement } from 'react';

import { createMemoryApi, type MemoryApi } from '@dev/api';
import { TEST_CAR_ID } from '@dev/api/fixtures/cars';
import { addChargeRoutes, buildCharge, buildLiveCharge } from '@dev/api/fixtures/charges';
import { buildSnapshot } from '@dev/api/fixtures/snapshots';
import { addTripRoutes, buildTrip, TEST_TRIP_ID } from '@dev/api/fixtures/trips';
import { svgMap } from '@dev/standIns/svgMap';
import { trackRenders } from '@dev/testing/renders';
import { renderScreen } from '@dev/testing/renderScreen';

import { subscribeCacheToLiveEvents } from '@/api/live/cacheUpdates';
import type { MapViewProps } from '@/platform/map';

import { CarScreen } from './car/CarScreen';
import { ChargingScreen } from './charging/ChargingScreen';
import { TripDetailScreen } from './trips/TripDetailScreen';
import { TripsScreen } from './trips/TripsScreen';

const onMapRender = jest.fn();

const profiledMap = {
  MapView: (props: MapViewProps) => (
    <Profiler id="map" onRender={onMapRender}>
      <svgMap.MapView {...props} />
    </Profiler>
  ),
};

let api: MemoryApi;

beforeEach(() => {
  api = createMemoryApi();
});

describe('a live update', () => {
  async function renderLiveScreen(content: ReactElement) {
    const { live, services } = await renderScreen(content, { api, adapters: { map: profiledMap } });
    subscribeCacheToLiveEvents(live, services.queryClient);
    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
    return live;
  }

  test.each([
    ['does not render the map of a car that has not moved', {}, 0],
    ['renders the map of a car that has moved once', { lat: 48.2 }, 1],
  ])('%s', async (_, position, expectedRenderCount) => {
    const live = await renderLiveScreen(<CarScreen />);
    await screen.findByText('Munich');
    onMapRender.mockClear();

    await act(() =>
      live.emit('snapshot', { carId: TEST_CAR_ID, snapshot: buildSnapshot({ socPct: 51, ...position }) }),
    );

    await screen.findByText('51 %');
    expect(onMapRender).toHaveBeenCalledTimes(expectedRenderCount);
  });

  test('of the charge level renders no other tile', async () => {
    const live = await renderLiveScreen(<CarScreen />);
    await screen.findByText('Munich');
    const trackers = ['Lock', 'Software', 'Windows', 'Tires'].map(trackRenders);

    await act(() => live.emit('snapshot', { carId: TEST_CAR_ID, snapshot: buildSnapshot({ socPct: 51 }) }));

    await screen.findByText('51 %');
    expect(trackers.map((hasRendered) => hasRendered())).toEqual([false, false, false, false]);
  });

  test('of the trip in progress renders its row and no other', async () => {
    const currentTrip = buildTrip({ endAt: null });
    addTripRoutes(api, [currentTrip, buildTrip({ id: 'trip-2', startAt: '2026-10-01T08:00:00Z', endAddr: 'Work' })]);
    const live = await renderLiveScreen(<TripsScreen />);
    await screen.findByText('Home → Work');
    const trackers = ['Home → Pine Lake', 'Home → Work'].map(trackRenders);

    currentTrip.distanceKm = 63.1;
    await act(() => live.emit('logbook', { carId: TEST_CAR_ID, changed: ['trips'] }));

    await screen.findByText('63.1 km');
    expect(trackers.map((hasRendered) => hasRendered())).toEqual([true, false]);
  });

  test('of the active session does not render a finished session', async () => {
    const charges = [buildCharge({ locationType: 'fast', label: 'Northgate' })];
    addChargeRoutes(api, { active: buildLiveCharge(), charges });
    const live = await renderLiveScreen(<ChargingScreen />);
    await screen.findByText('Northgate');
    const hasRowRendered = trackRenders('Northgate');

    addChargeRoutes(api, { active: buildLiveCharge({ energyAddedKwh: 14.2 }), charges });
    await act(() => live.emit('logbook', { carId: TEST_CAR_ID, changed: ['charges'] }));

    await screen.findByText(/14\.2/);
    expect(hasRowRendered()).toBe(false);
  });
});

describe('the replay', () => {
  async function renderTrip() {
    addTripRoutes(api);
    await renderScreen(TripDetailScreen, { api, adapters: { map: profiledMap }, params: { tripId: TEST_TRIP_ID } });
    await screen.findByRole('slider');
  }

  async function playReplay() {
    await fireEvent.press(screen.getByRole('button', { name: 'Play the trip' }));
    await within(screen.getByTestId('replay-readout')).findByText('104 km/h');
  }

  test('does not render the map', async () => {
    await renderTrip();
    onMapRender.mockClear();

    await playReplay();

    expect(onMapRender).not.toHaveBeenCalled();
  });

  test.each(['Home → Pine Lake', 'Speed and energy', 'Duration'])('does not render "%s"', async (text) => {
    await renderTrip();
    const hasRendered = trackRenders(text);

    await playReplay();

    expect(hasRendered()).toBe(false);
  });
});
