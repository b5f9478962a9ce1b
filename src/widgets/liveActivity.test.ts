import { buildCarCheck, buildLatestCharge } from '@dev/api/fixtures/checks';
import { TEST_NOW } from '@dev/api/fixtures/time';
import { createSurfaceServices, fakeSystem, getText, listNodes, renderActivities } from '@dev/testing/widgets';
import { addMinutes } from 'date-fns';
import { Platform } from 'react-native';

import type { CarCheck, LatestCharge } from '@/api/checks/api';
import { clearSession } from '@/services/session';

import { refreshExternalCaches } from './externalCaches';
import { isLiveActivityRunning, startLiveActivity, stopLiveActivity } from './liveActivity';

const SESSION_ID = 'session-1';
const FULL_SECTION = Platform.OS === 'ios' ? 'banner' : 'expanded';

/** Each call creates new services, as a launch of the app or of its background task does. */
function launch(charge: Partial<LatestCharge> = {}, car: Partial<CarCheck> = {}, now = TEST_NOW) {
  const latestCharge = buildLatestCharge(charge);
  return createSurfaceServices(
    { cars: [buildCarCheck({ state: 'charging', powerKw: 11, latestCharge, ...car })] },
    now,
  );
}

async function startActivity(charge: Partial<LatestCharge> = {}) {
  const { services } = await launch(charge);
  await startLiveActivity(services, SESSION_ID);
  return services;
}

function getActivityText(now = TEST_NOW) {
  return getText(renderActivities(now)[0]?.[FULL_SECTION]);
}

it.each([
  'Aurora · charging at home',
  '68',
  '11.0 kW',
  '13.9 kWh added',
  '€3.88',
  'Reaches 80% at',
  '19:06',
  'Updated 18:12',
])('shows "%s"', async (expected) => {
  await startActivity();

  expect(getActivityText()).toContain(expected);
});

it('shows the level in each compact presentation', async () => {
  const sectionNames =
    Platform.OS === 'ios' ? ['compactTrailing', 'minimal', 'expandedLeading', 'bannerSmall'] : ['collapsed'];
  await startActivity();

  const texts = sectionNames.map((name) => getText(renderActivities()[0]?.[name]));

  expect(texts).toEqual(sectionNames.map(() => expect.stringContaining('68')));
});

if (Platform.OS === 'ios') {
  it('shows the logo', async () => {
    await startActivity();

    const imageUris = listNodes(renderActivities()[0]?.banner).flatMap(({ props }) => props.uiImage ?? []);

    expect(imageUris).toEqual([expect.stringMatching(/logo\.png$/)]);
  });

  it('marks the charge limit on its bar', async () => {
    await startActivity();

    const marker = listNodes(renderActivities()[0]?.banner).find(({ type }) => type === 'RectangleView');

    expect(JSON.stringify(marker)).toContain('"endPoint":{"x":0.8,');
  });
}

it('marks a missing cost and finish time', async () => {
  await startActivity({ costAmount: null, etaAt: null });

  expect(getActivityText()).toMatch(/No finish time yet.*No cost yet/);
});

it('opens its session', async () => {
  await startActivity();

  expect([...fakeSystem.activities].map(({ url }) => url)).toEqual(['joulebook://charges/session-1']);
});

it('starts once for concurrent calls', async () => {
  const { services } = await launch();

  await Promise.all([startLiveActivity(services, SESSION_ID), startLiveActivity(services, SESSION_ID)]);

  expect(renderActivities()).toHaveLength(1);
});

it('reports a refused permission', async () => {
  const { services } = await launch();
  fakeSystem.isPermitted = false;

  expect(await startLiveActivity(services, SESSION_ID)).toBe('denied');
  expect(renderActivities()).toEqual([]);
});

it('does not start for a session that has ended', async () => {
  const { services } = await launch({ status: 'completed' });

  expect(await startLiveActivity(services, SESSION_ID)).toBe('unavailable');
});

it('does not start without a signed-in account', async () => {
  const { services } = await launch();
  await clearSession(services);

  expect(await startLiveActivity(services, SESSION_ID)).toBe('unavailable');
});

it('is adopted and updated after a restart', async () => {
  await startActivity();
  const { services } = await launch({ costAmount: 4.5 });

  await refreshExternalCaches(services);

  expect(await isLiveActivityRunning(services, SESSION_ID)).toBe(true);
  expect(renderActivities()).toHaveLength(1);
  expect(getActivityText()).toContain('€4.50');
});

it('turns stale when no update arrives for 15 minutes', async () => {
  const later = addMinutes(TEST_NOW, 15);
  await startActivity();
  const { api, services } = await launch({}, {}, later);
  api.failAll('offline');

  await expect(refreshExternalCaches(services)).rejects.toThrow();

  expect(getActivityText(later)).toContain('Stale · updated 18:12');
});

it('is current again after the next update', async () => {
  const later = addMinutes(TEST_NOW, 30);
  await startActivity();

  await refreshExternalCaches((await launch({}, { lastContactAt: later.toISOString() }, later)).services);

  expect(getActivityText(later)).toContain('Updated 18:44');
});

it.each([
  ['completed', 'charge finished'],
  ['interrupted', 'charge interrupted'],
] as const)('ends with the final figures of a %s session', async (status, expectedTitle) => {
  await startActivity();
  const { services } = await launch({ status, endSoc: 77, endAt: TEST_NOW.toISOString() });

  await refreshExternalCaches(services);

  expect(await isLiveActivityRunning(services, SESSION_ID)).toBe(false);
  expect(getActivityText()).toMatch(new RegExp(`${expectedTitle}.*77.*Ended at.*18:14`));
});

it('is removed when a newer session has replaced its own', async () => {
  await startActivity();

  await refreshExternalCaches((await launch({ id: 'session-2' })).services);

  expect(renderActivities()).toEqual([]);
});

it('stays removed after the user stops it', async () => {
  const services = await startActivity();

  await stopLiveActivity(services, SESSION_ID);
  await refreshExternalCaches(services);

  expect(renderActivities()).toEqual([]);
});

it('is removed on sign-out, even after its session has ended', async () => {
  const services = await startActivity();
  await refreshExternalCaches((await launch({ status: 'completed' })).services);

  await clearSession(services);

  expect(renderActivities()).toEqual([]);
});
