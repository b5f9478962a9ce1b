import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The size of the view that receives `onLayout`; 0 by 0 before its first layout. */
export function useLayoutSize(): LayoutSize {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    setWidth(layout.width);
    setHeight(layout.height);
  }, []);
  return { width, height, onLayout };
}
