import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { controlUrl, previewPort, previewUrl, serverEnvironment } from './e2e/support/environment';
import { PHONE_VIEWPORT } from './e2e/support/screenshots';

const STARTUP_TIMEOUT_MS = 300_000;
const BENCHMARK_TIMEOUT_MS = 480_000;

/** Undefined selects the browser of `npx playwright install chromium`. */
function findChromium(): string | undefined {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) => ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

export default defineConfig({
  // The tests share one server and one clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.ts', use: { deviceScaleFactor: 1.5 } },
    { name: 'benchmark', testDir: 'e2e/benchmark', testMatch: '*.bench.ts', timeout: BENCHMARK_TIMEOUT_MS },
  ],
  webServer: [
    {
      name: 'server',
      command: 'npm run dev:server',
      env: serverEnvironment,
      url: `${controlUrl}/dev/ready`,
      timeout: STARTUP_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      name: 'preview',
      command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${previewPort}`,
      url: previewUrl,
    },
  ],
});
