import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type RefreshControlProps } from 'react-native';

import type { TripPage } from '@/api/trips/api';
import { ErrorState } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { layout, spacing, useTheme } from '@/theme';

import { buildListItems, cacheMonthLookup, type TripListItem } from './listItems';
import { MonthTotals } from './MonthTotals';
import { TripRow } from './TripRow';

export type TripsQuery = UseInfiniteQueryResult<{ pages: TripPage[] }>;

interface TripListProps {
  query: TripsQuery;
  selectedTripId: string | undefined;
  refreshControl: ReactElement<RefreshControlProps> | undefined;
  onTripPress: (tripId: string) => void;
}

const getItemKey = (item: TripListItem): string => item.key;
const getItemType = (item: TripListItem): string => item.type;

export function TripList({ query, selectedTripId, refreshControl, onTripPress }: TripListProps): ReactElement {
  const { data, hasNextPage, isFetchingNextPage, isFetchNextPageError, isRefetching, refetch, fetchNextPage } = query;
  const { getLocalMonth } = useFormatters();
  const getCachedMonth = useMemo(() => cacheMonthLookup(getLocalMonth), [getLocalMonth]);
  const items = useMemo(() => buildListItems(data?.pages ?? [], getCachedMonth), [data, getCachedMonth]);

  const renderItem = useCallback<ListRenderItem<TripListItem>>(
    ({ item }) =>
      item.type === 'trip' ? (
        <TripRow
          trip={item.trip}
          isFirst={item.isFirst}
          isLast={item.isLast}
          isSelected={item.key === selectedTripId}
          onPress={onTripPress}
        />
      ) : (
        <MonthTotals totals={item.totals} isNewest={item.type === 'newestMonth'} />
      ),
    [selectedTripId, onTripPress],
  );

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage || isFetchingNextPage || isFetchNextPageError) return;
    // Fetching a page would cancel a running refetch and leave the earlier pages stale, so wait for it.
    if (isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage();
  }

  return (
    <FlashList
      testID="trip-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: layout.headerHeight }}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      ListFooterComponent={hasNextPage ? <NextPageStatus query={query} /> : null}
      contentContainerStyle={styles.content}
    />
  );
}

function NextPageStatus({ query }: { query: TripsQuery }): ReactElement {
  const { t } = useTranslation('trips');
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  return (
    <View style={styles.footer}>
      {query.isError && !query.isFetching ? (
        <ErrorState
          title={t('list.nextPageError')}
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
