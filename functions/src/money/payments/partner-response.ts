import {
  isFailedStatus,
  MINUTE_MS,
  PARTNER_CALL_TIMEOUT_SECONDS,
  type ReviewReason,
  type ReviewResolution,
  SECOND_MS,
  type TransactionStatus,
} from '@contract';
import type {PartnerOutcome} from '@server/partners/money.partner';

import {type EngineRecord, getSettlementRules} from './engine-record';

/** After `send_by` plus this, no request can still be on its way to the partner. */
const MAX_IN_FLIGHT_MS = PARTNER_CALL_TIMEOUT_SECONDS * SECOND_MS + MINUTE_MS;

export interface PartnerResponse {
  outcome: PartnerOutcome | {status: 'partner_missing'};
  /** `call`: the agent is waiting for this reply. `requery`, `admin_query`: a later status query. `admin`: a decision that ends a review. */
  source: 'call' | 'requery' | 'admin_query' | 'admin';
  /** The time, and the record's `transition_count`, just before the partner was asked. */
  requestedAt: number;
  transitionCount: number;
}

const DECIDED_OUTCOMES: Record<ReviewResolution, PartnerOutcome> = {
  // The record keeps the `provider_ref` that it has.
  mark_success: {status: 'success', providerRef: ''},
  mark_failed: {status: 'failed', reason: 'declined'},
};

/** The response that stands for an admin's `resolution` of a review. */
export function buildDecisionResponse(
  {transition_count}: Pick<EngineRecord, 'transition_count'>,
  resolution: ReviewResolution,
  now: number,
): PartnerResponse {
  return {
    outcome: DECIDED_OUTCOMES[resolution],
    source: 'admin',
    requestedAt: now,
    transitionCount: transition_count,
  };
}

/**
 * What a response says about the money. `lost`: the partner denies a reference that it
 * had acknowledged. `unreceived`: it denies one that can no longer arrive. `refund_held`: a
 * transfer has failed, and its money is not released yet.
 */
export type Verdict =
  | 'success'
  | 'failure'
  | 'refund_held'
  | 'unreceived'
  | 'lost'
  | 'partner_missing'
  | 'undecided';

export function getVerdict(
  transaction: EngineRecord,
  {outcome, requestedAt}: PartnerResponse,
): Verdict {
  if (outcome.status === 'success' || outcome.status === 'partner_missing')
    return outcome.status;
  if (isFailedStatus(outcome.status)) return 'failure';
  if (
    outcome.status === 'refund_pending' &&
    getSettlementRules(transaction).hasOtpRefunds
  )
    return 'refund_held';
  if (outcome.status !== 'unknown_reference') return 'undecided';
  if (transaction.provider_ref !== null) return 'lost';
  return requestedAt > transaction.send_by + MAX_IN_FLIGHT_MS
    ? 'unreceived'
    : 'undecided';
}

/** Why `verdict` contradicts the final `status`; `null` if it does not. */
export function findContradiction(
  status: TransactionStatus,
  verdict: Verdict,
): ReviewReason | null {
  if (status !== 'success')
    return verdict === 'success' ? 'success_after_failure' : null;
  if (verdict === 'failure' || verdict === 'refund_held')
    return 'reversed_after_success';
  return verdict === 'lost' || verdict === 'unreceived'
    ? 'unknown_reference'
    : null;
}
