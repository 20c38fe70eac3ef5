import type {DocumentSource} from '@api/sources';
import {updateLiveDocument, useLiveDocument} from '@api/useLive';
import type {Transaction, TransactionResult} from '@contract';

import {RECENT_COUNT} from './recent.sources';
import {useSavedHistoryStore} from './saved-history.store';

/** The signed-in user's last five transactions, from the saved history; `data` is `undefined` until that has loaded. */
export function useRecentTransactions(): {data: Transaction[] | undefined} {
  const {transactions, savedAt} = useSavedHistoryStore();
  return {
    data: savedAt === 0 ? undefined : transactions.slice(0, RECENT_COUNT),
  };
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
