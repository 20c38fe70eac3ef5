import {
  getTotalPaise,
  type LedgerEntry,
  type Transaction,
  WALLET_EFFECT,
} from '@contract';

export type EntrySummary = Pick<
  LedgerEntry,
  'reason' | 'type' | 'amount_paise' | 'at'
>;

/** Amounts by `reason:type`. This is independent of `listPostings`, so that it can detect a fault there. */
function getExpectedAmounts(
  transaction: Transaction,
  wasOnceSuccessful: boolean,
): Record<string, number> {
  const {service, status, amount_paise, commission_paise} = transaction;
  const debitPaise =
    WALLET_EFFECT[service] === 'debit' ? getTotalPaise(transaction) : 0;
  const isClawedBack = status === 'reversed' && wasOnceSuccessful;
  return {
    'txn:debit': debitPaise,
    'txn:credit':
      status === 'success' && WALLET_EFFECT[service] === 'credit'
        ? amount_paise
        : 0,
    'reversal:credit':
      status === 'failed' || status === 'reversed' ? debitPaise : 0,
    'commission:credit':
      status === 'success' || isClawedBack ? commission_paise : 0,
    'commission:debit': isClawedBack ? commission_paise : 0,
  };
}

/** Whether `entries` are exactly those that the status of `transaction` calls for. */
export function hasExpectedEntries(
  transaction: Transaction,
  entries: EntrySummary[],
): boolean {
  const expectedAmounts = getExpectedAmounts(
    transaction,
    entries.some(({reason}) => reason === 'commission'),
  );
  const expectedCount = Object.values(expectedAmounts).filter(
    amountPaise => amountPaise > 0,
  ).length;
  return (
    entries.length === expectedCount &&
    entries.every(
      ({reason, type, amount_paise}) =>
        expectedAmounts[`${reason}:${type}`] === amount_paise,
    )
  );
}
