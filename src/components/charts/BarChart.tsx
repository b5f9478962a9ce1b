import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTheme } from '@/theme';

import { Text } from '../Text';
import { computeTicks, estimateLabelWidth, getAxisWidth, getIntervalCount, X_AXIS_HEIGHT } from './axes';
import { ChartGrid } from './ChartGrid';
import { createAxis, type Scale } from './lineChartLayout';
import { useRevealProgress } from './useRevealProgress';
import { useTickFormatter } from './useTickFormatter';

const TOP_INSET = 8;
const BAR_WIDTH = 28;
const PAIRED_BAR_WIDTH = 14;
const BAR_RADIUS = 4;
const MIN_BAR_HEIGHT = 2;
const MAX_COLUMN_FILL = 0.7;

export interface BarGroup {
  key: string;
  label: string;
  /** The group's full name and values, for a screen reader. */
  accessibilityLabel: string;
  /** Null is marked as missing; 0 is a flat bar. */
  value: number | null;
  /** When defined, drawn as a paired bar before `value`. */
  previousValue?: number | null;
}

export interface BarChartProps {
  groups: BarGroup[];
  summary: string;
  selectedKey?: string;
  onSelect?: (key: string) => void;
  /** Values that the axis must include besides the data. Defaults to `[0]`. */
  yIncludes?: number[];
  height?: number;
}

export function BarChart({ groups, summary, selectedKey, onSelect, yIncludes = [0], height = 160 }: BarChartProps) {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutSize();
  const formatNumber = useTickFormatter();
  const barValues = groups.flatMap((group) => [group.value ?? [], group.previousValue ?? []].flat());
  // Without a value, the axis has no scale to label.
  const formatTick = (tick: number): string => (barValues.length > 0 ? formatNumber(tick) : '');
  const values = [...yIncludes, ...barValues];
  const ticks = computeTicks(values, getIntervalCount(values));
  const plot = {
    left: getAxisWidth(ticks.map(formatTick)),
    right: width,
    top: TOP_INSET,
    bottom: height - X_AXIS_HEIGHT,
  };
  const axis = createAxis(ticks, plot, formatTick);
  const columnWidth = Math.max(plot.right - plot.left, 0) / groups.length;

  return (
    <View style={{ minHeight: height }} onLayout={onLayout}>
      <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          <ChartGrid plot={plot} axis={axis} />
        </Svg>
      </View>
      <View style={[styles.columns, { marginLeft: plot.left }]}>
        {groups.map(({ key, label, accessibilityLabel, value, previousValue }) => {
          const isSelected = key === selectedKey;
          const isPaired = previousValue !== undefined;
          const barWidth = Math.min(
            isPaired ? PAIRED_BAR_WIDTH : BAR_WIDTH,
            (columnWidth * MAX_COLUMN_FILL) / (isPaired ? 2 : 1),
          );
          const color = isSelected || selectedKey === undefined ? colors.chartCurrent : colors.chartUnselected;
          const isLabelTooWide = width > 0 && estimateLabelWidth(label) > columnWidth;
          return (
            <Pressable
              key={key}
              role="button"
              aria-label={accessibilityLabel}
              aria-selected={isSelected}
              disabled={!onSelect}
              onPress={() => onSelect?.(key)}
              style={({ pressed }) => [styles.column, pressed && styles.pressed]}
            >
              <View style={[styles.bars, { height: plot.bottom }]}>
                {isPaired && (
                  <Bar value={previousValue} yScale={axis.scale} width={barWidth} color={colors.chartPrevious} />
                )}
                <Bar value={value} yScale={axis.scale} width={barWidth} color={color} />
              </View>
              <Text
                variant="caption"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                weight={isSelected ? 'bold' : 'medium'}
                maxFontSizeMultiplier={1.2}
              >
                {isLabelTooWide ? label.charAt(0) : label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

interface BarProps {
  value: number | null;
  yScale: Scale;
  width: number;
  color: string;
}

function Bar({ value, yScale, width, color }: BarProps) {
  const revealProgress = useRevealProgress();
  const revealStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: revealProgress.get() }] }));
  const baseline = Math.min(yScale(0), Math.max(...yScale.range()));

  if (value === null) {
    return (
      <View style={[styles.missing, { width, height: baseline }]}>
        <Text variant="caption" color="textSecondary" allowFontScaling={false}>
          —
        </Text>
      </View>
    );
  }
  const height = Math.max(Math.abs(baseline - yScale(value)), MIN_BAR_HEIGHT);
  const position = value < 0 ? [styles.negative, { top: baseline }] : [styles.positive, { top: baseline - height }];
  return <Animated.View style={[position, { width, height, backgroundColor: color }, revealStyle]} />;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: 8 },
  pressed: { opacity: 0.7 },
  bars: { flexDirection: 'row', alignItems: 'flex-start', gap: 2 },
  missing: { alignItems: 'center', justifyContent: 'flex-end' },
  positive: { borderTopLeftRadius: BAR_RADIUS, borderTopRightRadius: BAR_RADIUS, transformOrigin: 'bottom' },
  negative: { borderBottomLeftRadius: BAR_RADIUS, borderBottomRightRadius: BAR_RADIUS, transformOrigin: 'top' },
});
