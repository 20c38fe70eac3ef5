import type {TopupRequest} from '@contract';
import type {Commit} from '@server/db/commit';
import {topupsCollection} from '@server/db/wallet.collections';
import {postLedgerEntry} from '@server/money/ledger';
import {claimUtr, releaseUtr} from '@server/money/utr';
import {closeWalletItem} from '@server/money/wallet';

type DecisionFields = Partial<
  Pick<TopupRequest, 'decided_by' | 'decision_ref' | 'reason' | 'closed_as'>
>;

/** Writes `changes` to a request that `commit` has read, and returns the result. */
export function updateTopup(
  commit: Commit,
  topup: TopupRequest,
  changes: Partial<TopupRequest>,
): TopupRequest {
  commit.update(topupsCollection(commit.db).doc(topup.id), changes);
  return {...topup, ...changes};
}

/** Gives a request that is not rejected a new `utr`, releasing its previous one. */
export async function replaceTopupUtr(
  commit: Commit,
  topup: TopupRequest,
  utr: string,
): Promise<TopupRequest> {
  if (topup.utr) await releaseUtr(commit, topup.utr);
  await claimUtr(commit, utr, {ref_type: 'topup', ref_id: topup.id});
  return updateTopup(commit, topup, {utr});
}

/** Approves a pending request. If a distributor was paid, the amount leaves their wallet. */
export async function creditTopup(
  commit: Commit,
  topup: TopupRequest,
  decision: DecisionFields = {},
): Promise<TopupRequest> {
  const posting = {
    amount_paise: topup.amount_paise,
    ref_type: 'topup',
    ref_id: topup.id,
  } as const;
  if (topup.approver_id) {
    await postLedgerEntry(commit, {
      ...posting,
      user_id: topup.approver_id,
      type: 'debit',
      reason: 'downline',
    });
  }
  await postLedgerEntry(commit, {
    ...posting,
    user_id: topup.user_id,
    type: 'credit',
    reason: 'topup',
  });
  await closeWalletItem(commit, topup.user_id);
  return updateTopup(commit, topup, {
    ...decision,
    status: 'approved',
    decided_at: commit.now,
  });
}

/** Rejects a pending request, which makes its UTR available again. */
export async function rejectTopup(
  commit: Commit,
  topup: TopupRequest,
  decision: DecisionFields,
): Promise<TopupRequest> {
  if (topup.utr) await releaseUtr(commit, topup.utr);
  await closeWalletItem(commit, topup.user_id);
  return updateTopup(commit, topup, {
    ...decision,
    status: 'rejected',
    decided_at: commit.now,
  });
}
