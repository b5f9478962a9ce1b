import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';

const useDarkScreenCount = create(() => 0);

/** True while the focused screen has a dark top edge, which a banner above it should continue. */
export function useHasDarkTopEdge(): boolean {
  return useDarkScreenCount() > 0;
}

/** Marks its screen as having a dark top edge, and makes the status bar text light while that screen is focused. */
export function LightStatusBar(): ReactElement | null {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    useDarkScreenCount.setState((count) => count + 1);
    return () => useDarkScreenCount.setState((count) => count - 1);
  }, [isFocused]);

  return isFocused ? <StatusBar style="light" /> : null;
}
