import './disable-metadata-detection';

import path from 'node:path';

import {onCall} from 'firebase-functions/https';

import {FUNCTIONS_REGION} from '@contract';
import {createFunctions} from '@server/server';

import {type DevCommand, runDevCommand} from './control';
import {createDevDependencies} from './dependencies';

const dependencies = createDevDependencies({
  fontDirectory: path.join(__dirname, 'fonts'),
});

module.exports = {
  ...createFunctions(dependencies),
  devControl: onCall<DevCommand>({region: FUNCTIONS_REGION}, ({data}) =>
    runDevCommand(dependencies, data),
  ),
};
