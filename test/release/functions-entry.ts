/** The functions that the emulator serves during release tests. */
import '@dev/server/disable-metadata-detection';

import path from 'node:path';

import {createDevFunctions} from '@dev/server/dev-functions';
import {createTestDependencies} from '@test/support/test-dependencies';

module.exports = createDevFunctions(
  createTestDependencies({fontDirectory: path.join(__dirname, 'fonts')}),
);
