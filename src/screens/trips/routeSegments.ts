/** Split `points` into the stretches between gaps. */
export function splitRoute<Point extends { isAfterGap: boolean }>(points: Point[]): Point[][] {
  const segments: Point[][] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    if (segment && !point.isAfterGap) segment.push(point);
    else segments.push([point]);
  }
  return segments;
}
