import { buildChecksUrl, type Checks } from '@/api/checks/api';
import { queryKeys } from '@/api/queryKeys';
import type { Services } from '@/services';
import { useSelectedCarStore } from '@/store/selectedCar';

import { SIGNED_OUT_PROPS } from './baseProps';
import { buildCarWidgetProps } from './carWidgetProps';
import { markLiveActivitiesStale, updateLiveActivities } from './liveActivity';
import { enqueueSignedInWrite, enqueueWrite } from './writeQueue';

/** Writes `checks` to the widgets, the running Live Activities and Siri's copy. */
export function writeExternalCaches(services: Services, checks: Checks, selectedCarId: string | null): Promise<void> {
  const { widgets, siriCache } = services.externalSurfaces;
  return enqueueSignedInWrite(services, async () => {
    siriCache?.write(buildChecksUrl(services.apiUrl), selectedCarId, JSON.stringify(checks));
    await widgets.show(buildCarWidgetProps(checks, selectedCarId), services.clock.now());
    await updateLiveActivities(services, checks);
  });
}

/** Shows outdated values as stale on Android, which does not do so by itself. */
export function markExternalCachesStale(services: Services): Promise<void> {
  return enqueueSignedInWrite(services, async () => {
    services.externalSurfaces.widgets.redraw();
    await markLiveActivitiesStale(services);
  });
}

/** The background job. It rejects when the request fails. */
export async function refreshExternalCaches(services: Services): Promise<void> {
  // A background launch can get here before the store has loaded.
  if (!useSelectedCarStore.persist.hasHydrated()) {
    await useSelectedCarStore.persist.rehydrate();
  }
  try {
    await writeExternalCaches(services, await services.api.checks.getChecks(), useSelectedCarStore.getState().carId);
  } catch (error) {
    await markExternalCachesStale(services);
    throw error;
  }
}

/** Clears every copy of the account's data outside the app. While signed in, the next refresh writes them again. */
export function clearExternalCaches({ externalSurfaces, clock }: Services): Promise<void> {
  const { widgets, chargeActivities, siriCache } = externalSurfaces;
  return enqueueWrite(async () => {
    siriCache?.clear();
    await Promise.all([widgets.show(SIGNED_OUT_PROPS, clock.now()), chargeActivities.removeAll()]);
  });
}

/** Clears the external copies, and drops `carId` from the saved checks, from which the other cars are written again. */
export async function clearRemovedCar(services: Services, carId: string): Promise<void> {
  await clearExternalCaches(services);
  services.queryClient.setQueryData<Checks>(
    queryKeys.checks,
    (checks) => checks && { ...checks, cars: checks.cars.filter(({ id }) => id !== carId) },
  );
}
