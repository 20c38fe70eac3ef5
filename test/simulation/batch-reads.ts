import {setImmediate} from 'node:timers/promises';

/**
 * Makes `db` send concurrent document reads as one request, since the cost of a run is mostly
 * per request. Nothing is cached: each read reaches the emulator after it was made.
 */
export function batchConcurrentReads(db) {
  const getAll = db.getAll.bind(db);
  let openBatch = null;
  let previousRequest = Promise.resolve();

  function createBatch() {
    const refs = [];
    const request = Promise.allSettled([previousRequest])
      .then(() => setImmediate())
      .then(() => {
        openBatch = null;
        return getAll(...refs);
      });
    previousRequest = request;
    return {refs, request};
  }

  db.getAll = async (...refs) => {
    const batch = (openBatch ??= createBatch());
    const firstIndex = batch.refs.length;
    batch.refs.push(...refs);
    return (await batch.request).slice(firstIndex, firstIndex + refs.length);
  };
}
