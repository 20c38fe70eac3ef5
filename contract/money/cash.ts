import {
  isFailedStatus,
  isUnsettled,
  type Transaction,
  type TransactionStatus,
} from '../records/transaction';
import {getTotalPaise, getWalletEffect} from '../services';

/** The net cash into the drawer that `status` calls for. A payment's is collected while it is pending. */
export function getExpectedCashPaise(
  transaction: Transaction,
  status: TransactionStatus,
): number {
  const effect = getWalletEffect(transaction.service);
  if (effect === 'debit' && !isFailedStatus(status))
    return getTotalPaise(transaction);
  if (effect === 'credit' && status === 'success')
    return -getTotalPaise(transaction);
  return 0;
}

/** `pending`: there is no result, or it is in review, so no cash should move. */
export type CashState =
  'settled' | 'pending' | 'unknown' | 'owed_to_customer' | 'owed_by_customer';

/** Compares the cash that the status calls for with the cash that is recorded. */
export function getCashState(transaction: Transaction): CashState {
  const {service, status, cash_paise} = transaction;
  if (getWalletEffect(service) === 'none') return 'settled';
  if (isUnsettled(transaction)) return 'pending';
  if (cash_paise === null) return 'unknown';
  const duePaise = getExpectedCashPaise(transaction, status) - cash_paise;
  if (duePaise === 0) return 'settled';
  return duePaise < 0 ? 'owed_to_customer' : 'owed_by_customer';
}

export function isUnfinished(transaction: Transaction): boolean {
  return getCashState(transaction) !== 'settled';
}

export function sumTotalPaise(transactions: Transaction[]): number {
  return transactions.reduce(
    (sum, transaction) => sum + getTotalPaise(transaction),
    0,
  );
}

export interface PendingCash {
  count: number;
  /** Amounts plus charges. */
  total_paise: number;
}

export interface UnfinishedSummary {
  pending: {payments: PendingCash; withdrawals: PendingCash};
  /** Owed to customers. */
  owed_paise: number;
  owed_by_customers_paise: number;
  unknown_cash_paise: number;
}

export function summarizeUnfinished(
  unfinished: Transaction[],
): UnfinishedSummary {
  const filterByState = (state: CashState) =>
    unfinished.filter(transaction => getCashState(transaction) === state);
  const sumPending = (walletEffect: 'debit' | 'credit'): PendingCash => {
    const pending = filterByState('pending').filter(
      ({service}) => getWalletEffect(service) === walletEffect,
    );
    return {count: pending.length, total_paise: sumTotalPaise(pending)};
  };
  return {
    pending: {payments: sumPending('debit'), withdrawals: sumPending('credit')},
    owed_paise: sumTotalPaise(filterByState('owed_to_customer')),
    owed_by_customers_paise: sumTotalPaise(filterByState('owed_by_customer')),
    unknown_cash_paise: sumTotalPaise(filterByState('unknown')),
  };
}
