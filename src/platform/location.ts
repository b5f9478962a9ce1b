import type { GeoPoint } from './map';

export interface LocationFix {
  position: GeoPoint;
  /** The radius of uncertainty; null when the system reports none. */
  accuracyMeters: number | null;
}

export interface DeviceLocation {
  /** Asks for the foreground permission if needed. Rejects when the device cannot determine its position. */
  getCurrentFix(): Promise<LocationFix | 'denied'>;
}
