import {WriteBatch} from 'firebase-admin/firestore';

import {fetchAllDocuments} from '../server-helpers';

const BATCH_METHODS = ['create', 'set', 'update', 'delete'];
const AUTH_METHODS = [
  'createUser',
  'updateUser',
  'deleteUser',
  'setCustomUserClaims',
  'revokeRefreshTokens',
];

const BOOKKEEPING_COLLECTIONS = ['rateLimits', 'commitMarkers'];
/** The PIN and OTP failure counters, and the id that every commit stamps. */
const BOOKKEEPING_FIELDS = [
  'pin_fail_count',
  'locked_until',
  'fail_count',
  'commit_id',
];

function isBookkeeping({method, ref, data}) {
  if (BOOKKEEPING_COLLECTIONS.includes(ref.parent.id)) return true;
  return (
    method === 'update' &&
    Object.keys(data).every(field => BOOKKEEPING_FIELDS.includes(field))
  );
}

/** Records Firestore and Auth writes from now on. The Admin SDK sends every Firestore write through a `WriteBatch`. */
export async function startWriteRecorder({db, auth}) {
  const snapshots = await fetchAllDocuments(db);
  const baseline = new Map(
    snapshots.map(snapshot => [snapshot.ref.path, snapshot.data()]),
  );
  const spies = [
    ...BATCH_METHODS.map(method => jest.spyOn(WriteBatch.prototype, method)),
    ...AUTH_METHODS.map(method => jest.spyOn(auth, method)),
  ];
  const listFirestoreWrites = () =>
    BATCH_METHODS.flatMap(method =>
      WriteBatch.prototype[method].mock.calls.map(([ref, data]) => ({
        method,
        ref,
        data,
      })),
    );

  return {
    /** The writes since the last rollback, without rate-limit counters, failure counters and commit markers. */
    listWrites: () => [
      ...listFirestoreWrites()
        .filter(write => !isBookkeeping(write))
        .map(({method, ref, data}) => ({method, path: ref.path, data})),
      ...AUTH_METHODS.filter(method => auth[method].mock.calls.length > 0).map(
        method => ({method}),
      ),
    ],

    /** Restores each written document to its state when recording started. Auth is not restored. */
    async rollBack() {
      const paths = new Set(listFirestoreWrites().map(({ref}) => ref.path));
      const batch = db.batch();
      for (const path of paths) {
        if (baseline.has(path)) batch.set(db.doc(path), baseline.get(path));
        else batch.delete(db.doc(path));
      }
      if (paths.size > 0) await batch.commit();
      for (const spy of spies) spy.mockClear();
    },
  };
}
