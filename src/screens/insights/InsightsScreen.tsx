import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Car } from '@/api/cars/api';
import { useSelectedCar } from '@/api/cars/hooks';
import { useInsights, useRefreshInsights } from '@/api/insights/hooks';
import { Card, CarSwitcher, EmptyState, LoadError, Screen, ScreenHeader } from '@/components';
import { useIsTablet } from '@/theme';

import { InsightsContent } from './InsightsContent';
import { BatteryLink } from './InsightsLinks';
import { InsightsSkeleton } from './InsightsSkeleton';

export function InsightsScreen(): ReactElement | null {
  const car = useSelectedCar();
  return car ? <CarInsights car={car} /> : null;
}

function CarInsights({ car }: { car: Car }): ReactElement {
  const { t } = useTranslation('insights');
  const isTablet = useIsTablet();
  const query = useInsights(car.id);
  const refresh = useRefreshInsights(car.id);
  const report = query.data;

  return (
    <Screen
      fullWidth={isTablet}
      header={<ScreenHeader title={t('title')} actions={<CarSwitcher />} />}
      onRefresh={refresh}
    >
      <LoadError query={query} title={t('loadError')} />
      {query.isPending && <InsightsSkeleton />}
      {report?.firstMonth && (
        <InsightsContent key={car.id} carId={car.id} report={report} firstMonth={report.firstMonth} />
      )}
      {report?.firstMonth === null && (
        <>
          <EmptyState icon="stats-chart-outline" title={t('empty.title')} message={t('empty.message')} />
          <Card padded={false}>
            <BatteryLink healthPct={report.healthPct} />
          </Card>
        </>
      )}
    </Screen>
  );
}
