import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export type Entitlement = Schema<'Entitlement'>;

export interface SubscriptionApi {
  getEntitlement(): Promise<Entitlement>;
}

export function createSubscriptionApi(http: HttpClient): SubscriptionApi {
  return {
    getEntitlement: () => http.get('/subscription'),
  };
}
