import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Colors } from './colors';
import { fontFamilies } from './typography';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export function createPaperTheme({ colors, isDark }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.accentContainer,
      onPrimaryContainer: colors.accentText,
      secondaryContainer: colors.accentContainer,
      onSecondaryContainer: colors.accentText,
      background: colors.background,
      onBackground: colors.textPrimary,
      surface: colors.surface,
      onSurface: colors.textPrimary,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.onSurfaceVariant,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.onSurfaceVariant,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.error,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.errorText,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.extraBold, fontWeight: 'normal' },
    },
  };
}
