import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { interpolate } from 'react-native-reanimated';

import type { Cursor } from './cursor';

const HORIZONTAL_ACTIVATION_DISTANCE = 6;
const VERTICAL_FAILURE_DISTANCE = 12;

/**
 * Map a tap or a horizontal drag within `range` (points) to `domain`, and write it to `cursor`.
 * A vertical drag fails the gesture, so that an enclosing scroll view gets it.
 */
export function useScrubGesture(cursor: Cursor, range: [number, number], domain: [number, number]) {
  const moveCursor = ({ x }: { x: number }) => {
    'worklet';
    cursor.set(interpolate(x, range, domain, 'clamp'));
  };
  const pan = usePanGesture({
    activeOffsetX: [-HORIZONTAL_ACTIVATION_DISTANCE, HORIZONTAL_ACTIVATION_DISTANCE],
    failOffsetY: [-VERTICAL_FAILURE_DISTANCE, VERTICAL_FAILURE_DISTANCE],
    onActivate: moveCursor,
    onUpdate: moveCursor,
  });
  const tap = useTapGesture({ maxDistance: VERTICAL_FAILURE_DISTANCE, onActivate: moveCursor });
  return useCompetingGestures(pan, tap);
}
