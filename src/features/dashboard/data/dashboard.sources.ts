import type {DocumentSource} from '@api/sources';
import {type DailyTotals, getDailyTotalsId} from '@contract';

export function getDayTotalsSource(
  userId: string,
  day: string,
): DocumentSource<DailyTotals> {
  return {path: `dailyTotals/${getDailyTotalsId(userId, day)}`, isSaved: true};
}
