import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {createTestDependencies} from '@test/support/test-dependencies';
import {closeTestServer} from '@test/support/test-server';
import {setLogLevel} from 'firebase/firestore';

import {getDatabase} from '@api/firestore-connection';

import {CALLERS} from './callers';
import {buildOwnedDocument, COLLECTIONS} from './collection-table';

function seedDocuments(db) {
  const callers = Object.values(CALLERS);
  const batch = db.batch();
  for (const userId of new Set(callers.map(({targetId}) => targetId))) {
    for (const collection of COLLECTIONS) {
      const {path, data} = buildOwnedDocument(collection, userId);
      batch.set(db.doc(path), data);
    }
  }
  for (const {user} of callers) batch.set(db.doc(`users/${user.id}`), user);
  batch.delete(db.doc('users/noUserDocument'));
  return batch.commit();
}

/** Whether the rules admit `request`, made with the SDK or the app's `api/`. Any other error is rethrown. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (
      error.code === 'permission-denied' ||
      error.refusal?.reason === 'forbidden'
    )
      return false;
    throw error;
  }
}

/** Gives a test file its own project, with `firestore.rules`, every caller and a document in every collection. */
export function setUpRulesProject() {
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  const dependencies = createTestDependencies({projectId});
  const clients = [];
  let environment;

  function createClient({uid, claims}) {
    const context = uid
      ? environment.authenticatedContext(uid, claims)
      : environment.unauthenticatedContext();
    return context.firestore();
  }

  beforeAll(async () => {
    // The SDK logs each denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: {rules: readFileSync('firestore.rules', 'utf8')},
    });
    await seedDocuments(dependencies.db);
    for (const caller of Object.values(CALLERS))
      clients.push({...caller, firestore: createClient(caller)});
  });
  afterAll(() =>
    Promise.all([environment.cleanup(), closeTestServer(dependencies)]),
  );

  return {
    /** The server's access, which bypasses the rules. */
    dependencies,

    /** Sends `sendRequest(firestore, targetId)` as every caller, and returns the names of those admitted. */
    async listAllowedCallers(sendRequest) {
      const decisions = await Promise.all(
        clients.map(({firestore, targetId}) =>
          isAllowed(sendRequest(firestore, targetId)),
        ),
      );
      return clients
        .filter((_, index) => decisions[index])
        .map(({name}) => name);
    },

    /** As `signInAs`, on a connection that has made no request yet. */
    reconnectAs(callerName) {
      getDatabase.mockReturnValue(
        createClient(clients.find(({name}) => name === callerName)),
      );
    },

    /** Makes the app's own data code run as one caller. The test file must mock `getDatabase`. */
    signInAs(callerName) {
      getDatabase.mockReturnValue(
        clients.find(({name}) => name === callerName).firestore,
      );
    },
  };
}
