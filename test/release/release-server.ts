import {createServerHelpers} from '@test/support/server-helpers';
import {createTestDependencies} from '@test/support/test-dependencies';

/** Direct access to the project that the phone uses. Tests share it, so each creates its own users. */
export function setUpReleaseServer(options = {}) {
  const server = createServerHelpers(createTestDependencies(options));
  afterAll(() => server.db.terminate());
  return server;
}
