import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Car } from '@/api/cars/api';
import { useSelectedCar } from '@/api/cars/hooks';
import type { TripFilter } from '@/api/trips/api';
import { useTrips } from '@/api/trips/hooks';
import { Screen } from '@/components';
import { useIsTablet, useTheme } from '@/theme';

import { TripDetailPane } from './detail/TripDetailPane';
import { TripListPane } from './list/TripListPane';

const TABLET_LIST_WIDTH = 392;

export function TripsScreen(): ReactElement | null {
  const car = useSelectedCar();
  return car ? <CarTrips car={car} /> : null;
}

function CarTrips({ car }: { car: Car }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const [filter, setFilter] = useState<TripFilter>({});
  const [selectedTripId, setSelectedTripId] = useState<string>();
  const query = useTrips(car.id, filter);

  const pages = query.data?.pages ?? [];
  const isSelectionListed = pages.some((page) => page.items.some((trip) => trip.id === selectedTripId));
  const paneTripId = isSelectionListed ? selectedTripId : pages[0]?.items[0]?.id;
  // Pinning the default keeps a new trip from replacing the one being read.
  if (isTablet && paneTripId && paneTripId !== selectedTripId) setSelectedTripId(paneTripId);

  const openTrip = useCallback(
    (tripId: string) => (isTablet ? setSelectedTripId(tripId) : navigation.navigate('TripDetail', { tripId })),
    [isTablet, navigation],
  );
  const hasDetailPane = isTablet && (paneTripId !== undefined || query.isPending);

  return (
    <Screen scrollable={false} fullWidth={isTablet} contentStyle={styles.panes}>
      <View style={hasDetailPane ? [styles.tabletList, { borderColor: colors.border }] : styles.fill}>
        <TripListPane
          car={car}
          query={query}
          filter={filter}
          selectedTripId={isTablet ? paneTripId : undefined}
          onFilterChange={setFilter}
          onTripPress={openTrip}
        />
      </View>
      {isTablet && paneTripId && <TripDetailPane key={paneTripId} carId={car.id} tripId={paneTripId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  fill: { flex: 1 },
  tabletList: { width: TABLET_LIST_WIDTH, borderRightWidth: 1 },
});
