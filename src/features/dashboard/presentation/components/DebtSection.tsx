import {ActivityRow} from '@shared/activity/ActivityRow';
import {useLiveTransaction} from '@shared/activity/useActivity';
import {useWallet} from '@shared/business/useWallet';
import {WalletNotices} from '@shared/business/WalletNotices';

function DebtCauseRow({transactionId}: {transactionId: string}) {
  const transaction = useLiveTransaction(transactionId).data;
  return transaction ? <ActivityRow transaction={transaction} /> : null;
}

/** The wallet's debt and held amount, over the transactions that caused the debt. */
export function DebtSection() {
  const transactionIds = useWallet().data?.debt_transaction_ids ?? [];
  return (
    <>
      <WalletNotices />
      {transactionIds.map(id => (
        <DebtCauseRow key={id} transactionId={id} />
      ))}
    </>
  );
}
