import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export type Car = Schema<'CarResponse'>;

export interface CarsApi {
  listCars(): Promise<Car[]>;
}

export function createCarsApi(http: HttpClient): CarsApi {
  return {
    listCars: async () => (await http.get('/cars')).items,
  };
}
