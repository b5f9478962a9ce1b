import type { EdgePadding, GeoBounds, GeoPoint } from '@/platform/map';

const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_LATITUDE_DEGREE = 111_320;

export interface ScreenPoint {
  x: number;
  y: number;
}

/** A Web Mercator projection. `scale` is in points per radian of longitude. */
export interface Projection {
  scale: number;
  offsetX: number;
  offsetY: number;
}

const UNIT_PROJECTION: Projection = { scale: 1, offsetX: 0, offsetY: 0 };

export function projectPoint({ lat, lon }: GeoPoint, { scale, offsetX, offsetY }: Projection): ScreenPoint {
  'worklet';
  return {
    x: offsetX + scale * lon * RADIANS_PER_DEGREE,
    y: offsetY - scale * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

export function unprojectPoint({ x, y }: ScreenPoint, { scale, offsetX, offsetY }: Projection): GeoPoint {
  return {
    lat: Math.atan(Math.sinh((offsetY - y) / scale)) / RADIANS_PER_DEGREE,
    lon: (x - offsetX) / scale / RADIANS_PER_DEGREE,
  };
}

/** Return the projection that centers `bounds` at their largest inside the padded viewport. */
export function fitProjection(bounds: GeoBounds, width: number, height: number, padding: EdgePadding): Projection {
  const topLeft = projectPoint({ lat: bounds.north, lon: bounds.west }, UNIT_PROJECTION);
  const bottomRight = projectPoint({ lat: bounds.south, lon: bounds.east }, UNIT_PROJECTION);
  const innerWidth = Math.max(width - padding.left - padding.right, 1);
  const innerHeight = Math.max(height - padding.top - padding.bottom, 1);
  const scale = Math.min(innerWidth / (bottomRight.x - topLeft.x), innerHeight / (bottomRight.y - topLeft.y));
  return {
    scale,
    offsetX: padding.left + (innerWidth - scale * (topLeft.x + bottomRight.x)) / 2,
    offsetY: padding.top + (innerHeight - scale * (topLeft.y + bottomRight.y)) / 2,
  };
}

/** Return the bounds of `points`, extended by `marginMeters` on each side so that they have an area. */
export function computeBounds(points: GeoPoint[], marginMeters: number): GeoBounds {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lon);
  const south = Math.min(...latitudes);
  const latitudeMargin = marginMeters / METERS_PER_LATITUDE_DEGREE;
  const longitudeMargin = latitudeMargin / Math.cos(south * RADIANS_PER_DEGREE);
  return {
    south: south - latitudeMargin,
    north: Math.max(...latitudes) + latitudeMargin,
    west: Math.min(...longitudes) - longitudeMargin,
    east: Math.max(...longitudes) + longitudeMargin,
  };
}

/** Degrees clockwise from north. */
export function computeHeading(from: GeoPoint, to: GeoPoint): number {
  'worklet';
  const start = projectPoint(from, UNIT_PROJECTION);
  const end = projectPoint(to, UNIT_PROJECTION);
  return Math.atan2(end.x - start.x, start.y - end.y) / RADIANS_PER_DEGREE;
}

export function createUniformPadding(size: number): EdgePadding {
  return { top: size, right: size, bottom: size, left: size };
}
