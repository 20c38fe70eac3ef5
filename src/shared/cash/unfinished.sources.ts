import type {ListSource} from '@api/sources';
import type {Transaction} from '@contract';

export function getUnfinishedSource(userId: string): ListSource<Transaction> {
  return {
    path: 'transactions',
    where: [
      ['user_id', '==', userId],
      ['needs_follow_up', '==', true],
    ],
    orderBy: ['created_at', 'desc'],
    isSaved: true,
  };
}
