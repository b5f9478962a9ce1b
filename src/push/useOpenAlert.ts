import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/services';

import type { AlertTarget } from './Push';

/** Returns a function that selects an alert's car and opens its charging session, or else the Car tab. */
export function useOpenAlert(): (target: AlertTarget) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ carId, chargeId }) => {
      navigation.navigate('Tabs', { screen: chargeId ? 'Charging' : 'Car', params: { car: carId } }, { pop: true });
      if (chargeId) navigation.navigate('ChargeDetail', { chargeId });
    },
    [navigation],
  );
}

/** Call it where the tabs are mounted: until then, as in a cold start or behind a gate, `Push` holds the tap. */
export function useNotificationTaps(): void {
  const { push } = useServices();
  const openAlert = useOpenAlert();
  // In a cold start this effect runs before the stack's own, which would overwrite the navigation.
  useEffect(() => push.onOpen((target) => queueMicrotask(() => openAlert(target))), [push, openAlert]);
}
