import { useWindowDimensions } from 'react-native';

import { layout } from './layout';

/** True when the window fits two panes; false in a narrow split view, and on a large phone in landscape. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= layout.tabletBreakpoint && height >= layout.tabletMinHeight;
}
