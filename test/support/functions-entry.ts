/** The functions that the emulator serves during browser and release tests. */
import '@dev/server/disable-metadata-detection';

import path from 'node:path';

import {createDevFunctions} from '@dev/server/dev-functions';

import {createTestDependencies} from './test-dependencies';

module.exports = createDevFunctions(
  createTestDependencies({fontDirectory: path.join(__dirname, 'fonts')}),
);
