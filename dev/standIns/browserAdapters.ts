import { TrialOnlyBilling } from '@/billing';
import './browserFontScale';
import './browserTextInputState';

import { nativeLocation } from '@/platform/nativeLocation';
import { nativeSpeech } from '@/platform/nativeSpeech';
import { nativeViewCapture } from '@/platform/nativeViewCapture';
import { type Adapters, systemClock } from '@/services';

import { browserFiles } from './browserFiles';
import { browserNetwork } from './browserNetwork';
import { browserPush } from './browserPush';
import { browserSecureStorage } from './browserSecureStorage';
import { iframeWebBrowser } from './iframeWebBrowser';
import { FakeBackgroundTask } from './FakeBackgroundTask';
import { createMemorySurfaces } from './memorySurfaces';
import { TypedDateTimePicker } from './TypedDateTimePicker';
import { svgMap } from './svgMap';

export const browserAdapters: Adapters = {
  backgroundTask: new FakeBackgroundTask(),
  clock: systemClock,
  createBilling: (api) => new TrialOnlyBilling(api),
  externalSurfaces: createMemorySurfaces(),
  DateTimePicker: TypedDateTimePicker,
  files: browserFiles,
  location: nativeLocation,
  map: svgMap,
  network: browserNetwork,
  push: browserPush,
  secureStorage: browserSecureStorage,
  viewCapture: nativeViewCapture,
  webBrowser: iframeWebBrowser,
  speech: nativeSpeech,
};
