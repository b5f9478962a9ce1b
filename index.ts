import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { defineBackgroundRefresh } from '@/services/backgroundRefresh';
import { createServices } from '@/services/createServices';
import { nativeAdapters } from '@/services/nativeAdapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API when the app is built');
}

const services = createServices(nativeAdapters, apiUrl);

defineBackgroundRefresh(services);
registerRootComponent(() => createElement(App, { services }));
