import { format } from 'node:util';

import { notifyManager } from '@tanstack/react-query';
import { act } from 'react';

declare const IS_REACT_ACT_ENVIRONMENT: boolean | undefined;

// React Query notifies components from a timer, which can fire between two awaited steps of a test.
notifyManager.setNotifyFunction((notify) => (IS_REACT_ACT_ENVIRONMENT ? act(notify) : notify()));

const IGNORED_PATTERNS = [
  // These library components set state from their own timers, which a test cannot await.
  /^An update to (ForwardRef\(FlashList\)|ViewHolderCollection|BottomTabView|BottomSheet(Modal|BackdropComponent)) inside a test/,
  // @gorhom/bottom-sheet looks for a native view, and the test renderer has none.
  /^Couldn't find the scrollable node handle id/,
];

for (const level of ['warn', 'error'] as const) {
  const log = console[level];
  console[level] = (...values: unknown[]) => {
    if (!IGNORED_PATTERNS.some((pattern) => pattern.test(format(...values)))) log(...values);
  };
}
