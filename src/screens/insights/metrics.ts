import type { Metric, MetricSeries } from '@/api/insights/api';
import type { Formatters, Quantity } from '@/utils/formatters';
import { convertFromKm, convertFromWhPerKm, type Units } from '@/utils/units';

export const METRICS: Metric[] = ['distance', 'efficiency', 'energy', 'cost', 'capacity'];

export const COMPARISON_KINDS = ['previousMonth', 'previousYear'] as const;
export type ComparisonKind = (typeof COMPARISON_KINDS)[number];

/** The consent category without which a metric is not recorded. */
export const CONSENT_BY_METRIC: Partial<Record<Metric, 'trips' | 'diagnostics'>> = {
  distance: 'trips',
  efficiency: 'trips',
  capacity: 'diagnostics',
};

/** A monthly total is a whole number, unless rounding would hide much of it. */
export function getTotalFractionDigits(total: number | null): number {
  return Math.abs(total ?? 0) < 10 ? 1 : 0;
}

export function formatMetric(
  { metric, currency }: MetricSeries,
  value: number | null,
  formatters: Formatters,
): Quantity {
  switch (metric) {
    case 'distance':
      return formatters.formatDistance(value, getTotalFractionDigits(value));
    case 'efficiency':
      return formatters.formatEfficiency(value);
    case 'energy':
      return formatters.formatEnergy(value, getTotalFractionDigits(value));
    case 'cost':
      return formatters.formatMoney(value, currency);
    case 'capacity':
      return formatters.formatEnergy(value, 1);
  }
}

export function convertToDisplayUnits(metric: Metric, value: number | null, units: Units): number | null {
  if (value === null) return null;
  if (metric === 'distance') return convertFromKm(value, units.distance);
  if (metric === 'efficiency') return convertFromWhPerKm(value, units.distance);
  return value;
}
