import {
  isOpenStatus,
  type ReviewReason,
  type TransactionStatus,
} from '@contract';

import {
  getNextRecheckTime,
  getNextRequeryTime,
  getRecheckRetryTime,
  isRecentlySettled,
  isRefundClaimWindowOver,
  isRequeryWindowOver,
} from './check-schedule';
import {
  type EngineFields,
  type EngineRecord,
  getSettlementRules,
} from './engine-record';
import {
  findContradiction,
  getVerdict,
  type PartnerResponse,
  type Verdict,
} from './partner-response';
import {getFailure, getPartnerFields} from './response-fields';

export interface TransitionContext {
  now: number;
  /** A deleted account cannot receive a refund, so an admin must arrange it. */
  isWalletClosed: boolean;
}

type Changes = Partial<EngineFields>;

function isOlderThanStatus(
  transaction: EngineRecord,
  response: PartnerResponse,
): boolean {
  return response.transitionCount !== transaction.transition_count;
}

/** `reversed` if the agent has seen the wallet move for it. */
function getFailedStatus(
  transaction: EngineRecord,
  {source}: PartnerResponse,
): TransactionStatus {
  const isLateRefund =
    getSettlementRules(transaction).walletEffect === 'debit' &&
    source !== 'call';
  return transaction.status === 'success' || isLateRefund
    ? 'reversed'
    : 'failed';
}

function getFinalChanges(
  transaction: EngineRecord,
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
    ...(transaction.awaits_refund_otp && {awaits_refund_otp: false}),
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

/** The record is pending until the partner releases the money. It enters review only if the refund stays unclaimed. */
function getHeldRefundChanges(
  transaction: EngineRecord,
  response: PartnerResponse,
  now: number,
): Changes {
  const wasFinal = !isOpenStatus(transaction.status);
  return {
    ...getPartnerFields(transaction, response),
    status: 'pending',
    awaits_refund_otp: true,
    transition_count: transaction.transition_count + Number(wasFinal),
    settled_at: null,
    in_review: false,
    ...(isRefundClaimWindowOver(transaction, now) &&
      getReviewChanges('refund_unclaimed')),
    next_check_at: getNextRequeryTime(transaction, now),
  };
}

/** The clock never refunds: without a final answer, the record stays pending and enters review. */
function getChangesWhileOpen(
  transaction: EngineRecord,
  response: PartnerResponse,
  now: number,
): Changes {
  const verdict = getVerdict(transaction, response);
  if (
    transaction.awaits_refund_otp &&
    (isOlderThanStatus(transaction, response) || verdict === 'undecided')
  )
    return {next_check_at: getNextRequeryTime(transaction, now)};
  if (verdict === 'refund_held')
    return getHeldRefundChanges(transaction, response, now);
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

function isRecheckDue({next_check_at}: EngineRecord, time: number): boolean {
  return next_check_at !== null && time >= next_check_at;
}

function getRecheckChanges(
  transaction: EngineRecord,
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
  transaction: EngineRecord,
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
  transaction: EngineRecord,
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
  if (isOlderThanStatus(transaction, response))
    return contradiction ? {next_check_at: now} : {};
  const isOverruled =
    transaction.overruled_reason === contradiction &&
    response.source !== 'admin_query' &&
    !transaction.in_review;
  if (!contradiction || isOverruled)
    return {
      ...getAgreementChanges(transaction, response, verdict),
      ...getRecheckChanges(transaction, verdict, response.requestedAt, now),
    };

  if (verdict === 'refund_held' && !isWalletClosed)
    return getHeldRefundChanges(transaction, response, now);
  const isRefund =
    verdict === 'failure' &&
    getSettlementRules(transaction).walletEffect === 'debit';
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

/** The state machine of transactions and instant payouts: the fields that `response` changes. It is pure. */
export function getTransitionChanges(
  transaction: EngineRecord,
  response: PartnerResponse,
  context: TransitionContext,
): Changes {
  return isOpenStatus(transaction.status)
    ? getChangesWhileOpen(transaction, response, context.now)
    : getChangesAfterClose(transaction, response, context);
}
