import { NativeDateTimePicker } from '@/platform/NativeDateTimePicker';
import { nativeNetwork } from '@/platform/nativeNetwork';
import { nativeSecureStorage } from '@/platform/nativeSecureStorage';

import { systemClock } from './clock';
import type { Adapters } from './Services';

export const nativeAdapters: Adapters = {
  clock: systemClock,
  DateTimePicker: NativeDateTimePicker,
  network: nativeNetwork,
  secureStorage: nativeSecureStorage,
};
