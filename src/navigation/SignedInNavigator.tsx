import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';

import { getAccountQueryOptions } from '@/api/account/hooks';
import { useCars } from '@/api/cars/hooks';
import { useEntitlement } from '@/api/subscription/hooks';
import { AccountLoadingScreen } from '@/screens/onboarding/AccountLoadingScreen';
import { useServices } from '@/services';

import { gates } from './gates';
import { type DetailScreen, detailScreens } from './screens';
import { Stack, useStackScreenOptions } from './stack';
import { TabNavigator } from './TabNavigator';
import type { DetailParamList } from './types';

type DetailName = keyof DetailParamList;

const detailEntries = Object.entries(detailScreens) as [DetailName, DetailScreen<DetailName>][];

export function SignedInNavigator(): ReactElement {
  // Unlike useAccount, this observer refetches the offline copy's account at launch.
  const account = useQuery(getAccountQueryOptions(useServices().api));
  const cars = useCars();
  const screenOptions = useStackScreenOptions();
  const entitlement = useEntitlement();

  if (!account.data || !cars.data || !entitlement.data) {
    return (
      <AccountLoadingScreen
        error={account.error ?? cars.error ?? entitlement.error}
        onRetry={() => [account, cars, entitlement].forEach((query) => void query.refetch())}
      />
    );
  }

  const gate = gates.find(({ isRequired }) => isRequired(account.data, cars.data, entitlement.data));
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {/* A new navigationKey closes the screens that were open above the previous gate or the tabs. */}
      <Stack.Group navigationKey={gate?.name ?? 'Tabs'}>
        {gate ? (
          <Stack.Screen name="Gate" component={gate.component} />
        ) : (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        )}
        {detailEntries
          .filter(([, screen]) => !gate || screen.isAvailableDuringGate)
          .map(([name, { component, options }]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} options={options} />
          ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
