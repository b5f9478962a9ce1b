import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { storeStorage } from './storage';

interface ConnectionState {
  hasNetwork: boolean;
  /** False from a request that timed out or got no response until the next response. */
  isServerReachable: boolean;
  /** ISO 8601 time of the last data from the server. */
  lastSyncedAt: string | null;
}

export const useConnectionStore = create<ConnectionState>()(
  persist((): ConnectionState => ({ hasNetwork: true, isServerReachable: true, lastSyncedAt: null }), {
    name: 'connection',
    storage: storeStorage,
    partialize: ({ lastSyncedAt }) => ({ lastSyncedAt }),
  }),
);

export function recordSync(time: Date): void {
  useConnectionStore.setState({ isServerReachable: true, lastSyncedAt: time.toISOString() });
}

export function useIsOffline(): boolean {
  return useConnectionStore((state) => !state.hasNetwork || !state.isServerReachable);
}
