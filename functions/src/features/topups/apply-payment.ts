import {type TopupRequest, utrSchema} from '@contract';
import type {Commit} from '@server/db/commit';
import {topupsCollection} from '@server/db/wallet.collections';
import {listConflictingClaims} from '@server/money/utr';
import {openWalletItem, readWallet} from '@server/money/journal/wallet';
import {isSameUtr} from '@server/money/utr-keys';
import type {UpiPayment} from '@server/partners/upi-collection.partner';

import {raiseQrAlert} from './qr-alerts';
import {
  creditTopup,
  rejectTopup,
  replaceTopupUtr,
  updateTopup,
} from './settle-topup';

/**
 * Makes `utr` available to `topup` by rejecting a pending request that quotes it.
 * Returns false if another record has already moved money for it.
 */
async function resolveUtrConflict(
  commit: Commit,
  topup: TopupRequest,
  utr: string,
): Promise<boolean> {
  const claims = await listConflictingClaims(commit, utr, {
    ref_type: 'topup',
    ref_id: topup.id,
  });
  for (const claim of claims) {
    if (claim.ref_type !== 'topup') return false;
    const other = await commit.getExisting(
      topupsCollection(commit.db).doc(claim.ref_id),
    );
    if (other.status === 'approved') return false;
    if (other.status === 'pending')
      await rejectTopup(commit, other, {closed_as: 'duplicate'});
  }
  return true;
}

/** Makes a rejected request pending again, because its QR was paid after all. */
async function reopenTopup(
  commit: Commit,
  topup: TopupRequest,
): Promise<TopupRequest> {
  await openWalletItem(commit, topup.user_id);
  return updateTopup(commit, topup, {
    status: 'pending',
    utr: null,
    decided_by: null,
    decision_ref: null,
    reason: null,
    closed_as: null,
  });
}

function matchesPayment(
  topup: TopupRequest,
  utr: string,
  amountPaise: number,
): boolean {
  // Format 1 allowed an approval without a UTR.
  const hasSameUtr = topup.utr === null || isSameUtr(topup.utr, utr);
  return hasSameUtr && topup.amount_paise === amountPaise;
}

/** Applies the partner's report that the QR of `topup` was paid. One payment is credited at most once. */
export async function applyPayment(
  commit: Commit,
  topup: TopupRequest,
  payment: UpiPayment,
): Promise<TopupRequest> {
  const utr = utrSchema.parse(payment.utr);
  const isUtrAvailable = await resolveUtrConflict(commit, topup, utr);
  if (topup.status === 'approved') {
    if (!isUtrAvailable || !matchesPayment(topup, utr, payment.amountPaise))
      await raiseQrAlert(commit, 'qr_contradicted', topup, payment);
    return isUtrAvailable ? replaceTopupUtr(commit, topup, utr) : topup;
  }

  const isPending = topup.status === 'pending';
  const {closure} = await readWallet(commit, topup.user_id);
  if (!isUtrAvailable || (!isPending && closure !== null)) {
    await raiseQrAlert(commit, 'qr_uncredited', topup, payment);
    return isPending
      ? rejectTopup(commit, topup, {closed_as: 'duplicate'})
      : topup;
  }

  const pending = isPending ? topup : await reopenTopup(commit, topup);
  const identified = await replaceTopupUtr(commit, pending, utr);
  return creditTopup(
    commit,
    updateTopup(commit, identified, {amount_paise: payment.amountPaise}),
  );
}
