import {
  DAY_MS,
  HOUR_MS,
  isOpenStatus,
  MINUTE_MS,
  PARTNER_CALL_TIMEOUT_SECONDS,
  type ReviewReason,
  SECOND_MS,
  type Service,
  type Transaction,
  WALLET_EFFECT,
} from '@contract';
import type {PartnerOutcome} from '@server/partners/money.partner';

import {sanitizePartnerText, sanitizePayload} from './payload';

export const REQUERY_INTERVAL_MS = MINUTE_MS;
const REQUERY_WINDOW_MS = 30 * MINUTE_MS;
const SLOW_REQUERY_INTERVAL_MS = 4 * HOUR_MS;
const RECHECK_DELAY_MS = DAY_MS;

/** After this, an unanswered recheck repeats daily. Only a final answer ends it. */
const FREQUENT_RECHECK_WINDOW_MS = 7 * DAY_MS;

/** After `send_by` plus this, no request can still be on its way to the partner. */
const MAX_IN_FLIGHT_MS = PARTNER_CALL_TIMEOUT_SECONDS * SECOND_MS + MINUTE_MS;

/** Services whose success a partner may reverse. */
const RECHECKED_SERVICES: Service[] = ['dmt', 'recharge', 'dth'];

export interface PartnerResponse {
  outcome: PartnerOutcome;
  /** `call`: the agent is waiting for this reply. `requery`: a later status query. */
  source: 'call' | 'requery' | 'admin';
  /** The time just before the partner was asked. */
  requestedAt: number;
}

type Changes = Partial<Transaction>;

/** Queues a review, unless one was already raised for `reason`. */
export function getReviewChanges(
  transaction: Transaction,
  reason: ReviewReason,
): Changes {
  return transaction.review_reason === reason
    ? {}
    : {in_review: true, review_reason: reason};
}

function getPartnerFields(
  transaction: Transaction,
  outcome: PartnerOutcome,
): Changes {
  if (outcome.status === 'unknown_reference') return {};
  const provider_ref = outcome.providerRef
    ? sanitizePartnerText(outcome.providerRef)
    : transaction.provider_ref;
  if ('reason' in outcome) {
    const code = outcome.code ? sanitizePartnerText(outcome.code) : null;
    return {provider_ref, failure: {reason: outcome.reason, code}};
  }
  return {
    provider_ref,
    payload: {
      ...transaction.payload,
      ...sanitizePayload(outcome.payload ?? {}),
    },
  };
}

/** The clock never refunds: after the window the record stays pending and enters review. */
function getPendingChanges(transaction: Transaction, now: number): Changes {
  const ageMs = Math.max(0, now - transaction.created_at);
  if (ageMs >= REQUERY_WINDOW_MS) {
    return {
      status: 'pending',
      next_check_at: now + SLOW_REQUERY_INTERVAL_MS,
      ...getReviewChanges(transaction, 'no_answer'),
    };
  }
  // Whole intervals from creation, so that a run every 60 s always finds the record due.
  const intervalCount = Math.floor(ageMs / REQUERY_INTERVAL_MS) + 1;
  return {
    status: 'pending',
    next_check_at: transaction.created_at + intervalCount * REQUERY_INTERVAL_MS,
  };
}

function isNeverReceived(
  transaction: Transaction,
  {outcome, requestedAt}: PartnerResponse,
): boolean {
  return (
    outcome.status === 'unknown_reference' &&
    requestedAt > transaction.send_by + MAX_IN_FLIGHT_MS
  );
}

function getChangesWhileOpen(
  transaction: Transaction,
  response: PartnerResponse,
  now: number,
): Changes {
  const {outcome, source} = response;
  const effect = WALLET_EFFECT[transaction.service];
  const failedStatus =
    effect === 'debit' && source !== 'call' ? 'reversed' : 'failed';
  const close = (
    status: Transaction['status'],
    needsRecheck: boolean,
  ): Changes => ({
    ...getPartnerFields(transaction, outcome),
    status,
    settled_at: now,
    in_review: false,
    needs_follow_up:
      effect !== 'none' && (source !== 'call' || transaction.needs_follow_up),
    next_check_at:
      needsRecheck || source === 'admin' ? now + RECHECK_DELAY_MS : null,
  });

  if (outcome.status === 'success')
    return close('success', RECHECKED_SERVICES.includes(transaction.service));
  if (outcome.status === 'failed' || outcome.status === 'reversed')
    return close(failedStatus, false);
  if (isNeverReceived(transaction, response)) {
    return {
      ...close(failedStatus, true),
      failure: {reason: 'not_received', code: null},
    };
  }
  return {
    ...(outcome.status === 'pending' && getPartnerFields(transaction, outcome)),
    ...getPendingChanges(transaction, now),
  };
}

function getChangesAfterClose(
  transaction: Transaction,
  response: PartnerResponse,
  now: number,
): Changes {
  const {outcome, requestedAt} = response;
  const isSuccess = outcome.status === 'success';
  const isFailure =
    outcome.status === 'failed' || outcome.status === 'reversed';
  const isUnreceived = isNeverReceived(transaction, response);

  if (
    transaction.status === 'success' &&
    isFailure &&
    WALLET_EFFECT[transaction.service] === 'debit'
  ) {
    return {
      ...getPartnerFields(transaction, outcome),
      status: 'reversed',
      settled_at: now,
      needs_follow_up: true,
      next_check_at: null,
    };
  }
  if (transaction.status === 'success' && (isFailure || isUnreceived)) {
    return {
      ...getReviewChanges(transaction, 'reversed_after_success'),
      next_check_at: null,
    };
  }
  if (transaction.status !== 'success' && isSuccess) {
    return {
      ...getReviewChanges(transaction, 'success_after_failure'),
      next_check_at: null,
    };
  }

  const isRecheck =
    transaction.next_check_at !== null &&
    requestedAt >= transaction.next_check_at;
  if (!isRecheck) return {};
  if (isSuccess || isFailure || isUnreceived) return {next_check_at: null};
  const isRecent =
    now < (transaction.settled_at ?? now) + FREQUENT_RECHECK_WINDOW_MS;
  return {
    next_check_at:
      now + (isRecent ? SLOW_REQUERY_INTERVAL_MS : RECHECK_DELAY_MS),
  };
}

/** The transaction state machine: the fields that `response` changes. It is pure. */
export function getTransitionChanges(
  transaction: Transaction,
  response: PartnerResponse,
  now: number,
): Changes {
  return isOpenStatus(transaction.status)
    ? getChangesWhileOpen(transaction, response, now)
    : getChangesAfterClose(transaction, response, now);
}
