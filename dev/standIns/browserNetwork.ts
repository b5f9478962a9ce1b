import type { Network } from '@/platform/network';

export const browserNetwork: Network = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', notifyListener, { signal: subscription.signal });
    window.addEventListener('offline', notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },
};
