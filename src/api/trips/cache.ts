import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { queryKeys } from '../queryKeys';
import type { TripDetail, TripFilter, TripPage, TripSummary } from './api';

type TripPages = InfiniteData<TripPage>;

export const tripKeys = {
  lists: (carId: string) => [...queryKeys.logbook(carId, 'trips'), 'list'],
  list: (carId: string, filter: TripFilter) => [...tripKeys.lists(carId), filter],
  count: (carId: string, filter: TripFilter) => [...queryKeys.logbook(carId, 'trips'), 'count', filter],
  tags: (carId: string) => [...queryKeys.logbook(carId, 'trips'), 'tags'],
  detail: (carId: string, tripId: string) => [...queryKeys.logbook(carId, 'trips'), 'detail', tripId],
};

export function findCachedTrip(queryClient: QueryClient, carId: string, tripId: string): TripSummary | undefined {
  return queryClient
    .getQueriesData<TripPages>({ queryKey: tripKeys.lists(carId) })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((trip) => trip.id === tripId);
}

function updateCachedLists(
  queryClient: QueryClient,
  carId: string,
  updateItems: (items: TripSummary[]) => TripSummary[],
): void {
  queryClient.setQueriesData<TripPages>(
    { queryKey: tripKeys.lists(carId) },
    (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })) },
  );
}

export async function storeEditedTrip(queryClient: QueryClient, trip: TripDetail): Promise<void> {
  const { id, carId, tags, note } = trip;
  // A response still in flight may predate the edit.
  await queryClient.cancelQueries({ queryKey: tripKeys.detail(carId, id) });
  queryClient.setQueryData(tripKeys.detail(carId, id), trip);
  updateCachedLists(queryClient, carId, (items) =>
    items.map((item) => (item.id === id ? { ...item, tags, note } : item)),
  );
}

export function removeCachedTrip(queryClient: QueryClient, carId: string, tripId: string): void {
  queryClient.removeQueries({ queryKey: tripKeys.detail(carId, tripId) });
  updateCachedLists(queryClient, carId, (items) => items.filter((item) => item.id !== tripId));
}
