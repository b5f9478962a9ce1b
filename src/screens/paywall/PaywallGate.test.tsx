import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import type { Entitlement } from '@/api/subscription/api';
import { TrialOnlyBilling } from '@/billing';
import type { Adapters } from '@/services';
import { createMemoryApi } from '@dev/api';
import {
  addSubscriptionRoutes,
  buildSubscription,
  EXPIRED_ENTITLEMENT,
  UNUSED_TRIAL_ENTITLEMENT,
} from '@dev/api/fixtures/subscription';
import { TEST_NOW } from '@dev/api/fixtures/time';
import type { FakeBilling } from '@dev/standIns/FakeBilling';
import { renderScreen } from '@dev/testing/renderScreen';
import { pressButton, selectOption } from '@dev/testing/userActions';

import { PaywallGate } from './PaywallGate';
import { SubscriptionScreen } from './SubscriptionScreen';

const RELEASE_ADAPTERS: Partial<Adapters> = { createBilling: (api) => new TrialOnlyBilling(api) };

function createApi(entitlement: Partial<Entitlement>) {
  const api = createMemoryApi();
  addSubscriptionRoutes(api, entitlement);
  return api;
}

async function renderPaywall(entitlement: Partial<Entitlement>, adapters?: Partial<Adapters>) {
  const rendered = await renderScreen(<PaywallGate />, { api: createApi(entitlement), adapters, routes: ['Account'] });
  await screen.findByRole('button', { name: 'Restore purchases' });
  return { ...rendered, billing: rendered.services.billing as FakeBilling };
}

describe('before the trial', () => {
  test("the plans show the server's prices and the trial's end", async () => {
    await renderPaywall(UNUSED_TRIAL_ENTITLEMENT);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Yearly.*Save 33%.*€3.33 a month.*€39.99/);
    expect(screen.getByText('Free until Oct 9, then €39.99 a year if you subscribe.')).toBeOnTheScreen();
  });

  test('the trial starts with the selected plan', async () => {
    const { api } = await renderPaywall(UNUSED_TRIAL_ENTITLEMENT);

    await selectOption(/Monthly/);
    await pressButton('Start free trial');

    await waitFor(() =>
      expect(api.getRequests('put', '/subscription/trial')).toMatchObject([{ body: { plan: 'monthly' } }]),
    );
  });

  test('the release offers the trial, but no plans', async () => {
    await renderPaywall(UNUSED_TRIAL_ENTITLEMENT, RELEASE_ADAPTERS);

    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('only a document whose URL the server gives is linked', async () => {
    await renderPaywall({ ...UNUSED_TRIAL_ENTITLEMENT, termsUrl: 'https://example.com/terms' });

    expect(screen.getByRole('button', { name: 'Terms' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Privacy policy' })).toBeNull();
  });
});

describe('after an expiry', () => {
  test.each([
    [1, 'Recording continues until Oct 31, 2026'],
    [31, 'Recording stopped on Oct 1, 2026'],
  ])('%i days later it says "%s"', async (dayCount, expectedText) => {
    await renderPaywall({
      isEntitled: false,
      subscription: buildSubscription('expired', addDays(TEST_NOW, -dayCount)),
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the release says that purchases are not available', async () => {
    await renderPaywall(EXPIRED_ENTITLEMENT, RELEASE_ADAPTERS);

    expect(screen.getByText('Purchases aren’t available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test.each([
    ['failNextPurchase', /didn’t go through/],
    ['cancelNextPurchase', /Purchase cancelled/],
  ] as const)('%s is explained, and sends no receipt', async (command, expectedMessage) => {
    const { api, billing } = await renderPaywall(EXPIRED_ENTITLEMENT);
    billing[command]();

    await pressButton('Subscribe');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(api.getRequests('put', '/subscription/purchase')).toEqual([]);
  });

  test('Restore finds a purchase that the server lacks', async () => {
    const { billing } = await renderPaywall(EXPIRED_ENTITLEMENT);
    billing.addPurchase('monthly');

    await pressButton('Restore purchases');

    expect(await screen.findByText('Your subscription is restored.')).toBeOnTheScreen();
  });

  test('Restore says when there is nothing to restore', async () => {
    await renderPaywall(EXPIRED_ENTITLEMENT);

    await pressButton('Restore purchases');

    expect(await screen.findByText('We found no subscription to restore.')).toBeOnTheScreen();
  });

  test("the account's data stays reachable", async () => {
    const { getCurrentRoute } = await renderPaywall(EXPIRED_ENTITLEMENT);

    await pressButton('Account and data');

    expect(getCurrentRoute()?.name).toBe('Account');
  });
});

describe('Subscription screen', () => {
  test.each([
    ['trial', '€39.99 a year until you cancel. Cancel any time.'],
    ['active', 'Change or cancel your plan in your app store.'],
    ['grace', 'Update your payment method in your app store by Oct 7, 2026 to keep your access.'],
  ] as const)('the state %s says what the user can do', async (state, expectedText) => {
    const api = createApi({ subscription: buildSubscription(state, addDays(TEST_NOW, 5)) });

    await renderScreen(SubscriptionScreen, { api });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
