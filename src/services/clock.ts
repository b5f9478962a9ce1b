export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export function createFixedClock(time: Date): Clock {
  return { now: () => new Date(time) };
}
