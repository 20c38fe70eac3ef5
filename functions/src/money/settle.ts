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
  type PartnerResponse,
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
 * Applies `response` to a transaction, with its ledger entries, allowance and daily
 * totals. The callable, the schedule and the admin all settle through this, and
 * a repeated response changes nothing.
 */
export async function settleTransaction(
  commit: Commit,
  {id, user_id}: Pick<Transaction, 'id' | 'user_id'>,
  response: PartnerResponse,
): Promise<Transaction> {
  const ref = transactionsCollection(commit.db).doc(id);
  await commit.preload(ref, getWalletPath(commit.db, user_id));
  const previous = await commit.getExisting(ref);
  const wallet = await readWallet(commit, user_id);

  let changes = getTransitionChanges(previous, response, commit.now);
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

/** Runs `callPartner`. A thrown error counts as `pending`. */
export async function fetchResponse(
  dependencies: ServerDependencies,
  transaction: Transaction,
  source: 'call' | 'requery',
  callPartner: () => Promise<PartnerOutcome>,
): Promise<PartnerResponse> {
  const response: PartnerResponse = {
    outcome: {status: 'pending'},
    source,
    requestedAt: dependencies.clock.now(),
  };
  try {
    response.outcome = await callPartner();
  } catch (error) {
    logError('partner_call_failed', error, {
      reference: transaction.reference,
      service: transaction.service,
      source,
    });
  }
  return response;
}

/** Runs `callPartner` and settles with its outcome. */
export async function callPartnerAndSettle(
  ...parameters: Parameters<typeof fetchResponse>
): Promise<Transaction> {
  const [dependencies, transaction] = parameters;
  const response = await fetchResponse(...parameters);
  const walletPath = getWalletPath(dependencies.db, transaction.user_id);
  return commitQueued(dependencies, walletPath, commit =>
    settleTransaction(commit, transaction, response),
  );
}
