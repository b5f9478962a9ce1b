import { type Adapters, createFixedClock, type Services } from '@/services';
import { createServices } from '@/services/createServices';

import { createMemoryApi } from '../api';
import { addSubscriptionRoutes, EXPIRED_ENTITLEMENT } from '../api/fixtures/subscription';
import { TEST_NOW } from '../api/fixtures/time';
import type { MemoryApi } from '../api/memoryApi';
import { FakeBackgroundTask } from '../standIns/FakeBackgroundTask';
import { FakeBilling } from '../standIns/FakeBilling';
import { FakeFiles } from '../standIns/FakeFiles';
import { FakeLiveConnection } from '../standIns/FakeLiveConnection';
import { FakeLocation } from '../standIns/FakeLocation';
import { FakeNetwork } from '../standIns/FakeNetwork';
import { FakePush } from '../standIns/FakePush';
import { FakeViewCapture } from '../standIns/FakeViewCapture';
import { FakeWebBrowser } from '../standIns/FakeWebBrowser';
import { FakeSpeech } from '../standIns/FakeSpeech';
import { createMemorySecureStorage } from '../standIns/memorySecureStorage';
import { createMemorySurfaces } from '../standIns/memorySurfaces';
import { TypedDateTimePicker } from '../standIns/TypedDateTimePicker';
import { svgMap } from '../standIns/svgMap';

export interface TestServicesOptions {
  api?: MemoryApi;
  /** Replaces the default stand-ins. Pass your own instance to control or inspect it. */
  adapters?: Partial<Adapters>;
}

export interface TestServices {
  api: MemoryApi;
  live: FakeLiveConnection;
  services: Services;
}

function createTestAdapters(api: MemoryApi): Adapters {
  const clock = createFixedClock(TEST_NOW);
  const expireOnServer = async () => addSubscriptionRoutes(api, EXPIRED_ENTITLEMENT);
  return {
    backgroundTask: new FakeBackgroundTask(),
    clock,
    createBilling: (subscriptionApi) => new FakeBilling(subscriptionApi, clock, expireOnServer),
    externalSurfaces: createMemorySurfaces(),
    DateTimePicker: TypedDateTimePicker,
    files: new FakeFiles(),
    location: new FakeLocation(),
    map: svgMap,
    network: new FakeNetwork(),
    push: new FakePush(),
    secureStorage: createMemorySecureStorage(),
    viewCapture: new FakeViewCapture(),
    webBrowser: new FakeWebBrowser(),
    speech: new FakeSpeech(),
  };
}

export function createTestServices({ api = createMemoryApi(), adapters }: TestServicesOptions = {}): TestServices {
  const live = new FakeLiveConnection();
  const services = createServices({ ...createTestAdapters(api), ...adapters }, 'http://api.test', {
    adapter: api.adapter,
    retryDelayFactorMs: 0,
    live,
  });
  return { api, live, services };
}
