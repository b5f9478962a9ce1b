import { max, min } from 'date-fns';

import { isStale } from '@/utils/freshness';

/**
 * Returns the one time that a tile shows for several values: the oldest that is not stale, or the newest if all are.
 * A stale value that is older than this time must show its own age.
 */
export function getGroupUpdateTime(updateTimes: (string | null | undefined)[], now: Date): Date | null {
  const knownTimes = updateTimes.filter((time) => time != null);
  if (knownTimes.length === 0) return null;
  const freshTimes = knownTimes.filter((time) => !isStale(time, now));
  return freshTimes.length > 0 ? min(freshTimes) : max(knownTimes);
}
