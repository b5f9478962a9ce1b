import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Trip } from '@/api/trips/api';
import { Card, Stat, Text, Value } from '@/components';
import { spacing } from '@/theme';

import { useTripFigures, type FigureName } from './tripFigures';

const GRID_FIGURES: FigureName[] = ['duration', 'energy', 'cost', 'efficiency', 'averageSpeed', 'topSpeed'];
const ROW_FIGURES: FigureName[] = ['duration', 'energy', 'efficiency', 'averageSpeed', 'topSpeed', 'outside', 'cost'];
/** The narrowest window, at the default text size, that fits three columns. */
const THREE_COLUMN_WIDTH = 360;

export function TripStatsGrid({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation('trips');
  const { width, fontScale } = useWindowDimensions();
  const figures = useTripFigures(trip);
  const cellStyle = width / fontScale < THREE_COLUMN_WIDTH ? styles.halfCell : styles.thirdCell;
  return (
    <StatsCard trip={trip}>
      <View style={styles.grid}>
        {GRID_FIGURES.map((name) => (
          <Stat key={name} label={t(`stats.${name}`)} quantity={figures[name]} style={cellStyle} />
        ))}
      </View>
    </StatsCard>
  );
}

/** The distance and the other figures side by side, for the tablet's pane. */
export function TripStatsRow({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation('trips');
  const figures = useTripFigures(trip);
  return (
    <StatsCard trip={trip}>
      <View style={styles.row}>
        <Value quantity={figures.distance} variant="displaySmall" />
        {ROW_FIGURES.map((name) => (
          <Stat key={name} label={t(`stats.${name}`)} quantity={figures[name]} variant="titleMedium" />
        ))}
      </View>
    </StatsCard>
  );
}

function StatsCard({ trip, children }: PropsWithChildren<{ trip: Trip }>): ReactElement {
  const { t } = useTranslation('trips');
  return (
    <Card style={styles.card}>
      {children}
      {trip.costAmount === null && trip.energyKwh !== null && (
        <Text variant="caption" color="textSecondary">
          {t('stats.noCostReason')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  thirdCell: { width: '33.33%' },
  halfCell: { minWidth: '50%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
