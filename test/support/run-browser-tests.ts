import {runWithEmulators} from '@dev/emulators/run-with-emulators';

import {TEST_PORTS} from './ports';
import {runCommand} from './run-command';
import {servePreviewBuild} from './serve-preview-build';

runWithEmulators({ports: TEST_PORTS, functions: 'off'}, async () => {
  await servePreviewBuild();
  return runCommand('playwright', ['test']);
});
