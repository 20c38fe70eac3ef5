import type {PagedSource} from '@api/usePagedList';
import type {LedgerEntry} from '@contract';

export function getLedgerSource(userId: string): PagedSource<LedgerEntry> {
  return {
    path: 'ledger',
    where: [['user_id', '==', userId]],
    orderBy: ['seq', 'desc'],
    isSaved: true,
  };
}
