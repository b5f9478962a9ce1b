import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RefreshControlProps } from 'react-native';

import type { TripMonth, TripPage, TripSummary } from '@/api/trips/api';
import { MonthList, type MonthListQuery } from '@/components/lists';

import { MonthTotals } from './MonthTotals';
import { ROW_DIVIDER_INSET, TripRow } from './TripRow';

export type TripsQuery = MonthListQuery<TripPage>;

interface TripListProps {
  query: TripsQuery;
  selectedTripId: string | undefined;
  refreshControl: ReactElement<RefreshControlProps>;
  onTripPress: (tripId: string) => void;
}

function renderMonth(totals: TripMonth, isNewest: boolean): ReactElement {
  return <MonthTotals totals={totals} isNewest={isNewest} />;
}

export function TripList({ query, selectedTripId, refreshControl, onTripPress }: TripListProps): ReactElement {
  const { t } = useTranslation('trips');
  const renderRow = useCallback(
    (trip: TripSummary, isSelected: boolean) => <TripRow trip={trip} isSelected={isSelected} onPress={onTripPress} />,
    [onTripPress],
  );
  return (
    <MonthList
      testID="trip-list"
      query={query}
      renderRow={renderRow}
      renderMonth={renderMonth}
      selectedId={selectedTripId}
      dividerInset={ROW_DIVIDER_INSET}
      nextPageErrorTitle={t('list.nextPageError')}
      refreshControl={refreshControl}
    />
  );
}
