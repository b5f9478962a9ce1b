import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsTablet } from './useIsTablet';

test.each([
  ['a tablet in landscape', 1180, 820, true],
  ['a narrow split view', 590, 820, false],
  ['a large phone in landscape', 956, 440, false],
])('%s (%i by %i) has two panes: %s', async (_, width, height, expected) => {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });

  const { result } = await renderHook(useIsTablet);

  expect(result.current).toBe(expected);
});

test('a tablet with 200% text has one pane', async () => {
  Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 2 } });

  const { result } = await renderHook(useIsTablet);

  expect(result.current).toBe(false);
});
