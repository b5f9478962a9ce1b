import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/services';

import { fetchListPage, invalidateTopic } from '../pagination';
import type { Trip, TripCount, TripDetail, TripFilter } from './api';
import { findCachedTrip, tripKeys, type TripPages } from './cache';

export function isFilterActive(filter: TripFilter): boolean {
  return Object.values(filter).some((value) => value !== undefined);
}

export function useTrips(carId: string, filter: TripFilter): UseInfiniteQueryResult<TripPages> {
  const { api, queryClient } = useServices();
  return useInfiniteQuery({
    queryKey: tripKeys.list(carId, filter),
    queryFn: ({ pageParam: cursor }) =>
      fetchListPage(queryClient, { carId, topic: 'trips', filter, cursor }, () =>
        api.trips.listTrips(carId, filter, cursor),
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { persist: !isFilterActive(filter) },
  });
}

export function useRefreshTrips(carId: string): () => Promise<void> {
  const { queryClient } = useServices();
  return () => invalidateTopic(queryClient, carId, 'trips');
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
