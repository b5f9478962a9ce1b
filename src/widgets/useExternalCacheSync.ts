import { useEffect } from 'react';

import { useChecks } from '@/api/checks/hooks';
import { queryKeys } from '@/api/queryKeys';
import { type Services, useServices } from '@/services';
import { useSelectedCarStore } from '@/store/selectedCar';

import { markExternalCachesStale, writeExternalCaches } from './externalCaches';

/** A driving car sends several updates a second; those within this interval share one request. */
const REFETCH_INTERVAL_MS = 3_000;

function reportFailure(error: unknown): void {
  console.warn('Failed to update the widgets, Live Activity or background task', error);
}

/** Refetches the checks after each live update and each saved edit. Returns the unsubscribe function. */
function subscribeToChanges({ live, queryClient }: Services): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRefetchPending = false;

  function requestRefetch(): void {
    isRefetchPending = timer !== undefined;
    if (isRefetchPending) return;
    // A request in flight is not cancelled, or a slow connection would never complete one.
    isRefetchPending = queryClient.isFetching({ queryKey: queryKeys.checks }) > 0;
    void queryClient.invalidateQueries({ queryKey: queryKeys.checks }, { cancelRefetch: false });
    timer = setTimeout(() => {
      timer = undefined;
      if (isRefetchPending) requestRefetch();
    }, REFETCH_INTERVAL_MS);
  }

  const unsubscribers = [
    live.subscribe('snapshot', requestRefetch),
    live.subscribe('logbook', requestRefetch),
    queryClient.getMutationCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') requestRefetch();
    }),
  ];
  return () => {
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

/** Keeps the widgets, the Live Activity and Siri's copy current while an account is signed in. */
export function useExternalCacheSync(): void {
  const services = useServices();
  const selectedCarId = useSelectedCarStore((state) => state.carId);
  const { data, dataUpdatedAt, errorUpdatedAt, isSuccess, isFetchedAfterMount } = useChecks();
  // The offline copy can be older than what the background task wrote.
  const checks = isSuccess && isFetchedAfterMount ? data : undefined;

  useEffect(() => subscribeToChanges(services), [services]);
  useEffect(() => void services.backgroundTask.register().catch(reportFailure), [services]);

  // dataUpdatedAt makes an unchanged response count too: clearExternalCaches may have run since the last one.
  useEffect(() => {
    if (checks) writeExternalCaches(services, checks, selectedCarId).catch(reportFailure);
  }, [services, checks, dataUpdatedAt, selectedCarId]);

  useEffect(() => {
    if (errorUpdatedAt > 0) markExternalCachesStale(services).catch(reportFailure);
  }, [services, errorUpdatedAt]);
}
