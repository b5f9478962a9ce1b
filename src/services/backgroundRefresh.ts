import { collectPendingAlerts } from '@/push/delivery';
import { refreshExternalCaches } from '@/widgets/externalCaches';

import type { Services } from './Services';
import { getSessionToken } from './sessionToken';

const BACKGROUND_JOBS: ((services: Services) => Promise<void>)[] = [collectPendingAlerts, refreshExternalCaches];

/** Runs every job to its end, then rejects with the first failure. */
export async function runBackgroundRefresh(services: Services): Promise<void> {
  if (!(await getSessionToken(services))) {
    return;
  }
  const results = BACKGROUND_JOBS.map((runJob) => runJob(services));
  await Promise.allSettled(results);
  await Promise.all(results);
}

export function defineBackgroundRefresh(services: Services): void {
  services.backgroundTask.define(() => runBackgroundRefresh(services));
}
