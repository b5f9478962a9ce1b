import type { Network } from '@/platform/network';

export const browserNetwork: Network = {
  subscribe(listener) {
    const notify = () => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', notify, { signal: subscription.signal });
    window.addEventListener('offline', notify, { signal: subscription.signal });
    notify();
    return () => subscription.abort();
  },
};
