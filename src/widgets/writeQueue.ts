import type { Services } from '@/services';
import { getSessionToken } from '@/services/sessionToken';
import { createSerialQueue } from '@/utils/serialQueue';

/** Runs writes to the external surfaces in order, so that a slow update cannot overwrite a later sign-out. */
export const enqueueWrite = createSerialQueue();

/** Skips `write` without a session token: after a sign-out, and in the demo. */
export function enqueueSignedInWrite<Result>(
  services: Services,
  write: () => Promise<Result>,
): Promise<Result | undefined> {
  return enqueueWrite(async () => ((await getSessionToken(services)) ? write() : undefined));
}
