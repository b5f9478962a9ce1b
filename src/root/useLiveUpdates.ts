import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { subscribeCacheToLiveEvents } from '@/api/live/cacheUpdates';
import { useServices } from '@/services';
import { recordSync, useConnectionStore } from '@/store/connection';

const UNREACHABLE_RETRY_INTERVAL_MS = 20_000;

/** Holds the live connection while the app is in the foreground, and retries a server that did not respond. */
export function useLiveUpdates(): void {
  const { clock, live, queryClient } = useServices();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const isServerReachable = useConnectionStore((state) => state.isServerReachable);
  const canConnect = isForeground && hasNetwork;

  useEffect(() => subscribeCacheToLiveEvents(live, queryClient), [live, queryClient]);
  useEffect(() => live.subscribe('snapshot', () => recordSync(clock.now())), [live, clock]);

  useEffect(() => {
    if (!canConnect) {
      return;
    }
    live.connect();
    return () => live.disconnect();
  }, [live, canConnect]);

  useEffect(() => {
    if (!canConnect || isServerReachable) {
      return;
    }
    const timer = setInterval(() => void queryClient.invalidateQueries(), UNREACHABLE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queryClient, canConnect, isServerReachable]);
}
