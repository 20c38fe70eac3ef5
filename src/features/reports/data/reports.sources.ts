import type {ListSource} from '@api/sources';
import type {DailyTotals, DayRange} from '@contract';

/** At most one document per day of `range`, whatever the number of transactions. */
export function getRangeTotalsSource(
  userId: string,
  range: DayRange,
): ListSource<DailyTotals> {
  return {
    path: 'dailyTotals',
    where: [
      ['user_id', '==', userId],
      ['day', '>=', range.from_day],
      ['day', '<=', range.to_day],
    ],
    orderBy: ['day', 'asc'],
  };
}
