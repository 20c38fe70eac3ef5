import {
  type DisplayStatus,
  getDisplayStatus,
  type Service,
  type Transaction,
} from '@contract';

export interface HistoryFilter {
  service: Service | 'all';
  status: DisplayStatus | 'all';
}

export const EMPTY_FILTER: HistoryFilter = {service: 'all', status: 'all'};

export function isFilterEmpty({service, status}: HistoryFilter): boolean {
  return service === 'all' && status === 'all';
}

export function matchesFilter(
  transaction: Transaction,
  {service, status}: HistoryFilter,
): boolean {
  return (
    (service === 'all' || transaction.service === service) &&
    (status === 'all' || getDisplayStatus(transaction.status) === status)
  );
}
