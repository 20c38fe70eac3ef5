import type {PagedSource} from '@api/usePagedList';
import {
  getDisplayStatus,
  type Transaction,
  TRANSACTION_STATUSES,
} from '@contract';

import type {HistoryFilter} from '../domain/history-filter';

export function getHistorySource(
  userId: string,
  filter: HistoryFilter,
): PagedSource<Transaction> {
  const where: PagedSource<Transaction>['where'] = [['user_id', '==', userId]];
  if (filter.service !== 'all') where.push(['service', '==', filter.service]);
  if (filter.status !== 'all') {
    const statuses = TRANSACTION_STATUSES.filter(
      status => getDisplayStatus(status) === filter.status,
    );
    where.push(['status', 'in', statuses]);
  }
  return {
    path: 'transactions',
    where,
    orderBy: ['created_at', 'desc'],
  };
}
