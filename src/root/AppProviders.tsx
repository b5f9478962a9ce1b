import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '@/i18n';
import { type Services, ServicesContext } from '@/services';
import { useThemeStore } from '@/store/theme';
import { ThemeProvider } from '@/theme';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactElement {
  const themePreference = useThemeStore((state) => state.preference);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider preference={themePreference}>{children}</ThemeProvider>
            </I18nextProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
