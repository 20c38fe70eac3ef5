import {isFailedStatus, type Transaction} from './transaction';

/** A bank account as the app sees it. */
export interface MaskedAccount {
  bank_name: string;
  ifsc: string;
  account_last4: string;
}

/**
 * A queued payout is `pending`, is `claimed` while one admin pays it, and ends as `paid`, `rejected` or `cancelled`.
 * An instant one is `sending`, and ends as `paid`, `failed` during the call, or `reversed` after it.
 */
export const PAYOUT_STATUSES = [
  'pending',
  'claimed',
  'sending',
  'paid',
  'rejected',
  'cancelled',
  'failed',
  'reversed',
] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

/** The amount has left the wallet, and has no result yet. */
export const OPEN_PAYOUT_STATUSES: PayoutStatus[] = [
  'pending',
  'claimed',
  'sending',
];

/** Why a payout waits for an admin instead of going to the payout partner. */
export type PayoutQueueReason =
  | 'name_unconfirmed'
  | 'name_rejected'
  | 'no_partner'
  | 'partner_unavailable'
  | 'agent_stopped'
  | 'kyc_not_approved'
  | 'recently_recovered'
  | 'agent_owes'
  | 'over_daily_limit'
  | 'not_whole_rupees'
  | 'migrated';

/** `payouts/{uid}_payout_{client_ref}`: a "Move to bank" request, debited when it is made. */
export interface Payout
  extends
    MaskedAccount,
    Pick<
      Transaction,
      | 'transition_count'
      | 'provider_ref'
      | 'failure'
      | 'next_check_at'
      | 'in_review'
      | 'review_reason'
      | 'overruled_reason'
    > {
  id: string;
  user_id: string;
  amount_paise: number;
  status: PayoutStatus;
  /** The evening sweep made it. */
  is_sweep: boolean;
  /** `null` for an instant payout. */
  queue_reason: PayoutQueueReason | null;
  /** `partner_id`, `reference` and `sent_at` are set only for an instant payout. */
  partner_id: string | null;
  reference: string | null;
  sent_at: number | null;
  claimed_by: string | null;
  claimed_at: number | null;
  /** An earlier claimer did not finish or release it, and may already have paid. */
  was_taken_over: boolean;
  /** When it was claimed, the agent was stopped or owed money, or the holder's name was rejected, so it must not be paid. */
  is_blocked: boolean;
  utr: string | null;
  reason: string | null;
  /** The `client_ref` of the finishing call. */
  decision_ref: string | null;
  created_at: number;
  /** When it last took a final status. */
  decided_at: number | null;
}

const MIN_PAYOUT_PAISE = 10_000;

export function getPayoutId(userId: string, clientRef: string): string {
  return `${userId}_payout_${clientRef}`;
}

/** ₹100, or the whole balance if that is less. */
export function getMinPayoutPaise(spendablePaise: number): number {
  return Math.min(MIN_PAYOUT_PAISE, spendablePaise);
}

/** The most of `amountPaise` that the payout partner can send. */
export function getSendablePaise(
  amountPaise: number,
  requiresWholeRupees: boolean,
): number {
  return requiresWholeRupees ? amountPaise - (amountPaise % 100) : amountPaise;
}

/** Whether the amount is back in the wallet. */
export function isPayoutRefunded({status}: Payout): boolean {
  return (
    status === 'rejected' || status === 'cancelled' || isFailedStatus(status)
  );
}

/** Whether it is queued, and no admin can have paid it. */
export function isPayoutUnclaimed({status, was_taken_over}: Payout): boolean {
  return status === 'pending' && !was_taken_over;
}

/** The signed change to the agent's wallet if an admin marks `payout` as paid, or as failed. */
export function getPayoutChangePaise(payout: Payout, isPaid: boolean): number {
  if (isPayoutRefunded(payout)) return isPaid ? -payout.amount_paise : 0;
  return isPaid ? 0 : payout.amount_paise;
}

/** The most that the open review of `payout` may take from the wallet. */
export function getPayoutHeldPaise(payout: Payout): number {
  return payout.in_review && isPayoutRefunded(payout) ? payout.amount_paise : 0;
}
