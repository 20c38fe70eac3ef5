import {getExpectedCashPaise, isUnfinished} from '../money/cash';
import {isOpenStatus, type Transaction} from './transaction';

function inferCashPaise(transaction: Transaction): number | null {
  const {status, needs_follow_up, review_reason} = transaction;
  if (!needs_follow_up || isOpenStatus(status))
    return getExpectedCashPaise(transaction, status);
  // Format 1 does not show whether the agent acted on a result that was later contradicted.
  const wasContradicted = (review_reason ?? 'no_answer') !== 'no_answer';
  return wasContradicted ? null : getExpectedCashPaise(transaction, 'pending');
}

/** The cash fields of a format 1 transaction, for the migrations of the database and of the phone. */
export function getMigratedCashFields(transaction: Transaction) {
  const {acknowledged_at, settled_at, created_at} = transaction;
  const cash_paise = inferCashPaise(transaction);
  const isAsCreated =
    cash_paise === getExpectedCashPaise(transaction, 'pending');
  const movedAt = isAsCreated ? created_at : (acknowledged_at ?? settled_at);
  return {
    cash_paise,
    cash_at: cash_paise === null ? null : movedAt,
    previous_cash: null,
    needs_follow_up: isUnfinished({...transaction, cash_paise}),
  };
}
