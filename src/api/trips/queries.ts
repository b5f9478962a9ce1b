import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/services';

import { invalidateTopic, usePagedList, type PagedList } from '../pagination';
import type { Trip, TripCount, TripDetail, TripFilter, TripPage } from './api';
import { findCachedTrip, tripKeys } from './cache';

export function isFilterActive(filter: TripFilter): boolean {
  return Object.values(filter).some((value) => value !== undefined);
}

export function useTrips(carId: string, filter: TripFilter): PagedList<TripPage> {
  const { api } = useServices();
  return usePagedList({
    queryKey: tripKeys.list(carId, filter),
    carId,
    topic: 'trips',
    requestPage: (cursor) => api.trips.listTrips(carId, filter, cursor),
    isPersisted: !isFilterActive(filter),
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
