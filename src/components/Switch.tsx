import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, radius, useTheme } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onValueChange, disabled = false }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.short }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      hitSlop={6}
      onPress={() => {
        triggerHaptic('selection');
        onValueChange(!value);
      }}
      style={({ pressed }) => [
        styles.track,
        { backgroundColor: value ? colors.primary : colors.inputBorder },
        (pressed || disabled) && styles.dimmed,
      ]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 3, borderRadius: radius.full },
  thumb: { width: 26, height: 26, borderRadius: radius.full },
  dimmed: { opacity: 0.6 },
});
