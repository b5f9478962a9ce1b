import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations, progressGradients, radius, useTheme } from '@/theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** 0 to 100. Null draws an empty track. */
  percent: number | null;
  limitPercent?: number | null;
  variant?: keyof typeof progressGradients;
}

export function ProgressBar({ label, percent, limitPercent, variant = 'default' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const fillPercent = useSharedValue(0);

  useEffect(() => {
    fillPercent.set(withTiming(percent ?? 0, { duration: durations.long, easing: Easing.out(Easing.cubic) }));
  }, [fillPercent, percent]);

  const fillStyle = useAnimatedStyle(() => ({ width: `${fillPercent.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent === null ? undefined : Math.round(percent)}
      style={[styles.track, { backgroundColor: colors.sliderTrack }]}
    >
      <Animated.View style={[styles.fill, fillStyle]}>
        <LinearGradient
          colors={progressGradients[variant]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.gradient}
        />
      </Animated.View>
      {limitPercent != null && (
        <View style={[styles.limit, { left: `${limitPercent}%`, backgroundColor: colors.textPrimary }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.full },
  fill: { height: 8, borderRadius: radius.full, overflow: 'hidden' },
  gradient: { flex: 1 },
  limit: { position: 'absolute', top: -4, width: 2, height: 16, marginLeft: -1, borderRadius: 1 },
});
