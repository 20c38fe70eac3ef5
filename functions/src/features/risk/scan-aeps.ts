import {type AepsEvidence, MINUTE_MS, SECOND_MS} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {KeyedQueue} from '@server/core/keyed-queue';
import {logError} from '@server/core/logging';
import {transactionsCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {pollDueRecords} from '@server/db/poll-due-records';
import {aepsEvidenceCollection} from '@server/db/risk.collections';

import {checkCustomerPattern} from './customer-patterns';
import {checkLocation} from './usual-location';

const RUN_BUDGET_MS = 50 * SECOND_MS;
const CONCURRENCY = 25;

async function checkEvidence(
  commit: Commit,
  {id}: AepsEvidence,
): Promise<void> {
  const evidenceRef = aepsEvidenceCollection(commit.db).doc(id);
  const transactionRef = transactionsCollection(commit.db).doc(id);
  await commit.preload(evidenceRef, transactionRef);
  const evidence = await commit.getExisting(evidenceRef);
  const transaction = await commit.getExisting(transactionRef);
  if (evidence.next_check_at === null) return;

  // A third of attempts fail, so one that the partner has not answered yet is not judged.
  if (transaction.status === 'initiated') {
    commit.update(evidenceRef, {next_check_at: commit.now + MINUTE_MS});
    return;
  }
  commit.update(evidenceRef, {next_check_at: null});
  await checkCustomerPattern(commit, transaction);
  await checkLocation(commit, evidence);
}

/** Examines each new AEPS transaction once, and each agent's in order. It runs apart from the call, so no customer waits for it. */
export function scanAepsTransactions(
  dependencies: ServerDependencies,
): Promise<void> {
  const agentQueue = new KeyedQueue();
  return pollDueRecords(dependencies.clock, {
    queries: [aepsEvidenceCollection(dependencies.db)],
    budgetMs: RUN_BUDGET_MS,
    concurrency: CONCURRENCY,
    checkRecord: evidence =>
      agentQueue.runTask(evidence.user_id, () =>
        commitAtomically(dependencies, commit =>
          checkEvidence(commit, evidence),
        ),
      ),
    onError: (error, {id}) =>
      logError('risk_scan_failed', error, {transaction_id: id}),
  });
}
