import type {ListSource} from '@api/sources';
import type {DailyTotals, Transaction} from '@contract';

const ACTIVITY_COUNT = 5;

/** The user's daily totals since the first day of `month` (`YYYY-MM`). */
export function getMonthTotalsSource(
  userId: string,
  month: string,
): ListSource<DailyTotals> {
  return {
    path: 'dailyTotals',
    where: [
      ['user_id', '==', userId],
      ['day', '>=', `${month}-01`],
    ],
    orderBy: ['day', 'asc'],
  };
}

export function getRetailerActivitySource(
  userId: string,
): ListSource<Transaction> {
  return {
    path: 'transactions',
    where: [['user_id', '==', userId]],
    orderBy: ['created_at', 'desc'],
    limit: ACTIVITY_COUNT,
  };
}
