import {readFileSync} from 'node:fs';

import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {CALLERS} from './callers';
import {buildOwnedDocument, COLLECTIONS} from './collection-table';
import {setUpRulesProject} from './rules-project';
import {listSourceFiles} from './source-files';

/** Captures the last path segment of a literal that is passed to `defineCollection` or `.collection`. */
const COLLECTION_DEFINITION =
  /(?:defineCollection<[^(]*>|\.collection)\(\s*['`](?:[^'`]*\/)?(\w+)['`]/g;

const {listAllowedCallers} = setUpRulesProject();

test('the table lists exactly the collections that the server defines', () => {
  const definedNames = listSourceFiles('functions/src', '.ts')
    .flatMap(filePath => [
      ...readFileSync(filePath, 'utf8').matchAll(COLLECTION_DEFINITION),
    ])
    .map(([, name]) => name);
  expect(COLLECTIONS.map(({name}) => name).sort()).toEqual(
    [...new Set(definedNames)].sort(),
  );
});

describe.each(COLLECTIONS)('$name', entry => {
  const getCollectionRef = (firestore, userId) =>
    collection(firestore, entry.getPath(userId));
  const getDocumentRef = (firestore, userId) =>
    doc(firestore, buildOwnedDocument(entry, userId).path);

  test('get admits only the expected callers', async () => {
    const callers = await listAllowedCallers((firestore, userId) =>
      getDocFromServer(getDocumentRef(firestore, userId)),
    );
    expect(callers).toEqual(entry.get);
  });

  test('a list filtered by owner admits only the expected callers', async () => {
    const callers = await listAllowedCallers((firestore, userId) =>
      getDocsFromServer(
        query(
          getCollectionRef(firestore, userId),
          where(entry.ownerField, '==', userId),
        ),
      ),
    );
    expect(callers).toEqual(entry.list);
  });

  test('an unfiltered list admits only the expected callers', async () => {
    const callers = await listAllowedCallers((firestore, userId) =>
      getDocsFromServer(getCollectionRef(firestore, userId)),
    );
    expect(callers).toEqual(entry.listAll);
  });

  test('nobody can create a document', async () => {
    const callers = await listAllowedCallers((firestore, userId) => {
      const {path, data} = buildOwnedDocument(entry, userId);
      return setDoc(doc(firestore, `${path}_new`), data);
    });
    expect(callers).toEqual([]);
  });

  test('nobody can update a server-owned field', async () => {
    const callers = await listAllowedCallers((firestore, userId) =>
      updateDoc(getDocumentRef(firestore, userId), {status: 'approved'}),
    );
    expect(callers).toEqual([]);
  });

  test('nobody can delete a document', async () => {
    const callers = await listAllowedCallers((firestore, userId) =>
      deleteDoc(getDocumentRef(firestore, userId)),
    );
    expect(callers).toEqual([]);
  });
});

test('an Auth user cannot create their own User document', async () => {
  const {user} = CALLERS.noUserDocument;
  const callers = await listAllowedCallers(firestore =>
    setDoc(doc(firestore, 'users', user.id), user),
  );
  expect(callers).toEqual([]);
});

test('a downline is listed only by its distributor and admins', async () => {
  const callers = await listAllowedCallers(firestore =>
    getDocsFromServer(
      query(
        collection(firestore, 'users'),
        where('parent_id', '==', 'ownDistributor'),
      ),
    ),
  );
  expect(callers).toEqual(['ownDistributor', 'admin']);
});

test.each([
  ['users', 'parent_id'],
  ['topups', 'approver_id'],
])('%s with a null %s are listed only by admins', async (path, field) => {
  const callers = await listAllowedCallers(firestore =>
    getDocsFromServer(
      query(collection(firestore, path), where(field, '==', null)),
    ),
  );
  expect(callers).toEqual(['admin']);
});

test("an `in` filter cannot add another user's entries to the caller's own", async () => {
  const callers = await listAllowedCallers(firestore =>
    getDocsFromServer(
      query(
        collection(firestore, 'ledger'),
        where('user_id', 'in', ['owner', 'otherRetailer']),
      ),
    ),
  );
  expect(callers).toEqual(['admin']);
});

test('nobody can list the messages of all tickets as a collection group', async () => {
  const callers = await listAllowedCallers(firestore =>
    getDocsFromServer(collectionGroup(firestore, 'messages')),
  );
  expect(callers).toEqual([]);
});

test.each(['transactions', 'dailyTotals'])(
  'a document in %s can be requested before it exists',
  async path => {
    const callers = await listAllowedCallers(firestore =>
      getDocFromServer(doc(firestore, path, 'owner_missing')),
    );
    expect(callers).toEqual(['owner', 'ownDistributor', 'admin']);
  },
);

test.each(['topups', 'payouts'])(
  'a request in %s can be watched by its owner before it exists',
  async path => {
    const callers = await listAllowedCallers(firestore =>
      getDocFromServer(doc(firestore, path, 'owner_missing')),
    );
    expect(callers).toEqual(['owner', 'admin']);
  },
);
