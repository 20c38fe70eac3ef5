import {
  getWalletEffect,
  isFailedStatus,
  isOpenStatus,
  MINUTE_MS,
  PARTNER_CALL_TIMEOUT_SECONDS,
  type ReviewReason,
  SECOND_MS,
  type Transaction,
  type TransactionStatus,
} from '@contract';
import type {PartnerOutcome} from '@server/partners/money.partner';

import {
  getNextRecheckTime,
  getNextRequeryTime,
  getRecheckRetryTime,
  isRecentlySettled,
  isRequeryWindowOver,
} from './check-schedule';
import {sanitizePartnerText, sanitizePayload} from './payload';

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

export interface TransitionContext {
  now: number;
  /** A deleted account cannot receive a refund, so an admin must arrange it. */
  isWalletClosed: boolean;
}

type Changes = Partial<Transaction>;

/**
 * What a response says about the money. `lost`: the partner denies a reference that it
 * had acknowledged. `unreceived`: it denies one that can no longer arrive.
 */
type Verdict =
  | 'success'
  | 'failure'
  | 'unreceived'
  | 'lost'
  | 'partner_missing'
  | 'undecided';

function getVerdict(
  transaction: Transaction,
  {outcome, requestedAt}: PartnerResponse,
): Verdict {
  if (outcome.status === 'success' || outcome.status === 'partner_missing')
    return outcome.status;
  if (isFailedStatus(outcome.status)) return 'failure';
  if (outcome.status !== 'unknown_reference') return 'undecided';
  if (transaction.provider_ref !== null) return 'lost';
  return requestedAt > transaction.send_by + MAX_IN_FLIGHT_MS
    ? 'unreceived'
    : 'undecided';
}

function getPartnerFields(
  transaction: Transaction,
  {outcome}: PartnerResponse,
): Changes {
  const changes: Changes = {};
  if ('providerRef' in outcome && outcome.providerRef)
    changes.provider_ref = sanitizePartnerText(outcome.providerRef);
  if ('payload' in outcome && outcome.payload)
    changes.payload = {
      ...transaction.payload,
      ...sanitizePayload(outcome.payload),
    };
  return changes;
}

function getFailure({outcome}: PartnerResponse): Transaction['failure'] {
  if (!('reason' in outcome)) return {reason: 'not_received', code: null};
  return {
    reason: outcome.reason,
    code: outcome.code ? sanitizePartnerText(outcome.code) : null,
  };
}

/** `reversed` if the agent has seen the wallet move for it. */
function getFailedStatus(
  {service, status}: Transaction,
  {source}: PartnerResponse,
): TransactionStatus {
  const isLateRefund =
    getWalletEffect(service) === 'debit' && source !== 'call';
  return status === 'success' || isLateRefund ? 'reversed' : 'failed';
}

function getFinalChanges(
  transaction: Transaction,
  response: PartnerResponse,
  now: number,
): Changes {
  const isSuccess = response.outcome.status === 'success';
  const isOverruling =
    isSuccess &&
    response.source === 'admin' &&
    transaction.review_reason === 'unknown_reference';
  return {
    ...getPartnerFields(transaction, response),
    status: isSuccess ? 'success' : getFailedStatus(transaction, response),
    transition_count: transaction.transition_count + 1,
    failure: isSuccess ? null : getFailure(response),
    settled_at: now,
    in_review: false,
    overruled_reason: isOverruling ? 'unknown_reference' : null,
    next_check_at: getNextRecheckTime(transaction, now, now),
  };
}

function getReviewChanges(reason: ReviewReason): Changes {
  return {in_review: true, review_reason: reason};
}

