import { useEffect } from 'react';
import { Easing, useReducedMotion, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { durations } from '@/theme';

/** Runs from 0 to 1 on mount; with reduced motion it starts at 1. */
export function useRevealProgress(): SharedValue<number> {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.long, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return progress;
}
