import type { Checks } from '@/api/checks/api';
import type { Services } from '@/services';
import { getSessionToken } from '@/services/sessionToken';

import { buildChargeActivityProps } from './chargeActivityProps';
import { enqueueSignedInWrite, enqueueWrite } from './writeQueue';

/** `unavailable`: the session is not active, or no account is signed in. */
export type LiveActivityStartResult = 'started' | 'denied' | 'unavailable';

export async function isLiveActivityRunning(services: Services, sessionId: string): Promise<boolean> {
  const activities = await services.externalSurfaces.chargeActivities.listRunning();
  return activities.some((activity) => activity.sessionId === sessionId);
}

/** Shows an active session on the Lock Screen. A second call changes nothing. Rejects when the request fails. */
export async function startLiveActivity(services: Services, sessionId: string): Promise<LiveActivityStartResult> {
  const { chargeActivities } = services.externalSurfaces;
  if (!(await getSessionToken(services))) {
    return 'unavailable';
  }
  const props = buildChargeActivityProps(await services.api.checks.getChecks(), sessionId, services.clock.now());
  if (!props?.isActive) {
    return 'unavailable';
  }
  // Outside the queue, because Android's permission dialog can stay open.
  if (!(await chargeActivities.requestPermission())) {
    return 'denied';
  }
  const result = await enqueueSignedInWrite(services, async () => {
    if (!(await isLiveActivityRunning(services, sessionId))) {
      await chargeActivities.start(props);
    }
    return 'started' as const;
  });
  return result ?? 'unavailable';
}

export function stopLiveActivity(services: Services, sessionId: string): Promise<void> {
  return enqueueWrite(() => services.externalSurfaces.chargeActivities.remove(sessionId));
}

/** Updates each running activity, finishes those whose session ended, and removes those that `checks` lacks. */
export async function updateLiveActivities({ externalSurfaces, clock }: Services, checks: Checks): Promise<void> {
  const { chargeActivities } = externalSurfaces;
  const now = clock.now();
  for (const { sessionId } of await chargeActivities.listRunning()) {
    const props = buildChargeActivityProps(checks, sessionId, now);
    if (!props) {
      await chargeActivities.remove(sessionId);
    } else if (props.isActive) {
      await chargeActivities.update(props);
    } else {
      await chargeActivities.finish(props, now);
    }
  }
}

export async function markLiveActivitiesStale({ externalSurfaces, clock }: Services): Promise<void> {
  const { chargeActivities } = externalSurfaces;
  for (const props of await chargeActivities.listRunning()) {
    if (!props.isStale && clock.now().getTime() >= props.updateTime.staleTimestamp) {
      await chargeActivities.update({ ...props, isStale: true });
    }
  }
}
