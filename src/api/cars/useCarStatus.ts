import { useNow } from '@/hooks/useNow';
import { useIsOffline } from '@/store/connection';
import { isStale, type DataSource } from '@/utils/freshness';

import type { Snapshot } from './api';
import { useSnapshot } from './hooks';

export interface CarStatus {
  snapshot: Snapshot | undefined;
  isLoading: boolean;
  error: Error | null;
  state: Snapshot['state'];
  source: DataSource;
  /** True when the car's last contact is 15 minutes old or more. */
  isStale: boolean;
}

/** The snapshot, with the state and source that apply now rather than when it was fetched. */
export function useCarStatus(carId: string): CarStatus {
  const { data: snapshot, error, isPending, isFetching, isFetchedAfterMount } = useSnapshot(carId);
  const now = useNow();
  const isOffline = useIsOffline();

  const isLocalCopy = isOffline || error !== null || (isFetching && !isFetchedAfterMount);
  const isContactStale = snapshot?.lastContactAt != null && isStale(snapshot.lastContactAt, now);
  // An old local copy says nothing about whether the car has been silent since, so it keeps its last known state.
  const isAsleep = isContactStale && !isLocalCopy;
  return {
    snapshot,
    isLoading: isPending,
    error,
    state: isAsleep ? 'asleep' : (snapshot?.state ?? 'unknown'),
    source: isLocalCopy || isContactStale ? 'cache' : (snapshot?.source ?? 'cache'),
    isStale: isContactStale,
  };
}
