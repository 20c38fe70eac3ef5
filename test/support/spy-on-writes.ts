import {WriteBatch} from 'firebase-admin/firestore';

import {spyOnMethods} from './spy-on-methods';

const BATCH_METHODS = ['create', 'set', 'update', 'delete'];

/** Logs Firestore writes until `restore` is called. The Admin SDK sends every write through a `WriteBatch`. */
export function spyOnWrites() {
  const {calls, restore} = spyOnMethods(WriteBatch.prototype, BATCH_METHODS);
  return {
    listWrites: () =>
      calls.map(({method, parameters: [ref, data]}) => ({method, ref, data})),
    clearWrites() {
      calls.length = 0;
    },
    restore,
  };
}

/** The path of each document write that `task` causes. */
export async function listWrittenPaths(task) {
  const spy = spyOnWrites();
  await task().finally(spy.restore);
  return spy.listWrites().map(({ref}) => ref.path);
}
