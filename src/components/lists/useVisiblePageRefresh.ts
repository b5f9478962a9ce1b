import type { ViewToken } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { PagedList } from '@/api/pagination';

/** Keeps the pages on screen current. Returns the list's onViewableItemsChanged. */
export function useVisiblePageRefresh(
  { query: { isFetching }, refreshStalePage }: PagedList<unknown>,
  entries: { pageIndex: number }[],
): (change: { viewableItems: ViewToken<unknown>[] }) => void {
  const visibleTokensRef = useRef<ViewToken<unknown>[]>([]);

  function refreshVisiblePage(): void {
    // A running fetch would overwrite the refreshed page.
    if (isFetching) return;
    refreshStalePage(visibleTokensRef.current.flatMap(({ index }) => entries[index ?? -1]?.pageIndex ?? []));
  }

  const onListChange = useEffectEvent(refreshVisiblePage);
  useEffect(() => onListChange(), [entries, isFetching]);

  return ({ viewableItems }) => {
    visibleTokensRef.current = viewableItems;
    refreshVisiblePage();
  };
}
