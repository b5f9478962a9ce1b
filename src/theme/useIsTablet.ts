import { useWindowDimensions } from 'react-native';

import { layout } from './layout';

/** The panes have fixed widths, which larger text does not fit. */
const MAX_PANE_FONT_SCALE = 1.4;

/** True when the window fits two panes; false in a narrow split view, and on a large phone in landscape. */
export function useIsTablet(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return width >= layout.tabletBreakpoint && height >= layout.tabletMinHeight && fontScale <= MAX_PANE_FONT_SCALE;
}
