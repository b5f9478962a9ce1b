import { type Adapters, systemClock } from '@/services';

import { browserFiles } from './browserFiles';
import { browserNetwork } from './browserNetwork';
import { browserSecureStorage } from './browserSecureStorage';
import { iframeWebBrowser } from './iframeWebBrowser';
import { TypedDateTimePicker } from './TypedDateTimePicker';
import { svgMap } from './svgMap';

export const browserAdapters: Adapters = {
  clock: systemClock,
  DateTimePicker: TypedDateTimePicker,
  files: browserFiles,
  map: svgMap,
  network: browserNetwork,
  secureStorage: browserSecureStorage,
  webBrowser: iframeWebBrowser,
};
