import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services';

const DEFAULT_INTERVAL_MS = 10_000;

/** The clock's time, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const updateNow = (): void => setNow(clock.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return now;
}
