import type { Car } from '../cars/api';
import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export type CapacityReport = Schema<'CapacityReport'>;
export type CapacityPoint = Schema<'CapacityPoint'>;
export type CapacityEstimate = Schema<'CapacityEstimateResponse'>;
export type CapacityMethod = Schema<'CapacityMethod'>;
export type ExcludedCharge = Schema<'ExcludedCharge'>;

export const MIN_NOMINAL_CAPACITY_KWH = 30;
export const MAX_NOMINAL_CAPACITY_KWH = 250;

export interface BatteryApi {
  getCapacity(carId: string, monthCount: number): Promise<CapacityReport>;
  /** Null restores the car's default capacity. */
  setNominalCapacity(carId: string, capacityKwh: number | null): Promise<Car>;
}

export function createBatteryApi(http: HttpClient): BatteryApi {
  return {
    getCapacity: (carId, monthCount) => http.get('/capacity', { query: { carId, monthCount } }),
    setNominalCapacity: (carId, capacityKwh) =>
      http.patch('/cars/{car_id}', { path: { car_id: carId }, body: { capacityOverrideKwh: capacityKwh } }),
  };
}
