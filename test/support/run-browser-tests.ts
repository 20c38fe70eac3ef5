import {runWithEmulators} from '@dev/emulators/run-with-emulators';
import {DEV_PROJECT_ID} from '@dev/environment';

import {assertIndexesDeclared} from './index-usage';
import {TEST_PORTS} from './ports';
import {runCommand} from './run-command';
import {servePreviewBuild} from './serve-preview-build';

runWithEmulators(
  {
    ports: TEST_PORTS,
    functions: 'sequential',
    entryPath: 'test/support/functions-entry.ts',
  },
  async () => {
    await servePreviewBuild();
    const exitCode = await runCommand('playwright', ['test']);
    await assertIndexesDeclared(DEV_PROJECT_ID);
    return exitCode;
  },
);
