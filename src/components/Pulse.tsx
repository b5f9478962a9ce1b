import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

interface PulseProps extends ViewProps {
  minOpacity: number;
  periodMs: number;
  enabled?: boolean;
}

/** Loops its opacity between 1 and `minOpacity`, unless the user reduced motion. */
export function Pulse({ minOpacity, periodMs, enabled = true, style, ...viewProps }: PulseProps): ReactElement {
  const opacity = useSharedValue(1);
  const isAnimated = !useReducedMotion() && enabled;

  useEffect(() => {
    if (!isAnimated) return undefined;
    opacity.set(withRepeat(withTiming(minOpacity, { duration: periodMs / 2 }), -1, true));
    return () => {
      cancelAnimation(opacity);
      opacity.set(1);
    };
  }, [isAnimated, minOpacity, opacity, periodMs]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
