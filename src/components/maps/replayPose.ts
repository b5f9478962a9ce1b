import type { GeoPoint } from '@/platform/map';
import { computeHeading } from '@/utils/mercator';

export interface RoutePoint extends GeoPoint {
  /** Epoch milliseconds. */
  time: number;
}

export interface ReplayPose extends GeoPoint {
  heading: number;
  hasStarted: boolean;
}

/** Interpolate the position at `time` along `points`, which are sorted by time. Clamps to both ends. */
export function computeReplayPose(points: RoutePoint[], time: number): ReplayPose {
  'worklet';
  const nextIndex = points.findIndex((point) => point.time > time);
  const toIndex = Math.max(nextIndex === -1 ? points.length - 1 : nextIndex, 1);
  const from = points[toIndex - 1];
  const to = points[toIndex] ?? from;
  if (!from || !to) throw new RangeError('points must not be empty');

  const fraction = Math.min(Math.max((time - from.time) / (to.time - from.time || 1), 0), 1);
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
    heading: computeHeading(from, to),
    hasStarted: toIndex > 1 || fraction > 0,
  };
}
