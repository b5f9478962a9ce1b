import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import type { Car } from '@/api/cars/api';
import type { PagedList } from '@/api/pagination';
import type { TripFilter, TripPage } from '@/api/trips/api';
import { isFilterActive, useRefreshTrips, useTripCount } from '@/api/trips/hooks';
import { CarSwitcher, IconButton, LoadError, ScreenHeader, usePullToRefresh } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/services';
import { layout, spacing } from '@/theme';

import { ExportSheet } from '../ExportSheet';
import { EmptyTrips } from './EmptyTrips';
import { FilterBar } from './FilterBar';
import { FilterSheet } from './FilterSheet';
import { TripList } from './TripList';
import { TripListSkeleton } from './TripListSkeleton';

interface TripListPaneProps {
  car: Car;
  list: PagedList<TripPage>;
  filter: TripFilter;
  selectedTripId: string | undefined;
  onFilterChange: (filter: TripFilter) => void;
  onTripPress: (tripId: string) => void;
}

export function TripListPane({
  car,
  list,
  filter,
  selectedTripId,
  onFilterChange,
  onTripPress,
}: TripListPaneProps): ReactElement {
  const { query } = list;
  const { t } = useTranslation('trips');
  const { clock } = useServices();
  const { getLocalDate } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'filter' | 'export'>();
  const { data: exportCounts } = useTripCount(car.id, filter, openSheet === 'export');
  const refreshProps = usePullToRefresh(useRefreshTrips(car.id));
  const refreshControl = <RefreshControl {...refreshProps} />;
  const hasTrips = query.data?.pages.some((page) => page.items.length > 0) ?? false;
  const isFiltered = isFilterActive(filter);
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <View style={styles.header}>
        <ScreenHeader
          title={t('title')}
          actions={
            <>
              <CarSwitcher />
              {hasTrips && (
                <IconButton icon="share-outline" label={t('export.trips')} onPress={() => setOpenSheet('export')} />
              )}
            </>
          }
        />
      </View>
      {(hasTrips || isFiltered || query.isPending) && (
        <FilterBar filter={filter} onChange={onFilterChange} onOpen={() => setOpenSheet('filter')} />
      )}
      {!query.isFetchNextPageError && (
        <LoadError query={query} title={t(query.data ? 'list.refreshError' : 'list.loadError')} style={styles.error} />
      )}
      {hasTrips ? (
        <TripList
          // Another car or filter starts at the top.
          key={car.id + JSON.stringify(filter)}
          list={list}
          selectedTripId={selectedTripId}
          refreshControl={refreshControl}
          onTripPress={onTripPress}
        />
      ) : (
        <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.placeholder}>
          {query.isPending && <TripListSkeleton />}
          {query.data && <EmptyTrips car={car} isFiltered={isFiltered} onClearFilter={() => onFilterChange({})} />}
        </ScrollView>
      )}
      <FilterSheet
        visible={openSheet === 'filter'}
        carId={car.id}
        filter={filter}
        onApply={onFilterChange}
        onClose={closeSheet}
      />
      <ExportSheet
        visible={openSheet === 'export'}
        title={t('export.trips')}
        selection={{ ...filter, carId: car.id }}
        counts={exportCounts}
        baseName={`joulebook-trips-${getLocalDate(clock.now())}`}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: layout.screenPadding },
  placeholder: { flexGrow: 1, paddingHorizontal: layout.screenPadding },
  error: { marginHorizontal: layout.screenPadding, marginTop: spacing.xs, marginBottom: spacing.md },
});
