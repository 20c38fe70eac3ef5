import type {StatementSums, Transaction} from '@contract';

const ZERO_SUMS: StatementSums = {
  success_count: 0,
  amount_paise: 0,
  charge_paise: 0,
  commission_paise: 0,
  uncounted_paise: 0,
  tax_paise: 0,
};

/** Adds `transactions` to `initialSums`. As on the Reports screen, only successes count. */
export function sumTransactions(
  transactions: readonly Transaction[],
  initialSums = ZERO_SUMS,
): StatementSums {
  const sums = {...initialSums};
  for (const transaction of transactions) {
    // A reversal does not return the tax.
    sums.tax_paise += transaction.tax_paise ?? 0;
    if (transaction.status === 'success') {
      sums.success_count += 1;
      sums.amount_paise += transaction.amount_paise;
      sums.charge_paise += transaction.charge_paise;
      sums.commission_paise += transaction.commission_paise;
    } else {
      sums.uncounted_paise += transaction.amount_paise;
    }
  }
  return sums;
}
