import {Firestore, Query} from 'firebase-admin/firestore';

import {spyOnMethods} from './spy-on-methods';
import {listWrittenPaths} from './spy-on-writes';

/** The number of document writes that `task` causes, the stand-ins' own apart. */
export async function countServerWrites(task) {
  const paths = await listWrittenPaths(task);
  return paths.filter(path => !path.startsWith('dev')).length;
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
