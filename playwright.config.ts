import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS, PHONE_OPTIONS } from './test/e2e/fixtures/browser';

export default defineConfig({
  testDir: 'test/e2e/specs',
  globalSetup: './test/e2e/fixtures/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(3, availableParallelism()),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_OPTIONS,
    launchOptions: BROWSER_OPTIONS,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
