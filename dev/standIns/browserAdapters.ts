import { type Adapters, systemClock } from '@/services';

import { browserNetwork } from './browserNetwork';
import { browserSecureStorage } from './browserSecureStorage';
import { TypedDateTimePicker } from './TypedDateTimePicker';

export const browserAdapters: Adapters = {
  clock: systemClock,
  DateTimePicker: TypedDateTimePicker,
  network: browserNetwork,
  secureStorage: browserSecureStorage,
};
