import { expect, type Page } from '@playwright/test';

import type { Trip, TripPage } from '@/api/trips/api';

import type { DevServer, DevUser, SimulatorStep } from './DevServer';

/** Drives, then parks for long enough to end the trip, and returns that trip. */
export async function recordTrip(server: DevServer, user: DevUser, drive: Omit<SimulatorStep, 'step'>): Promise<Trip> {
  await server.runSteps(user.carId, [
    { step: 'drive', ...drive },
    { step: 'park', minutes: 6 },
  ]);
  return getNewestTrip(server, user);
}

export async function getNewestTrip(server: DevServer, user: DevUser): Promise<Trip> {
  const [trip] = (await server.sendApiRequest<TripPage>(user, 'GET', `/trips?carId=${user.carId}`)).items;
  if (!trip) throw new Error(`Car ${user.carId} has no trip`);
  return trip;
}

/** Adds `tag` to the trip whose detail is open. */
export async function addTag(page: Page, tag: string): Promise<void> {
  await page.getByRole('button', { name: 'Add tag' }).click();
  await page.getByRole('textbox', { name: 'New tag' }).fill(tag);
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
