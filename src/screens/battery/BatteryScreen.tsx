import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/api/account/hooks';
import { useCapacity } from '@/api/battery/hooks';
import type { Car } from '@/api/cars/api';
import { useSelectedCar } from '@/api/cars/hooks';
import { ConsentOffNotice, LoadError, Screen, Skeleton } from '@/components';
import { useOpenConsentSettings } from '@/hooks/useOpenConsentSettings';
import { radius } from '@/theme';

import { BatteryHero } from './BatteryHero';
import { CapacityTrendCard } from './CapacityTrendCard';
import { EstimateList } from './EstimateList';
import { ExcludedChargeList } from './ExcludedChargeList';
import { MethodCard } from './MethodCard';
import { NominalCapacityCard } from './NominalCapacityCard';

export function BatteryScreen(): ReactElement | null {
  const car = useSelectedCar();
  return car ? <CarBattery key={car.id} car={car} /> : null;
}

function CarBattery({ car }: { car: Car }): ReactElement {
  const { t } = useTranslation('battery');
  const openConsentSettings = useOpenConsentSettings();
  const isConsentOff = useAccount().data?.consent.diagnostics === false;
  const query = useCapacity(car.id);
  const report = isConsentOff ? undefined : query.data;

  return (
    <Screen
      hero={<BatteryHero carName={car.name} report={report} isLoading={query.isPending} />}
      onRefresh={query.refetch}
    >
      <LoadError query={query} title={t('loadError')} />
      {isConsentOff && <ConsentOffNotice category="diagnostics" onPress={openConsentSettings} />}
      {query.isPending && <Skeleton height={280} borderRadius={radius.large} />}
      {report?.health && <CapacityTrendCard car={car} />}
      {report?.health === null && <EstimateList report={report} />}
      {query.data && <MethodCard report={query.data} />}
      <NominalCapacityCard car={car} />
      {report?.health && <EstimateList report={report} />}
      {report && <ExcludedChargeList charges={report.excludedCharges} />}
    </Screen>
  );
}
