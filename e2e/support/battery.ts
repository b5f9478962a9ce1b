import type { DevServer, DevUser } from './DevServer';

const END_SOC_PCT = 80;

/** Charges at home from `startSocPct` to 80%, then parks for a day. */
export function recordCharge(server: DevServer, user: DevUser, startSocPct: number): Promise<void> {
  return server.runSteps(user.carId, [
    { step: 'setSoc', socPct: startSocPct },
    { step: 'charge', toSoc: END_SOC_PCT },
    { step: 'unplug' },
    { step: 'park', hours: 24 },
  ]);
}
