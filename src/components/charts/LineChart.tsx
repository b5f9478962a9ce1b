import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { useLayoutSize } from '@/hooks/useLayoutSize';

import { ChartCursor, TOOLTIP_HEIGHT, type TooltipFormatter } from './ChartCursor';
import type { Cursor } from './cursor';
import { computeLineChartLayout } from './lineChartLayout';
import { LinePlot } from './LinePlot';
import type { LineChartData } from './types';
import { useRevealProgress } from './useRevealProgress';
import { useScrubGesture } from './useScrubGesture';
import { useTickFormatter } from './useTickFormatter';

const TOOLTIP_MARGIN = 8;

export interface LineChartProps extends LineChartData {
  /** What a screen reader says in place of the chart: its range, extremes and trend. */
  summary: string;
  formatX: (x: number) => string;
  /** Defaults to both ends and round times between them. */
  xTicks?: number[];
  /** Receives the point of `series` nearest to the cursor. Without it the chart shows no cursor. */
  formatTooltip?: TooltipFormatter;
  /** Lets the caller read and drive the cursor. */
  cursor?: Cursor;
  height?: number;
}

/** A time-series chart; `x` is in epoch milliseconds. */
export function LineChart({ summary, formatX, xTicks, formatTooltip, cursor, height = 168, ...data }: LineChartProps) {
  const { width, onLayout } = useLayoutSize();
  const formatTick = useTickFormatter();
  const internalCursor = useSharedValue<number | null>(null);
  const activeCursor = cursor ?? internalCursor;
  const topInset = formatTooltip ? TOOLTIP_HEIGHT + TOOLTIP_MARGIN : 0;
  const layout = computeLineChartLayout(data, { width, height, topInset, formatTick });
  const gesture = useScrubGesture(activeCursor, [layout.plot.left, layout.plot.right], layout.xDomain);
  const revealProgress = useRevealProgress();
  const revealStyle = useAnimatedStyle(() => ({ opacity: revealProgress.get() }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} style={{ height }} onLayout={onLayout}>
        {width > 0 && (
          <Animated.View style={revealStyle}>
            <Svg width={width} height={height}>
              <LinePlot data={data} layout={layout} xTicks={xTicks} formatX={formatX} />
            </Svg>
            {formatTooltip && (
              <ChartCursor
                cursor={activeCursor}
                data={data}
                layout={layout}
                width={width}
                formatTooltip={formatTooltip}
              />
            )}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}
