import {useLiveDocument, useLiveList} from '@api/useLive';
import type {Transaction} from '@contract';
import {useProfile} from '@providers/profile.context';

const RECENT_COUNT = 5;

/** The signed-in user's last five transactions, live. */
export function useRecentTransactions() {
  return useLiveList<Transaction>({
    path: 'transactions',
    where: [['user_id', '==', useProfile().id]],
    orderBy: ['created_at', 'desc'],
    limit: RECENT_COUNT,
    isSaved: true,
  });
}

export function useLiveTransaction(transactionId: string | null) {
  return useLiveDocument<Transaction>(
    transactionId ? {path: `transactions/${transactionId}`} : null,
  );
}
