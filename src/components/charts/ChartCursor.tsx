import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import { radius, spacing, useTheme } from '@/theme';

import { Text } from '../Text';
import { useCursorTarget, type Cursor } from './cursor';
import type { LineChartLayout, Scale } from './lineChartLayout';
import type { ChartPoint, Interval, LineChartData } from './types';

const DOT_SIZE = 12;
const NO_GAPS: Interval[] = [];

export const TOOLTIP_HEIGHT = 24;

export type TooltipFormatter = (point: ChartPoint, index: number) => string;

interface ChartCursorProps {
  cursor: Cursor;
  data: LineChartData;
  layout: LineChartLayout;
  width: number;
  formatTooltip: TooltipFormatter;
}

/** The cursor line, dots and tooltip. They move on the UI thread, so the plot does not re-render. */
export function ChartCursor({ cursor, data, layout, width, formatTooltip }: ChartCursorProps) {
  const { colors } = useTheme();
  const { series, secondarySeries, gaps = NO_GAPS } = data;
  const { plot, xDomain, leftAxis, rightAxis } = layout;
  const tooltipWidth = useSharedValue(0);

  const cursorX = useDerivedValue(() =>
    interpolate(cursor.get() ?? xDomain[0], xDomain, [plot.left, plot.right], 'clamp'),
  );
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: cursor.get() === null ? 0 : 1 }));
  const lineStyle = useAnimatedStyle(() => ({ transform: [{ translateX: cursorX.get() }] }));
  const tooltipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(cursorX.get() - tooltipWidth.get() / 2, 0, width - tooltipWidth.get()) }],
  }));

  return (
    <Animated.View style={[styles.overlay, visibilityStyle]}>
      <Animated.View style={[styles.origin, lineStyle]}>
        <View
          testID="chart-cursor"
          style={[styles.line, { height: plot.bottom - TOOLTIP_HEIGHT, backgroundColor: colors.textPrimary }]}
        />
        {secondarySeries && rightAxis && (
          <CursorDot cursor={cursor} series={secondarySeries} yScale={rightAxis.scale} />
        )}
        <CursorDot cursor={cursor} series={series} yScale={leftAxis.scale} />
      </Animated.View>
      <Animated.View
        style={[styles.tooltip, { backgroundColor: colors.textPrimary }, tooltipStyle]}
        onLayout={(event) => tooltipWidth.set(event.nativeEvent.layout.width)}
      >
        <TooltipText cursor={cursor} points={series.points} gaps={gaps} formatTooltip={formatTooltip} />
      </Animated.View>
    </Animated.View>
  );
}

interface CursorDotProps {
  cursor: Cursor;
  series: { points: ChartPoint[]; color: string };
  yScale: Scale;
}

function CursorDot({ cursor, series: { points, color }, yScale }: CursorDotProps) {
  const { colors } = useTheme();
  const xValues = useMemo(() => points.map((point) => point.x), [points]);
  const yOffsets = useMemo(() => points.map((point) => yScale(point.y)), [points, yScale]);
  const style = useAnimatedStyle(() => {
    const x = cursor.get();
    const isVisible = x !== null && xValues.length > 1 && x <= (xValues[xValues.length - 1] ?? x);
    return {
      opacity: isVisible ? 1 : 0,
      transform: [{ translateY: isVisible ? interpolate(x, xValues, yOffsets, 'clamp') : 0 }],
    };
  });
  return <Animated.View style={[styles.dot, { backgroundColor: color, borderColor: colors.surface }, style]} />;
}

interface TooltipTextProps {
  cursor: Cursor;
  points: ChartPoint[];
  gaps: Interval[];
  formatTooltip: TooltipFormatter;
}

function TooltipText({ cursor, points, gaps, formatTooltip }: TooltipTextProps) {
  const { t } = useTranslation('charts');
  const { colors } = useTheme();
  const xValues = useMemo(() => points.map((point) => point.x), [points]);
  const target = useCursorTarget(cursor, xValues, gaps);
  if (target === null) return null;

  const point = target === 'gap' ? undefined : points[target];
  return (
    <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} style={{ color: colors.surface }}>
      {point && target !== 'gap' ? formatTooltip(point, target) : t('noData')}
    </Text>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  origin: { position: 'absolute', top: 0, left: 0 },
  line: { position: 'absolute', top: TOOLTIP_HEIGHT, left: -0.5, width: 1 },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
  },
  tooltip: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: TOOLTIP_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radius.small,
  },
});
