import {getDisplayStatus, isOpenStatus, type Transaction} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {transactionsCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitQueued} from '@server/db/commit-atomically';
import type {PartnerOutcome} from '@server/partners/money.partner';

import {restoreAllowance} from './allowance';
import {updateDailyTotals} from './daily-totals';
import {postLedgerEntry} from './ledger';
import {syncPanApplication} from './pan-application';
import {listPostings} from './postings';
import {
  type Answer,
  getReviewChanges,
  getTransitionChanges,
} from './transition';
import {closeWalletItem, getWalletPath, readWallet} from './wallet';

async function moveMoney(
  commit: Commit,
  previous: Transaction,
  next: Transaction,
): Promise<void> {
  for (const posting of listPostings(previous.status, next))
    await postLedgerEntry(commit, posting);
  if (isOpenStatus(previous.status))
    await closeWalletItem(commit, next.user_id);
  if (next.status !== 'success') await restoreAllowance(commit, next);
  updateDailyTotals(commit, previous, next);
}

/**
 * Applies `answer` to a transaction, with its ledger entries, allowance and daily
 * totals. The callable, the schedule and the admin all settle through this, and
 * a repeated answer changes nothing.
 */
export async function settleTransaction(
  commit: Commit,
  {id, user_id}: Pick<Transaction, 'id' | 'user_id'>,
  answer: Answer,
): Promise<Transaction> {
  const ref = transactionsCollection(commit.db).doc(id);
  await commit.preload(ref, getWalletPath(commit.db, user_id));
  const previous = await commit.getExisting(ref);
  const wallet = await readWallet(commit, user_id);

  let changes = getTransitionChanges(previous, answer, commit.now);
  if (changes.status === 'reversed' && wallet.closure === 'closed') {
    // A deleted account cannot receive the refund, so an admin arranges it.
    changes = {
      ...getReviewChanges(previous, 'reversed_after_success'),
      next_check_at: null,
    };
  }
  if (Object.keys(changes).length === 0) return previous;

  commit.update(ref, {...changes, updated_at: commit.now});
  const next = await commit.getExisting(ref);
  if (getDisplayStatus(next.status) !== getDisplayStatus(previous.status)) {
    await moveMoney(commit, previous, next);
    await syncPanApplication(commit, next);
  }
  return next;
}

/** Runs `askPartner`. A thrown error counts as `pending`. */
export async function fetchAnswer(
  dependencies: ServerDependencies,
  transaction: Transaction,
  source: 'call' | 'requery',
  askPartner: () => Promise<PartnerOutcome>,
): Promise<Answer> {
  const answer: Answer = {
    outcome: {status: 'pending'},
    source,
    askedAt: dependencies.clock.now(),
  };
  try {
    answer.outcome = await askPartner();
  } catch (error) {
    logError('partner_call_failed', error, {
      reference: transaction.reference,
      service: transaction.service,
      source,
    });
  }
  return answer;
}

/** Runs `askPartner` and settles with its outcome. */
export async function askPartnerAndSettle(
  ...parameters: Parameters<typeof fetchAnswer>
): Promise<Transaction> {
  const [dependencies, transaction] = parameters;
  const answer = await fetchAnswer(...parameters);
  const walletPath = getWalletPath(dependencies.db, transaction.user_id);
  return commitQueued(dependencies, walletPath, commit =>
    settleTransaction(commit, transaction, answer),
  );
}
