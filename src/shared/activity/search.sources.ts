import type {ListSource} from '@api/sources';
import type {Transaction} from '@contract';

/** At most 30 transactions, in no useful order. The rules require the `userId` filter of everyone but an admin. */
export function getTransactionsByIdSource(
  userId: string | null,
  ids: string[],
): ListSource<Transaction> {
  const where: ListSource<Transaction>['where'] = [['id', 'in', ids]];
  if (userId !== null) where.push(['user_id', '==', userId]);
  return {path: 'transactions', where};
}
