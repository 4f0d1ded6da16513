import './dev/backend/silenceDebugLogs';
import nodeModule from 'node:module';
import { pathToFileURL } from 'node:url';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/driver/chromium';
import type { E2eOptions } from './test/support/e2e';

const FUNCTIONS_EMULATOR_SPEC = 'core.spec.ts';

// Playwright needs no help on versions of Node that have synchronous hooks.
if (!('registerHooks' in nodeModule)) {
  nodeModule.register(
    './test/support/dynamicImportHooks.mjs',
    pathToFileURL(__filename),
  );
}

export default defineConfig<E2eOptions>({
  testDir: 'test/e2e',
  outputDir: 'test-results',
  globalSetup: './test/support/setUpBrowserTests.ts',
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky in the output.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reportSlowTests: null,
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'emulator',
      testMatch: FUNCTIONS_EMULATOR_SPEC,
      use: { functionsHostKind: 'emulator' },
    },
    { name: 'in-process', testIgnore: FUNCTIONS_EMULATOR_SPEC },
  ],
});
