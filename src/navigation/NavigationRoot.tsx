import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, type ReactElement, useMemo } from 'react';

import { ToastHost, useStatusBarStyle } from '@/components';
import { createNavigationTheme, useTheme } from '@/theme';

import type { RootStackParamList } from './types';

type NavigationRootProps = Pick<
  ComponentProps<typeof NavigationContainer<RootStackParamList>>,
  'children' | 'initialState' | 'linking' | 'ref'
>;

export function NavigationRoot({ children, ...containerProps }: NavigationRootProps): ReactElement {
  const theme = useTheme();
  const statusBarStyle = useStatusBarStyle();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer {...containerProps} theme={navigationTheme} documentTitle={{ enabled: false }}>
      <StatusBar style={statusBarStyle} />
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
