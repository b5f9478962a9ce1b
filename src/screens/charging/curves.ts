import type { ChargeDetail } from '@/api/charges/api';
import type { ChartPoint, Interval } from '@/components/charts';

export function buildCurve({ samples }: Pick<ChargeDetail, 'samples'>, field: 'kw' | 'soc'): ChartPoint[] {
  return samples.flatMap((sample) => (sample[field] === null ? [] : [{ x: Date.parse(sample.t), y: sample[field] }]));
}

export function toInterval({ startAt, endAt }: { startAt: string; endAt: string }): Interval {
  return { start: Date.parse(startAt), end: Date.parse(endAt) };
}

/** A flat price is stored as an off-peak window, which is not worth naming. */
export function hasTimeOfUsePrices({ tariffPeriods }: Pick<ChargeDetail, 'tariffPeriods'>): boolean {
  return tariffPeriods.length > 1 || tariffPeriods.some(({ label }) => label === 'peak');
}
