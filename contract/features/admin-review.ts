import {getTotalPaise, WALLET_EFFECT} from '../money/services';
import {isOpenStatus, type Transaction} from '../records/transaction';

/**
 * How an admin ends a review. `mark_success` and `mark_failed` settle an open
 * transaction; `correct_wallet` and `keep_wallet` close a contradiction.
 */
export const REVIEW_RESOLUTIONS = [
  'mark_success',
  'mark_failed',
  'correct_wallet',
  'keep_wallet',
] as const;
export type ReviewResolution = (typeof REVIEW_RESOLUTIONS)[number];

/** The net change that a successful `transaction` makes to the wallet. */
function getSuccessNetPaise(transaction: Transaction): number {
  const principalPaise = {
    credit: transaction.amount_paise,
    debit: -getTotalPaise(transaction),
    none: 0,
  }[WALLET_EFFECT[transaction.service]];
  return principalPaise + transaction.commission_paise;
}

/** The signed amount that makes the wallet agree with the partner's later answer. */
function getCorrectionPaise(transaction: Transaction): number {
  const {review_reason, status} = transaction;
  if (review_reason === 'success_after_failure')
    return getSuccessNetPaise(transaction);
  if (review_reason === 'reversed_after_success' && status === 'success')
    return -getSuccessNetPaise(transaction);
  return 0;
}

/** The signed change that `resolution` makes to the agent's wallet. */
export function getResolutionChangePaise(
  transaction: Transaction,
  resolution: ReviewResolution,
): number {
  const reservedPaise =
    WALLET_EFFECT[transaction.service] === 'debit'
      ? getTotalPaise(transaction)
      : 0;
  return {
    mark_success: getSuccessNetPaise(transaction) + reservedPaise,
    mark_failed: reservedPaise,
    correct_wallet: getCorrectionPaise(transaction),
    keep_wallet: 0,
  }[resolution];
}

/** A card withdrawal that the card did not approve is being reversed, so no cash is due. */
function canSucceed({service, card_decision}: Transaction): boolean {
  return service !== 'matm' || card_decision === 'confirm';
}

/** The resolutions that apply to `transaction` in its current state. */
export function listReviewResolutions(
  transaction: Transaction,
): ReviewResolution[] {
  if (!transaction.in_review) return [];
  if (isOpenStatus(transaction.status)) {
    return canSucceed(transaction)
      ? ['mark_success', 'mark_failed']
      : ['mark_failed'];
  }
  return getCorrectionPaise(transaction) === 0
    ? ['keep_wallet']
    : ['correct_wallet', 'keep_wallet'];
}
