import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ChargeDetail } from '@/api/charges/api';
import { Card } from '@/components';
import { GapCaption, LineChart, type ChartPoint } from '@/components/charts';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing, useTheme } from '@/theme';

import { WINDOW_COLORS } from '../tariffs/windowColors';
import { CardHeader } from './CardHeader';
import { buildCurve, hasTimeOfUsePrices, toInterval } from './curves';

const MIN_POINT_COUNT = 2;

interface ChartCardProps {
  charge: ChargeDetail;
  style?: StyleProp<ViewStyle>;
}

/** Fast charging tapers, so only an AC session's power is extended to the finish time. */
function buildForecast({ status, etaAt, locationType }: ChargeDetail, lastPoint: ChartPoint): ChartPoint[] | undefined {
  if (status !== 'active' || !etaAt || locationType === 'fast') return undefined;
  return [lastPoint, { x: Date.parse(etaAt), y: lastPoint.y }];
}

export function PowerChartCard({ charge, style }: ChartCardProps): ReactElement | null {
  const { t } = useTranslation(['charging', 'tariffs']);
  const { colors } = useTheme();
  const { formatPower, formatTime, unitLabels } = useFormatters();
  const points = buildCurve(charge, 'kw');
  const lastPoint = points.at(-1);
  if (!lastPoint || points.length < MIN_POINT_COUNT) return null;

  const isActive = charge.status === 'active';
  const gaps = charge.gaps.map(toInterval);
  const periods = (hasTimeOfUsePrices(charge) ? charge.tariffPeriods : []).map((period) => ({
    ...toInterval(period),
    label: t(`tariffs:label.${period.label}`),
    color: colors[WINDOW_COLORS[period.label].band],
    labelColor: colors[WINDOW_COLORS[period.label].text],
  }));
  const summary = t('charts.powerSummary', {
    start: formatTime(charge.startAt),
    end: formatTime(lastPoint.x),
    max: formatPower(charge.maxKw).text,
  });

  return (
    <Card style={[styles.card, style]}>
      <CardHeader title={t('stats.power')} caption={unitLabels.power} />
      <LineChart
        summary={summary}
        series={{
          points,
          color: colors.success,
          hasArea: periods.length === 0,
          markers: isActive ? 'last' : undefined,
        }}
        forecastPoints={buildForecast(charge, lastPoint)}
        periods={periods}
        gaps={gaps}
        formatX={formatTime}
        formatTooltip={({ x, y }) => `${formatTime(x)} · ${formatPower(y).text}`}
        height={190}
      />
      <GapCaption gaps={gaps} formatX={formatTime} />
    </Card>
  );
}

export function LevelChartCard({ charge, style }: ChartCardProps): ReactElement | null {
  const { t } = useTranslation('charging');
  const { colors } = useTheme();
  const { formatPercent, formatTime } = useFormatters();
  const points = buildCurve(charge, 'soc');
  if (points.length < MIN_POINT_COUNT) return null;

  const range = { start: formatPercent(charge.startSoc).text, end: formatPercent(charge.endSoc).text };
  return (
    <Card style={[styles.card, style]}>
      <CardHeader title={t('stats.level')} caption={t('charts.levelRange', range)} />
      <LineChart
        summary={t('charts.levelSummary', range)}
        series={{ points, color: colors.accent, hasArea: true, markers: 'ends' }}
        yIncludes={[0, 100]}
        gaps={charge.gaps.map(toInterval)}
        formatX={formatTime}
        formatTooltip={({ x, y }) => `${formatTime(x)} · ${formatPercent(y).text}`}
        height={190}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
