import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Interval } from './types';

/** A shared value that holds the x under the cursor, or null while the cursor is hidden. */
export interface Cursor {
  get(): number | null;
  set(x: number): void;
}

/** The index of the nearest point, `'gap'` inside a gap, or null without a cursor. */
export type CursorTarget = number | 'gap' | null;

export function findCursorTarget(x: number | null, xValues: number[], gaps: Interval[]): CursorTarget {
  'worklet';
  if (x === null || xValues.length === 0) return null;
  if (gaps.some((gap) => gap.start < x && x < gap.end)) return 'gap';
  let low = 0;
  let high = xValues.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    const boundary = ((xValues[middle] ?? 0) + (xValues[middle + 1] ?? 0)) / 2;
    if (x <= boundary) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Re-render only the calling component, and only when the cursor reaches another point. */
export function useCursorTarget(cursor: Cursor, xValues: number[], gaps: Interval[]): CursorTarget {
  const [target, setTarget] = useState<CursorTarget>(null);
  useAnimatedReaction(
    () => findCursorTarget(cursor.get(), xValues, gaps),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setTarget, current);
    },
  );
  return target;
}
