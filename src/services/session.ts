import { offlineCopyOptions } from '@/api/offlineCopy';
import { clearAlerts } from '@/push/delivery';
import { useConnectionStore } from '@/store/connection';
import { useAutoStartStore } from '@/store/liveActivityAutoStart';
import { clearNoteDrafts } from '@/store/noteDrafts';
import { useSelectedCarStore } from '@/store/selectedCar';
import { useSessionStore } from '@/store/session';
import { clearExternalCaches } from '@/widgets/externalCaches';

import type { Services } from './Services';
import { getSessionToken, SESSION_TOKEN_KEY } from './sessionToken';

export async function restoreSession(services: Services): Promise<void> {
  // A token that cannot be decrypted, as after a device restore, is replaced by signing in again.
  const token = await getSessionToken(services).catch(() => null);
  useSessionStore.setState({ status: token ? 'signedIn' : 'signedOut' });
}

export async function startSession(services: Services, token: string): Promise<void> {
  // A sign-out that was interrupted may have left another account's data.
  services.queryClient.removeQueries();
  await services.secureStorage.setItem(SESSION_TOKEN_KEY, token);
  useSessionStore.setState({ status: 'signedIn' });
}

/** Removes the token and every copy of the account's data from this device, and leaves the signed-in screens. */
export async function clearSession(services: Services, status: 'signedOut' | 'expired' = 'signedOut'): Promise<void> {
  const previousStatus = useSessionStore.getState().status;
  if (previousStatus === 'signedOut' || previousStatus === 'expired') {
    return;
  }
  useSessionStore.setState({ status });
  services.live.disconnect();
  await services.secureStorage.removeItem(SESSION_TOKEN_KEY);

  services.queryClient.clear();
  services.files.clearSharedFiles();
  // After an expired session, unsent notes wait for the next sign-in.
  if (status === 'signedOut') clearNoteDrafts();
  useAutoStartStore.setState({ chargeIds: [] });
  useSelectedCarStore.setState({ carId: null });
  useConnectionStore.setState({ lastSyncedAt: null });
  await Promise.all([
    offlineCopyOptions.persister.removeClient(),
    clearAlerts(services),
    clearExternalCaches(services),
    services.backgroundTask.unregister(),
  ]);
}
