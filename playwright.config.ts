import { defineConfig } from '@playwright/test';

import { LAUNCH, PHONE } from './e2e/support/browser';

// The tests run in a zone where it is about noon, so that none depends on the hour or meets midnight.
if (process.env.TEST_WORKER_INDEX === undefined) {
  const hoursWest = new Date().getUTCHours() - 12;
  process.env.TZ = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

export default defineConfig({
  testDir: 'e2e',
  tsconfig: 'e2e/tsconfig.json',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    timezoneId: process.env.TZ,
    launchOptions: LAUNCH,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
