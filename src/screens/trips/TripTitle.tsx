import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/trips/api';
import { Text, type TextProps } from '@/components';

import { getTripName } from './tripName';

/** "Home → Pine Lake", which screen readers announce without the arrow. */
export function TripTitle({ trip, ...textProps }: TextProps & { trip: Trip }): ReactElement {
  const { t } = useTranslation('trips');
  const name = getTripName(trip, t);
  if (trip.isUnrecorded || !trip.startAddr || !trip.endAddr) return <Text {...textProps}>{name}</Text>;
  return (
    <Text {...textProps} aria-label={name}>
      {trip.startAddr}
      <Text variant={textProps.variant} weight="medium" color="textSecondary">
        {' → '}
      </Text>
      {trip.endAddr}
    </Text>
  );
}
