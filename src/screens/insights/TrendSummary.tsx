import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MetricPoint, MetricSeries } from '@/api/insights/api';
import { Banner, StatusBadge, Text, Value } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import { type ComparisonKind, formatMetric } from './metrics';

interface TrendSummaryProps {
  series: MetricSeries;
  point: MetricPoint;
  comparisonKind: ComparisonKind;
}

/** The selected month's value, and how it compares. */
export function TrendSummary({ series, point, comparisonKind }: TrendSummaryProps): ReactElement {
  const { t } = useTranslation('insights');
  const formatters = useFormatters();
  const comparison = point[comparisonKind];
  const difference = comparison.difference ?? 0;
  const differenceText = formatMetric(series, Math.abs(difference), formatters).text;
  const hasChanged = differenceText !== formatMetric(series, 0, formatters).text;
  const incompleteMonth = [point, comparison].find((value) => value.hasPendingCosts)?.month;

  function describeComparison(): string {
    if (point.value === null) return t(point.hasPendingCosts ? 'month.noCosts' : 'month.noData');
    const month = formatters.formatMonth(comparison.month, comparisonKind === 'previousYear' ? 'full' : 'long');
    const period = point.throughDay === null ? month : t('comparison.sameDays', { month });
    if (comparison.value === null) return t('comparison.missing', { period });
    if (!hasChanged) return t('comparison.same', { period });
    return t(difference > 0 ? 'comparison.more' : 'comparison.less', { difference: differenceText, period });
  }

  return (
    <View>
      <View style={styles.valueRow}>
        <Value variant="displaySmall" quantity={formatMetric(series, point.value, formatters)} />
        {hasChanged && comparison.changePct !== null && <ChangeBadge changePct={comparison.changePct} />}
      </View>
      <Text variant="bodySmall" color="textSecondary" aria-live="polite">
        {describeComparison()}
      </Text>
      {incompleteMonth && <PendingCostsBanner month={incompleteMonth} />}
    </View>
  );
}

function ChangeBadge({ changePct }: { changePct: number }): ReactElement {
  const { t } = useTranslation('insights');
  const percent = useFormatters().formatPercent(Math.abs(changePct), 1).text;
  const direction = changePct > 0 ? 'up' : 'down';
  return (
    <View accessible role="img" aria-label={t(`comparison.${direction}`, { percent })}>
      <StatusBadge tone="accent" icon={`arrow-${direction}`} label={percent} />
    </View>
  );
}

function PendingCostsBanner({ month }: { month: string }): ReactElement {
  const { t } = useTranslation('insights');
  const { formatMonth } = useFormatters();
  const navigation = useNavigation();
  return (
    <Banner
      tone="warning"
      message={t('pendingCosts.message', { month: formatMonth(month) })}
      action={{ label: t('pendingCosts.action'), onPress: () => navigation.navigate('Tabs', { screen: 'Charging' }) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  banner: { marginTop: spacing.md },
});
