import { dehydrate, hydrate, type QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';

import {
  MAX_OFFLINE_COPY_BYTES,
  MAX_OFFLINE_PAGE_COUNT,
  offlineCopyOptions,
  serializeOfflineCopy,
} from './offlineCopy';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';

function serializeCache(queryClient: QueryClient) {
  const clientState = dehydrate(queryClient, offlineCopyOptions.dehydrateOptions);
  return serializeOfflineCopy({ buster: '', timestamp: 1, clientState });
}

function restoreCache(queryClient: QueryClient) {
  const restoredClient = createQueryClient();
  hydrate(restoredClient, JSON.parse(serializeCache(queryClient)).clientState);
  return restoredClient;
}

test('never exceeds the size limit, counted in UTF-8 bytes', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(400_000), { maxLength: 6 }), (lengths) => {
      const queryClient = createQueryClient();
      lengths.forEach((length, index) => queryClient.setQueryData(['note', index], '€'.repeat(length)));

      expect(Buffer.byteLength(serializeCache(queryClient))).toBeLessThanOrEqual(MAX_OFFLINE_COPY_BYTES);
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('drops the oldest logbook query, and never the account, when full', () => {
  const queryClient = createQueryClient();
  const largeText = 'x'.repeat(MAX_OFFLINE_COPY_BYTES * 0.4);
  queryClient.setQueryData(queryKeys.account, largeText, { updatedAt: 1 });
  queryClient.setQueryData(['older'], largeText, { updatedAt: 2 });
  queryClient.setQueryData(['newer'], largeText, { updatedAt: 3 });

  const restoredQueries = restoreCache(queryClient).getQueryCache().getAll();

  expect(restoredQueries.map((query) => query.queryKey)).toEqual([queryKeys.account, ['newer']]);
});

test('keeps only the first pages of an endless list', () => {
  const queryClient = createQueryClient();
  const pages = Array.from({ length: 10 }, (_, index) => index);
  queryClient.setQueryData(['list'], { pages, pageParams: pages });

  const expectedPages = pages.slice(0, MAX_OFFLINE_PAGE_COUNT);
  expect(restoreCache(queryClient).getQueryData(['list'])).toEqual({ pages: expectedPages, pageParams: expectedPages });
});

test('keeps the data of a query whose refetch failed', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['trip'], 'cached');

  await queryClient.prefetchQuery({ queryKey: ['trip'], queryFn: () => Promise.reject(new Error()), staleTime: 0 });

  expect(restoreCache(queryClient).getQueryState(['trip'])).toMatchObject({ data: 'cached', status: 'success' });
});

test('leaves out a query that opts out', async () => {
  const queryClient = createQueryClient();

  await queryClient.prefetchQuery({ queryKey: ['secret'], queryFn: () => 'value', meta: { persist: false } });

  expect(restoreCache(queryClient).getQueryData(['secret'])).toBeUndefined();
});
