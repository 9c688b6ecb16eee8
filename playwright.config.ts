import { defineConfig } from '@playwright/test';

import { LIGHT_LAUNCH, PHONE } from './e2e/support/browser';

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
    launchOptions: LIGHT_LAUNCH,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
