import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { layout, radius, useTheme } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';
import { snapToStep } from '@/utils/snapToStep';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 4;
const DEFAULT_ACCESSIBILITY_STEP_COUNT = 20;

export interface SliderProps {
  /** Read by screen readers. */
  label: string;
  /** A shared value moves the thumb without a render, and the slider writes the user's changes to it. */
  value: number | SharedValue<number>;
  min?: number;
  max?: number;
  /** Continuous when undefined. */
  step?: number;
  /** The value as screen readers announce it. */
  valueText?: string;
  /** Ranges drawn in the warning color. */
  markers?: readonly { start: number; end: number }[];
  onChange?: (value: number) => void;
  onSlidingStart?: () => void;
  onSlidingComplete?: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function Slider({
  label,
  value,
  min = 0,
  max = 1,
  step,
  valueText,
  markers = [],
  onChange,
  onSlidingStart,
  onSlidingComplete,
  style,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const ownPosition = useSharedValue(typeof value === 'number' ? value : min);
  const position = typeof value === 'number' ? ownPosition : value;
  const span = max - min || 1;

  useEffect(() => {
    if (typeof value === 'number') ownPosition.set(value);
  }, [ownPosition, value]);

  function moveTo(rawValue: number): number {
    const nextValue = snapToStep(rawValue, { min, max, step });
    if (nextValue !== position.get()) {
      position.set(nextValue);
      if (step !== undefined) triggerHaptic('selection');
      onChange?.(nextValue);
    }
    return nextValue;
  }

  function jumpToValue(rawValue: number): void {
    onSlidingStart?.();
    const nextValue = moveTo(rawValue);
    onSlidingComplete?.(nextValue);
  }

  const getValueAt = (x: number): number => min + ((x - THUMB_SIZE / 2) / (trackWidth || 1)) * span;

  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onActivate: () => onSlidingStart?.(),
    onUpdate: (event) => void moveTo(getValueAt(event.x)),
    onDeactivate: () => onSlidingComplete?.(position.get()),
  });
  const tap = useTapGesture({ runOnJS: true, onActivate: (event) => jumpToValue(getValueAt(event.x)) });
  const gesture = useCompetingGestures(pan, tap);

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: Math.min(1, Math.max(0, (position.get() - min) / span)) }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(1, Math.max(0, (position.get() - min) / span)) * trackWidth }],
  }));
  const getPercentage = (length: number): DimensionValue => `${(length / span) * 100}%`;

  return (
    <View style={style}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuetext={valueText}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
            jumpToValue(position.get() + direction * (step ?? span / DEFAULT_ACCESSIBILITY_STEP_COUNT));
          }}
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width - THUMB_SIZE)}
          style={styles.slider}
        >
          <View style={[styles.track, { backgroundColor: colors.sliderTrack }]}>
            <Animated.View style={[styles.fill, { backgroundColor: colors.primary }, fillStyle]} />
            {markers.map(({ start, end }) => (
              <View
                key={start}
                style={[
                  styles.marker,
                  {
                    left: getPercentage(start - min),
                    width: getPercentage(end - start),
                    backgroundColor: colors.warning,
                  },
                ]}
              />
            ))}
          </View>
          <Animated.View
            style={[styles.thumb, { backgroundColor: colors.onPrimary, borderColor: colors.primary }, thumbStyle]}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: layout.minTouchTarget, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, marginHorizontal: THUMB_SIZE / 2, borderRadius: radius.full, overflow: 'hidden' },
  fill: { height: TRACK_HEIGHT, transformOrigin: 'left' },
  marker: { position: 'absolute', height: TRACK_HEIGHT, minWidth: TRACK_HEIGHT, borderRadius: radius.full },
  thumb: { position: 'absolute', width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.full, borderWidth: 6 },
});
