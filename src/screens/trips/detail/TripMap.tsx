import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Trip } from '@/api/trips/api';
import { RouteMap } from '@/components/maps';
import { useFormatters } from '@/hooks/useFormatters';
import type { MapViewProps } from '@/platform/map';

import { splitRoute } from '../routeSegments';
import { getTripName } from '../tripName';
import type { Replay } from './useTripDetail';

interface TripMapProps extends Pick<MapViewProps, 'padding' | 'coveredHeight'> {
  trip: Trip;
  replay: Replay;
  style: StyleProp<ViewStyle>;
}

export function TripMap({ trip, replay: { timeline, time }, ...mapProps }: TripMapProps): ReactElement {
  const { t } = useTranslation('trips');
  const { formatDuration } = useFormatters();
  const segments = useMemo(() => splitRoute(timeline.points), [timeline]);
  return (
    <RouteMap
      accessibilityLabel={t('detail.map', { name: getTripName(trip, t) })}
      segments={segments}
      startLabel={trip.startAddr}
      endLabel={trip.endAddr}
      formatGapLabel={(durationMs) => t('detail.gapLabel', { duration: formatDuration(durationMs / 1000).text })}
      replayTime={time}
      {...mapProps}
    />
  );
}
