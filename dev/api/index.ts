import { addAccountRoutes } from './fixtures/account';
import { addAlertRoutes } from './fixtures/alerts';
import { addAuthRoutes } from './fixtures/auth';
import { addBatteryRoutes } from './fixtures/battery';
import { addCarRoutes } from './fixtures/cars';
import { addChargeRoutes } from './fixtures/charges';
import { addInsightsRoutes } from './fixtures/insights';
import { addSubscriptionRoutes } from './fixtures/subscription';
import { addSnapshotRoutes } from './fixtures/snapshots';
import { addTariffRoutes } from './fixtures/tariffs';
import { addTeslaRoutes } from './fixtures/tesla';
import { addCheckRoutes } from './fixtures/checks';
import { addTripRoutes } from './fixtures/trips';
import { MemoryApi } from './memoryApi';

export { HttpFailure, type MemoryApi } from './memoryApi';

/** The in-memory API with each area's default fixtures. */
export function createMemoryApi(): MemoryApi {
  const api = new MemoryApi();
  addAccountRoutes(api);
  addAlertRoutes(api);
  addAuthRoutes(api);
  addBatteryRoutes(api);
  addCarRoutes(api);
  addChargeRoutes(api);
  addInsightsRoutes(api);
  addSubscriptionRoutes(api);
  addSnapshotRoutes(api);
  addTariffRoutes(api);
  addTeslaRoutes(api);
  addCheckRoutes(api);
  addTripRoutes(api);
  return api;
}
