import {type DailyTotals, type Service, sumDailyTotals} from '@contract';

const UNCOUNTED_STATUSES = ['pending', 'failed', 'reversed'] as const;

/** The totals of each status other than `success` that has transactions. */
export function listUncountedTotals(
  days: readonly DailyTotals[],
  services: readonly Service[],
) {
  return UNCOUNTED_STATUSES.map(status => ({
    status,
    totals: sumDailyTotals(days, status, services),
  })).filter(({totals}) => totals.count > 0);
}

/** Transactions of every status: the number of rows in a statement. */
export function countTransactions(
  days: readonly DailyTotals[],
  services: readonly Service[],
): number {
  return listUncountedTotals(days, services).reduce(
    (count, {totals}) => count + totals.count,
    sumDailyTotals(days, 'success', services).count,
  );
}
