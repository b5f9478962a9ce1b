import { dehydrate, QueryClientProvider, type InfiniteData } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { TEST_CAR_ID } from '@dev/api/fixtures/cars';
import { addTripRoutes, buildDailyTrips, buildTrip } from '@dev/api/fixtures/trips';
import { createTestServices } from '@dev/testing/createTestServices';

import { ServicesContext } from '@/services';

import { subscribeCacheToLiveEvents } from './live/cacheUpdates';
import type { LiveEvents } from './live/connection';
import { MAX_OFFLINE_PAGE_COUNT, offlineCopyOptions, serializeOfflineCopy } from './offlineCopy';
import { invalidateTopic } from './pagination';
import { queryKeys } from './queryKeys';
import type { TripPage } from './trips/api';
import { removeCachedTrip, tripKeys } from './trips/cache';
import { useTrips } from './trips/hooks';

const PAGE_SIZE = 2;
const PAGE_COUNT = 12;
const DEEP_PAGE_INDEX = 9;
const LIST_KEY = tripKeys.list(TEST_CAR_ID, {});
const NEW_TRIP = buildTrip({ id: 'new-trip', startAt: '2026-10-02T12:00:00Z' });

/** Loads `pageCount` pages of a trip list that has PAGE_COUNT. */
async function loadList({ state = 'parked', pageCount = PAGE_COUNT } = {}) {
  const { api, live, services } = createTestServices();
  const { queryClient } = services;
  const trips = buildDailyTrips(PAGE_SIZE * PAGE_COUNT);
  addTripRoutes(api, trips, PAGE_SIZE);
  subscribeCacheToLiveEvents(live, queryClient);
  queryClient.setQueryData(queryKeys.snapshot(TEST_CAR_ID), { state });
  const { result } = await renderHook(() => useTrips(TEST_CAR_ID, {}), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });

  /** Resolves when the requests that `action` causes have finished. */
  async function countRequests(action: () => unknown): Promise<number> {
    const previousCount = api.requests.length;
    await act(async () => void (await action()));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0), { interval: 1 });
    return api.requests.length - previousCount;
  }
  const loadNextPage = () => countRequests(() => result.current.query.fetchNextPage());

  await waitFor(() => expect(result.current.query.data).toBeDefined());
  for (let index = 1; index < pageCount; index++) await loadNextPage();

  return {
    api,
    queryClient,
    trips,
    countRequests,
    loadNextPage,
    emitLogbookEvent: (changed: LiveEvents['logbook']['changed'] = ['trips']) =>
      countRequests(() => live.emit('logbook', { carId: TEST_CAR_ID, changed })),
    startPageRefresh: (index: number) => act(() => result.current.refreshStalePage([index])),
    showPage: (index: number) => countRequests(() => result.current.refreshStalePage([index])),
    getListedTrips: () => result.current.query.data?.pages.flatMap((page) => page.items) ?? [],
  };
}

const getIds = (trips: { id: string }[]) => trips.map(({ id }) => id);

describe('a refetch requests only the pages of the offline copy', () => {
  test('after a live update of a parked car', async () => {
    const { emitLogbookEvent } = await loadList();

    expect(await emitLogbookEvent()).toBe(MAX_OFFLINE_PAGE_COUNT);
  });

  test('after a new trip has moved the end of every page', async () => {
    const { trips, emitLogbookEvent } = await loadList({ state: 'driving' });
    trips.unshift(NEW_TRIP);

    expect(await emitLogbookEvent()).toBe(MAX_OFFLINE_PAGE_COUNT);
  });

  test('after a recompute while the car drives', async () => {
    const { emitLogbookEvent } = await loadList({ state: 'driving' });

    expect(await emitLogbookEvent(['trips', 'charges', 'capacity'])).toBe(MAX_OFFLINE_PAGE_COUNT);
  });

  test('after invalidateTopic while the car drives', async () => {
    const { queryClient, countRequests } = await loadList({ state: 'driving' });

    expect(await countRequests(() => invalidateTopic(queryClient, TEST_CAR_ID, 'trips'))).toBe(MAX_OFFLINE_PAGE_COUNT);
  });
});

test('while the car drives, a live update requests only the first page, even with a deep one on screen', async () => {
  const { emitLogbookEvent, showPage } = await loadList({ state: 'driving' });

  expect([await emitLogbookEvent(), await showPage(DEEP_PAGE_INDEX)]).toEqual([1, 0]);
});

test('a new trip is listed, and every loaded trip stays', async () => {
  const { trips, emitLogbookEvent, getListedTrips } = await loadList();
  trips.unshift(NEW_TRIP);

  await emitLogbookEvent();

  await waitFor(() => expect(getIds(getListedTrips())).toEqual(getIds(trips)));
});

test('the late response of a cancelled refetch does not replace a newer page', async () => {
  const { api, queryClient, trips, countRequests, getListedTrips } = await loadList({ pageCount: 1 });
  let sendLateResponse = (): void => undefined;
  const emptyPage = { items: [], months: [], nextCursor: null };
  api.on('get', '/trips', () => new Promise((resolve) => (sendLateResponse = () => resolve(emptyPage))));
  await act(() => void queryClient.invalidateQueries());
  addTripRoutes(api, trips, PAGE_SIZE);
  await countRequests(() => queryClient.invalidateQueries());

  await countRequests(() => sendLateResponse());

  expect(getListedTrips()).toHaveLength(PAGE_SIZE);
});

