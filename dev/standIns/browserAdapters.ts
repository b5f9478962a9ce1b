import { type Adapters, systemClock } from '@/services';

import { browserNetwork } from './browserNetwork';
import { browserSecureStorage } from './browserSecureStorage';

export const browserAdapters: Adapters = {
  clock: systemClock,
  network: browserNetwork,
  secureStorage: browserSecureStorage,
};
