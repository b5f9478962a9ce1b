import { createContext, useContext, useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { getHeroColors, type HeroVariant } from './hero';
import { createPaperTheme, type Theme } from './libraryThemes';

export type ThemePreference = 'system' | 'light' | 'dark';

const lightTheme: Theme = { colors: lightColors, isDark: false };
const darkTheme: Theme = { colors: darkColors, isDark: true };

const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function ThemeProvider({
  preference = 'system',
  children,
}: PropsWithChildren<{ preference?: ThemePreference }>): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  // Native views, such as pickers and the share sheet, take their colors from Appearance.
  useEffect(() => Appearance.setColorScheme(preference === 'system' ? 'auto' : preference), [preference]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

/** Gives its children the tokens of a hero surface, whatever the app's theme. */
export function HeroThemeProvider({ variant, children }: PropsWithChildren<{ variant: HeroVariant }>): ReactElement {
  const theme = useMemo(() => ({ colors: getHeroColors(variant), isDark: true }), [variant]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
