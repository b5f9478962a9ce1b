import { TrialOnlyBilling } from '@/billing';
import { nativeBackgroundTask } from '@/platform/nativeBackgroundTask';
import { NativeDateTimePicker } from '@/platform/NativeDateTimePicker';
import { nativeFiles } from '@/platform/nativeFiles';
import { nativeLocation } from '@/platform/nativeLocation';
import { nativeMap } from '@/platform/nativeMap';
import { nativeNetwork } from '@/platform/nativeNetwork';
import { nativeSecureStorage } from '@/platform/nativeSecureStorage';
import { nativeViewCapture } from '@/platform/nativeViewCapture';
import { nativeWebBrowser } from '@/platform/nativeWebView';
import { nativeSpeech } from '@/platform/nativeSpeech';
import { nativePush } from '@/push/nativePush';
import { nativeSurfaces } from '@/widgets/nativeSurfaces';

import { systemClock } from './clock';
import type { Adapters } from './Services';

export const nativeAdapters: Adapters = {
  backgroundTask: nativeBackgroundTask,
  clock: systemClock,
  createBilling: (api) => new TrialOnlyBilling(api),
  externalSurfaces: nativeSurfaces,
  DateTimePicker: NativeDateTimePicker,
  files: nativeFiles,
  location: nativeLocation,
  map: nativeMap,
  network: nativeNetwork,
  push: nativePush,
  secureStorage: nativeSecureStorage,
  viewCapture: nativeViewCapture,
  webBrowser: nativeWebBrowser,
  speech: nativeSpeech,
};
