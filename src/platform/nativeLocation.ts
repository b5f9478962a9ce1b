import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { DeviceLocation } from './location';

export const nativeLocation: DeviceLocation = {
  async getCurrentFix() {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return 'denied';
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return { position: { lat: coords.latitude, lon: coords.longitude }, accuracyMeters: coords.accuracy };
  },
};
