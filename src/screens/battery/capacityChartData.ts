import { millisecondsInDay } from 'date-fns/constants';

import type { CapacityPoint, CapacityReport } from '@/api/battery/api';
import type { ChartPoint, Interval, MarginPoint } from '@/components/charts';

interface CapacityChartData {
  trendPoints: ChartPoint[];
  scatterPoints: ChartPoint[];
  marginBand: MarginPoint[];
  gaps: Interval[];
}

function toChartPoint({ at, capacityKwh }: CapacityPoint): ChartPoint {
  return { x: Date.parse(at), y: capacityKwh };
}

function toMarginPoint({ at, capacityKwh, marginKwh }: CapacityPoint): MarginPoint {
  return { x: Date.parse(at), low: capacityKwh - marginKwh, high: capacityKwh + marginKwh };
}

function findGaps(points: ChartPoint[], maxIntervalMs: number): Interval[] {
  return points
    .map((point, index) => ({ start: points[index - 1]?.x ?? point.x, end: point.x }))
    .filter(({ start, end }) => end - start > maxIntervalMs);
}

export function buildCapacityChartData({ trend, estimates, method }: CapacityReport): CapacityChartData {
  const trendPoints = trend.map(toChartPoint);
  return {
    trendPoints,
    scatterPoints: estimates.map(toChartPoint),
    // A single trend point spans no width, so the band then follows the estimates.
    marginBand: (trend.length > 1 ? trend : estimates).map(toMarginPoint),
    gaps: findGaps(trendPoints, method.windowDays * millisecondsInDay),
  };
}
