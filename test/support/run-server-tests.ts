import {runWithEmulators} from '@dev/emulators/run-with-emulators';

import {runCommand} from './run-command';
import {TEST_EMULATOR_OPTIONS} from './test-emulators';

// Handlers run in the test process, so simultaneous calls really are concurrent.
runWithEmulators(TEST_EMULATOR_OPTIONS, () =>
  runCommand('jest', ['--selectProjects', 'server', '--maxWorkers=2']),
);
