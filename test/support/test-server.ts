import {randomUUID} from 'node:crypto';

import {deleteApp} from 'firebase-admin/app';

import {Refusal} from '@server/core/refusal';

import {assertIndexesDeclared} from './index-usage';
import {createManualClock} from './manual-clock';
import {createServerHelpers, listBooksViolations} from './server-helpers';
import {skipEmptyCollections} from './skip-empty-collections';
import {createTestDependencies} from './test-dependencies';

/** The Firestore SDK has its own retries, and nothing reads gRPC's call statistics. */
const GRPC_SETTINGS = {'grpc.enable_retries': 0, 'grpc.enable_channelz': 0};

/** The server on a new, empty project. */
export function createTestServer(clock) {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const dependencies = createTestDependencies({projectId, clock});
  dependencies.db.settings(GRPC_SETTINGS);
  return {...createServerHelpers(dependencies), projectId};
}

/** An app that stays in the worker's shared Admin SDK retains every module of its test file. */
export async function closeTestServer({db, auth}) {
  await db.terminate();
  await deleteApp(auth.app);
}

/** Gives each test of a file an empty project and a manual clock, and checks the books and the indexes after it. */
export function setUpTestServer() {
  const server = {} as ReturnType<typeof createTestServer>;
  beforeEach(() => {
    Object.assign(server, createTestServer(createManualClock()));
  });
  afterEach(async () => {
    const violations = await listBooksViolations(
      await skipEmptyCollections(server.db),
    );
    await closeTestServer(server);
    expect(violations).toEqual([]);
    await assertIndexesDeclared(server.projectId);
  });
  return server;
}

/** The `details` of the refusal with which `call` rejects. Any other result fails the test. */
export async function getRefusal(call) {
  const result = await call.catch(error => error);
  if (result instanceof Refusal) return result.details;
  throw result instanceof Error
    ? result
    : new Error(`Expected a refusal, got ${JSON.stringify(result)}`);
}

/** Starts `callCount` calls at once. Returns the results and the refusals' details; other errors are thrown. */
export async function callSimultaneously(callCount, startCall) {
  const outcomes = await Promise.allSettled(
    Array.from({length: callCount}, (_, index) => startCall(index)),
  );
  const errors = outcomes
    .filter(({status}) => status === 'rejected')
    .map(({reason}) => reason);
  const unexpectedError = errors.find(error => !(error instanceof Refusal));
  if (unexpectedError) throw unexpectedError;
  return {
    results: outcomes
      .filter(({status}) => status === 'fulfilled')
      .map(({value}) => value),
    refusals: errors.map(({details}) => details),
  };
}
