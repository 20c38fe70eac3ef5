import {Skeleton} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {ActivityRow} from '@shared/activity/ActivityRow';
import {useLiveTransaction} from '@shared/activity/useActivity';
import {QueryView} from '@shared/layout/QueryView';

/** The transaction that a ticket is about. */
export function LinkedTransaction({transactionId}: {transactionId: string}) {
  const route = useProfile().role === 'admin' ? 'AdminTransaction' : 'Receipt';
  return (
    <QueryView
      query={useLiveTransaction(transactionId)}
      skeleton={<Skeleton rowCount={1} />}>
      {transaction =>
        transaction && <ActivityRow transaction={transaction} route={route} />
      }
    </QueryView>
  );
}
