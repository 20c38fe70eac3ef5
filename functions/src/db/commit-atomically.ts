import {setTimeout as sleep} from 'node:timers/promises';

import {GrpcStatus} from 'firebase-admin/firestore';

import {HOUR_MS} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';

import {defineCollection, type Expiring} from './collection';
import {Commit} from './commit';

const MAX_ATTEMPT_COUNT = 60;
const BASE_BACKOFF_MS = 15;
const MAX_BACKOFF_MS = 800;

/** Precondition conflicts, and transport errors after which the batch may have been applied. */
const RETRYABLE_CODES = new Set<unknown>([
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
  GrpcStatus.UNAVAILABLE,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.INTERNAL,
  GrpcStatus.UNKNOWN,
]);

const commitMarkersCollection = defineCollection<
  Expiring & {attempt_index: number}
>('commitMarkers');

function getErrorCode(error: unknown): unknown {
  return (error as {code?: unknown}).code;
}

/**
 * Runs `build` and applies its writes in one batch with preconditions, retrying
 * with jitter on conflict. `build` may run several times, so it must have no
 * side effect outside `commit`. If it throws, nothing is written.
 *
 * Every attempt creates the same marker document. At most one can be applied,
 * and one that was applied but reported an error is recognised by the marker.
 */
export async function commitAtomically<Result>(
  {db, clock}: Pick<ServerDependencies, 'db' | 'clock'>,
  build: (commit: Commit) => Promise<Result>,
): Promise<Result> {
  const markerRef = commitMarkersCollection(db).doc();
  const results: Result[] = [];
  let lastError: unknown;

  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const commit = new Commit(db, clock.now());
    let result: Result;
    try {
      result = await build(commit);
    } catch (error) {
      lastError = error;
      // A refusal that rests on an inconsistent set of reads may be false.
      if (error instanceof Refusal && (await commit.hasStaleReads())) continue;
      throw error;
    }

    const batch = commit.toBatch(markerRef.id);
    if (!batch) return result;
    results[attemptIndex] = result;
    batch.create(markerRef, {
      attempt_index: attemptIndex,
      delete_at: new Date(commit.now + HOUR_MS),
    });
    try {
      await batch.commit();
      return result;
    } catch (error) {
      if (!RETRYABLE_CODES.has(getErrorCode(error))) throw error;
      lastError = error;
    }

    await sleep(
      Math.random() *
        Math.min(MAX_BACKOFF_MS, BASE_BACKOFF_MS * 2 ** attemptIndex),
    );
    const marker = (await markerRef.get()).data();
    if (marker) return results[marker.attempt_index] as Result;

    const isDuplicate =
      getErrorCode(lastError) === GrpcStatus.ALREADY_EXISTS &&
      !(await commit.hasStaleReads());
    if (isDuplicate)
      throw new Error('Commit creates a document that already exists', {
        cause: lastError,
      });
  }
  throw new Error(`Commit was not applied in ${MAX_ATTEMPT_COUNT} attempts`, {
    cause: lastError,
  });
}

/**
 * Like `commitAtomically`, but starts after this instance's earlier commits on
 * `contendedRef` instead of conflicting with them. Atomicity does not rest on the queue.
 */
export function commitQueued<Result>(
  dependencies: Pick<ServerDependencies, 'db' | 'clock' | 'commitQueue'>,
  contendedRef: {path: string},
  build: (commit: Commit) => Promise<Result>,
): Promise<Result> {
  const {commitQueue} = dependencies;
  const runCommit = () => commitAtomically(dependencies, build);
  return commitQueue
    ? commitQueue.runTask(contendedRef.path, runCommit)
    : runCommit();
}
