import type { Interval } from './types';

/** Split sorted `points` wherever a gap lies between two neighbors. */
export function splitAtGaps<Point extends { x: number }>(points: Point[], gaps: Interval[]): Point[][] {
  const segments: Point[][] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    const previous = segment?.at(-1);
    if (segment && previous && !gaps.some((gap) => gap.start < point.x && gap.end > previous.x)) {
      segment.push(point);
    } else {
      segments.push([point]);
    }
  }
  return segments;
}

/** Return, for each gap between `segments`, the last point before it and the first after it. */
export function getGapEndpoints<Point>(segments: Point[][]): [Point, Point][] {
  return segments.flatMap((segment, index) => {
    const before = segment.at(-1);
    const after = segments[index + 1]?.[0];
    return before && after ? [[before, after] as [Point, Point]] : [];
  });
}
