import type { ReactElement } from 'react';

import { CodeEntryScreen } from '@/screens/onboarding/CodeEntryScreen';
import { SignInScreen } from '@/screens/onboarding/SignInScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { useSessionStore } from '@/store/session';

import { Stack, useStackScreenOptions } from './stack';

export function SignedOutNavigator(): ReactElement {
  const isExpired = useSessionStore((state) => state.status === 'expired');
  const screenOptions = useStackScreenOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions} initialRouteName={isExpired ? 'SignIn' : 'Welcome'}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
