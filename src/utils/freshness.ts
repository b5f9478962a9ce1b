import { millisecondsInMinute } from 'date-fns/constants';

import type { Instant } from './timeZone';

export const STALE_AFTER_MS = 15 * millisecondsInMinute;

export type DataSource = 'stream' | 'cache';

/** Never negative: the device's clock can lag the car's. */
export function getAgeMs(updatedAt: Instant, now: Date): number {
  return Math.max(0, now.getTime() - new Date(updatedAt).getTime());
}

export function isStale(updatedAt: Instant, now: Date): boolean {
  return getAgeMs(updatedAt, now) >= STALE_AFTER_MS;
}
