import {
  type DayRange,
  type DisplayStatus,
  getDisplayStatus,
  istDay,
  type Service,
  type Transaction,
} from '@contract';

export interface HistoryFilter {
  service: Service | 'all';
  status: DisplayStatus | 'all';
  /** `null` selects every day. It is the only field that also applies to a search. */
  range: DayRange | null;
}

export function isFilterEmpty({
  service,
  status,
  range,
}: HistoryFilter): boolean {
  return service === 'all' && status === 'all' && range === null;
}

/** Sets one end of `range` to `day`, and the other too if the range would be reversed. */
export function setRangeBound(
  range: DayRange,
  bound: keyof DayRange,
  day: string,
): DayRange {
  const next = {...range, [bound]: day};
  return next.from_day <= next.to_day ? next : {from_day: day, to_day: day};
}

export function isInRange(
  transaction: Transaction,
  range: DayRange | null,
): boolean {
  const day = istDay(transaction.created_at);
  return !range || (day >= range.from_day && day <= range.to_day);
}

export function matchesFilter(
  transaction: Transaction,
  {service, status, range}: HistoryFilter,
): boolean {
  return (
    (service === 'all' || transaction.service === service) &&
    (status === 'all' || getDisplayStatus(transaction.status) === status) &&
    isInRange(transaction, range)
  );
}
