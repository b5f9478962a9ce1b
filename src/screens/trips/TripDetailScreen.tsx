import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedCar } from '@/api/cars/hooks';
import { Screen, ScreenHeader } from '@/components';
import { useSelectCar } from '@/hooks/useSelectCar';
import type { RootScreenProps } from '@/navigation/types';

import { TripDetailView } from './detail/TripDetailView';
import { TripPlaceholder } from './detail/TripPlaceholders';
import { useTripDetail } from './detail/useTripDetail';

export function TripDetailScreen({ route, navigation }: RootScreenProps<'TripDetail'>): ReactElement | null {
  const car = useSelectedCar();
  const { tripId } = route.params;
  return car ? <CarTripDetail key={tripId} carId={car.id} tripId={tripId} onBack={() => navigation.goBack()} /> : null;
}

function CarTripDetail({ carId, tripId, onBack }: { carId: string; tripId: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation('trips');
  const state = useTripDetail(carId, tripId);
  useSelectCar(state.trip?.carId);
  if (state.trip) return <TripDetailView trip={state.trip} state={state} onBack={onBack} />;
  return (
    <Screen header={<ScreenHeader title={t('detail.title')} onBack={onBack} />}>
      <TripPlaceholder state={state} />
    </Screen>
  );
}
