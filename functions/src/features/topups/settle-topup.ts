import {
  type Account,
  COMPANY_ACCOUNTS,
  getLoanEntryId,
  type TopupRequest,
} from '@contract';
import type {Commit} from '@server/db/commit';
import {topupsCollection, type UtrClaim} from '@server/db/wallet.collections';
import {addDuesEntry} from '@server/money/dues';
import {createLeg} from '@server/money/journal/legs';
import {postJournal} from '@server/money/journal/post-journal';
import {claimUtr, releaseUtr} from '@server/money/utr';
import {assertNoDebt, closeWalletItem} from '@server/money/journal/wallet';
import {recordUtrRejection} from '@server/money/utr-rejections';

type DecisionFields = Partial<
  Pick<TopupRequest, 'decided_by' | 'decision_ref' | 'reason' | 'closed_as'>
>;

function getUtrClaim({id}: TopupRequest): UtrClaim {
  return {ref_type: 'topup', ref_id: id};
}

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
  if (topup.utr) await releaseUtr(commit, topup.utr, getUtrClaim(topup));
  await claimUtr(commit, utr, getUtrClaim(topup));
  return updateTopup(commit, topup, {utr});
}

/** Approves a pending request. If a distributor was paid, the amount leaves their wallet. */
export async function creditTopup(
  commit: Commit,
  topup: TopupRequest,
  decision: DecisionFields = {},
): Promise<TopupRequest> {
  const {id, user_id, approver_id, amount_paise, utr} = topup;
  // A migrated request may quote another spelling of a reference that belongs to another record.
  if (utr) await claimUtr(commit, utr, getUtrClaim(topup));
  if (approver_id) await assertNoDebt(commit, approver_id);
  const payer: Account = approver_id
    ? `wallet:${approver_id}`
    : COMPANY_ACCOUNTS.bank;
  await postJournal(commit, {
    refType: 'topup',
    refId: id,
    legs: [createLeg(payer, `wallet:${user_id}`, amount_paise, 'topup')],
  });
  if (approver_id && topup.terms === 'credit')
    await addDuesEntry(commit, {
      id: getLoanEntryId(id),
      kind: 'lent',
      lender_id: approver_id,
      user_id,
      amount_paise,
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
  if (topup.utr) await releaseUtr(commit, topup.utr, getUtrClaim(topup));
  if (topup.utr && decision.decided_by)
    await recordUtrRejection(commit, topup.utr, {
      at: commit.now,
      amount_paise: topup.amount_paise,
    });
  await closeWalletItem(commit, topup.user_id);
  return updateTopup(commit, topup, {
    ...decision,
    status: 'rejected',
    decided_at: commit.now,
  });
}
