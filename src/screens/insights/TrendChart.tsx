import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MetricComparison, MetricPoint, MetricSeries } from '@/api/insights/api';
import { Text } from '@/components';
import { BarChart, type BarGroup, ChartLegend } from '@/components/charts';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing, useIsTablet, useTheme } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';
import { getMonthYear } from '@/utils/months';

import { type ComparisonKind, convertToDisplayUnits, formatMetric } from './metrics';

const CHART_HEIGHTS = { phone: 160, tablet: 280 };
/** Capacity changes by about 1% a year, which an axis from 0 would hide. */
const CAPACITY_AXIS_START_RATIO = 0.95;

type MonthValue = MetricPoint | MetricComparison;

interface TrendChartProps {
  series: MetricSeries;
  /** The visible months of `series`. */
  points: MetricPoint[];
  comparisonKind: ComparisonKind;
  selectedMonth: string;
  onSelect: (month: string) => void;
}

export function TrendChart({ series, points, comparisonKind, selectedMonth, onSelect }: TrendChartProps): ReactElement {
  const { t } = useTranslation(['insights', 'common']);
  const { colors } = useTheme();
  const formatters = useFormatters();
  const { formatMonth, units } = formatters;
  const isTablet = useIsTablet();
  const { metric } = series;
  const isPaired = comparisonKind === 'previousYear';
  const listBars = (point: MetricPoint): MonthValue[] => (isPaired ? [point, point.previousYear] : [point]);
  const bars = points.flatMap(listBars);

  function describeBar({ month, value, hasPendingCosts }: MonthValue): string {
    const text = value === null ? t('common:noData') : formatMetric(series, value, formatters).text;
    return t('chart.bar', {
      month: formatMonth(month),
      value: hasPendingCosts ? t('chart.incompleteValue', { value: text }) : text,
    });
  }

  function buildGroup(point: MetricPoint): BarGroup {
    const month = formatMonth(point.month, 'short');
    return {
      key: point.month,
      label: listBars(point).some((bar) => bar.hasPendingCosts) ? t('chart.incompleteLabel', { month }) : month,
      accessibilityLabel: listBars(point).map(describeBar).join('; '),
      value: convertToDisplayUnits(metric, point.value, units),
      previousValue: isPaired ? convertToDisplayUnits(metric, point.previousYear.value, units) : undefined,
    };
  }

  const months = points.map((point) => formatMonth(point.month));
  const notes = [
    t(`metricNotes.${metric}`),
    bars.some((bar) => bar.value === null) && t('chart.missingNote'),
    bars.some((bar) => bar.hasPendingCosts) && t('chart.incompleteNote'),
  ];
  return (
    <View style={styles.chart}>
      <BarChart
        groups={points.map(buildGroup)}
        summary={t('chart.summary', { metric: t(`metrics.${metric}`), first: months[0], last: months.at(-1) })}
        selectedKey={selectedMonth}
        yIncludes={[metric === 'capacity' ? getCapacityAxisStart(bars) : 0]}
        height={CHART_HEIGHTS[isTablet ? 'tablet' : 'phone']}
        onSelect={(month) => {
          triggerHaptic('selection');
          onSelect(month);
        }}
      />
      {isPaired && (
        <ChartLegend
          items={[
            { shape: 'dot', color: colors.chartCurrent, label: formatYears(points) },
            {
              shape: 'dot',
              color: colors.chartPrevious,
              label: formatYears(points.map((point) => point.previousYear)),
            },
          ]}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </View>
  );
}

function getCapacityAxisStart(bars: MonthValue[]): number {
  const values = bars.flatMap((bar) => bar.value ?? []);
  return values.length > 0 ? Math.min(...values) * CAPACITY_AXIS_START_RATIO : 0;
}

/** "2026", or "2025–2026" when the months span New Year. */
function formatYears(bars: MonthValue[]): string {
  return [...new Set(bars.map((bar) => getMonthYear(bar.month)))].join('–');
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
});
