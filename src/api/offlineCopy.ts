import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { queryKeys } from './queryKeys';

type DehydratedQuery = DehydratedState['queries'][number];

/** Android cannot read an AsyncStorage value of over 2 MB. */
export const MAX_OFFLINE_COPY_BYTES = 1_000_000;
export const MAX_OFFLINE_PAGE_COUNT = 4;
/** Increment when a cached response changes incompatibly. */
const OFFLINE_COPY_VERSION = '1';

const REQUIRED_KEY_ROOTS: unknown[] = [
  queryKeys.account[0],
  queryKeys.cars[0],
  queryKeys.subscription[0],
  queryKeys.snapshots[0],
];

function getByteCount(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  return isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_OFFLINE_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_OFFLINE_PAGE_COUNT),
      }
    : data;
}

/** Keeps the last data of a query whose refetch failed, and marks it for a refetch after the next launch. */
function toStoredQuery(query: DehydratedQuery): DehydratedQuery {
  const data = limitPages(query.state.data);
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  };
}

function comparePriority(first: DehydratedQuery, second: DehydratedQuery): number {
  const getRank = (query: DehydratedQuery) => Number(REQUIRED_KEY_ROOTS.includes(query.queryKey[0]));
  return getRank(second) - getRank(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Serializes the account, cars, subscription and snapshots, then the newest queries that fit in MAX_OFFLINE_COPY_BYTES. */
export function serializeOfflineCopy(client: PersistedClient): string {
  const queries: DehydratedQuery[] = [];
  const copy: PersistedClient = { ...client, clientState: { mutations: [], queries } };
  let remainingBytes = MAX_OFFLINE_COPY_BYTES - getByteCount(copy);

  for (const query of client.clientState.queries.map(toStoredQuery).sort(comparePriority)) {
    const byteCount = getByteCount(query) + ','.length;
    if (byteCount <= remainingBytes) {
      queries.push(query);
      remainingBytes -= byteCount;
    }
  }
  return JSON.stringify(copy);
}

export const offlineCopyOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'offlineCopy',
    serialize: serializeOfflineCopy,
  }),
  buster: OFFLINE_COPY_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.persist !== false,
  },
};
