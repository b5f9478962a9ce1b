import { useWindowDimensions } from 'react-native';

import { layout } from './layout';

/** True when the text is too large for a label and its value to share a line, as from 140% on a 390-point phone. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < layout.minInlineWidth;
}
