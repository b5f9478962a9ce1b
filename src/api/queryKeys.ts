export type LogbookTopic = 'trips' | 'charges' | 'capacity' | 'insights';

export const queryKeys = {
  account: ['account'],
  alertRules: ['alertRules'],
  alerts: ['alerts'],
  cars: ['cars'],
  checks: ['checks'],
  energyZones: ['energyZones'],
  subscription: ['subscription'],
  tariffs: ['tariffs'],
  snapshots: ['snapshot'],
  snapshot: (carId: string | undefined) => ['snapshot', carId],
  /** The prefix of every car's logbook. Invalidate it after a change that affects costs or labels. */
  logbooks: ['logbook'],
  /** Append a query's own parameters to this prefix, which live updates invalidate. */
  logbook: (carId: string | undefined, topic: LogbookTopic) => ['logbook', carId, topic],
  /** Outside the prefix that live updates invalidate, but inside `logbooks`. */
  olderPages: (carId: string) => ['logbook', carId, 'olderPages'],
} as const;
