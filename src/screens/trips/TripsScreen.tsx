import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import type { Car } from '@/api/cars/api';
import { useSelectedCar } from '@/api/cars/hooks';
import type { TripFilter } from '@/api/trips/api';
import { useTrips } from '@/api/trips/hooks';
import { ListDetailScreen, usePaneSelection } from '@/components/lists';
import { useIsTablet } from '@/theme';

import { TripDetailPane } from './detail/TripDetailPane';
import { TripListPane } from './list/TripListPane';

export function TripsScreen(): ReactElement | null {
  const car = useSelectedCar();
  return car ? <CarTrips car={car} /> : null;
}

function CarTrips({ car }: { car: Car }): ReactElement {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const [filter, setFilter] = useState<TripFilter>({});
  const list = useTrips(car.id, filter);
  const { query } = list;
  const tripIds = query.data?.pages.flatMap((page) => page.items.map((trip) => trip.id)) ?? [];
  const [paneTripId, selectTrip] = usePaneSelection(tripIds);

  const openTrip = useCallback(
    (tripId: string) => (isTablet ? selectTrip(tripId) : navigation.navigate('TripDetail', { tripId })),
    [isTablet, navigation, selectTrip],
  );

  return (
    <ListDetailScreen
      isLoading={query.isPending}
      list={
        <TripListPane
          car={car}
          list={list}
          filter={filter}
          selectedTripId={paneTripId}
          onFilterChange={setFilter}
          onTripPress={openTrip}
        />
      }
      detail={paneTripId && <TripDetailPane key={paneTripId} carId={car.id} tripId={paneTripId} />}
    />
  );
}
