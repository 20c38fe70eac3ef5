import type {DocumentSource} from '@api/sources';
import {updateLiveDocument, useLiveDocument, useLiveList} from '@api/useLive';
import type {Transaction, TransactionResult} from '@contract';
import {useProfile} from '@providers/profile.context';

import {getRecentTransactionsSource} from './recent.sources';

/** The signed-in user's last five transactions, live. */
export function useRecentTransactions() {
  return useLiveList({
    ...getRecentTransactionsSource(useProfile().id),
    isSaved: true,
  });
}

export function getTransactionSource(id: string): DocumentSource<Transaction> {
  return {path: `transactions/${id}`};
}

export function useLiveTransaction(transactionId: string | null) {
  return useLiveDocument(
    transactionId ? getTransactionSource(transactionId) : null,
  );
}

/** Passes a callable's reply to `useLiveTransaction`, whose listener can lag on a weak signal. */
export function updateLiveTransaction({transaction}: TransactionResult): void {
  updateLiveDocument(getTransactionSource(transaction.id), transaction);
}
