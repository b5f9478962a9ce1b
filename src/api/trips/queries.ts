import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices, type Services } from '@/services';

import type { Snapshot } from '../cars/api';
import { queryKeys } from '../queryKeys';
import type { Trip, TripCount, TripDetail, TripFilter, TripPage } from './api';
import { findCachedTrip, invalidateTrips, tripKeys, type TripPages } from './cache';

const OLDER_PAGE_STALE_TIME_MS = 5 * 60_000;

export function isFilterActive(filter: TripFilter): boolean {
  return Object.values(filter).some((value) => value !== undefined);
}

/**
 * An infinite query refetches every loaded page, and a drive invalidates it every few seconds. So while the car
 * drives, the pages after the first are reused, and a live update costs one request at any scroll depth.
 */
function fetchTripPage(
  { api, queryClient }: Services,
  carId: string,
  filter: TripFilter,
  cursor: string | null,
): Promise<TripPage> {
  const queryFn = () => api.trips.listTrips(carId, filter, cursor);
  if (cursor === null) return queryFn();

  const isDriving = queryClient.getQueryData<Snapshot>(queryKeys.snapshot(carId))?.state === 'driving';
  return queryClient.fetchQuery({
    queryKey: [...tripKeys.olderPages(carId), filter, cursor],
    queryFn,
    staleTime: isDriving ? OLDER_PAGE_STALE_TIME_MS : 0,
    meta: { persist: false },
  });
}

export function useTrips(carId: string, filter: TripFilter): UseInfiniteQueryResult<TripPages> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: tripKeys.list(carId, filter),
    queryFn: ({ pageParam }) => fetchTripPage(services, carId, filter, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { persist: !isFilterActive(filter) },
  });
}

export function useRefreshTrips(carId: string): () => Promise<void> {
  const { queryClient } = useServices();
  return () => invalidateTrips(queryClient, carId);
}

export function useTripCount(carId: string, filter: TripFilter, isEnabled = true): UseQueryResult<TripCount> {
  const { api } = useServices();
  return useQuery({
    queryKey: tripKeys.count(carId, filter),
    queryFn: () => api.trips.countTrips(carId, filter),
    enabled: isEnabled,
    meta: { persist: false },
  });
}

export function useTripTags(carId: string): UseQueryResult<string[]> {
  const { api } = useServices();
  return useQuery({ queryKey: tripKeys.tags(carId), queryFn: () => api.trips.listTags(carId) });
}

/** `trip` comes from a cached list until `query` has data, so the figures show at once, and offline too. */
export function useTrip(carId: string, tripId: string): { trip: Trip | undefined; query: UseQueryResult<TripDetail> } {
  const { api, queryClient } = useServices();
  const query = useQuery({ queryKey: tripKeys.detail(carId, tripId), queryFn: () => api.trips.getTrip(tripId) });
  const cachedTrip = useMemo(() => findCachedTrip(queryClient, carId, tripId), [queryClient, carId, tripId]);
  return { trip: query.data ?? cachedTrip, query };
}
