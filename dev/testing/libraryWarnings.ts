import { format } from 'node:util';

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
