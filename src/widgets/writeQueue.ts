import type { Services } from '@/services';
import { getSessionToken } from '@/services/sessionToken';

let lastWrite: Promise<unknown> = Promise.resolve();

/** Runs writes to the external surfaces in order, so that a slow update cannot overwrite a later sign-out. */
export function enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
  const result = lastWrite.then(write);
  lastWrite = result.catch(() => undefined);
  return result;
}

/** Skips `write` without a session token: after a sign-out, and in the demo. */
export function enqueueSignedInWrite<Result>(
  services: Services,
  write: () => Promise<Result>,
): Promise<Result | undefined> {
  return enqueueWrite(async () => ((await getSessionToken(services)) ? write() : undefined));
}
