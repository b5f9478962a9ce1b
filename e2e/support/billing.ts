import type { Page } from '@playwright/test';

type BillingCommand = 'failNextPurchase' | 'cancelNextPurchase' | 'expireSubscription' | 'startGracePeriod';

/** Drives the fake store of dev/standIns/FakeBilling.ts. The app must be showing a screen. */
export async function runBillingCommand(page: Page, command: BillingCommand): Promise<void> {
  await page.evaluate((name) => globalThis.fakeBilling[name](), command);
}
