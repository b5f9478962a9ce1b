import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RefreshControlProps } from 'react-native';

import type { PagedList } from '@/api/pagination';
import type { TripMonth, TripPage, TripSummary } from '@/api/trips/api';
import { MonthList } from '@/components/lists';

import { MonthTotals } from './MonthTotals';
import { ROW_DIVIDER_INSET, TripRow } from './TripRow';

interface TripListProps {
  list: PagedList<TripPage>;
  selectedTripId: string | undefined;
  refreshControl: ReactElement<RefreshControlProps>;
  onTripPress: (tripId: string) => void;
}

function renderMonth(totals: TripMonth, isNewest: boolean): ReactElement {
  return <MonthTotals totals={totals} isNewest={isNewest} />;
}

export function TripList({ list, selectedTripId, refreshControl, onTripPress }: TripListProps): ReactElement {
  const { t } = useTranslation('trips');
  const renderRow = useCallback(
    (trip: TripSummary, isSelected: boolean) => <TripRow trip={trip} isSelected={isSelected} onPress={onTripPress} />,
    [onTripPress],
  );
  return (
    <MonthList
      testID="trip-list"
      list={list}
      renderRow={renderRow}
      renderMonth={renderMonth}
      selectedId={selectedTripId}
      dividerInset={ROW_DIVIDER_INSET}
      nextPageErrorTitle={t('list.nextPageError')}
      refreshControl={refreshControl}
    />
  );
}
