import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TripSummary } from '@/api/trips/api';
import { StatusBadge, Text, Touchable, Value } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing, useIsLargeText } from '@/theme';

import { TripBadges } from '../TripBadges';
import { TripTitle } from '../TripTitle';
import { RouteThumbnail, THUMBNAIL_SIZE } from './RouteThumbnail';

export const ROW_DIVIDER_INSET = THUMBNAIL_SIZE + 2 * spacing.md;

interface TripRowProps {
  trip: TripSummary;
  isSelected: boolean;
  onPress: (tripId: string) => void;
}

export const TripRow = memo(function TripRow({ trip, isSelected, onPress }: TripRowProps): ReactElement {
  const { formatDateTime, formatDistance, formatEnergy, formatMoney } = useFormatters();
  const isLargeText = useIsLargeText();
  const energy = formatEnergy(trip.energyKwh);
  const cost = formatMoney(trip.costAmount, trip.currency);
  const hasBadges = trip.tags.length > 0 || trip.hasGaps || trip.endAt === null;

  return (
    <Touchable testID="trip-row" aria-selected={isSelected} onPress={() => onPress(trip.id)} style={styles.row}>
      <RouteThumbnail outline={trip.outline} />
      <View style={styles.lines}>
        <View style={!isLargeText && styles.line}>
          <TripTitle
            trip={trip}
            variant="rowTitle"
            numberOfLines={isLargeText ? 4 : 2}
            style={!isLargeText && styles.title}
          />
          <Value quantity={formatDistance(trip.distanceKm)} variant="titleMedium" />
        </View>
        <View style={[styles.line, styles.wrapping]}>
          <Text variant="caption" color="textSecondary">
            {formatDateTime(trip.startAt)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {energy.isMissing ? energy.text : `${energy.text} · ${cost.text}`}
          </Text>
        </View>
        {hasBadges && (
          <View style={styles.badges}>
            {trip.tags.map((tag, index) => (
              // An index key lets the list recycle the badge views.
              <StatusBadge key={index} label={tag} />
            ))}
            <TripBadges trip={trip} />
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  title: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
