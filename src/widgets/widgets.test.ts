import { buildCarCheck, buildLatestCharge } from '@dev/api/fixtures/checks';
import { TEST_NOW } from '@dev/api/fixtures/time';
import {
  createSurfaceServices,
  fakeSystem,
  getLinkUrls,
  getText,
  listNodes,
  renderWidget,
  WIDGET_SIZES,
} from '@dev/testing/widgets';
import { addDays, addMinutes } from 'date-fns';
import { Platform } from 'react-native';

import type { CarCheck, Checks } from '@/api/checks/api';
import { useSelectedCarStore } from '@/store/selectedCar';
import { darkColors } from '@/theme/colors';

import { clearExternalCaches, refreshExternalCaches } from './externalCaches';

const [LARGEST_SIZE, SMALL_SIZE = LARGEST_SIZE] = WIDGET_SIZES;
const LAST_CONTACT_AT = addMinutes(TEST_NOW, -2);
const TWO_CARS = [buildCarCheck(), buildCarCheck({ id: 'car-2', name: 'Comet', socPct: 41 })];

async function showChecks(checks: Partial<Checks> = {}) {
  const { services } = await createSurfaceServices(checks);
  await refreshExternalCaches(services);
  return services;
}

function showCar(overrides: Partial<CarCheck>) {
  return showChecks({ cars: [buildCarCheck(overrides)] });
}

describe.each(WIDGET_SIZES)('$name widget', (size) => {
  it('shows the level and the local time of the last update', async () => {
    await showChecks();

    const text = getText(renderWidget(size));

    expect(text).toContain('68');
    expect(text).toContain('18:12');
  });

  it('opens its car', async () => {
    await showChecks();

    expect(getLinkUrls(renderWidget(size))).toEqual(['joulebook://car?car=car-1']);
  });

  it('turns stale 15 minutes after the last update, without the app', async () => {
    await showChecks();

    expect(getText(renderWidget(size, { now: addMinutes(LAST_CONTACT_AT, 14) }))).not.toContain('Stale');
    expect(getText(renderWidget(size, { now: addMinutes(LAST_CONTACT_AT, 15) }))).toContain('Stale');
  });

  it('shows a date or an age once the update is a day old', async () => {
    await showChecks();

    expect(getText(renderWidget(size, { now: addDays(TEST_NOW, 2) }))).toMatch(/Oct 2|2026-10-02T16:12.* ago/);
  });

  it('shows a missing level as a dash', async () => {
    await showCar({ socPct: null });

    expect(getText(renderWidget(size))).toContain('—');
  });

  it('asks to sign in before the app has run', () => {
    expect(getText(renderWidget(size))).toContain('Sign in to see your car');
  });

  it('asks to sign in and shows nothing of the car after clearExternalCaches', async () => {
    const services = await showChecks();

    await clearExternalCaches(services);

    expect(getText(renderWidget(size))).toContain('Sign in to see your car');
    expect(JSON.stringify([...fakeSystem.widgets.values()])).not.toContain('Aurora');
  });

  it.each([
    ['no_car', 'Link your car to see it here'],
    ['no_subscription', 'Subscribe to see your car'],
  ] as const)('says what to do for %s', async (unavailableReason, expected) => {
    await showChecks({ unavailableReason, cars: [] });

    expect(getText(renderWidget(size))).toContain(expected);
  });

  it('waits for the first update of a new car', async () => {
    await showCar({ state: 'unknown', lastContactAt: null, socPct: null, rangeKm: null, locked: null });

    expect(getText(renderWidget(size))).toContain('Waiting for its first update');
  });

  it('follows the car selected in the app', async () => {
    useSelectedCarStore.setState({ carId: 'car-2' });

    await showChecks({ cars: TWO_CARS });

    expect(getText(renderWidget(size))).toContain('41');
  });
});

it('shows the name, state, range, lock and finish time in the largest size', async () => {
  await showCar({ state: 'charging', latestCharge: buildLatestCharge() });

  const text = getText(renderWidget(LARGEST_SIZE));

  for (const expected of ['Aurora', 'Charging', '313 km', 'Locked · Done at 19:06']) {
    expect(text).toContain(expected);
  }
});

it("converts the range to the user's unit", async () => {
  await showChecks({ units: { distance: 'mi', temp: 'F', pressure: 'psi' } });

  expect(getText(renderWidget(LARGEST_SIZE))).toContain('194 mi');
});

it('keeps calling a sleeping car asleep when its values are stale', async () => {
  await showCar({ state: 'asleep' });

  expect(getText(renderWidget(LARGEST_SIZE, { now: addMinutes(TEST_NOW, 60) }))).toContain('Asleep');
});

it('asks to reconnect an expired link', async () => {
  await showCar({ isLinkExpired: true });

  expect(getText(renderWidget(LARGEST_SIZE))).toContain('Reconnect');
});

it('follows the dark color scheme', async () => {
  await showChecks();

  expect(JSON.stringify(renderWidget(SMALL_SIZE, { colorScheme: 'dark' }))).toContain(darkColors.surface);
});

if (Platform.OS === 'ios') {
  it.each(WIDGET_SIZES)('shows the car chosen for the $name widget', async (size) => {
    await showChecks({ cars: TWO_CARS });

    expect(getLinkUrls(renderWidget(size, { car: 'car-2' }))).toEqual(['joulebook://car?car=car-2']);
  });

  it.each(WIDGET_SIZES)('shows no other car in a $name widget whose car was removed', async (size) => {
    await showChecks();

    expect(getText(renderWidget(size, { car: 'car-2' }))).toContain('This car is no longer linked');
  });

  it('offers the linked cars in the widget editor', async () => {
    await showChecks({ cars: TWO_CARS });

    const optionNames = fakeSystem.widgets.get('CarWidget')?.options.map(({ name }) => name);

    expect(optionNames).toEqual(['Selected car', 'Aurora', 'Comet']);
  });

  it('shows the lock state only in the medium widget, as privacy-sensitive text', async () => {
    await showCar({ locked: false });

    const nodes = WIDGET_SIZES.flatMap((size) => listNodes(renderWidget(size)));
    const lockNodes = nodes.filter(({ props }) => props.text === 'Unlocked');

    expect(lockNodes).toHaveLength(1);
    expect(lockNodes[0]?.props.modifiers).toContainEqual({ $type: 'privacySensitive', sensitive: true });
  });

  it("draws the car's model in the medium widget", async () => {
    await showChecks();

    expect(JSON.stringify(renderWidget(LARGEST_SIZE))).toContain('file:///app-group/car-Y.png');
  });
} else {
  it('is redrawn when the background refresh fails', async () => {
    const { api, services } = await createSurfaceServices();
    api.failAll('offline');

    await expect(refreshExternalCaches(services)).rejects.toThrow();

    expect(fakeSystem.widgets.get('CarWidget')?.reloadCount).toBe(1);
  });
}
