import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Trip } from '@/api/trips/api';
import { Card, Text } from '@/components';
import { ChartLegend, GapCaption, LineChart, type LegendItem } from '@/components/charts';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing, useTheme } from '@/theme';
import { convertFromKm } from '@/utils/units';

import { buildEnergyCurve } from './timeline';
import type { Replay } from './useTripDetail';

interface TripChartCardProps {
  trip: Trip;
  replay: Replay;
  style?: StyleProp<ViewStyle>;
}

export function TripChartCard({ trip, replay: { timeline, time }, style }: TripChartCardProps): ReactElement | null {
  const { t } = useTranslation('trips');
  const { colors } = useTheme();
  const { units, unitLabels, formatTime, formatSpeed, formatEnergy } = useFormatters();
  const { start, end, points, gaps } = timeline;
  const speedPoints = useMemo(
    () =>
      points.flatMap(({ time: x, speed, energyKwh }) =>
        speed === null ? [] : [{ x, y: convertFromKm(speed, units.distance), speed, energyKwh }],
      ),
    [points, units.distance],
  );
  const energyPoints = useMemo(() => buildEnergyCurve(points), [points]);
  if (speedPoints.length < 2) return null;

  const hasEnergy = energyPoints.length > 1;
  const speedLegend: LegendItem = { label: unitLabels.speed, color: colors.accent, shape: 'line' };
  const energyLegend: LegendItem = { label: unitLabels.energy, color: colors.info, shape: 'line' };
  const formatTooltip = (_: unknown, index: number): string =>
    [formatSpeed(speedPoints[index]?.speed), formatEnergy(speedPoints[index]?.energyKwh)]
      .flatMap((quantity) => (quantity.isMissing ? [] : [quantity.text]))
      .join(' · ');

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <Text role="heading" variant="titleMedium">
          {t('chart.title')}
        </Text>
        <ChartLegend items={hasEnergy ? [speedLegend, energyLegend] : [speedLegend]} />
      </View>
      <LineChart
        summary={t('chart.summary', {
          start: formatTime(start),
          end: formatTime(end),
          topSpeed: formatSpeed(trip.maxSpeedKmh).text,
          energy: formatEnergy(trip.energyKwh).text,
        })}
        series={{ points: speedPoints, color: colors.accent, hasArea: true }}
        secondarySeries={
          hasEnergy ? { points: energyPoints, color: colors.info, axisLabelColor: colors.infoText } : undefined
        }
        gaps={gaps}
        xDomain={[start, end]}
        cursor={time}
        formatX={formatTime}
        formatTooltip={formatTooltip}
        height={176}
      />
      <GapCaption gaps={gaps} formatX={formatTime} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
