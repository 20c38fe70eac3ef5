import type {Transaction} from '@contract';
import {ActivitySummaryRow} from '@shared/activity/ActivityRow';
import {useAppNavigation} from '@shared/routes';

/** Rows that open the admin's view of each transaction. */
export function LinkedTransactionRows({
  transactions,
}: {
  transactions: Transaction[];
}) {
  const navigation = useAppNavigation();
  return transactions.map(transaction => (
    <ActivitySummaryRow
      key={transaction.id}
      transaction={transaction}
      customerRef={transaction.customer_ref}
      onPress={() =>
        navigation.push('AdminTransaction', {transactionId: transaction.id})
      }
    />
  ));
}
