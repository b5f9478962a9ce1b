import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import type { Car } from '@/api/cars/api';
import type { ChargeList, ChargeMonth, ChargeSummary } from '@/api/charges/api';
import { useRefreshCharges } from '@/api/charges/hooks';
import type { PagedList } from '@/api/pagination';
import { CarSwitcher, IconButton, LoadError, ScreenHeader, usePullToRefresh } from '@/components';
import { MonthList } from '@/components/lists';
import { layout, spacing } from '@/theme';

import { useCostEditors } from '../useCostEditors';
import { ActiveChargeCard } from './ActiveChargeCard';
import { ChargeListSkeleton, EmptyCharges } from './ChargeListPlaceholders';
import { ChargeMonthHeader } from './ChargeMonthHeader';
import { ROW_DIVIDER_INSET, SessionRow } from './SessionRow';

interface ChargeListPaneProps {
  car: Car;
  list: PagedList<ChargeList>;
  selectedChargeId: string | undefined;
  onChargePress: (chargeId: string) => void;
}

const renderMonth = (totals: ChargeMonth): ReactElement => <ChargeMonthHeader totals={totals} />;

export function ChargeListPane({ car, list, selectedChargeId, onChargePress }: ChargeListPaneProps): ReactElement {
  const { query } = list;
  const { t } = useTranslation(['charging', 'tariffs']);
  const navigation = useNavigation();
  const { openPendingEditor, costSheet } = useCostEditors();
  const refreshControl = <RefreshControl {...usePullToRefresh(useRefreshCharges(car.id))} />;
  const { active, items = [] } = query.data?.pages[0] ?? {};

  const renderRow = useCallback(
    (charge: ChargeSummary, isSelected: boolean) => (
      <SessionRow charge={charge} isSelected={isSelected} onPress={onChargePress} onPendingPress={openPendingEditor} />
    ),
    [onChargePress, openPendingEditor],
  );
  const actions = (
    <>
      <CarSwitcher />
      <IconButton icon="pricetags-outline" label={t('tariffs:title')} onPress={() => navigation.navigate('Tariffs')} />
    </>
  );

  return (
    <>
      <View style={styles.header}>
        <ScreenHeader title={t('title')} actions={actions} />
      </View>
      {!query.isFetchNextPageError && (
        <LoadError query={query} title={t(query.data ? 'list.refreshError' : 'list.loadError')} style={styles.error} />
      )}
      {active || items.length > 0 ? (
        <MonthList
          // Another car starts at the top.
          key={car.id}
          testID="charge-list"
          list={list}
          header={active && <ActiveChargeCard charge={active} onPress={() => onChargePress(active.id)} />}
          renderRow={renderRow}
          renderMonth={renderMonth}
          selectedId={selectedChargeId}
          dividerInset={ROW_DIVIDER_INSET}
          nextPageErrorTitle={t('list.nextPageError')}
          refreshControl={refreshControl}
        />
      ) : (
        <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.placeholder}>
          {query.isPending && <ChargeListSkeleton />}
          {query.data && <EmptyCharges car={car} />}
        </ScrollView>
      )}
      {costSheet}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: layout.screenPadding },
  placeholder: { flexGrow: 1, paddingHorizontal: layout.screenPadding },
  error: { marginHorizontal: layout.screenPadding, marginTop: spacing.xs, marginBottom: spacing.md },
});
