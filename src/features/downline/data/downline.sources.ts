import type {ListSource} from '@api/sources';
import type {DailyTotals} from '@contract';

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
