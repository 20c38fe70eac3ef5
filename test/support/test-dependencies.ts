import {createDevDependencies} from '@dev/server/dependencies';
import {addServiceModules} from '@server/services';

const MIN_SCRYPT_COST = 2;

/** The dev dependencies with the cheapest PIN hash, because tests check thousands of PINs. */
export function createTestDependencies(options = {}) {
  return addServiceModules(
    createDevDependencies({...options, pinHashCost: MIN_SCRYPT_COST}),
  );
}
