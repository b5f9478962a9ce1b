import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import type { AlertType } from '@/api/alerts/api';
import { useServices } from '@/services';

import type { AlertTarget } from './Push';

const CHARGE_SESSION_TYPES: AlertType[] = ['charge_finished', 'charge_interrupted', 'charge_no_power'];

/** Returns a function that selects an alert's car and opens the tab that shows its subject. */
export function useOpenAlert(): (target: AlertTarget) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ carId, type }) => {
      const screen = CHARGE_SESSION_TYPES.includes(type) ? 'Charging' : 'Car';
      navigation.navigate('Tabs', { screen, params: { car: carId } }, { pop: true });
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
