import {Firestore, Query, WriteBatch} from 'firebase-admin/firestore';

import {spyOnMethods} from './spy-on-methods';

/** The number of document writes that `task` causes, the stand-ins' own apart. */
export async function countServerWrites(task) {
  const spy = spyOnMethods(WriteBatch.prototype, [
    'create',
    'set',
    'update',
    'delete',
  ]);
  await task().finally(spy.restore);
  return spy.calls.filter(({parameters: [ref]}) => !ref.path.startsWith('dev'))
    .length;
}

/** The number of reads that Firestore bills for `task`. A query without a result costs one. */
export async function countServerReads(task) {
  const spies = [
    spyOnMethods(Firestore.prototype, ['getAll']),
    spyOnMethods(Query.prototype, ['get']),
  ];
  await task().finally(() => spies.forEach(spy => spy.restore()));
  const results = await Promise.all(
    spies.flatMap(({calls}) => calls.map(({result}) => result)),
  );
  return results.reduce(
    (readCount, result) =>
      readCount + Math.max(1, (result.docs ?? result).length),
    0,
  );
}
