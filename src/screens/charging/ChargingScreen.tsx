import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import type { Car } from '@/api/cars/api';
import { useSelectedCar } from '@/api/cars/hooks';
import { useCharges } from '@/api/charges/hooks';
import { ListDetailScreen, usePaneSelection } from '@/components/lists';
import { useIsTablet } from '@/theme';

import { ChargePane } from './ChargePane';
import { ChargeListPane } from './list/ChargeListPane';

export function ChargingScreen(): ReactElement | null {
  const car = useSelectedCar();
  return car ? <CarCharges car={car} /> : null;
}

function CarCharges({ car }: { car: Car }): ReactElement {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const list = useCharges(car.id);
  const { query } = list;
  const charges = query.data?.pages.flatMap(({ active, items }) => (active ? [active, ...items] : items)) ?? [];
  const [paneChargeId, selectCharge] = usePaneSelection(charges.map((charge) => charge.id));

  const openCharge = useCallback(
    (chargeId: string) => (isTablet ? selectCharge(chargeId) : navigation.navigate('ChargeDetail', { chargeId })),
    [isTablet, navigation, selectCharge],
  );

  return (
    <ListDetailScreen
      isLoading={query.isPending}
      list={<ChargeListPane car={car} list={list} selectedChargeId={paneChargeId} onChargePress={openCharge} />}
      detail={paneChargeId && <ChargePane key={paneChargeId} car={car} chargeId={paneChargeId} />}
    />
  );
}
