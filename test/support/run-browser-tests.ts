import {runWithEmulators} from '@dev/emulators/run-with-emulators';

import {runCommand} from './run-command';
import {servePreviewBuild} from './serve-preview-build';
import {TEST_EMULATOR_OPTIONS} from './test-emulators';

runWithEmulators(TEST_EMULATOR_OPTIONS, async () => {
  await servePreviewBuild();
  return runCommand('playwright', ['test']);
});
