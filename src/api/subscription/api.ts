import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export type Entitlement = Schema<'Entitlement'>;
export type Subscription = Schema<'SubscriptionResponse'>;
export type PlanOffer = Schema<'PlanOffer'>;
export type Plan = PlanOffer['plan'];

export function isPaid(subscription: Subscription | null): boolean {
  return subscription?.state === 'active' || subscription?.state === 'grace';
}

export interface SubscriptionApi {
  getEntitlement(): Promise<Entitlement>;
  startTrial(plan: Plan): Promise<Entitlement>;
  submitReceipt(receipt: string): Promise<Entitlement>;
}

export function createSubscriptionApi(http: HttpClient): SubscriptionApi {
  return {
    getEntitlement: () => http.get('/subscription'),
    startTrial: (plan) => http.put('/subscription/trial', { body: { plan } }),
    submitReceipt: (receipt) => http.put('/subscription/purchase', { body: { receipt } }),
  };
}
