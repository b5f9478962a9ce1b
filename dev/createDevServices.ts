import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Adapters, Services } from '@/services';
import { createServices } from '@/services/createServices';

import { createDevBillingFactory } from './standIns/devBilling';
import { createServerClock } from './standIns/serverClock';

/** The app is served on DEV_PORT + 4 and the API on DEV_PORT. */
const APP_PORT_OFFSET = 4;

function getApiUrl(): string {
  const appHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname, port } = new URL(`http://${appHost}`);
  return `http://${hostname}:${Number(port) - APP_PORT_OFFSET}`;
}

/** Imported on demand, because a native module fails on import in a browser. */
async function loadPlatformAdapters(): Promise<Adapters> {
  return Platform.OS === 'web'
    ? (await import('./standIns/browserAdapters')).browserAdapters
    : (await import('@/services/nativeAdapters')).nativeAdapters;
}

export async function createDevServices(): Promise<Services> {
  const apiUrl = getApiUrl();
  const platformAdapters = await loadPlatformAdapters();
  const adapters: Adapters = {
    ...platformAdapters,
    // In the exported preview, Playwright sets the browser's own clock.
    clock: __DEV__ ? createServerClock(apiUrl) : platformAdapters.clock,
  };
  if (Platform.OS === 'web') {
    (await import('./standIns/browserPush')).startBrowserPush(adapters.clock);
  }
  return createServices({ ...adapters, createBilling: createDevBillingFactory(apiUrl, adapters) }, apiUrl);
}
