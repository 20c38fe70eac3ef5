import {runWithEmulators} from '@dev/emulators/run-with-emulators';
import {DEV_PROJECT_ID} from '@dev/environment';

import {assertIndexesDeclared} from './index-usage';
import {TEST_PORTS} from './ports';
import {runCommand} from './run-command';
import {servePreviewBuild} from './serve-preview-build';
import {TEST_FUNCTIONS_ENTRY} from './test-dependencies';

runWithEmulators(
  {
    ports: TEST_PORTS,
    functions: 'sequential',
    entryPath: TEST_FUNCTIONS_ENTRY,
  },
  async () => {
    await servePreviewBuild();
    const exitCode = await runCommand('playwright', ['test']);
    await assertIndexesDeclared(DEV_PROJECT_ID);
    return exitCode;
  },
);
