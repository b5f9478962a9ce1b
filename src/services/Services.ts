import type { Clock } from './clock';

/** Everything that differs between the release, the dev entry, the demo and tests. */
export interface Services {
  clock: Clock;
}
