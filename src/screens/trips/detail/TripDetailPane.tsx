import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Trip } from '@/api/trips/api';
import { Skeleton, SkeletonGroup, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { layout, radius, spacing } from '@/theme';

import { TripBadges } from '../TripBadges';
import { TripTitle } from '../TripTitle';
import { ReplayBar } from './ReplayBar';
import { DeleteTripButton, ExportTripButton } from './TripActions';
import { TripChartCard } from './TripChartCard';
import { formatLevelChange, formatTripPeriod } from './tripFigures';
import { TripMap } from './TripMap';
import { TripNotesCard } from './TripNotesCard';
import { RouteNotice, TripPlaceholder } from './TripPlaceholders';
import { TripStatsRow } from './TripStats';
import { useKeyboardScroll } from './useKeyboardScroll';
import { useTripDetail, type TripDetailState } from './useTripDetail';

const MIN_MAP_HEIGHT = 260;
const MAX_MAP_HEIGHT = 520;
const MAP_PADDING = { top: 48, right: 72, bottom: 112, left: 72 };

/** The tablet's detail, beside the list. */
export function TripDetailPane({ carId, tripId }: { carId: string; tripId: string }): ReactElement {
  const state = useTripDetail(carId, tripId);
  const scrollRef = useKeyboardScroll();
  return (
    <ScrollView
      ref={scrollRef}
      testID="trip-detail"
      keyboardShouldPersistTaps="handled"
      style={styles.pane}
      contentContainerStyle={styles.content}
    >
      {state.trip ? <PaneContent trip={state.trip} state={state} /> : <TripPlaceholder state={state} />}
    </ScrollView>
  );
}

function PaneContent({ trip, state }: { trip: Trip; state: TripDetailState }): ReactElement {
  const formatters = useFormatters();
  const levelChange = formatLevelChange(trip, formatters);
  const { replay, isRouteLoading, hasRoute } = state;
  return (
    <>
      <View style={styles.header}>
        <View style={styles.heading}>
          <TripTitle trip={trip} role="heading" variant="titleLarge" />
          <Text variant="bodySmall" color="textSecondary">
            {formatTripPeriod(trip, formatters)}
            {!levelChange.isMissing && ` · ${levelChange.text}`}
          </Text>
          <TripBadges trip={trip} />
        </View>
        <ExportTripButton trip={trip} hasRoute={hasRoute} />
        <DeleteTripButton trip={trip} variant="icon" />
      </View>
      {isRouteLoading && (
        <SkeletonGroup>
          <Skeleton height={MIN_MAP_HEIGHT} borderRadius={radius.large} />
        </SkeletonGroup>
      )}
      {replay && (
        <View style={styles.mapArea}>
          <TripMap trip={trip} replay={replay} padding={MAP_PADDING} style={styles.map} />
          <ReplayBar replay={replay} style={styles.replayBar} />
        </View>
      )}
      <RouteNotice trip={trip} state={state} />
      <TripStatsRow trip={trip} />
      <View style={styles.cards}>
        {replay && <TripChartCard trip={trip} replay={replay} style={styles.chartCard} />}
        <TripNotesCard trip={trip} style={styles.notesCard} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: layout.cardGap,
    paddingTop: 6,
    paddingBottom: spacing.lg,
    paddingHorizontal: layout.tabletPadding,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  mapArea: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT, maxHeight: MAX_MAP_HEIGHT },
  map: { flex: 1, borderRadius: radius.large },
  replayBar: { position: 'absolute', right: spacing.md, bottom: spacing.md, width: 358 },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: layout.cardGap },
  chartCard: { flexGrow: 3, flexBasis: 380 },
  notesCard: { flexGrow: 2, flexBasis: 260 },
});
