import type {Payout} from '@contract';
import {i18n} from '@i18n/i18n';

/** Why `payout` has its status, or what its agent can do about it; `null` if the status says it all. */
function describePayoutCause({
  status,
  queue_reason,
  failure,
  in_review,
  utr,
}: Payout): string | null {
  if (in_review) return i18n.t('wallet.payout.inReview');
  if (status === 'paid') return utr && i18n.t('wallet.payout.findByUtr');
  if (failure) {
    const advice = failure.reason === 'account_invalid' ? 'account' : 'other';
    return i18n.t(`wallet.payout.failureAdvice.${advice}`);
  }
  const isReasonCurrent =
    status === 'pending' || queue_reason === 'name_rejected';
  return queue_reason && isReasonCurrent
    ? i18n.t(`wallet.payout.queueReasons.${queue_reason}`)
    : null;
}

/** Tells the agent where the money of `payout` is, and why. */
export function describePayout(payout: Payout): string {
  return [
    i18n.t(`wallet.payout.explanations.${payout.status}`),
    describePayoutCause(payout),
  ]
    .filter(Boolean)
    .join('\n');
}
