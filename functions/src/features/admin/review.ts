import {
  getResolutionChangePaise,
  isOpenStatus,
  listReviewResolutions,
  type ReviewResolution,
  type Transaction,
  WALLET_EFFECT,
} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {fetchExisting} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {requeryTransaction} from '@server/money/requery';
import {settleTransaction} from '@server/money/settle';

import {postAdjustment, readAdjustableWallet} from './adjustments';

async function settleAsAdmin(
  commit: Commit,
  transaction: Transaction,
  status: 'success' | 'failed',
): Promise<void> {
  await settleTransaction(commit, transaction, {
    outcome:
      status === 'success'
        ? {status, providerRef: transaction.provider_ref ?? ''}
        : {status, reason: 'declined'},
    source: 'admin',
    requestedAt: commit.now,
  });
}

async function correctWallet(
  commit: Commit,
  transaction: Transaction,
): Promise<void> {
  const {id, user_id, service, status} = transaction;
  await readAdjustableWallet(commit, user_id);
  // The engine reverses a successful debit itself. Refunding it by an adjustment
  // would let a later answer from the partner refund it a second time.
  if (status === 'success' && WALLET_EFFECT[service] === 'debit')
    return settleAsAdmin(commit, transaction, 'failed');

  const changePaise = getResolutionChangePaise(transaction, 'correct_wallet');
  await postAdjustment(commit, {
    id: `review_${id}`,
    user_id,
    type: changePaise > 0 ? 'credit' : 'debit',
    amount_paise: Math.abs(changePaise),
    transaction_id: id,
  });
  commit.update(transactionsCollection(commit.db).doc(id), {
    is_corrected: true,
    needs_follow_up: WALLET_EFFECT[service] !== 'none',
  });
}

async function applyResolution(
  commit: Commit,
  transaction: Transaction,
  resolution: ReviewResolution,
): Promise<void> {
  switch (resolution) {
    case 'mark_success':
      return settleAsAdmin(commit, transaction, 'success');
    case 'mark_failed':
      return settleAsAdmin(commit, transaction, 'failed');
    case 'correct_wallet':
      return correctWallet(commit, transaction);
    case 'keep_wallet':
      return;
  }
}

export const resolveReview: Handler<'resolveReview'> = (context, input) =>
  commitAtomically(context, async commit => {
    const {transaction_id, expected_status, resolution, reason} = input;
    const ref = transactionsCollection(commit.db).doc(transaction_id);
    const transaction = await commit.getExisting(ref);
    if (
      transaction.status !== expected_status ||
      !listReviewResolutions(transaction).includes(resolution)
    ) {
      throw new Refusal('transaction_changed');
    }

    await applyResolution(commit, transaction, resolution);
    commit.update(ref, {in_review: false, updated_at: commit.now});
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'resolveReview',
      user_id: transaction.user_id,
      target_id: transaction_id,
      reason,
      details: {
        reference: transaction.reference,
        resolution,
        wallet_change_paise: getResolutionChangePaise(transaction, resolution),
      },
    });
  });

export const requeryAsAdmin: Handler<'requeryTransaction'> = async (
  context,
  {transaction_id},
) => {
  const ref = transactionsCollection(context.db).doc(transaction_id);
  const transaction = await fetchExisting(ref);
  if (!isOpenStatus(transaction.status)) return {transaction};

  await commitAtomically(context, async commit =>
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'requeryTransaction',
      user_id: transaction.user_id,
      target_id: transaction_id,
      details: {reference: transaction.reference},
    }),
  );
  return {transaction: await requeryTransaction(context, transaction)};
};
