import type { QueryClient } from '@tanstack/react-query';

import type { LiveConnection } from '@/api/live/connection';
import type { LogbookApi } from '@/api/LogbookApi';
import type { Billing, BillingFactory } from '@/billing';
import type { BackgroundTask } from '@/platform/backgroundTask';
import type { DateTimePicker } from '@/platform/dateTimePicker';
import type { Files } from '@/platform/files';
import type { DeviceLocation } from '@/platform/location';
import type { MapService } from '@/platform/map';
import type { Network } from '@/platform/network';
import type { SecureStorage } from '@/platform/secureStorage';
import type { ViewCapture } from '@/platform/viewCapture';
import type { WebBrowser } from '@/platform/webView';
import type { Speech } from '@/platform/speech';
import type { Push } from '@/push/Push';
import type { ExternalSurfaces } from '@/widgets/surfaces';

import type { Clock } from './clock';

/** The parts that an entry point supplies: native adapters in the release, stand-ins in dev/. */
export interface Adapters {
  backgroundTask: BackgroundTask;
  clock: Clock;
  createBilling: BillingFactory;
  externalSurfaces: ExternalSurfaces;
  DateTimePicker: DateTimePicker;
  files: Files;
  location: DeviceLocation;
  map: MapService;
  network: Network;
  push: Push;
  secureStorage: SecureStorage;
  viewCapture: ViewCapture;
  webBrowser: WebBrowser;
  speech: Speech;
}

/** Everything that differs between the release, the dev entry, the demo and tests. */
export interface Services extends Adapters {
  api: LogbookApi;
  apiUrl: string;
  billing: Billing;
  /** `api` refuses every edit. A control that would first store something on the device checks this instead. */
  isReadOnly: boolean;
  live: LiveConnection;
  queryClient: QueryClient;
}
