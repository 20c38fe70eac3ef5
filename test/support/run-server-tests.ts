import {runWithEmulators} from '@dev/emulators/run-with-emulators';

import {TEST_PORTS} from './ports';
import {runCommand} from './run-command';

// Handlers run in the test process, so simultaneous calls really are concurrent.
runWithEmulators({ports: TEST_PORTS, functions: 'off'}, () =>
  runCommand('jest', ['--selectProjects', 'server', '--maxWorkers=2']),
);
