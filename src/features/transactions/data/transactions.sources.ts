import type {PagedSource} from '@api/usePagedList';
import {
  DAY_MS,
  getDisplayStatus,
  getIstDayStart,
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
  if (filter.range) {
    where.push(
      ['created_at', '>=', getIstDayStart(filter.range.from_day)],
      ['created_at', '<', getIstDayStart(filter.range.to_day) + DAY_MS],
    );
  }
  return {
    path: 'transactions',
    where,
    orderBy: ['created_at', 'desc'],
  };
}
