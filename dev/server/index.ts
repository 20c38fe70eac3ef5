import './disable-metadata-detection';

import path from 'node:path';

import {createDevDependencies} from './dependencies';
import {createDevFunctions} from './dev-functions';

module.exports = createDevFunctions(
  createDevDependencies({fontDirectory: path.join(__dirname, 'fonts')}),
);
