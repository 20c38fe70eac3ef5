import type {Transaction} from '@contract';
import {ActivityRow} from '@shared/activity/ActivityRow';

/** Rows that open the admin's view of each transaction. */
export function LinkedTransactionRows({
  transactions,
}: {
  transactions: Transaction[];
}) {
  return transactions.map(transaction => (
    <ActivityRow
      key={transaction.id}
      transaction={transaction}
      route="AdminTransaction"
    />
  ));
}
