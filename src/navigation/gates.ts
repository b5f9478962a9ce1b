import type { ComponentType } from 'react';

import type { Account } from '@/api/account/api';
import type { Car } from '@/api/cars/api';
import type { Entitlement } from '@/api/subscription/api';
import { ConsentGate } from '@/screens/consent/ConsentGate';
import { LinkCarGate } from '@/screens/link/LinkCarScreen';
import { PaywallGate } from '@/screens/paywall/PaywallGate';

/** A screen that replaces the tabs for as long as `isRequired` holds. */
export interface Gate {
  name: string;
  component: ComponentType;
  isRequired(account: Account, cars: Car[], entitlement: Entitlement): boolean;
}

/** In the order of onboarding: the first required gate is shown. */
export const gates: Gate[] = [
  { name: 'Consent', component: ConsentGate, isRequired: (account) => !account.isConsentReviewed },
  { name: 'Paywall', component: PaywallGate, isRequired: (_account, _cars, entitlement) => !entitlement.isEntitled },
  { name: 'LinkCar', component: LinkCarGate, isRequired: (_, cars) => cars.length === 0 },
];
