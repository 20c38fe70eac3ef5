import {defineConfig} from '@playwright/test';

import {DEV_HOST} from './dev/environment';
import {getChromiumLaunchOptions} from './test/support/chromium';
import {TEST_PORTS} from './test/support/ports';

// As in the Functions emulator. Against the Auth emulator, the Admin SDK would
// reject a revoked token, which a deployed callable passes to its handler.
process.env.FIREBASE_DEBUG_MODE = 'true';
process.env.FIREBASE_DEBUG_FEATURES = '{"skipTokenVerification":true}';

const V8_FLAGS = [
  // A test's page is too short-lived to repay the optimising compilers.
  '--no-turbofan',
  '--no-maglev',
  // Streaming would parse the bundle again, though its code is in the renderer's cache.
  '--no-script-streaming',
  '--no-flush-bytecode',
  // Fewer and cheaper garbage collections.
  '--single-threaded-gc',
  '--no-incremental-marking',
  '--initial-old-space-size=150',
  '--min-semi-space-size=16',
  '--max-semi-space-size=16',
];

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
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions([
      // Every page of a worker shares one renderer, and so its compiled code.
      '--renderer-process-limit=1',
      // A phone sends no CORS preflight requests.
      '--disable-web-security',
      `--js-flags=${V8_FLAGS.join(' ')}`,
    ]),
  },
});
