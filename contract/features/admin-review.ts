import {
  isOpenStatus,
  type Transaction,
  type TransactionStatus,
} from '../records/transaction';
import {getTotalPaise, getWalletEffect, SERVICE_DESCRIPTORS} from '../services';

/** How an admin ends a review: by stating the true outcome, which may be the present one. */
export const REVIEW_RESOLUTIONS = ['mark_success', 'mark_failed'] as const;
export type ReviewResolution = (typeof REVIEW_RESOLUTIONS)[number];

/** What `transaction` has in all given to the agent once it has `status`, before tax; negative if it has taken. */
export function getAgentNetPaise(
  transaction: Transaction,
  status: TransactionStatus,
): number {
  const effect = getWalletEffect(transaction.service);
  const paidPaise = effect === 'debit' ? getTotalPaise(transaction) : 0;
  if (isOpenStatus(status)) return 0 - paidPaise;
  if (status !== 'success') return 0;
  const receivedPaise = effect === 'credit' ? transaction.amount_paise : 0;
  return receivedPaise + transaction.commission_paise - paidPaise;
}

function getKeptPaise(
  transaction: Transaction,
  status: TransactionStatus,
): number {
  const {withheld_paise = 0} = transaction;
  return (
    getAgentNetPaise(transaction, status) -
    (status === 'success' ? withheld_paise : 0)
  );
}

/** The signed change that `resolution` makes to the agent's wallet. */
export function getResolutionChangePaise(
  transaction: Transaction,
  resolution: ReviewResolution,
): number {
  const status = resolution === 'mark_success' ? 'success' : 'failed';
  return (
    getKeptPaise(transaction, status) -
    getKeptPaise(transaction, transaction.status)
  );
}

/** The resolutions that apply to `transaction` in its current state. */
export function listReviewResolutions(
  transaction: Transaction,
): ReviewResolution[] {
  if (!transaction.in_review) return [];
  const cannotSucceed =
    isOpenStatus(transaction.status) &&
    SERVICE_DESCRIPTORS[transaction.service].canSucceed?.(transaction) ===
      false;
  return cannotSucceed ? ['mark_failed'] : [...REVIEW_RESOLUTIONS];
}

/** The most that the open review of `transaction` may take from the wallet. */
export function getHeldPaise(transaction: Transaction): number {
  const changes = listReviewResolutions(transaction).map(resolution =>
    getResolutionChangePaise(transaction, resolution),
  );
  return Math.max(0, ...changes.map(changePaise => -changePaise));
}
