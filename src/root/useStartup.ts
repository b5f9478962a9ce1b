import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { offlineCopyOptions } from '@/api/offlineCopy';
import type { Services } from '@/services';
import { restoreSession } from '@/services/session';
import { fontAssets } from '@/theme';

void SplashScreen.preventAutoHideAsync();

/** Loads the fonts, the session and the offline copy behind the splash screen. Returns true when done. */
export function useStartup(services: Services): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const [stopPersisting, restoration] = persistQueryClient({
      ...offlineCopyOptions,
      queryClient: services.queryClient,
    });
    // An unreadable offline copy is discarded, and the app starts without it.
    void Promise.allSettled([restoration, restoreSession(services)]).then(() => setIsRestored(true));
    return stopPersisting;
  }, [services]);

  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);
  return isReady;
}
