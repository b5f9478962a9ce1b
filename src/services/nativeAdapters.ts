import { nativeNetwork } from '@/platform/nativeNetwork';
import { nativeSecureStorage } from '@/platform/nativeSecureStorage';

import { systemClock } from './clock';
import type { Adapters } from './Services';

export const nativeAdapters: Adapters = {
  clock: systemClock,
  network: nativeNetwork,
  secureStorage: nativeSecureStorage,
};
