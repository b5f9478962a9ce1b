import { useWindowDimensions } from 'react-native';

import { layout } from './layout';

/** True when the window is wide enough for two panes; false on a tablet in a narrow split view. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= layout.tabletBreakpoint;
}
