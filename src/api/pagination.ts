import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryFunctionContext,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { useServices } from '@/services';

import type { Snapshot } from './cars/api';
import { findPageIndex, getPageCursor, isPageStale, replacePage, type ListPage } from './listPages';
import { MAX_OFFLINE_PAGE_COUNT } from './offlineCopy';
import { queryKeys } from './queryKeys';

const LIVE_REVISION_STALE_TIME_MS = 5 * millisecondsInMinute;

/** The car state in which a list's newest item changes every few seconds. */
const LIVE_STATES = { trips: 'driving', charges: 'charging' } as const;

type PagedTopic = keyof typeof LIVE_STATES;

interface ListSource<Page> {
  queryKey: QueryKey;
  carId: string;
  topic: PagedTopic;
  /** `cursor` is null for the first page. */
  requestPage: (cursor: string | null) => Promise<Page>;
  isPersisted?: boolean;
}

export interface PagedList<Page> {
  query: UseInfiniteQueryResult<InfiniteData<Page>>;
  /** Requests the first of these pages that is stale. After a failure, it stays stale until the next call. */
  refreshStalePage: (pageIndexes: number[]) => void;
}

/**
 * An infinite query refetches every loaded page. This one requests at most the pages of the offline copy, and leaves
 * the others stale for refreshStalePage, so the request count does not depend on the scroll depth.
 */
export function usePagedList<Page extends ListPage>(source: ListSource<Page>): PagedList<Page> {
  const { queryClient } = useServices();
  const query = useInfiniteQuery({
    queryKey: source.queryKey,
    queryFn: (context) => resolvePage(queryClient, source, context),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { persist: source.isPersisted },
  });
  return { query, refreshStalePage: (pageIndexes) => refreshStalePage(queryClient, source, pageIndexes) };
}

/** Invalidates the queries of `topic`, including the pages that a live update would reuse. */
export function invalidateTopic(
  queryClient: QueryClient,
  carId: string,
  topic: PagedTopic,
  refetchType: 'active' | 'none' = 'active',
): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: [...queryKeys.olderPages(carId), topic] });
  return queryClient.invalidateQueries({ queryKey: queryKeys.logbook(carId, topic), refetchType });
}

function getLoadedPages<Page>(queryClient: QueryClient, { queryKey }: ListSource<Page>): Page[] {
  return queryClient.getQueryData<InfiniteData<Page>>(queryKey)?.pages ?? [];
}

function getOlderPagesKey<Page>({ carId, topic, queryKey }: ListSource<Page>): QueryKey {
  return [...queryKeys.olderPages(carId), topic, queryKey];
}

/** Each refetch starts a new revision, except that live updates keep the current one while the car drives or charges. */
function fetchRevision<Page extends ListPage>(queryClient: QueryClient, source: ListSource<Page>): Promise<number> {
  const carState = queryClient.getQueryData<Snapshot>(queryKeys.snapshot(source.carId))?.state;
  return queryClient.fetchQuery({
    queryKey: [...getOlderPagesKey(source), 'revision'],
    queryFn: () => (getLoadedPages(queryClient, source)[0]?.revision ?? 0) + 1,
    staleTime: carState === LIVE_STATES[source.topic] ? LIVE_REVISION_STALE_TIME_MS : 0,
    meta: { persist: false },
  });
}

async function resolvePage<Page extends ListPage>(
  queryClient: QueryClient,
  source: ListSource<Page>,
  context: QueryFunctionContext<QueryKey, string | null>,
): Promise<Page> {
  const cursor = context.pageParam;
  const pages = getLoadedPages(queryClient, source);
  const index = findPageIndex(pages, cursor);
  const loadedPage = pages[index];
  const isReused = index >= MAX_OFFLINE_PAGE_COUNT || (index > 0 && !isPageStale(pages, index));
  if (loadedPage && isReused) return loadedPage;

  const revision = cursor === null ? await fetchRevision(queryClient, source) : pages[0]?.revision;
  return loadPage(queryClient, source, cursor, revision, context.signal);
}

function refreshStalePage<Page extends ListPage>(
  queryClient: QueryClient,
  source: ListSource<Page>,
  pageIndexes: number[],
): void {
  const pages = getLoadedPages(queryClient, source);
  const staleIndex = pageIndexes.find((index) => isPageStale(pages, index));
  if (staleIndex === undefined) return;
  const cursor = getPageCursor(pages, staleIndex);
  const revision = pages[0]?.revision;
  // As a query, concurrent calls share one request.
  void queryClient.prefetchQuery({
    queryKey: [...getOlderPagesKey(source), cursor, revision],
    queryFn: ({ signal }) => loadPage(queryClient, source, cursor, revision, signal),
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
}

/** Requests a page. If it is already in the list, it is replaced at once, so that the next page continues from its end. */
async function loadPage<Page extends ListPage>(
  queryClient: QueryClient,
  source: ListSource<Page>,
  cursor: string | null,
  revision: number | undefined,
  signal: AbortSignal,
): Promise<Page> {
  const page = { ...(await source.requestPage(cursor)), revision };
  const loadedPages = getLoadedPages(queryClient, source);
  const index = findPageIndex(loadedPages, cursor);
  // A refetch has started a newer revision during the request.
  const isOutdated = index > 0 && revision !== loadedPages[0]?.revision;
  if (index !== -1 && !isOutdated && !signal.aborted) {
    storePages(queryClient, source.queryKey, replacePage(loadedPages, index, page));
  }
  return page;
}

function storePages(queryClient: QueryClient, queryKey: QueryKey, pages: ListPage[]): void {
  const wasInvalidated = queryClient.getQueryState(queryKey)?.isInvalidated;
  queryClient.setQueryData(queryKey, { pages, pageParams: pages.map((_, index) => getPageCursor(pages, index)) });
  // setQueryData marks the whole list as fresh, although only one page is.
  if (wasInvalidated) void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
}
