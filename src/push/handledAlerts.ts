import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInWeek } from 'date-fns/constants';

import type { Alert } from '@/api/alerts/api';

const STORAGE_KEY = 'handledAlerts';
/** Longer than the server keeps an alert pending. */
const RETENTION_MS = millisecondsInWeek;

/** An alert that this device has shown or scheduled. */
export interface HandledAlert extends Pick<Alert, 'id' | 'carId' | 'type' | 'category'> {
  /** Null if it was shown at once. */
  showAtMs: number | null;
  savedAtMs: number;
}

export async function loadHandledAlerts(): Promise<HandledAlert[]> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]');
}

export async function saveHandledAlert(alert: HandledAlert): Promise<void> {
  const retainedAlerts = (await loadHandledAlerts()).filter(
    ({ id, savedAtMs }) => id !== alert.id && savedAtMs > alert.savedAtMs - RETENTION_MS,
  );
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([...retainedAlerts, alert]));
}

export function clearHandledAlerts(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