describe('a stale page', () => {
  test('shows its changes when it is on screen', async () => {
    const { trips, emitLogbookEvent, showPage, getListedTrips } = await loadList();
    trips.forEach((trip) => (trip.costAmount = 7));
    await emitLogbookEvent();

    await showPage(DEEP_PAGE_INDEX);

    await waitFor(() => expect(getListedTrips()[DEEP_PAGE_INDEX * PAGE_SIZE]?.costAmount).toBe(7));
  });

  test('is requested once', async () => {
    const { emitLogbookEvent, showPage } = await loadList();
    await emitLogbookEvent();

    expect([await showPage(DEEP_PAGE_INDEX), await showPage(DEEP_PAGE_INDEX)]).toEqual([1, 0]);
  });

  test('is requested again after a failure', async () => {
    const { api, emitLogbookEvent, showPage } = await loadList();
    await emitLogbookEvent();
    api.failAll('offline');
    await showPage(DEEP_PAGE_INDEX);
    api.recover();

    expect(await showPage(DEEP_PAGE_INDEX)).toBe(1);
  });

  test('does not restore a deleted trip with a response that predates the deletion', async () => {
    const list = await loadList();
    const { api, queryClient, trips } = list;
    await list.emitLogbookEvent();
    const latePage = queryClient.getQueryData<InfiniteData<TripPage>>(LIST_KEY)?.pages[DEEP_PAGE_INDEX];
    const deletedTripId = `trip-${DEEP_PAGE_INDEX * PAGE_SIZE}`;
    let sendLateResponse = (): void => undefined;
    api.on('get', '/trips', () => new Promise((resolve) => (sendLateResponse = () => resolve(latePage as TripPage))));
    await list.startPageRefresh(DEEP_PAGE_INDEX);
    addTripRoutes(api, trips.toSpliced(DEEP_PAGE_INDEX * PAGE_SIZE, 1), PAGE_SIZE);
    await act(() => removeCachedTrip(queryClient, TEST_CAR_ID, deletedTripId));
    await act(() => invalidateTopic(queryClient, TEST_CAR_ID, 'trips'));

    await list.countRequests(() => sendLateResponse());

    expect(getIds(list.getListedTrips())).not.toContain(deletedTripId);
  });

  test('leaves the list invalidated after a failed refetch', async () => {
    const { api, queryClient, countRequests, emitLogbookEvent, showPage } = await loadList();
    await emitLogbookEvent();
    api.failAll('offline');
    await emitLogbookEvent();
    api.recover();
    await showPage(DEEP_PAGE_INDEX);

    const requestCount = await countRequests(() => queryClient.refetchQueries({ queryKey: LIST_KEY, stale: true }));

    expect(requestCount).toBe(MAX_OFFLINE_PAGE_COUNT);
  });
});

test('the reset after a consent withdrawal keeps no address of an older page', async () => {
  const { queryClient, trips, countRequests } = await loadList({ state: 'driving' });
  trips.forEach((trip) => (trip.endAddr = null));

  await countRequests(() => queryClient.resetQueries({ queryKey: queryKeys.logbooks }));

  expect(JSON.stringify(dehydrate(queryClient))).not.toContain('Place ');
});

test('a list that was stored without revisions is refreshed', async () => {
  const { queryClient, countRequests, getListedTrips, trips } = await loadList({ pageCount: 1 });
  const pages = [0, 1].map((index) => {
    const items = trips.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE).map((trip) => ({ ...trip, note: 'old' }));
    return { items, months: [], nextCursor: items.at(-1)?.id };
  });

  await countRequests(() => {
    queryClient.setQueryData(LIST_KEY, { pages, pageParams: [null, pages[0]?.nextCursor] });
    return queryClient.invalidateQueries();
  });

  await waitFor(() => expect(getListedTrips().map(({ note }) => note)).toEqual(['', '', '', '']));
});

test('the offline copy does not grow with the pages beyond its limit', async () => {
  const { queryClient, loadNextPage } = await loadList({ pageCount: MAX_OFFLINE_PAGE_COUNT });
  const getStoredData = () => {
    const clientState = dehydrate(queryClient, offlineCopyOptions.dehydrateOptions);
    const copy = JSON.parse(serializeOfflineCopy({ buster: '', timestamp: 1, clientState }));
    return (copy.clientState as typeof clientState).queries.map((query) => query.state.data);
  };
  const expectedData = getStoredData();

  await loadNextPage();

  expect(getStoredData()).toEqual(expectedData);
});

test('a further page adds no query to the cache', async () => {
  const { queryClient, loadNextPage } = await loadList({ pageCount: 1 });
  const expectedCount = queryClient.getQueryCache().getAll().length;

  await loadNextPage();

  expect(queryClient.getQueryCache().getAll()).toHaveLength(expectedCount);
});
