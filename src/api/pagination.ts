import type { QueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Snapshot } from './cars/api';
import { queryKeys } from './queryKeys';

const OLDER_PAGE_STALE_TIME_MS = 5 * millisecondsInMinute;

/** The car state in which a list's newest item changes every few seconds. */
const LIVE_STATES = { trips: 'driving', charges: 'charging' } as const;

type PagedTopic = keyof typeof LIVE_STATES;

interface PageRequest {
  carId: string;
  topic: PagedTopic;
  filter?: object;
  /** Null for the first page. */
  cursor: string | null;
}

/**
 * An infinite query refetches every loaded page. So while the car drives or charges, the pages after the first are
 * reused, and a live update costs one request at any scroll depth.
 */
export function fetchListPage<Page>(
  queryClient: QueryClient,
  { carId, topic, filter, cursor }: PageRequest,
  queryFn: () => Promise<Page>,
): Promise<Page> {
  if (cursor === null) return queryFn();
  const isLive = queryClient.getQueryData<Snapshot>(queryKeys.snapshot(carId))?.state === LIVE_STATES[topic];
  return queryClient.fetchQuery({
    queryKey: [...queryKeys.olderPages(carId), topic, filter, cursor],
    queryFn,
    staleTime: isLive ? OLDER_PAGE_STALE_TIME_MS : 0,
    meta: { persist: false },
  });
}

/** Invalidates the queries of `topic`, including the pages that fetchListPage would reuse. */
export function invalidateTopic(
  queryClient: QueryClient,
  carId: string,
  topic: PagedTopic,
  refetchType: 'active' | 'none' = 'active',
): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: [...queryKeys.olderPages(carId), topic] });
  return queryClient.invalidateQueries({ queryKey: queryKeys.logbook(carId, topic), refetchType });
}
