import {setImmediate} from 'node:timers/promises';

import {Firestore, Query, WriteBatch} from 'firebase-admin/firestore';

const REQUEST_METHODS = [
  [Firestore.prototype, 'getAll'],
  [Query.prototype, 'get'],
  [WriteBatch.prototype, 'commit'],
];

/** The operations that have started since the last round; `null` while nothing is counted. */
let pendingOperations = null;

/** During `countRoundTrips`, withholds the result of `operation` until its round ends. */
export function joinRound(operation) {
  if (!pendingOperations) return operation;
  return new Promise(resolve => {
    pendingOperations.push({operation, release: () => resolve(operation)});
  });
}

function interceptRequests([prototype, method]) {
  const sendRequest = prototype[method];
  return jest.spyOn(prototype, method).mockImplementation(function (
    ...parameters
  ) {
    return joinRound(sendRequest.apply(this, parameters));
  });
}

/**
 * The number of sequential Firestore round trips of `task`. Requests that overlap are
 * one round and resolve together, so the count does not depend on their duration.
 */
export async function countRoundTrips(task) {
  const spies = REQUEST_METHODS.map(interceptRequests);
  pendingOperations = [];
  let isFinished = false;
  const result = task();
  void Promise.allSettled([result]).then(() => (isFinished = true));

  let roundCount = 0;
  while (!isFinished) {
    await setImmediate();
    const round = pendingOperations.splice(0);
    if (round.length === 0) continue;
    roundCount++;
    await Promise.allSettled(round.map(({operation}) => operation));
    for (const {release} of round) release();
  }
  pendingOperations = null;
  for (const spy of spies) spy.mockRestore();
  await result;
  return roundCount;
}
