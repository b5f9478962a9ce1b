import { FakeLiveConnection } from '@dev/standIns/FakeLiveConnection';

import { subscribeCacheToLiveEvents } from './live/cacheUpdates';
import { fetchListPage, invalidateTopic } from './pagination';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const CAR_ID = 'car-1';

/** Loads one page of charges, and returns a function that tells whether loading it again sends a request. */
async function loadPage({ state = 'charging', cursor = 'page-2' as string | null } = {}) {
  const live = new FakeLiveConnection();
  const queryClient = createQueryClient();
  subscribeCacheToLiveEvents(live, queryClient);
  queryClient.setQueryData(queryKeys.snapshot(CAR_ID), { state });
  const fetchPage = (page: string) =>
    fetchListPage(queryClient, { carId: CAR_ID, topic: 'charges', cursor }, async () => page);
  await fetchPage('old');
  return { live, queryClient, isRequestedAgain: async () => (await fetchPage('new')) === 'new' };
}

test.each([
  ['an older page is reused while the car charges', {}, false],
  ['an older page is requested again while the car is parked', { state: 'parked' }, true],
  ['the first page is always requested again', { cursor: null }, true],
])('after a live update, %s', async (_, options, expected) => {
  const { live, isRequestedAgain } = await loadPage(options);

  live.emit('logbook', { carId: CAR_ID, changed: ['charges'] });

  expect(await isRequestedAgain()).toBe(expected);
});

test('a recompute invalidates the older pages', async () => {
  const { live, isRequestedAgain } = await loadPage();

  live.emit('logbook', { carId: CAR_ID, changed: ['trips', 'charges', 'capacity'] });

  expect(await isRequestedAgain()).toBe(true);
});

test('invalidateTopic invalidates the older pages', async () => {
  const { queryClient, isRequestedAgain } = await loadPage();

  await invalidateTopic(queryClient, CAR_ID, 'charges');

  expect(await isRequestedAgain()).toBe(true);
});
