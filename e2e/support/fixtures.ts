import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { DevServer, type DevUser } from './DevServer';
import { type CaptureOptions, captureVariants } from './screenshots';

/** Every test starts on Wednesday 14 October 2026, 14:00 in Berlin. */
const START_TIME = new Date('2026-10-14T12:00:00Z');

interface Fixtures {
  /** Any other console error or uncaught exception fails the test. Chromium logs each 4xx and 5xx as one. */
  allowConsoleError(pattern: RegExp): void;
  server: DevServer;
  app: AppDriver;
  /** A new subscriber with one parked car. Use `server.createUser` for any other. */
  user: DevUser;
  /** Writes the current screen to screenshots/<variant>/<name>.png. */
  capture(name: string, options?: CaptureOptions): Promise<void>;
}

export const test = base.extend<Fixtures>({
  allowConsoleError: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      const allowedPatterns: RegExp[] = [];
      context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error') {
          errors.push(`${message.text()} (${message.location().url})`);
        }
      });

      await provide((pattern) => allowedPatterns.push(pattern));

      const unexpectedErrors = errors.filter((error) => !allowedPatterns.some((pattern) => pattern.test(error)));
      expect(unexpectedErrors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
  server: [
    async ({ request, page }, provide) => {
      const server = new DevServer(request, page);
      await server.reset(START_TIME);
      await provide(server);
    },
    { auto: true },
  ],
  app: ({ page, server, allowConsoleError }, provide) => provide(new AppDriver(page, server, allowConsoleError)),
  user: async ({ server }, provide) => provide(await server.createUser()),
  capture: ({ page }, provide) => provide((name, options) => captureVariants(page, name, options)),
});

export { expect };
