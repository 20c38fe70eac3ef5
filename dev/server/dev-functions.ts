import {onCall} from 'firebase-functions/https';

import {FUNCTIONS_REGION} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {createFunctions} from '@server/server';

import {type DevCommand, runDevCommand} from './control';

/** Every Cloud Function, and the callable behind the dev panel. */
export function createDevFunctions(dependencies: ServerDependencies) {
  return {
    ...createFunctions(dependencies),
    devControl: onCall<DevCommand>({region: FUNCTIONS_REGION}, ({data}) =>
      runDevCommand(dependencies, data),
    ),
  };
}
