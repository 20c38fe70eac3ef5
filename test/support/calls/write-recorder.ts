import {spyOnMethods} from '../spy-on-methods';
import {spyOnWrites} from '../spy-on-writes';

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

/** Records Firestore and Auth writes from now on. */
export function startWriteRecorder({db, auth}, snapshots) {
  const baseline = new Map(
    snapshots.map(snapshot => [snapshot.ref.path, snapshot.data()]),
  );
  const firestoreSpy = spyOnWrites();
  const authSpy = spyOnMethods(auth, AUTH_METHODS);

  return {
    /** The writes since the last rollback, without rate-limit counters, failure counters and commit markers. */
    listWrites: () => [
      ...firestoreSpy
        .listWrites()
        .filter(write => !isBookkeeping(write))
        .map(({method, ref, data}) => ({method, path: ref.path, data})),
      ...authSpy.calls.map(({method}) => ({method})),
    ],

    /** Restores each written document to its state in `snapshots`. Auth is not restored. */
    async rollBack() {
      const paths = new Set(firestoreSpy.listWrites().map(({ref}) => ref.path));
      const batch = db.batch();
      for (const path of paths) {
        if (baseline.has(path)) batch.set(db.doc(path), baseline.get(path));
        else batch.delete(db.doc(path));
      }
      if (paths.size > 0) await batch.commit();
      firestoreSpy.clearWrites();
      authSpy.calls.length = 0;
    },

    stop() {
      firestoreSpy.restore();
      authSpy.restore();
    },
  };
}
