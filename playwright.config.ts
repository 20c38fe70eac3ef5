import {defineConfig} from '@playwright/test';

import {DEV_HOST} from './dev/environment';
import {getChromiumLaunchOptions} from './test/support/chromium';
import {TEST_PORTS} from './test/support/ports';

// As in the Functions emulator. Against the Auth emulator, the Admin SDK would
// reject a revoked token, which a deployed callable passes to its handler.
process.env.FIREBASE_DEBUG_MODE = 'true';
process.env.FIREBASE_DEBUG_FEATURES = '{"skipTokenVerification":true}';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/test-results',
  reporter: 'list',
  workers: '100%',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: `http://${DEV_HOST}:${TEST_PORTS.app}`,
    viewport: {width: 360, height: 800},
    // Not IST, so that any use of the device's time zone fails a test.
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
    // Playwright clears the storage between tests. A new context would start a renderer process for each.
    reuseContext: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // A test's page is too short-lived to repay V8's optimising compilers.
    launchOptions: getChromiumLaunchOptions([
      '--js-flags=--no-turbofan --no-maglev --single-threaded-gc --min-semi-space-size=64 --max-semi-space-size=64',
    ]),
  },
});
