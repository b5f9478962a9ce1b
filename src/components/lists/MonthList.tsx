import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type RefreshControlProps } from 'react-native';

import type { PagedList } from '@/api/pagination';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { layout, spacing, useTheme } from '@/theme';

import { ErrorState } from '../ErrorState';
import { buildListEntries, cacheMonthLookup, type DatedItem, type ListEntry, type MonthPage } from './entries';
import { RowFrame } from './RowFrame';
import { useVisiblePageRefresh } from './useVisiblePageRefresh';

interface MonthListProps<Item extends DatedItem, Totals extends { month: string }> {
  list: PagedList<MonthPage<Item, Totals>>;
  /** Keep both render functions stable, or every visible row renders again. */
  renderRow: (item: Item, isSelected: boolean) => ReactElement;
  renderMonth: (totals: Totals, isNewest: boolean) => ReactElement;
  selectedId: string | undefined;
  dividerInset: number;
  nextPageErrorTitle: string;
  header?: ReactElement | null;
  refreshControl: ReactElement<RefreshControlProps>;
  testID: string;
}

const getEntryKey = (entry: { key: string }): string => entry.key;
const getEntryType = (entry: { type: string }): string => entry.type;

/** A paged list with one card of rows under each month's totals. */
export function MonthList<Item extends DatedItem, Totals extends { month: string }>({
  list,
  renderRow,
  renderMonth,
  selectedId,
  dividerInset,
  nextPageErrorTitle,
  header,
  ...listProps
}: MonthListProps<Item, Totals>): ReactElement {
  const { query } = list;
  const { data, hasNextPage, isFetchingNextPage, isFetchNextPageError, isRefetching, refetch, fetchNextPage } = query;
  const { getLocalMonth } = useFormatters();
  const getCachedMonth = useMemo(() => cacheMonthLookup(getLocalMonth), [getLocalMonth]);
  const entries = useMemo(() => buildListEntries(data?.pages ?? [], getCachedMonth), [data, getCachedMonth]);
  const onViewableItemsChanged = useVisiblePageRefresh(list, entries);

  const renderEntry = useCallback<ListRenderItem<ListEntry<Item, Totals>>>(
    ({ item: entry }) => {
      if (entry.type !== 'row') return renderMonth(entry.totals, entry.type === 'newestMonth');
      const isSelected = entry.key === selectedId;
      return (
        <RowFrame isFirst={entry.isFirst} isLast={entry.isLast} isSelected={isSelected} dividerInset={dividerInset}>
          {renderRow(entry.item, isSelected)}
        </RowFrame>
      );
    },
    [renderRow, renderMonth, selectedId, dividerInset],
  );

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage || isFetchingNextPage || isFetchNextPageError) return;
    // Fetching a page would cancel a running refetch and leave the earlier pages stale, so wait for it.
    if (isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage();
  }

  return (
    <FlashList
      {...listProps}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: layout.headerHeight }}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={2}
      onViewableItemsChanged={onViewableItemsChanged}
      ListHeaderComponent={header}
      ListFooterComponent={hasNextPage ? <NextPageStatus query={query} errorTitle={nextPageErrorTitle} /> : null}
      contentContainerStyle={styles.content}
    />
  );
}

function NextPageStatus({ query, errorTitle }: { query: UseInfiniteQueryResult; errorTitle: string }): ReactElement {
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  return (
    <View style={styles.footer}>
      {query.isError && !query.isFetching ? (
        <ErrorState
          title={errorTitle}
          message={getErrorMessage(query.error)}
          onRetry={() => void query.fetchNextPage()}
        />
      ) : (
        <ActivityIndicator color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.lg },
});
