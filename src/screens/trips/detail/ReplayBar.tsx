import { millisecondsInMinute } from 'date-fns/constants';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { cancelAnimation, Easing, ReduceMotion, useAnimatedReaction, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton, Slider, Text } from '@/components';
import { useCursorTarget } from '@/components/charts';
import { useFormatters } from '@/hooks/useFormatters';
import { radius, spacing, useTheme } from '@/theme';

import type { Replay } from './useTripDetail';

const REPLAY_DURATION_MS = 20_000;

interface ReplayBarProps {
  replay: Replay;
  style?: StyleProp<ViewStyle>;
}

export const ReplayBar = memo(function ReplayBar({ replay, style }: ReplayBarProps): ReactElement {
  const { t } = useTranslation('trips');
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const { time, timeline } = replay;
  const { start, end, gaps } = timeline;
  const [isPlaying, setIsPlaying] = useState(false);
  const [displayedMinute, setDisplayedMinute] = useState(Math.floor(start / millisecondsInMinute));
  useAnimatedReaction(
    () => Math.floor(Math.max(time.get(), start) / millisecondsInMinute),
    (minute, previousMinute) => {
      if (minute !== previousMinute) scheduleOnRN(setDisplayedMinute, minute);
    },
  );
  const timeText = formatTime(displayedMinute * millisecondsInMinute);

  function startReplay(): void {
    const fromTime = time.get() >= end ? start : time.get();
    time.set(fromTime);
    const duration = (REPLAY_DURATION_MS * (end - fromTime)) / (end - start);
    setIsPlaying(true);
    // The user asked for this motion. The callback also runs when a pause or a drag interrupts it.
    time.set(
      withTiming(end, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }, () =>
        scheduleOnRN(setIsPlaying, false),
      ),
    );
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }, style]}>
      <IconButton
        variant="primary"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'replay.pause' : 'replay.play')}
        onPress={isPlaying ? () => cancelAnimation(time) : startReplay}
      />
      <Slider
        label={t('replay.position')}
        value={time}
        valueText={timeText}
        min={start}
        max={end}
        markers={gaps}
        style={styles.slider}
      />
      <View testID="replay-readout" style={styles.readout}>
        <Text variant="titleMedium">{timeText}</Text>
        <ReplaySpeed replay={replay} />
      </View>
    </View>
  );
});

function ReplaySpeed({ replay: { time, timeline } }: { replay: Replay }): ReactElement {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const times = useMemo(() => timeline.points.map((point) => point.time), [timeline]);
  const target = useCursorTarget(time, times, timeline.gaps);
  return (
    <Text variant="caption" color={target === 'gap' ? 'warningText' : 'textSecondary'}>
      {target === 'gap' ? t('noData') : formatSpeed(timeline.points[target ?? 0]?.speed).text}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm - 1,
    paddingRight: spacing.lg,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  slider: { flex: 1 },
  // A minimum width keeps the slider still while the digits change.
  readout: { minWidth: 58, alignItems: 'flex-end' },
});
