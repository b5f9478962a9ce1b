import { FakeLiveConnection } from '@dev/standIns/FakeLiveConnection';

import { createQueryClient } from '../queryClient';
import { queryKeys } from '../queryKeys';
import { subscribeCacheToLiveEvents } from './cacheUpdates';

const CACHED_KEYS = [
  queryKeys.cars,
  [...queryKeys.logbook('car-1', 'trips'), { tag: 'work' }],
  queryKeys.logbook('car-1', 'charges'),
  queryKeys.logbook('car-1', 'insights'),
  queryKeys.logbook('car-2', 'trips'),
];

function createSubscribedCache() {
  const live = new FakeLiveConnection();
  const queryClient = createQueryClient();
  CACHED_KEYS.forEach((queryKey) => queryClient.setQueryData(queryKey, 'cached'));
  subscribeCacheToLiveEvents(live, queryClient);
  const getInvalidatedKeys = () => CACHED_KEYS.filter((key) => queryClient.getQueryState(key)?.isInvalidated);
  return { live, queryClient, getInvalidatedKeys };
}

test("a logbook event invalidates that car's changed topics and its insights", () => {
  const { live, getInvalidatedKeys } = createSubscribedCache();

  live.emit('logbook', { carId: 'car-1', changed: ['trips'] });

  expect(getInvalidatedKeys()).toEqual([
    ['logbook', 'car-1', 'trips', { tag: 'work' }],
    ['logbook', 'car-1', 'insights'],
  ]);
});

test('a reconnection invalidates everything', () => {
  const { live, getInvalidatedKeys } = createSubscribedCache();

  live.emit('connect', undefined);

  expect(getInvalidatedKeys()).toEqual(CACHED_KEYS);
});

test('a failed connection checks the server with one request', () => {
  const { live, getInvalidatedKeys } = createSubscribedCache();

  live.emit('connect_error', new Error('refused'));

  expect(getInvalidatedKeys()).toEqual([queryKeys.cars]);
});
