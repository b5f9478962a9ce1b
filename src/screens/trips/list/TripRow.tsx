import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TripSummary } from '@/api/trips/api';
import { StatusBadge, Text, Touchable, Value } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { radius, spacing, useTheme } from '@/theme';

import { TripBadges } from '../TripBadges';
import { TripTitle } from '../TripTitle';
import { RouteThumbnail, THUMBNAIL_SIZE } from './RouteThumbnail';

interface TripRowProps {
  trip: TripSummary;
  /** The rows of a month form one card, whose corners the first and last row draw. */
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onPress: (tripId: string) => void;
}

export const TripRow = memo(function TripRow({
  trip,
  isFirst,
  isLast,
  isSelected,
  onPress,
}: TripRowProps): ReactElement {
  const { colors } = useTheme();
  const { formatDateTime, formatDistance, formatEnergy, formatMoney } = useFormatters();
  const energy = formatEnergy(trip.energyKwh);
  const cost = formatMoney(trip.costAmount, trip.currency);
  const hasBadges = trip.tags.length > 0 || trip.hasGaps || trip.endAt === null;

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst && styles.cardTop,
        isLast && styles.cardBottom,
      ]}
    >
      {isSelected && <View style={[styles.selection, { backgroundColor: colors.accentContainer }]} />}
      {isSelected && <View style={[styles.selectionBar, { backgroundColor: colors.accent }]} />}
      {!isFirst && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
      <Touchable testID="trip-row" aria-selected={isSelected} onPress={() => onPress(trip.id)} style={styles.row}>
        <RouteThumbnail outline={trip.outline} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <TripTitle trip={trip} variant="rowTitle" numberOfLines={2} style={styles.title} />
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
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  cardTop: { borderTopWidth: 1, borderTopLeftRadius: radius.large, borderTopRightRadius: radius.large },
  cardBottom: { borderBottomWidth: 1, borderBottomLeftRadius: radius.large, borderBottomRightRadius: radius.large },
  selection: { position: 'absolute', inset: 0, opacity: 0.45 },
  selectionBar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  divider: { position: 'absolute', top: 0, right: 0, left: THUMBNAIL_SIZE + 2 * spacing.md, height: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  title: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
