import {isDeepStrictEqual} from 'node:util';

import {
  addTotals,
  type DailyTotals,
  getDisplayStatus,
  istDay,
  type Totals,
  type Transaction,
  ZERO_TOTALS,
} from '@contract';

import {getTransactionTotals} from '../daily-totals';

/** Totals by `day/service/status`. */
export type TotalsByKey = Map<string, Totals>;

export function countTransaction(
  totalsByKey: TotalsByKey,
  transaction: Transaction,
): void {
  const key = [
    istDay(transaction.created_at),
    transaction.service,
    getDisplayStatus(transaction.status),
  ].join('/');
  totalsByKey.set(
    key,
    addTotals(
      totalsByKey.get(key) ?? ZERO_TOTALS,
      getTransactionTotals(transaction),
    ),
  );
}

export function addStoredTotals(
  totalsByKey: TotalsByKey,
  {day, services}: DailyTotals,
): void {
  for (const [service, totalsByStatus] of Object.entries(services)) {
    for (const [status, totals] of Object.entries(totalsByStatus))
      totalsByKey.set([day, service, status].join('/'), totals);
  }
}

/** The days on which `left` and `right` differ. */
export function listDifferingDays(
  left: TotalsByKey,
  right: TotalsByKey,
): string[] {
  const differingKeys = [...left.keys(), ...right.keys()].filter(
    key =>
      !isDeepStrictEqual(
        left.get(key) ?? ZERO_TOTALS,
        right.get(key) ?? ZERO_TOTALS,
      ),
  );
  return [...new Set(differingKeys.map(key => key.slice(0, key.indexOf('/'))))];
}
