import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services';
import { useConnectionStore } from '@/store/connection';

/** Reports connectivity and foreground changes to the connection store and React Query, which refetches on both. */
export function useNetworkStatus(): void {
  const { network } = useServices();

  useEffect(
    () =>
      network.subscribe((hasNetwork) => {
        useConnectionStore.setState({ hasNetwork });
        onlineManager.setOnline(hasNetwork);
      }),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
}
