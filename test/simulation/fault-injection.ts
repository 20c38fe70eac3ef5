import {AsyncLocalStorage} from 'node:async_hooks';

import {GrpcStatus} from 'firebase-admin/firestore';

import {Refusal} from '@server/core/refusal';
import {Commit} from '@server/db/commit';
import {SUBMIT_TIMEOUT_MS} from '@server/partners/deadline';

/**
 * The fault of the invocation that is running: `{kind, random, commitIndex, isDeclined, interfere, record}`.
 * `record` is called when the fault takes effect.
 */
const faultStorage = new AsyncLocalStorage();

class SimulatedCrash extends Error {}

function isExpectedFailure(error) {
  if (error.name === 'AggregateError')
    return error.errors.every(isExpectedFailure);
  return error instanceof Refusal || error instanceof SimulatedCrash;
}

/** Resolves with `undefined` for a refusal or a simulated crash. Any other error is a defect. */
export function ignoreExpectedFailure(promise) {
  return promise.catch(error => {
    if (!isExpectedFailure(error)) throw error;
  });
}

export function runWithFault(fault, invoke) {
  return faultStorage.run(
    {...fault, commitCount: 0, hasCrashed: false},
    invoke,
  );
}

/** Throws if the invocation has crashed, so that a caught crash cannot let it continue. */
export function getActiveFault() {
  const fault = faultStorage.getStore();
  if (fault?.hasCrashed) throw new SimulatedCrash();
  return fault;
}

function crashInvocation(fault) {
  fault.hasCrashed = true;
  throw new SimulatedCrash();
}

const COMMIT_FAULTS = {
  crash_before_commit(fault) {
    fault.record();
    crashInvocation(fault);
  },
  async crash_after_commit(fault, commitBatch) {
    await commitBatch();
    fault.record();
    crashInvocation(fault);
  },
  async commit_applied_but_reported_failed(fault, commitBatch) {
    await commitBatch();
    fault.record();
    throw Object.assign(new Error('Simulated connection loss'), {
      code: GrpcStatus.UNAVAILABLE,
    });
  },
};
export const COMMIT_FAULT_KINDS = Object.keys(COMMIT_FAULTS);

async function commitWithFault(commitBatch) {
  const fault = getActiveFault();
  const isTarget = fault && fault.commitCount++ === fault.commitIndex;
  if (!isTarget) return commitBatch();
  if (fault.kind in COMMIT_FAULTS)
    return COMMIT_FAULTS[fault.kind](fault, commitBatch);
  if (fault.interfere) await faultStorage.run(undefined, fault.interfere);
  return commitBatch();
}

/**
 * Routes every batch of `commitAtomically` through the active fault, and makes the deadline
 * timer of a stalled adapter expire at once. Returns the function that undoes both.
 */
export function installFaults() {
  const {toBatch} = Commit.prototype;
  Commit.prototype.toBatch = function (commitId) {
    const batch = toBatch.call(this, commitId);
    if (!batch) return null;
    const commitBatch = batch.commit.bind(batch);
    batch.commit = () => commitWithFault(commitBatch);
    return batch;
  };

  const {setTimeout} = globalThis;
  globalThis.setTimeout = (callback, delayMs, ...parameters) => {
    const isStalledDeadline =
      delayMs === SUBMIT_TIMEOUT_MS &&
      faultStorage.getStore()?.kind === 'adapter_stalls_past_deadline';
    return setTimeout(callback, isStalledDeadline ? 0 : delayMs, ...parameters);
  };

  return () => {
    Commit.prototype.toBatch = toBatch;
    globalThis.setTimeout = setTimeout;
  };
}
