import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  // The HTTP client retries. networkMode 'always' makes an offline request fail at once instead of pausing, so a
  // screen without cached data shows an error and an edit is refused rather than silently queued.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
        // A collected query would also leave the offline copy, which has its own size limit.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
