import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/trips/api';
import { StatusBadge } from '@/components';

export function TripBadges({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation('trips');
  return (
    <>
      {trip.endAt === null && <StatusBadge label={t('inProgress')} tone="accent" pulsing />}
      {trip.hasGaps && <StatusBadge label={t('dataGaps')} tone="warning" icon="warning-outline" />}
    </>
  );
}
