import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Car } from '@/api/cars/api';
import { useSelectedCar } from '@/api/cars/hooks';
import { useCharge } from '@/api/charges/hooks';
import { Screen, ScreenHeader } from '@/components';
import { useSelectCar } from '@/hooks/useSelectCar';
import type { RootScreenProps } from '@/navigation/types';

import { ChargePlaceholder } from './ChargePlaceholder';
import { SessionDetail } from './detail/SessionDetail';
import { LiveDetails } from './live/LiveDetails';
import { LiveHero } from './live/LiveHero';

export function ChargeDetailScreen({ route, navigation }: RootScreenProps<'ChargeDetail'>): ReactElement | null {
  const car = useSelectedCar();
  const { chargeId } = route.params;
  return car ? <CarCharge key={chargeId} car={car} chargeId={chargeId} onBack={() => navigation.goBack()} /> : null;
}

function CarCharge({ car, chargeId, onBack }: { car: Car; chargeId: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation('charging');
  const { charge, query } = useCharge(car.id, chargeId);
  const refresh = (): Promise<unknown> => query.refetch();
  useSelectCar(charge?.carId);

  if (charge?.status === 'active') {
    return (
      <Screen hero={<LiveHero charge={charge} carName={car.name} onBack={onBack} />} onRefresh={refresh}>
        <LiveDetails charge={charge} query={query} />
      </Screen>
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('detail.title')} onBack={onBack} />} onRefresh={refresh}>
      {charge ? <SessionDetail charge={charge} query={query} /> : <ChargePlaceholder query={query} />}
    </Screen>
  );
}
