import type {ListSource} from '@api/sources';
import type {Transaction} from '@contract';

export const RECENT_COUNT = 5;

/** A user's last five transactions, newest first. */
export function getRecentTransactionsSource(
  userId: string,
): ListSource<Transaction> {
  return {
    path: 'transactions',
    where: [['user_id', '==', userId]],
    orderBy: ['created_at', 'desc'],
    limit: RECENT_COUNT,
  };
}
