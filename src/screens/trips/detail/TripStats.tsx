import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Trip } from '@/api/trips/api';
import { Card, Stat, Text, Value } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme';

import { formatTripFigures, type FigureName } from './tripFigures';

const MAIN_FIGURES: FigureName[] = ['duration', 'energy', 'cost', 'efficiency', 'averageSpeed', 'topSpeed'];
const SIDE_FIGURES: FigureName[] = ['level', 'outside'];
/** The narrowest window, at the default text size, that fits three columns. */
const THREE_COLUMN_WIDTH = 360;

/** `wide` puts everything in one card, for the tablet's pane. */
export function TripStats({ trip, variant }: { trip: Trip; variant: 'stacked' | 'wide' }): ReactElement {
  const { t } = useTranslation('trips');
  const { width, fontScale } = useWindowDimensions();
  const figures = formatTripFigures(trip, useFormatters(), useNow());
  const getStatProps = (name: FigureName) => ({ label: t(`stats.${name}`), quantity: figures[name] });
  const distance = <Value quantity={figures.distance} variant="displaySmall" />;
  const costHint = figures.cost.isMissing && !figures.energy.isMissing && (
    <Text variant="caption" color="textSecondary">
      {t('stats.noCostReason')}
    </Text>
  );

  if (variant === 'wide') {
    return (
      <Card style={styles.card}>
        <View style={styles.wideRow}>
          {distance}
          <View style={[styles.grid, styles.wideGrid]}>
            {[...MAIN_FIGURES, ...SIDE_FIGURES].map((name) => (
              <Stat key={name} {...getStatProps(name)} style={styles.wideCell} />
            ))}
          </View>
        </View>
        {costHint}
      </Card>
    );
  }

  const cellStyle = width / fontScale < THREE_COLUMN_WIDTH ? styles.halfCell : styles.thirdCell;
  return (
    <>
      <View style={styles.headline}>
        {distance}
        <View style={styles.sideFigures}>
          {SIDE_FIGURES.map((name) => (
            <Stat key={name} {...getStatProps(name)} variant="titleMedium" align="right" />
          ))}
        </View>
      </View>
      <Card style={styles.card}>
        <View style={styles.grid}>
          {MAIN_FIGURES.map((name) => (
            <Stat key={name} {...getStatProps(name)} style={cellStyle} />
          ))}
        </View>
        {costHint}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  sideFigures: { flexDirection: 'row', gap: spacing.lg },
  card: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  thirdCell: { width: '33.33%' },
  halfCell: { width: '50%' },
  wideRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xxxl,
    rowGap: spacing.md,
  },
  wideGrid: { flexGrow: 1, flexBasis: 420, rowGap: spacing.md },
  wideCell: { width: '25%' },
});
