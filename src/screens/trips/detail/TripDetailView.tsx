import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Trip } from '@/api/trips/api';
import { HeroSurface, IconButton, Screen, Skeleton, SkeletonGroup } from '@/components';
import { layout, spacing, useTheme } from '@/theme';

import { ReplayBar } from './ReplayBar';
import { DeleteTripButton, ExportTripButton } from './TripActions';
import { TripChartCard } from './TripChartCard';
import { TripHeading } from './TripHeading';
import { TripMap } from './TripMap';
import { TripNotesCard } from './TripNotesCard';
import { RouteNotice } from './TripPlaceholders';
import { TripStatsGrid } from './TripStats';
import { useKeyboardScroll } from './useKeyboardScroll';
import type { TripDetailState } from './useTripDetail';

/** Below the status bar. */
const MAP_HEIGHT = 340;
const REPLAY_BAR_OVERLAP = 30;
const HEADER_FADE_DISTANCE = 48;

interface TripDetailViewProps {
  trip: Trip;
  state: TripDetailState;
  onBack: () => void;
}

/** The phone's detail: the map runs under the status bar and the buttons, which get a background on scrolling. */
export function TripDetailView({ trip, state, onBack }: TripDetailViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useKeyboardScroll();
  const scrollOffset = useSharedValue(0);
  const { replay, isRouteLoading, hasRoute } = state;
  const headerHeight = insets.top + layout.headerHeight;
  const mapHeight = insets.top + MAP_HEIGHT;
  const hasMap = replay !== null || isRouteLoading;
  const fadeEnd = hasMap ? mapHeight - headerHeight - REPLAY_BAR_OVERLAP : spacing.sm;
  const fadeStart = hasMap ? fadeEnd - HEADER_FADE_DISTANCE : 0;
  const headerBackgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [fadeStart, fadeEnd], [0, 1], 'clamp'),
  }));

  return (
    <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
      <Screen scrollable={false} fullWidth>
        <ScrollView
          ref={scrollRef}
          testID="screen-scroll-view"
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
          contentContainerStyle={{ paddingTop: hasMap ? 0 : headerHeight, paddingBottom: insets.bottom + spacing.lg }}
        >
          {isRouteLoading && (
            <SkeletonGroup style={styles.mapSkeleton}>
              <Skeleton height={mapHeight} borderRadius={0} />
            </SkeletonGroup>
          )}
          {replay && (
            <TripMap
              trip={trip}
              replay={replay}
              padding={{ top: headerHeight + 36, right: 64, bottom: REPLAY_BAR_OVERLAP + 48, left: 64 }}
              coveredHeight={REPLAY_BAR_OVERLAP}
              style={{ height: mapHeight }}
            />
          )}
          <View style={styles.column}>
            {replay && <ReplayBar replay={replay} style={styles.replayBar} />}
            {hasMap ? (
              <TripHeading trip={trip} style={styles.heading} />
            ) : (
              <HeroSurface>
                <TripHeading trip={trip} />
              </HeroSurface>
            )}
            <TripStatsGrid trip={trip} />
            <RouteNotice trip={trip} state={state} />
            {replay && <TripChartCard trip={trip} replay={replay} />}
            <TripNotesCard trip={trip} />
            <DeleteTripButton trip={trip} variant="text" onDeleted={onBack} />
          </View>
        </ScrollView>
        <View style={[styles.header, { height: headerHeight, paddingTop: insets.top }]}>
          <Animated.View
            style={[styles.headerBackground, { backgroundColor: colors.background }, headerBackgroundStyle]}
          />
          <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack} />
          <ExportTripButton trip={trip} hasRoute={hasRoute} />
        </View>
      </Screen>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: layout.screenPadding,
    pointerEvents: 'box-none',
  },
  headerBackground: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  mapSkeleton: { marginBottom: REPLAY_BAR_OVERLAP + layout.cardGap },
  column: {
    width: '100%',
    maxWidth: layout.maxContentWidth,
    alignSelf: 'center',
    gap: layout.cardGap,
    paddingHorizontal: layout.screenPadding,
  },
  heading: { padding: spacing.xs, paddingBottom: 0 },
  replayBar: { marginTop: -REPLAY_BAR_OVERLAP },
});
