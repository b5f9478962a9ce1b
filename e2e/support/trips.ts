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
