import type { Clock } from '@/services';

const POLL_INTERVAL_MS = 2_000;

/** Follows the dev server's clock, which a simulated drive moves ahead of the device's. */
export function createServerClock(apiUrl: string): Clock {
  let offsetMs = 0;

  async function updateOffset(): Promise<void> {
    const response = await fetch(`${apiUrl}/dev/clock`);
    const { now }: { now: string } = await response.json();
    offsetMs = Date.parse(now) - Date.now();
  }

  // While the server is unreachable, the last offset stays in use.
  const poll = () => void updateOffset().catch(() => undefined);
  poll();
  setInterval(poll, POLL_INTERVAL_MS);

  return { now: () => new Date(Date.now() + offsetMs) };
}
