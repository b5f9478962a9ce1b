import type { ComponentType, ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export interface GeoPoint {
  lat: number;
  lon: number;
}

export interface GeoBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapPolyline {
  points: GeoPoint[];
  color: string;
  width: number;
  dashPattern?: [number, number];
}

export interface MapCircle {
  center: GeoPoint;
  radiusMeters: number;
  strokeColor: string;
  fillColor: string;
}

/** `content` is centered on `position`. */
export interface MapMarker<Position = GeoPoint> {
  position: Position;
  content: ReactElement;
}

/** The view fills its parent. Later polylines and markers are drawn over earlier ones. */
export interface MapViewProps {
  /** The camera fits these bounds inside `padding`, and moves again only when their values change. */
  bounds: GeoBounds;
  padding: EdgePadding;
  /** The part of `padding.bottom` that other views cover. The map's attribution stays above it. */
  coveredHeight?: number;
  polylines?: MapPolyline[];
  circle?: MapCircle;
  markers?: MapMarker[];
  /** Follows its shared value without a render. */
  movingMarker?: MapMarker<SharedValue<GeoPoint>>;
  isInteractive: boolean;
  onPress?: (position: GeoPoint) => void;
}

export interface MapService {
  MapView: ComponentType<MapViewProps>;
}
