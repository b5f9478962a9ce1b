import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Light status bar text for a dark screen, only while that screen is focused and reaches under the status bar. */
export function LightStatusBar(): ReactElement | null {
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  return isFocused && top > 0 ? <StatusBar style="light" /> : null;
}
