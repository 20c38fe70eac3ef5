import {useLiveDocument, useLiveList} from '@api/useLive';
import type {Transaction} from '@contract';
import {useProfile} from '@providers/profile.context';

import {getRecentTransactionsSource} from './recent.sources';

/** The signed-in user's last five transactions, live. */
export function useRecentTransactions() {
  return useLiveList({
    ...getRecentTransactionsSource(useProfile().id),
    isSaved: true,
  });
}

export function useLiveTransaction(transactionId: string | null) {
  return useLiveDocument<Transaction>(
    transactionId ? {path: `transactions/${transactionId}`} : null,
  );
}
