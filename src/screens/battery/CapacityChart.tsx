import { differenceInMonths } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CapacityReport } from '@/api/battery/api';
import { ChartLegend, GapCaption, LineChart } from '@/components/charts';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/theme';
import { getMonthYear } from '@/utils/months';

import { buildCapacityChartData } from './capacityChartData';

export const CAPACITY_CHART_HEIGHT = 200;
const MIN_MONTH_AXIS_MONTH_COUNT = 4;

export function CapacityChart({ report }: { report: CapacityReport }): ReactElement | null {
  const { t } = useTranslation('battery');
  const { colors } = useTheme();
  const { formatDate, formatEnergy, formatMonth, getLocalMonth } = useFormatters();
  const { trendPoints, ...data } = buildCapacityChartData(report);
  const first = data.scatterPoints[0];
  const last = data.scatterPoints.at(-1);
  if (!first || !last) return null;

  const nominal = formatEnergy(report.nominalCapacityKwh);
  const monthCount = differenceInMonths(last.x, first.x);
  const formatFullDate = (x: number): string => formatDate(x, 'full');

  function formatAxisLabel(x: number): string {
    if (monthCount < MIN_MONTH_AXIS_MONTH_COUNT) return formatDate(x, 'short');
    const month = getLocalMonth(x);
    return monthCount < 12 ? formatMonth(month, 'short') : `${formatMonth(month, 'short')} ${getMonthYear(month)}`;
  }

  return (
    <>
      <LineChart
        {...data}
        series={{ points: trendPoints, color: colors.accent, markers: 'last' }}
        referenceLine={{ y: report.nominalCapacityKwh, label: t('trend.new', { capacity: nominal.value }) }}
        yIncludes={[]}
        height={CAPACITY_CHART_HEIGHT}
        formatX={formatAxisLabel}
        formatTooltip={({ x, y }) => `${formatFullDate(x)} · ${formatEnergy(y).text}`}
        summary={t('trend.summary', {
          firstDate: formatFullDate(first.x),
          lastDate: formatFullDate(last.x),
          first: formatEnergy(first.y).text,
          last: formatEnergy(last.y).text,
          nominal: nominal.text,
        })}
      />
      <ChartLegend
        items={[
          { shape: 'line', color: colors.accent, label: t('trend.median') },
          { shape: 'dot', color: colors.chartUnselected, label: t('trend.estimate') },
          { shape: 'band', color: colors.accent, label: t('trend.margin') },
        ]}
      />
      <GapCaption gaps={data.gaps} formatX={formatFullDate} />
    </>
  );
}
