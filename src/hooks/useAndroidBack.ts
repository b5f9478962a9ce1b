import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, Android's back gesture calls `onBack` instead of navigating. */
export function useAndroidBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
