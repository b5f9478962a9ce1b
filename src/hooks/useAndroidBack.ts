import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, Android's back gesture calls `onBack` instead of navigating. */
export function useAndroidBack(onBack: () => void): void {
  // The newest listener runs first, so subscribing again would put a sheet ahead of the one above it.
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
