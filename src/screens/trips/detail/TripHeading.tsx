import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Trip } from '@/api/trips/api';
import { Stat, Text, Value } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import { TripBadges } from '../TripBadges';
import { TripTitle } from '../TripTitle';
import { formatTripPeriod, useTripFigures } from './tripFigures';

export function TripHeading({ trip, style }: { trip: Trip; style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation('trips');
  const formatters = useFormatters();
  const figures = useTripFigures(trip);
  return (
    <View style={[styles.heading, style]}>
      <View style={styles.row}>
        <TripTitle trip={trip} role="heading" variant="titleLarge" style={styles.title} />
        <TripBadges trip={trip} />
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {formatTripPeriod(trip, formatters)}
      </Text>
      <View style={[styles.row, styles.figures]}>
        <Value quantity={figures.distance} variant="displaySmall" />
        <View style={styles.sideFigures}>
          <Stat label={t('stats.level')} quantity={figures.level} variant="titleMedium" align="right" />
          <Stat label={t('stats.outside')} quantity={figures.outside} variant="titleMedium" align="right" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  figures: { justifyContent: 'space-between', marginTop: spacing.xs },
  sideFigures: { flexDirection: 'row', gap: spacing.lg },
});
