import type { DeviceLocation, LocationFix } from '@/platform/location';

export const DEVICE_POSITION = { lat: 48.2, lon: 11.6 };

export class FakeLocation implements DeviceLocation {
  constructor(
    private readonly result: LocationFix | 'denied' | Error = { position: DEVICE_POSITION, accuracyMeters: 8 },
  ) {}

  async getCurrentFix(): Promise<LocationFix | 'denied'> {
    if (this.result instanceof Error) throw this.result;
    return this.result;
  }
}
