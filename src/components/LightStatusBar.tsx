import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useTheme } from '@/theme';

const useDarkScreenCount = create(() => 0);

/** True while the focused screen has a dark top edge, which a banner above it should continue. */
export function useHasDarkTopEdge(): boolean {
  return useDarkScreenCount() > 0;
}

/** The color of the status bar's text over the focused screen. */
export function useStatusBarStyle(): 'light' | 'dark' {
  const { isDark } = useTheme();
  return useHasDarkTopEdge() || isDark ? 'light' : 'dark';
}

/** Marks its screen as having a dark top edge, and makes the status bar text light while that screen is focused. */
export function LightStatusBar(): null {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    useDarkScreenCount.setState((count) => count + 1);
    return () => useDarkScreenCount.setState((count) => count - 1);
  }, [isFocused]);

  return null;
}
