import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export type Car = Schema<'CarResponse'>;
export type Snapshot = Schema<'Snapshot'>;

export interface CarsApi {
  listCars(): Promise<Car[]>;
  getSnapshot(carId: string): Promise<Snapshot>;
}

export function createCarsApi(http: HttpClient): CarsApi {
  return {
    listCars: async () => (await http.get('/cars')).items,
    getSnapshot: (carId) => http.get('/cars/{car_id}/snapshot', { path: { car_id: carId } }),
  };
}
