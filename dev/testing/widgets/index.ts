import './nativeMocks';

import { Platform } from 'react-native';

import type { Checks } from '@/api/checks/api';
import { startSession } from '@/services/session';
import { nativeSurfaces } from '@/widgets/nativeSurfaces';

import { createMemoryApi } from '../../api';
import { TEST_TOKEN } from '../../api/fixtures/auth';
import { addCheckRoutes } from '../../api/fixtures/checks';
import { TEST_NOW } from '../../api/fixtures/time';
import { createTestServices, type TestServices } from '../createTestServices';
import { fakeSystem } from './fakeWidgetsModule';
import { renderLayout } from './widgetRuntime';

export { fakeSystem } from './fakeWidgetsModule';
export { getLinkUrls, getText, listNodes } from './widgetRuntime';

export interface WidgetSize {
  name: string;
  widgetName: string;
  environment: object;
}

function buildIosSize(widgetName: string, widgetFamily: string): WidgetSize {
  return { name: widgetFamily, widgetName, environment: { widgetFamily } };
}

function buildAndroidSize(name: string, width: number): WidgetSize {
  return { name, widgetName: 'CarWidget', environment: { widgetSize: { width, height: 160 } } };
}

/** Every size of the current platform. The first is the largest. */
export const WIDGET_SIZES = Platform.select<[WidgetSize, ...WidgetSize[]]>({
  android: [buildAndroidSize('wide', 320), buildAndroidSize('narrow', 160)],
  default: [
    buildIosSize('CarWidget', 'systemMedium'),
    buildIosSize('CarWidget', 'systemSmall'),
    buildIosSize('LockScreenCarWidget', 'accessoryRectangular'),
    buildIosSize('LockScreenCarWidget', 'accessoryCircular'),
    buildIosSize('LockScreenCarWidget', 'accessoryInline'),
  ],
});

/** Signed-in services with the platform's real adapters over the fake system. */
export async function createSurfaceServices(checks: Partial<Checks> = {}, now = TEST_NOW): Promise<TestServices> {
  const api = createMemoryApi();
  addCheckRoutes(api, checks);
  const testServices = createTestServices({
    api,
    adapters: { externalSurfaces: nativeSurfaces, clock: { now: () => now } },
  });
  await startSession(testServices.services, TEST_TOKEN);
  return testServices;
}

/** Renders what the system shows at `now`. iOS renders only at the dates of the timeline. */
export function renderWidget(size: WidgetSize, { now = TEST_NOW, car = 'selected', colorScheme = 'light' } = {}) {
  const widget = fakeSystem.widgets.get(size.widgetName)!;
  const entry = widget.timeline.findLast(({ date }) => date <= now);
  const timestamp = (Platform.OS === 'ios' && entry ? entry.date : now).getTime();
  const environment = { ...size.environment, timestamp, colorScheme, configuration: { car } };
  return renderLayout(widget.layout, entry?.props ?? widget.initialProps, environment);
}

/** Renders the sections of each Live Activity or notification that the system shows at `now`. */
export function renderActivities(now = TEST_NOW): Record<string, unknown>[] {
  return [...fakeSystem.activities].map(({ layout, props, staleDate }) =>
    renderLayout(layout, props, { colorScheme: 'dark', isStale: staleDate !== undefined && now >= staleDate }),
  );
}
