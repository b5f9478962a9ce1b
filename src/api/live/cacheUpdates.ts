import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '../queryKeys';
import type { LiveConnection } from './connection';

/** Keeps the query cache current from live events. Returns the unsubscribe function. */
export function subscribeCacheToLiveEvents(live: LiveConnection, queryClient: QueryClient): () => void {
  const unsubscribers = [
    live.subscribe('connect', () => void queryClient.invalidateQueries()),
    // The request's result tells an outage (offline banner) from a revoked session (sign-in).
    live.subscribe('connect_error', () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.cars }, { cancelRefetch: false });
    }),
    live.subscribe('snapshot', ({ carId, snapshot }) => {
      const queryKey = queryKeys.snapshot(carId);
      // A response still in flight may be older than this event.
      void queryClient.cancelQueries({ queryKey }).then(() => queryClient.setQueryData(queryKey, snapshot));
    }),
    live.subscribe('logbook', ({ carId, changed }) => {
      // The server reports `capacity` after a recompute, which can change the cost of any trip or session.
      if (changed.includes('capacity')) void queryClient.invalidateQueries({ queryKey: queryKeys.olderPages(carId) });
      for (const topic of [...changed, 'insights' as const]) {
        void queryClient.invalidateQueries({ queryKey: queryKeys.logbook(carId, topic) });
      }
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
