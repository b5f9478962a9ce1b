import type { Car } from '../cars/api';
import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export type CarLink = Schema<'CarLinkResponse'>;
export type CarLinkList = Schema<'CarLinkList'>;
export type TeslaAccount = Schema<'TeslaAccountResponse'>;
export type TeslaAuthorization = Schema<'TeslaAuthorization'>;
export type TeslaAuthorizationResult = Schema<'TeslaAuthorizationResult'>;
export type TeslaVehicle = Schema<'TeslaVehicle'>;
export type TeslaVehicleList = Schema<'TeslaVehicleList'>;

export interface TeslaApi {
  startAuthorization(): Promise<TeslaAuthorization>;
  completeAuthorization(result: TeslaAuthorizationResult): Promise<TeslaAccount>;
  listVehicles(accountId: string): Promise<TeslaVehicleList>;
  linkCars(accountId: string, vins: string[]): Promise<Car[]>;
  listLinks(): Promise<CarLinkList>;
  checkLink(carId: string): Promise<CarLinkList>;
  removeCar(carId: string): Promise<void>;
}

export function createTeslaApi(http: HttpClient): TeslaApi {
  return {
    startAuthorization: () => http.post('/tesla/authorizations'),
    completeAuthorization: (body) => http.post('/tesla/accounts', { body }),
    listVehicles: (accountId) => http.get('/tesla/accounts/{account_id}/vehicles', { path: { account_id: accountId } }),
    linkCars: async (accountId, vins) =>
      (await http.post('/tesla/accounts/{account_id}/cars', { path: { account_id: accountId }, body: { vins } })).items,
    listLinks: () => http.get('/tesla/links'),
    checkLink: (carId) => http.post('/cars/{car_id}/link-check', { path: { car_id: carId } }),
    removeCar: (carId) => http.delete('/cars/{car_id}', { path: { car_id: carId } }),
  };
}
