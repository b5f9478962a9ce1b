import type { Snapshot } from '@/api/cars/api';

import type { CarOptions, SimulatorStep, UserOptions } from '../support/DevServer';
import { expect, test } from '../support/fixtures';

interface Scene {
  user?: UserOptions;
  steps?: SimulatorStep[];
  expectedText: string | RegExp;
}

const AURORA: CarOptions = { name: 'Aurora', model: 'Y', socPct: 52 };
const CHARGE: SimulatorStep = { step: 'charge', minutes: 76, kw: 11 };

function buildModelScene(model: CarOptions['model'], name: string): Scene {
  return { user: { cars: [{ model, name, socPct: 40 }] }, steps: [CHARGE], expectedText: 'Live charge' };
}

const SCENES: Record<string, Scene> = {
  parked: {
    steps: [
      { step: 'drive', km: 6 },
      { step: 'park', minutes: 2 },
    ],
    expectedText: /^Parked/,
  },
  driving: { steps: [{ step: 'drive', km: 6 }], expectedText: /^Driving/ },
  charging: { steps: [CHARGE], expectedText: 'Live charge' },
  'asleep-with-faults': {
    steps: [
      { step: 'unlock' },
      { step: 'openWindow', window: 'rd' },
      { step: 'setTirePressure', tire: 'fr', bar: 2.4 },
      { step: 'offerUpdate' },
      { step: 'sleep', hours: 2, minutes: 5 },
    ],
    expectedText: /^Asleep/,
  },
  imperial: { user: { units: { distance: 'mi', temp: 'F', pressure: 'psi' } }, expectedText: 'Tires' },
  waiting: { user: { cars: [{ ...AURORA, hasState: false }] }, expectedText: 'Waiting for Aurora' },
  'consent-off': {
    user: { consent: { location: false, trips: true, diagnostics: false, usage: false }, home: null },
    expectedText: 'Location is off',
  },
  'model-s': buildModelScene('S', 'Old Blue'),
  'model-3': buildModelScene('3', 'Comet'),
  'model-x': buildModelScene('X', 'The Very Long-Named Family Heron'),
  cybertruck: buildModelScene('Cybertruck', 'Atlas'),
};

for (const [name, scene] of Object.entries(SCENES)) {
  test(`car: ${name}`, async ({ page, app, server, capture }) => {
    const user = await server.createUser({ cars: [AURORA], ...scene.user });
    if (scene.steps) await server.runSteps(user.carId, scene.steps);
    await app.open(user, '/car');
    await expect(page.getByText(scene.expectedText).first()).toBeVisible();
    await capture(`car-${name}`);
  });
}

test('car: missing values', async ({ page, app, user, capture }) => {
  // The simulated car reports every field when it wakes.
  await page.route('**/snapshot', async (route) => {
    const response = await route.fetch();
    const snapshot: Snapshot = await response.json();
    const json: Snapshot = {
      ...snapshot,
      rangeKm: null,
      swVersion: null,
      lat: null,
      lon: null,
      tiresBar: { ...snapshot.tiresBar, rr: null },
      fieldTimes: { ...snapshot.fieldTimes, swVersion: null, tireRr: null, location: null },
    };
    await route.fulfill({ response, json });
  });
  await app.open(user, '/car');
  await expect(page.getByText('— No data')).toBeVisible();
  await capture('car-missing-values');
});

test('car: loading and error', async ({ page, app, user, capture }) => {
  await app.holdRequests('/cars/*/snapshot');
  await app.open(user, '/car');
  await expect(page.getByText('Charge level')).toBeVisible();
  await capture('car-loading');

  await app.failRequests('/cars/*/snapshot', 500);
  await page.reload();
  await expect(page.getByText('Couldn’t load')).toBeVisible();
  await capture('car-error');
});

test('car: expired link', async ({ page, app, server, user, capture }) => {
  await server.sendControlRequest('DELETE', `/dev/tesla/accounts/${user.email}/grants`);
  await server.advanceClock({ hours: 9 });
  await app.open(user, '/car');
  await expect(page.getByRole('button', { name: 'Reconnect' })).toBeVisible();
  await capture('car-expired-link');
});

test('car: switcher', async ({ page, app, server, capture }) => {
  const user = await server.createUser({
    cars: [AURORA, { name: 'Comet', model: '3' }, { name: 'Atlas', model: 'Cybertruck' }],
  });
  await app.open(user, '/car');
  await page.getByRole('button', { name: /switch car/ }).click();
  await expect(page.getByRole('radio', { name: /Atlas.*%/ })).toBeVisible();
  await capture('car-switcher');
});
