import type { Page } from '@playwright/test';
import { format, parse, subMinutes } from 'date-fns';

import type { ChargeList } from '@/api/charges/api';

import type { DevServer, DevUser, SimulatorStep } from './DevServer';

export function listCharges(server: DevServer, user: DevUser): Promise<ChargeList> {
  return server.sendApiRequest(user, 'GET', `/charges?carId=${user.carId}`);
}

/** Power flows from exactly the next `localTime`, where the car stands. */
export async function startChargeAt(
  server: DevServer,
  user: DevUser,
  localTime: string,
  charge: Omit<SimulatorStep, 'step'>,
): Promise<void> {
  // The car keeps charging between steps, so a running clock would add energy that depends on the test's speed.
  await server.pauseClock();
  // Plugging in takes some seconds.
  await server.advanceClock({ localTime: format(subMinutes(parse(localTime, 'HH:mm', 0), 1), 'HH:mm') });
  await server.runSteps(user.carId, [{ step: 'plugIn' }]);
  await server.advanceClock({ localTime });
  await server.runSteps(user.carId, [{ step: 'charge', ...charge }]);
}

/** Drives to `destinationName`, charges there and unplugs. */
export function recordChargeAway(
  server: DevServer,
  user: DevUser,
  destinationName: string,
  charge: Omit<SimulatorStep, 'step'>,
): Promise<void> {
  return server.runSteps(user.carId, [
    { step: 'drive', km: 30, destinationName },
    { step: 'park', minutes: 6 },
    { step: 'charge', ...charge },
    { step: 'unplug' },
    { step: 'park', minutes: 6 },
  ]);
}

/** `fieldName` is the start of a time or date field's label. */
export async function pickValue(page: Page, fieldName: string, mode: 'Date' | 'Time', value: string): Promise<void> {
  await page.getByRole('button', { name: fieldName }).click();
  const picker = page.getByRole('dialog', { name: fieldName });
  await picker.getByRole('textbox', { name: mode }).fill(value);
  await picker.getByRole('button', { name: 'Done' }).click();
  await picker.waitFor({ state: 'hidden' });
}
