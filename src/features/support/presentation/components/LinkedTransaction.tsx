import {Skeleton} from '@components/ui';
import {ActivityRow} from '@shared/activity/ActivityRow';
import {useLiveTransaction} from '@shared/activity/useActivity';
import {QueryView} from '@shared/layout/QueryView';

/** The transaction that a ticket is about. It opens the receipt. */
export function LinkedTransaction({transactionId}: {transactionId: string}) {
  return (
    <QueryView
      query={useLiveTransaction(transactionId)}
      skeleton={<Skeleton rowCount={1} />}>
      {transaction => transaction && <ActivityRow transaction={transaction} />}
    </QueryView>
  );
}
