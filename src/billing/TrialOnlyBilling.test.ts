import type { Entitlement } from '@/api/subscription/api';
import { addSubscriptionRoutes, EXPIRED_ENTITLEMENT, UNUSED_TRIAL_ENTITLEMENT } from '@dev/api/fixtures/subscription';
import { createTestServices } from '@dev/testing/createTestServices';

import { TrialOnlyBilling } from './TrialOnlyBilling';

function createBilling(entitlement: Partial<Entitlement>) {
  const { api, services } = createTestServices();
  addSubscriptionRoutes(api, entitlement);
  return new TrialOnlyBilling(services.api.subscription);
}

test('the first purchase starts the trial and notifies the listeners', async () => {
  const billing = createBilling(UNUSED_TRIAL_ENTITLEMENT);
  const listener = jest.fn();
  billing.onChange(listener);

  await billing.purchase('yearly');

  expect(listener.mock.calls).toMatchObject([[{ isEntitled: true, subscription: { state: 'trial' } }]]);
});

test('a purchase after the trial is unavailable', async () => {
  await expect(createBilling(EXPIRED_ENTITLEMENT).purchase('yearly')).rejects.toMatchObject({ reason: 'unavailable' });
});

test('an unsubscribed listener is not notified', async () => {
  const billing = createBilling({});
  const listener = jest.fn();
  billing.onChange(listener)();

  await billing.restore();

  expect(listener).not.toHaveBeenCalled();
});
