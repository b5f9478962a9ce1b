import type { Entitlement, Plan, SubscriptionApi } from '@/api/subscription/api';

export type PurchaseOutcome = 'completed' | 'cancelled';

export type EntitlementListener = (entitlement: Entitlement) => void;

/** The server stores the subscription. An implementation hands it the receipts of its store. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  /** Starts the trial while the account has had none, and buys `plan` afterwards. */
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  /** Returns the unsubscribe function. */
  onChange(listener: EntitlementListener): () => void;
}

export type BillingFactory = (api: SubscriptionApi) => Billing;

/** A purchase that ended without a charge. */
export class PurchaseError extends Error {
  override readonly name = 'PurchaseError';

  constructor(readonly reason: 'unavailable' | 'failed') {
    super(`Purchase ended with reason ${reason}`);
  }
}
