import {AsyncLocalStorage} from 'node:async_hooks';

import {GrpcStatus} from 'firebase-admin/firestore';

import {Commit} from '@server/db/commit';

/** The fault of the invocation that is running: `{kind, random, commitIndex, record}`. */
const faultStorage = new AsyncLocalStorage();

export class SimulatedCrash extends Error {}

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

/** Routes every batch of `commitAtomically` through the active fault. Returns the function that undoes it. */
export function installCommitFaults() {
  const {toBatch} = Commit.prototype;
  Commit.prototype.toBatch = function (commitId) {
    const batch = toBatch.call(this, commitId);
    if (!batch) return null;
    const commitBatch = batch.commit.bind(batch);
    batch.commit = async () => {
      const fault = getActiveFault();
      const isTarget =
        fault?.kind in COMMIT_FAULTS &&
        fault.commitCount++ === fault.commitIndex;
      return isTarget
        ? COMMIT_FAULTS[fault.kind](fault, commitBatch)
        : commitBatch();
    };
    return batch;
  };
  return () => (Commit.prototype.toBatch = toBatch);
}
