import type { BillingFactory } from '@/billing';
import type { Adapters } from '@/services';
import { getSessionToken } from '@/services/sessionToken';

import { FakeBilling } from './FakeBilling';

declare global {
  /** Drives the fake store from the JavaScript console and from Playwright. */
  var fakeBilling: FakeBilling;
}

export function createDevBillingFactory(
  apiUrl: string,
  adapters: Pick<Adapters, 'clock' | 'secureStorage'>,
): BillingFactory {
  async function expireOnServer(): Promise<void> {
    const headers = { Authorization: `Bearer ${await getSessionToken(adapters)}` };
    const response = await fetch(`${apiUrl}/dev/subscription/expiry`, { method: 'POST', headers });
    if (!response.ok) throw new Error(`Expiring the subscription failed with status ${response.status}`);
  }

  return (api) => {
    globalThis.fakeBilling = new FakeBilling(api, adapters.clock, expireOnServer);
    return globalThis.fakeBilling;
  };
}
