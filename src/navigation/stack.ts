import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { useStatusBarStyle } from '@/components';

import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** Each screen draws its own header. On iOS the top screen sets the status bar, so `<StatusBar>` alone has no effect. */
export function useStackScreenOptions(): NativeStackNavigationOptions {
  return { headerShown: false, statusBarStyle: useStatusBarStyle() };
}
