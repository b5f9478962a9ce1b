import { type AccountApi, createAccountApi } from './account/api';
import { type AuthApi, createAuthApi } from './auth/api';
import { type CarsApi, createCarsApi } from './cars/api';
import { type ChecksApi, createChecksApi } from './checks/api';
import { type ChargesApi, createChargesApi } from './charges/api';
import type { HttpClient } from './http/client';
import { createSubscriptionApi, type SubscriptionApi } from './subscription/api';
import { createTariffsApi, type TariffsApi } from './tariffs/api';
import { createTeslaApi, type TeslaApi } from './tesla/api';
import { createTripsApi, type TripsApi } from './trips/api';

export interface LogbookApi {
  account: AccountApi;
  auth: AuthApi;
  cars: CarsApi;
  charges: ChargesApi;
  subscription: SubscriptionApi;
  tariffs: TariffsApi;
  tesla: TeslaApi;
  checks: ChecksApi;
  trips: TripsApi;
}

export function createLogbookApi(http: HttpClient): LogbookApi {
  return {
    account: createAccountApi(http),
    auth: createAuthApi(http),
    cars: createCarsApi(http),
    charges: createChargesApi(http),
    subscription: createSubscriptionApi(http),
    tariffs: createTariffsApi(http),
    tesla: createTeslaApi(http),
    checks: createChecksApi(http),
    trips: createTripsApi(http),
  };
}
