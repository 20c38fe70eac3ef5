import {runWithEmulators} from '@dev/emulators/run-with-emulators';
import {seedSlabs} from '@dev/seed/slabs';
import {TEST_PORTS} from '@test/support/ports';
import {runCommand} from '@test/support/run-command';
import {createTestDependencies} from '@test/support/test-dependencies';

import {buildReleaseBundle} from '../../scripts/phone/release-bundle';

process.env.KHIDKI_RELEASE_BUNDLE ??= buildReleaseBundle('android').bundlePath;

runWithEmulators(
  {
    ports: TEST_PORTS,
    functions: 'sequential',
    entryPath: 'test/release/functions-entry.ts',
  },
  async () => {
    await seedSlabs(createTestDependencies().db);
    return runCommand('jest', [
      '--selectProjects',
      'release',
      '--maxWorkers=2',
    ]);
  },
);
