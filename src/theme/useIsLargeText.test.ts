import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

test.each([
  [320, 1, false],
  [390, 1.3, false],
  [390, 2, true],
  [820, 2, false],
])('a window %i points wide with a font scale of %f stacks its rows: %s', async (width, fontScale, expected) => {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale } });

  const { result } = await renderHook(useIsLargeText);

  expect(result.current).toBe(expected);
});
