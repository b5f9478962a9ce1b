import type { Entitlement, Plan, SubscriptionApi } from '@/api/subscription/api';

import { type Billing, type EntitlementListener, PurchaseError, type PurchaseOutcome } from './Billing';

/** The release's Billing. It has no store: the server starts the trial, and nothing can be bought. */
export class TrialOnlyBilling implements Billing {
  private readonly listeners = new Set<EntitlementListener>();

  constructor(protected readonly api: SubscriptionApi) {}

  async getEntitlement(): Promise<Entitlement> {
    return { ...(await this.api.getEntitlement()), arePurchasesAvailable: false };
  }

  async purchase(plan: Plan): Promise<PurchaseOutcome> {
    if ((await this.getEntitlement()).subscription) throw new PurchaseError('unavailable');
    await this.api.startTrial(plan);
    await this.publishEntitlement();
    return 'completed';
  }

  /** Finds a subscription that the operator has granted. */
  restore(): Promise<Entitlement> {
    return this.publishEntitlement();
  }

  onChange(listener: EntitlementListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  protected async publishEntitlement(): Promise<Entitlement> {
    const entitlement = await this.getEntitlement();
    this.listeners.forEach((listener) => listener(entitlement));
    return entitlement;
  }
}
