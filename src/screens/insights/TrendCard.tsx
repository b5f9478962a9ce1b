import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Metric } from '@/api/insights/api';
import { useInsights } from '@/api/insights/hooks';
import { Card, Chip, LoadError, SegmentedControl, Skeleton, SkeletonGroup, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing, useIsTablet } from '@/theme';

import { COMPARISON_KINDS, type ComparisonKind } from './metrics';
import { MonthStepper } from './MonthStepper';
import { getWindowEnd, REPORT_MONTH_COUNT } from './monthWindow';
import { TrendChart } from './TrendChart';
import { TrendSummary } from './TrendSummary';

const PHONE_MONTH_COUNT = 6;

interface TrendCardProps {
  carId: string;
  metric: Metric;
  month: string;
  firstMonth: string;
  currentMonth: string;
  onMonthChange: (month: string) => void;
}

export function TrendCard({
  carId,
  metric,
  month,
  firstMonth,
  currentMonth,
  onMonthChange,
}: TrendCardProps): ReactElement {
  const { t } = useTranslation('insights');
  const { formatMonth } = useFormatters();
  const visibleCount = useIsTablet() ? REPORT_MONTH_COUNT : PHONE_MONTH_COUNT;
  const [comparisonKind, setComparisonKind] = useState<ComparisonKind>('previousMonth');
  const [currency, setCurrency] = useState<string | null>(null);

  const reportMonth = getWindowEnd(month, currentMonth, REPORT_MONTH_COUNT);
  const isCurrentReport = reportMonth === currentMonth;
  const query = useInsights(carId, isCurrentReport ? undefined : reportMonth);
  const metricSeries = query.data?.series.filter((candidate) => candidate.metric === metric) ?? [];
  const series = metricSeries.find((candidate) => candidate.currency === currency) ?? metricSeries[0];
  const point = series?.points.find((candidate) => candidate.month === month);
  const windowEnd = getWindowEnd(month, currentMonth, visibleCount);

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('comparison.label')}
        options={COMPARISON_KINDS.map((value) => ({ value, label: t(`comparison.${value}`) }))}
        value={comparisonKind}
        onChange={setComparisonKind}
      />
      <View style={styles.monthRow}>
        <Text role="heading" variant="overline" color="textSecondary" style={styles.month}>
          {month === currentMonth ? t('month.inProgress', { month: formatMonth(month) }) : formatMonth(month)}
        </Text>
        <MonthStepper month={month} firstMonth={firstMonth} lastMonth={currentMonth} onChange={onMonthChange} />
      </View>
      {/* The screen shows the error of the current report. */}
      {!isCurrentReport && <LoadError query={query} title={t('loadError')} />}
      {query.isPending && (
        <SkeletonGroup>
          <Skeleton height={260} />
        </SkeletonGroup>
      )}
      {series && point && (
        <>
          <TrendSummary series={series} point={point} comparisonKind={comparisonKind} />
          <TrendChart
            series={series}
            points={series.points.filter((candidate) => candidate.month <= windowEnd).slice(-visibleCount)}
            comparisonKind={comparisonKind}
            selectedMonth={month}
            onSelect={onMonthChange}
          />
        </>
      )}
      {metricSeries.length > 1 && (
        <View style={styles.currencies}>
          {metricSeries.map((option) => (
            <Chip
              key={option.currency}
              label={option.currency ?? ''}
              selected={option === series}
              onPress={() => setCurrency(option.currency)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  monthRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginRight: -spacing.md,
    marginBottom: -spacing.lg,
    // The buttons overlap the summary, and must receive the touches there.
    zIndex: 1,
  },
  month: { flex: 1 },
  currencies: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
