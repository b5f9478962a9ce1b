import { addDays, addMonths } from 'date-fns';

import type { Entitlement, Plan, SubscriptionApi } from '@/api/subscription/api';
import { PurchaseError, type PurchaseOutcome, TrialOnlyBilling } from '@/billing';
import type { Clock } from '@/services';

const PLAN_MONTH_COUNTS: Record<Plan, number> = { monthly: 1, yearly: 12 };
const GRACE_DAY_COUNT = 16;

/** The format that server/dev/purchases.py accepts. */
export interface FakeReceipt {
  plan: Plan;
  state: 'active' | 'grace';
  expires_at: string;
}

/** A store that charges nothing. */
export class FakeBilling extends TrialOnlyBilling {
  private nextOutcome: PurchaseOutcome | 'failed' = 'completed';
  private receipt: FakeReceipt | null = null;

  /** `expireOnServer` exists because no receipt can shorten a subscription. */
  constructor(
    api: SubscriptionApi,
    private readonly clock: Clock,
    private readonly expireOnServer: () => Promise<void>,
  ) {
    super(api);
  }

  override getEntitlement(): Promise<Entitlement> {
    return this.api.getEntitlement();
  }

  override async purchase(plan: Plan): Promise<PurchaseOutcome> {
    const outcome = this.nextOutcome;
    this.nextOutcome = 'completed';
    if (outcome === 'failed') throw new PurchaseError('failed');
    if (outcome === 'cancelled') return outcome;
    if (!(await this.getEntitlement()).subscription) return super.purchase(plan);
    this.addPurchase(plan);
    await this.restore();
    return outcome;
  }

  override async restore(): Promise<Entitlement> {
    if (this.receipt) await this.api.submitReceipt(JSON.stringify(this.receipt));
    return super.restore();
  }

  failNextPurchase(): void {
    this.nextOutcome = 'failed';
  }

  cancelNextPurchase(): void {
    this.nextOutcome = 'cancelled';
  }

  /** Records a purchase in the store only, for `restore` to find. */
  addPurchase(plan: Plan): void {
    const expiresAt = addMonths(this.clock.now(), PLAN_MONTH_COUNTS[plan]);
    this.receipt = { plan, state: 'active', expires_at: expiresAt.toISOString() };
  }

  async expireSubscription(): Promise<void> {
    this.receipt = null;
    await this.expireOnServer();
    await this.publishEntitlement();
  }

  /** Simulates a renewal whose payment failed. */
  async startGracePeriod(): Promise<void> {
    const plan = (await this.getEntitlement()).subscription?.plan ?? 'monthly';
    await this.expireOnServer();
    this.receipt = { plan, state: 'grace', expires_at: addDays(this.clock.now(), GRACE_DAY_COUNT).toISOString() };
    await this.restore();
  }
}
