import { type AccountApi, createAccountApi } from './account/api';
import { type AlertsApi, createAlertsApi } from './alerts/api';
import { type AuthApi, createAuthApi } from './auth/api';
import { type BatteryApi, createBatteryApi } from './battery/api';
import { type CarsApi, createCarsApi } from './cars/api';
import { type ChecksApi, createChecksApi } from './checks/api';
import { type ChargesApi, createChargesApi } from './charges/api';
import { createExportsApi, type ExportsApi } from './exports/api';
import type { HttpClient } from './http/client';
import { createInsightsApi, type InsightsApi } from './insights/api';
import { createSubscriptionApi, type SubscriptionApi } from './subscription/api';
import { createTariffsApi, type TariffsApi } from './tariffs/api';
import { createTeslaApi, type TeslaApi } from './tesla/api';
import { createTripsApi, type TripsApi } from './trips/api';
import { createUsageApi, type UsageApi } from './usage/api';

export interface LogbookApi {
  account: AccountApi;
  alerts: AlertsApi;
  auth: AuthApi;
  battery: BatteryApi;
  cars: CarsApi;
  charges: ChargesApi;
  insights: InsightsApi;
  exports: ExportsApi;
  subscription: SubscriptionApi;
  tariffs: TariffsApi;
  tesla: TeslaApi;
  checks: ChecksApi;
  trips: TripsApi;
  usage: UsageApi;
}

export function createLogbookApi(http: HttpClient): LogbookApi {
  return {
    account: createAccountApi(http),
    alerts: createAlertsApi(http),
    auth: createAuthApi(http),
    battery: createBatteryApi(http),
    cars: createCarsApi(http),
    charges: createChargesApi(http),
    insights: createInsightsApi(http),
    exports: createExportsApi(http),
    subscription: createSubscriptionApi(http),
    tariffs: createTariffsApi(http),
    tesla: createTeslaApi(http),
    checks: createChecksApi(http),
    trips: createTripsApi(http),
    usage: createUsageApi(http),
  };
}
