import type { TripDetail } from '@/api/trips/api';
import type { ChartPoint, Interval } from '@/components/charts';

/** A trip's points and gaps with times in epoch milliseconds. */
export interface Timeline extends Interval {
  points: (TripDetail['points'][number] & { time: number })[];
  gaps: Interval[];
}

/** Returns null when the trip has too few points to draw. */
export function buildTimeline({ points, gaps }: Pick<TripDetail, 'points' | 'gaps'>): Timeline | null {
  const timedPoints = points.map((point) => ({ ...point, time: Date.parse(point.t) }));
  const start = timedPoints[0]?.time;
  const end = timedPoints.at(-1)?.time;
  if (start === undefined || end === undefined || start === end) return null;
  return {
    start,
    end,
    points: timedPoints,
    gaps: gaps.map((gap) => ({ start: Date.parse(gap.startAt), end: Date.parse(gap.endAt) })),
  };
}

/** Points repeat the last charge level until the car sends another. Leaving the repeats out avoids a stepped curve. */
export function buildEnergyCurve(points: Timeline['points']): ChartPoint[] {
  return points.flatMap(({ time, energyKwh }, index) => {
    const isRepeat = energyKwh === points[index - 1]?.energyKwh && index < points.length - 1;
    return energyKwh === null || isRepeat ? [] : [{ x: time, y: energyKwh }];
  });
}