/** The clock never refunds: without a final answer, the record stays pending and enters review. */
function getChangesWhileOpen(
  transaction: Transaction,
  response: PartnerResponse,
  now: number,
): Changes {
  const verdict = getVerdict(transaction, response);
  if (
    verdict === 'success' ||
    verdict === 'failure' ||
    verdict === 'unreceived'
  )
    return getFinalChanges(transaction, response, now);

  const changes: Changes = {
    ...getPartnerFields(transaction, response),
    status: 'pending',
    next_check_at: getNextRequeryTime(transaction, now),
  };
  if (verdict === 'lost')
    return {...changes, ...getReviewChanges('unknown_reference')};
  if (verdict === 'partner_missing')
    return {...changes, ...getReviewChanges(verdict)};
  return isRequeryWindowOver(transaction, now)
    ? {...changes, ...getReviewChanges('no_answer')}
    : changes;
}

/** Why `verdict` contradicts the final `status`; `null` if it does not. */
function findContradiction(
  status: TransactionStatus,
  verdict: Verdict,
): ReviewReason | null {
  if (status !== 'success')
    return verdict === 'success' ? 'success_after_failure' : null;
  if (verdict === 'failure') return 'reversed_after_success';
  return verdict === 'lost' || verdict === 'unreceived'
    ? 'unknown_reference'
    : null;
}

function isRecheckDue({next_check_at}: Transaction, time: number): boolean {
  return next_check_at !== null && time >= next_check_at;
}

function getRecheckChanges(
  transaction: Transaction,
  verdict: Verdict,
  requestedAt: number,
  now: number,
): Changes {
  if (!isRecheckDue(transaction, requestedAt)) return {};
  if (verdict === 'partner_missing' && !isRecentlySettled(transaction, now))
    return {next_check_at: null};
  if (verdict === 'partner_missing' || verdict === 'undecided')
    return {next_check_at: getRecheckRetryTime(transaction, now)};
  return {
    next_check_at: getNextRecheckTime(
      transaction,
      transaction.settled_at ?? now,
      requestedAt,
    ),
  };
}

/** A final answer that agrees with the status also withdraws any contradiction. */
function getAgreementChanges(
  transaction: Transaction,
  response: PartnerResponse,
  verdict: Verdict,
): Changes {
  const isFinal = verdict === 'success' || verdict === 'failure';
  return {
    ...(verdict === 'success' && getPartnerFields(transaction, response)),
    ...(isFinal &&
      transaction.in_review && {in_review: false, review_reason: null}),
  };
}

function getChangesAfterClose(
  transaction: Transaction,
  response: PartnerResponse,
  {now, isWalletClosed}: TransitionContext,
): Changes {
  const verdict = getVerdict(transaction, response);
  const contradiction = findContradiction(transaction.status, verdict);

  if (response.source === 'admin') {
    if (contradiction) return getFinalChanges(transaction, response, now);
    return {
      in_review: false,
      overruled_reason: transaction.review_reason,
      next_check_at: getNextRecheckTime(
        transaction,
        transaction.settled_at ?? now,
        now,
      ),
      transition_count: transaction.transition_count + 1,
    };
  }
  const isOlderThanStatus =
    response.transitionCount !== transaction.transition_count;
  if (isOlderThanStatus) return contradiction ? {next_check_at: now} : {};
  const isOverruled =
    transaction.overruled_reason === contradiction &&
    response.source !== 'admin_query' &&
    !transaction.in_review;
  if (!contradiction || isOverruled)
    return {
      ...getAgreementChanges(transaction, response, verdict),
      ...getRecheckChanges(transaction, verdict, response.requestedAt, now),
    };

  const isRefund =
    verdict === 'failure' && getWalletEffect(transaction.service) === 'debit';
  if (isRefund && !isWalletClosed)
    return getFinalChanges(transaction, response, now);
  return {
    ...(verdict === 'success' && getPartnerFields(transaction, response)),
    ...getReviewChanges(contradiction),
    transition_count:
      transaction.transition_count + (transaction.in_review ? 0 : 1),
    next_check_at: getRecheckRetryTime(transaction, now),
  };
}

/** The transaction state machine: the fields that `response` changes. It is pure. */
export function getTransitionChanges(
  transaction: Transaction,
  response: PartnerResponse,
  context: TransitionContext,
): Changes {
  return isOpenStatus(transaction.status)
    ? getChangesWhileOpen(transaction, response, context.now)
    : getChangesAfterClose(transaction, response, context);
}
