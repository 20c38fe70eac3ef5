import {createDevDependencies} from '@dev/server/dependencies';

export const TEST_FUNCTIONS_ENTRY = 'test/support/functions-entry.ts';

const MIN_SCRYPT_COST = 2;

/** The dev dependencies with the cheapest PIN hash, because tests check thousands of PINs. */
export function createTestDependencies(options = {}) {
  return createDevDependencies({...options, pinHashCost: MIN_SCRYPT_COST});
}
